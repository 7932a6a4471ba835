import {i18n} from '../../i18n';
import {confirmAction} from './confirm';

/** Resolves to whether a form may close, asking only if `hasChanges` is true. */
export const confirmDiscard = async (hasChanges: boolean): Promise<boolean> =>
  !hasChanges ||
  confirmAction({
    title: i18n.t('discard.title'),
    body: i18n.t('discard.body'),
    confirmLabel: i18n.t('discard.confirm'),
  });

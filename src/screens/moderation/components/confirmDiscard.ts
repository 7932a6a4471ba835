import {confirmAction} from '../../../components/feedback/confirm';
import {i18n} from '../../../i18n';

/** Resolves to whether a sheet may close, asking if it has changes. */
export const confirmDiscard = async (hasChanges: boolean): Promise<boolean> =>
  !hasChanges ||
  confirmAction({
    title: i18n.t('discard.title'),
    body: i18n.t('discard.body'),
    confirmLabel: i18n.t('discard.confirm'),
  });

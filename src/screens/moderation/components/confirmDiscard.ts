import {confirmAction} from '../../../components/feedback/confirm';
import {i18n} from '../../../i18n';

/** Resolves to whether a sheet that holds `unsentText` may close. */
export const confirmDiscard = async (unsentText: string): Promise<boolean> =>
  unsentText.trim() === '' ||
  confirmAction({
    title: i18n.t('discard.title'),
    body: i18n.t('discard.body'),
    confirmLabel: i18n.t('discard.confirm'),
  });

import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {confirmAction} from '../components/feedback/confirm';

/**
 * Asks before the screen closes while `hasChanges` is true. Call the returned
 * function after a save, before navigating away.
 */
export const useDiscardGuard = (hasChanges: boolean): (() => void) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({data}) => {
    const canLeave =
      isSaved.current ||
      (await confirmAction({
        title: t('discard.title'),
        body: t('discard.body'),
        confirmLabel: t('discard.confirm'),
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isSaved.current = true;
  };
};

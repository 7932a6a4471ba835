import {useFormikContext} from 'formik';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/feedback/Notice';
import {usePlatform} from '../../../services/context';

/** Explains a refused submit beside the button, since the invalid field may be out of view. */
export const ErrorSummary = () => {
  const {t} = useTranslation('auth');
  const {device} = usePlatform();
  const {isValid, isSubmitting, submitCount} = useFormikContext();
  const isRefused = submitCount > 0 && !isValid;
  const signalRefusal = useEffectEvent(() => {
    if (isRefused) {
      device.triggerHaptic?.('error');
    }
  });

  useEffect(() => {
    if (!isSubmitting) {
      signalRefusal();
    }
  }, [isSubmitting]);

  return isRefused ? (
    <Notice tone="danger" body={t('profile.checkFields')} />
  ) : null;
};

import {useTranslation} from 'react-i18next';
import {OptionSheet} from '../../../components/sheets/OptionSheet';
import type {BottomSheetProps} from '../../../components/sheets/BottomSheet';
import {getCurrentLanguage, LANGUAGE_OPTIONS} from '../../../i18n';
import {useAppDispatch} from '../../../store/hooks';
import {setLanguage} from '../../../store/preferencesSlice';

/** Sets the language of this device, before an account has one. */
export const LanguageSheet = (
  props: Pick<BottomSheetProps, 'isOpen' | 'onClose'>,
) => {
  const {t} = useTranslation('auth');
  const dispatch = useAppDispatch();
  return (
    <OptionSheet
      {...props}
      title={t('profile.language')}
      options={LANGUAGE_OPTIONS}
      value={getCurrentLanguage()}
      onChange={language => dispatch(setLanguage(language))}
    />
  );
};

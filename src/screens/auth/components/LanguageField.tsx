import Languages from 'lucide-react-native/icons/languages';
import {useTranslation} from 'react-i18next';
import {SelectField} from '../../../components/inputs/SelectField';
import {useSheet} from '../../../components/sheets/useSheet';
import {getCurrentLanguage, LANGUAGE_NAMES} from '../../../i18n';
import {LanguageSheet} from './LanguageSheet';

export const LanguageField = () => {
  const {t} = useTranslation('auth');
  const [sheet, openSheet] = useSheet();
  return (
    <>
      <SelectField
        label={t('profile.language')}
        icon={Languages}
        valueText={LANGUAGE_NAMES[getCurrentLanguage()]}
        onPress={openSheet}
      />
      <LanguageSheet {...sheet} />
    </>
  );
};

import {useTranslation} from 'react-i18next';
import {useMe, useUpdateProfile} from '../../api/me';
import {RadioList} from '../../components/inputs/RadioList';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/Text';
import {LANGUAGE_OPTIONS} from '../../i18n';

const LanguageScreen = () => {
  const {t} = useTranslation('settings');
  const me = useMe();
  const {mutate: updateProfile, isPending, variables} = useUpdateProfile();
  return (
    <Screen title={t('language')}>
      <RadioList
        label={t('language')}
        options={LANGUAGE_OPTIONS}
        value={(isPending && variables.language) || me.language}
        onChange={language => updateProfile({language})}
      />
      <Text variant="caption" color="textMuted">
        {t('languageHint')}
      </Text>
    </Screen>
  );
};

export default LanguageScreen;

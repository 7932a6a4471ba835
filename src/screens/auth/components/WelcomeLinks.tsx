import {useNavigation} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import {useTranslation} from 'react-i18next';
import {LinkRow} from '../../../components/buttons/LinkRow';
import {ActionSheet} from '../../../components/sheets/ActionSheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {getCurrentLanguage, LANGUAGE_NAMES} from '../../../i18n';
import {LanguageSheet} from './LanguageSheet';

const LEGAL_PAGES = ['privacy', 'terms', 'contact', 'deletion'] as const;

export const WelcomeLinks = () => {
  const {t} = useTranslation(['auth', 'legal']);
  const navigation = useNavigation();
  const [legalSheet, openLegalSheet] = useSheet();
  const [languageSheet, openLanguageSheet] = useSheet();
  return (
    <>
      <LinkRow
        links={[
          {
            label: t('welcome.rules'),
            onPress: () => navigation.navigate('Legal', {page: 'rules'}),
          },
          {label: t('welcome.legal'), onPress: openLegalSheet},
          {
            label: LANGUAGE_NAMES[getCurrentLanguage()],
            onPress: openLanguageSheet,
          },
        ]}
      />
      <ActionSheet
        {...legalSheet}
        actions={LEGAL_PAGES.map(page => ({
          icon: FileText,
          label: t(`legal:${page}.title`),
          onPress: () => navigation.navigate('Legal', {page}),
        }))}
      />
      <LanguageSheet {...languageSheet} />
    </>
  );
};

import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import Languages from 'lucide-react-native/icons/languages';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {useMe} from '../../api/me';
import {SegmentedControl} from '../../components/inputs/SegmentedControl';
import {ListRow} from '../../components/layout/ListRow';
import {Screen} from '../../components/layout/Screen';
import {Section} from '../../components/layout/Section';
import {Column} from '../../components/layout/Stack';
import {Text} from '../../components/Text';
import {LANGUAGE_NAMES} from '../../i18n';
import type {ScreenProps} from '../../navigation/types';
import {usePlatform} from '../../services/context';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {setTheme} from '../../store/preferencesSlice';
import {AccountRows} from './components/AccountRows';
import {AppLockRow} from './components/AppLockRow';

const THEMES = ['system', 'light', 'dark'] as const;
const LEGAL_PAGES = [
  {page: 'rules', icon: BookOpen},
  {page: 'terms', icon: FileText},
  {page: 'privacy', icon: Lock},
  {page: 'contact', icon: LifeBuoy},
] as const;

const SettingsScreen = ({navigation}: ScreenProps<'Settings'>) => {
  const {t} = useTranslation(['settings', 'notifications', 'legal']);
  const me = useMe();
  const {appLock, device} = usePlatform();
  const dispatch = useAppDispatch();
  const theme = useAppSelector(state => state.preferences.theme);

  return (
    <Screen title={t('title')}>
      <Section title={t('sections.appearance')}>
        <SegmentedControl
          label={t('theme.label')}
          options={THEMES.map(value => ({value, label: t(`theme.${value}`)}))}
          value={theme}
          onChange={value => dispatch(setTheme(value))}
        />
        <ListRow
          icon={Languages}
          title={t('language')}
          value={LANGUAGE_NAMES[me.language]}
          onPress={() => navigation.navigate('Language')}
        />
      </Section>
      <Section title={t('sections.discretion')}>
        <Column>
          <ListRow
            icon={Eye}
            title={t('privacy')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon={Bell}
            title={t('notifications:title')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          {appLock && <AppLockRow appLock={appLock} />}
        </Column>
      </Section>
      <Section title={t('sections.account')}>
        <AccountRows />
      </Section>
      <Section title={t('sections.about')}>
        <Column>
          {LEGAL_PAGES.map(({page, icon}) => (
            <ListRow
              key={page}
              icon={icon}
              title={t(`legal:${page}.title`)}
              onPress={() => navigation.navigate('Legal', {page})}
            />
          ))}
        </Column>
      </Section>
      <Text variant="caption" color="textMuted" align="center">
        {t('version', {version: device.appVersion})}
      </Text>
    </Screen>
  );
};

export default SettingsScreen;

import Eye from 'lucide-react-native/icons/eye';
import {useTranslation} from 'react-i18next';
import {
  useNotificationSettings,
  useSaveNotificationSettings,
} from '../../api/notifications';
import type {
  NotificationCategory,
  NotificationSettings,
} from '../../api/schema';
import {QueryBoundary} from '../../components/feedback/QueryBoundary';
import {SwitchRow} from '../../components/inputs/SwitchRow';
import {Screen} from '../../components/layout/Screen';
import {Section} from '../../components/layout/Section';
import {Column} from '../../components/layout/Stack';
import {Text} from '../../components/Text';
import {CATEGORY_ICONS} from './categoryIcons';
import {PermissionNotice} from './components/PermissionNotice';

const CATEGORIES = Object.keys(CATEGORY_ICONS) as NotificationCategory[];

const SettingsForm = ({settings}: {settings: NotificationSettings}) => {
  const {t} = useTranslation('notifications');
  const {mutate: saveSettings} = useSaveNotificationSettings();

  const setCategoryOn = (category: NotificationCategory, isOn: boolean) => {
    const otherCategories = settings.mutedCategories.filter(
      muted => muted !== category,
    );
    saveSettings({
      ...settings,
      mutedCategories: isOn ? otherCategories : [...otherCategories, category],
    });
  };

  return (
    <>
      <SwitchRow
        icon={Eye}
        title={t('settings.previews')}
        subtitle={t('settings.previewsHint')}
        isOn={settings.showsPreviews}
        onChange={showsPreviews => saveSettings({...settings, showsPreviews})}
      />
      <Section title={t('settings.tellMe')}>
        <Column>
          {CATEGORIES.map(category => (
            <SwitchRow
              key={category}
              icon={CATEGORY_ICONS[category]}
              title={t(`categories.${category}`)}
              isOn={!settings.mutedCategories.includes(category)}
              onChange={isOn => setCategoryOn(category, isOn)}
            />
          ))}
        </Column>
        <Text variant="caption" color="textMuted">
          {t('settings.inboxHint')}
        </Text>
      </Section>
    </>
  );
};

const NotificationSettingsScreen = () => {
  const {t} = useTranslation('notifications');
  const settingsQuery = useNotificationSettings();
  return (
    <Screen title={t('settings.title')}>
      <PermissionNotice />
      <QueryBoundary query={settingsQuery}>
        {settings => <SettingsForm settings={settings} />}
      </QueryBoundary>
    </Screen>
  );
};

export default NotificationSettingsScreen;

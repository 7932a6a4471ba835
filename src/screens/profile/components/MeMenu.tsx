import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import Eye from 'lucide-react-native/icons/eye';
import Landmark from 'lucide-react-native/icons/landmark';
import Gavel from 'lucide-react-native/icons/gavel';
import Languages from 'lucide-react-native/icons/languages';
import Plane from 'lucide-react-native/icons/plane';
import UsersRound from 'lucide-react-native/icons/users-round';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useMe} from '../../../api/me';
import {useNotificationSettings} from '../../../api/notifications';
import {useOwnTrips} from '../../../api/trips';
import {useOwnCounts} from '../../../api/users';
import {ListRow} from '../../../components/layout/ListRow';
import {LANGUAGE_NAMES} from '../../../i18n';
import {usePlatform} from '../../../services/context';

export const MeMenu = () => {
  const {t} = useTranslation('profile');
  const {navigate} = useNavigation();
  const me = useMe();
  const {ModerationConsole} = usePlatform();
  const requestCount = useOwnCounts().data?.requestCount;
  const nextTrip = useOwnTrips(false).data?.[0];
  const {data: notificationSettings} = useNotificationSettings();

  return (
    <View>
      <ListRow
        icon={UsersRound}
        title={t('connections.friends')}
        value={
          requestCount ? t('me.requestCount', {count: requestCount}) : undefined
        }
        onPress={() =>
          navigate('Friends', {pane: requestCount ? 'requests' : 'friends'})
        }
      />
      <ListRow
        icon={Plane}
        title={t('me.trips')}
        value={nextTrip?.city}
        onPress={() =>
          navigate('Tabs', {screen: 'Events', params: {pane: 'trips'}})
        }
      />
      <ListRow
        icon={Landmark}
        title={t('me.clubs')}
        onPress={() => navigate('Clubs')}
      />
      <ListRow
        icon={Eye}
        title={t('privacy.title')}
        onPress={() => navigate('Privacy')}
      />
      <ListRow
        icon={Bell}
        title={t('me.notifications')}
        value={
          notificationSettings &&
          t(notificationSettings.showsPreviews ? 'me.previews' : 'me.discreet')
        }
        onPress={() => navigate('NotificationSettings')}
      />
      <ListRow
        icon={Languages}
        title={t('me.language')}
        value={LANGUAGE_NAMES[me.language]}
        onPress={() => navigate('Language')}
      />
      <ListRow
        icon={Ban}
        title={t('blocked.title')}
        onPress={() => navigate('Blocked')}
      />
      <ListRow
        icon={BookOpen}
        title={t('me.rules')}
        onPress={() => navigate('Legal', {page: 'rules'})}
      />
      {me.isModerator && ModerationConsole && (
        <ListRow
          icon={Gavel}
          title={t('me.moderation')}
          onPress={() => navigate('ModerationConsole')}
        />
      )}
    </View>
  );
};

import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import {useTranslation} from 'react-i18next';
import {useUnreadNotificationCount} from '../../../api/notifications';
import {IconButton} from '../../../components/buttons/IconButton';

export const NotificationBell = () => {
  const {t} = useTranslation('notifications');
  const navigation = useNavigation();
  const count = useUnreadNotificationCount();
  return (
    <IconButton
      icon={Bell}
      label={count > 0 ? t('titleWithUnread', {count}) : t('title')}
      badgeCount={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
};

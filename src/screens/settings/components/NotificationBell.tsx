import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/buttons/IconButton';

export const NotificationBell = () => {
  const {t} = useTranslation('notifications');
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Bell}
      label={t('title')}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
};

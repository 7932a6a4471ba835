import {useQuery} from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/feedback/Notice';
import {usePlatform} from '../../../services/context';

/** Offers to turn system notifications on while they are off. */
export const PermissionNotice = () => {
  const {t} = useTranslation(['notifications', 'common']);
  const {notifications, device} = usePlatform();
  const {data: permission, refetch} = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  });

  // Android reports "denied" before the first prompt too, so the prompt comes first.
  const turnOn = async () => {
    if (
      (await notifications.requestPermission()) === 'denied' &&
      permission === 'denied'
    ) {
      await device.openSystemSettings?.();
    }
    refetch();
  };

  if (!permission || permission === 'granted') {
    return null;
  }
  return permission === 'denied' && !device.openSystemSettings ? (
    <Notice icon={BellOff} body={t('settings.blocked')} />
  ) : (
    <Notice
      icon={BellOff}
      body={t('settings.off')}
      action={{label: t('settings.turnOn'), onPress: turnOn}}
    />
  );
};

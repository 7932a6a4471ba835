import notifee, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import {i18n} from '../../i18n';
import type {
  LocalNotifications,
  NotificationPermission,
} from '../notifications';

const pressListeners = new Set<() => void>();

const handleEvent = async ({type}: Event): Promise<void> => {
  if (type === EventType.PRESS) {
    pressListeners.forEach(listener => listener());
  }
};

const toPermission = ({
  authorizationStatus,
}: NotificationSettings): NotificationPermission => {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED
    ? 'denied'
    : 'granted';
};

/** Notifee requires this handler before the app's component is registered. */
export const registerBackgroundPressHandler = (): void =>
  notifee.onBackgroundEvent(handleEvent);

export const nativeNotifications: LocalNotifications = {
  getPermission: async () =>
    toPermission(await notifee.getNotificationSettings()),
  requestPermission: async () =>
    toPermission(await notifee.requestPermission()),
  displayNotification: async content => {
    const channelId = await notifee.createChannel({
      id: 'activity',
      name: i18n.t('notifications:channelName'),
      importance: AndroidImportance.HIGH,
      visibility: AndroidVisibility.PRIVATE,
    });
    await notifee.displayNotification({
      ...content,
      android: {
        channelId,
        smallIcon: 'ic_notification',
        pressAction: {id: 'default'},
      },
    });
  },
  onPress: listener => {
    pressListeners.add(listener);
    const removeForegroundHandler = notifee.onForegroundEvent(handleEvent);
    return () => {
      pressListeners.delete(listener);
      removeForegroundHandler();
    };
  },
  clearNotifications: () => notifee.cancelAllNotifications(),
};

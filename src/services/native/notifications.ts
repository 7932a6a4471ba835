import notifee, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {i18n} from '../../i18n';
import type {
  LocalNotifications,
  NotificationPermission,
} from '../notifications';

const pressListeners = new Set<() => void>();
// A press that launches the app arrives before the app can listen.
let hasPendingPress = false;
let hasReadInitialNotification = false;

const deliverPendingPress = (): void => {
  if (hasPendingPress && pressListeners.size > 0) {
    hasPendingPress = false;
    pressListeners.forEach(listener => listener());
  }
};

/** iOS reports the launching press as an event instead. */
const readInitialNotification = async (): Promise<void> => {
  if (Platform.OS === 'android' && !hasReadInitialNotification) {
    hasReadInitialNotification = true;
    if (await notifee.getInitialNotification()) {
      hasPendingPress = true;
    }
  }
};

const handleEvent = async ({type}: Event): Promise<void> => {
  if (type === EventType.PRESS) {
    hasPendingPress = true;
    deliverPendingPress();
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

/** Notifee requires its handlers before the app's component is registered. */
export const registerPressHandlers = (): void => {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
};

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
    readInitialNotification().then(deliverPendingPress, deliverPendingPress);
    return () => {
      pressListeners.delete(listener);
    };
  },
  clearNotifications: () => notifee.cancelAllNotifications(),
};

import type {LocalNotifications} from '../../src/services/notifications';

const isSupported = 'Notification' in window;
const displayedNotifications = new Set<Notification>();
const pressListeners = new Set<() => void>();

const PERMISSIONS = {
  granted: 'granted',
  denied: 'denied',
  default: 'undetermined',
} as const;

export const browserNotifications: LocalNotifications = {
  getPermission: async () =>
    isSupported ? PERMISSIONS[Notification.permission] : 'denied',
  requestPermission: async () =>
    isSupported
      ? PERMISSIONS[await Notification.requestPermission()]
      : 'denied',
  displayNotification: async ({id, title, body}) => {
    const notification = new Notification(title, {body, tag: id});
    notification.onclick = () => {
      window.focus();
      pressListeners.forEach(listener => listener());
    };
    notification.onclose = () => displayedNotifications.delete(notification);
    displayedNotifications.add(notification);
  },
  onPress: listener => {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
  clearNotifications: async () =>
    displayedNotifications.forEach(notification => notification.close()),
};

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationContent {
  id: string;
  title: string;
  body: string;
}

/** Shows notifications in the system's tray. */
export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  displayNotification(content: NotificationContent): Promise<void>;
  /** Returns a function that removes the listener. */
  onPress(listener: () => void): () => void;
  clearNotifications(): Promise<void>;
}

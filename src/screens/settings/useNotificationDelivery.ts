import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {
  notificationKeys,
  useNotificationSettings,
  useRegisterDevice,
} from '../../api/notifications';
import type {NotificationCategory} from '../../api/schema';
import {useSocketEvent, useSocketResync} from '../../hooks/useSocketEvent';
import {useServices} from '../../services/context';
import type {
  LocalNotifications,
  NotificationContent,
} from '../../services/notifications';

// The first key part of the queries that a notification makes stale.
const AFFECTED_QUERIES: Record<NotificationCategory | 'account', string[]> = {
  messages: [],
  friends: ['users', 'me'],
  posts: ['posts'],
  events: ['events', 'calendar'],
  clubs: ['clubs', 'venues'],
  account: ['users', 'me', 'moderation'],
};

const displayIfPermitted = async (
  notifications: LocalNotifications,
  content: NotificationContent,
): Promise<void> => {
  if ((await notifications.getPermission()) === 'granted') {
    await notifications.displayNotification(content);
  }
};

/** Keeps the bell current, registers for push and shows system notifications. */
export const useNotificationDelivery = (): void => {
  const {t} = useTranslation(['notifications', 'common']);
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const {platform, providers} = useServices();
  const {notifications} = platform;
  const {push} = providers;
  const mutedCategories = useNotificationSettings().data?.mutedCategories;
  const registerDevice = useRegisterDevice();

  const refreshInbox = () =>
    queryClient.invalidateQueries({queryKey: notificationKeys.all});

  useSocketResync(() => {
    refreshInbox();
    // A failed registration is repeated on the next connection.
    if (push) {
      registerDevice.mutate(push);
    }
  });

  useSocketEvent('notification:new', ({category}) => {
    refreshInbox();
    AFFECTED_QUERIES[category ?? 'account'].forEach(key =>
      queryClient.invalidateQueries({queryKey: [key]}),
    );
    const isMuted = category !== null && mutedCategories?.includes(category);
    if (!push && !isMuted && AppState.currentState !== 'active') {
      displayIfPermitted(notifications, {
        id: 'activity',
        title: t('common:appName'),
        body: t('discreet'),
      });
    }
  });

  useEffect(
    () =>
      push?.onMessage(message => displayIfPermitted(notifications, message)),
    [push, notifications],
  );

  useEffect(
    () => notifications.onPress(() => navigation.navigate('Notifications')),
    [notifications, navigation],
  );
};

import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import type {PushService} from '../services/providers';
import {apiClient, fetchJson} from './client';
import {usePagedQuery} from './paging';
import type {InboxItem, InboxStatus, NotificationSettings} from './schema';

export const notificationKeys = {
  all: ['notifications'],
  inbox: ['notifications', 'inbox'],
  status: ['notifications', 'status'],
  settings: ['notificationSettings'],
} as const;

const fetchInboxStatus = (): Promise<InboxStatus> =>
  fetchJson('/notifications/status');

const fetchSettings = (): Promise<NotificationSettings> =>
  fetchJson('/notifications/settings');

const saveSettings = (body: NotificationSettings) =>
  apiClient.put('/notifications/settings', body);

const markInboxRead = (until: string) =>
  apiClient.put('/notifications/read', {until});

const registerPushToken = (token: string) =>
  apiClient.put('/notifications/device', {token});

/** Waits while offline. A failure is not shown, since the member did not ask for it. */
export const useRegisterDevice = () =>
  useMutation({
    mutationFn: async (push: PushService) =>
      registerPushToken(await push.registerDevice()),
    networkMode: 'online',
    meta: {isErrorShownInline: true},
  });

export const useInbox = () =>
  usePagedQuery<InboxItem>({
    queryKey: notificationKeys.inbox,
    path: '/notifications',
  });

export const useUnreadNotificationCount = (): number =>
  useQuery({queryKey: notificationKeys.status, queryFn: fetchInboxStatus}).data
    ?.unreadCount ?? 0;

export const useMarkInboxRead = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: markInboxRead,
    onSuccess: () => {
      queryClient.invalidateQueries({queryKey: notificationKeys.status});
      // The open list keeps its unread marks until the next visit.
      queryClient.invalidateQueries({
        queryKey: notificationKeys.inbox,
        refetchType: 'none',
      });
    },
    meta: {isErrorShownInline: true},
  });
};

export const useNotificationSettings = () =>
  useQuery({
    queryKey: notificationKeys.settings,
    queryFn: fetchSettings,
    meta: {isPersisted: true},
  });

export const useSaveNotificationSettings = () => {
  const queryClient = useQueryClient();
  const queryKey = notificationKeys.settings;
  return useMutation({
    mutationFn: saveSettings,
    scope: {id: 'notificationSettings'},
    onMutate: async settings => {
      await queryClient.cancelQueries({queryKey});
      const previousSettings = queryClient.getQueryData(queryKey);
      queryClient.setQueryData(queryKey, settings);
      return {previousSettings};
    },
    onError: (_error, _settings, context) =>
      queryClient.setQueryData(queryKey, context?.previousSettings),
  });
};

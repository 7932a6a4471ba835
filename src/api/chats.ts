import {useMutation, useQuery} from '@tanstack/react-query';
import {
  chatKeys,
  findListedConversation,
  reloadConversation,
  updateConversation,
} from './chatCache';
import {apiClient, fetchJson} from './client';
import {usePagedQuery} from './paging';
import {queryClient} from './queryClient';
import type {
  ChatConversation,
  ConversationCreation,
  ConversationUpdate,
  UnreadMessageCount,
} from './schema';

// The peer's activity status has no socket event.
const ACTIVITY_POLL_INTERVAL_MS = 60_000;

const openConversation = async (userId: string): Promise<ChatConversation> => {
  const body: ConversationCreation = {userId};
  const response = await apiClient.post<ChatConversation>(
    '/conversations',
    body,
    {isIdempotent: true},
  );
  return response.data;
};

export const useUnreadChatCount = (): number =>
  useQuery({
    queryKey: chatKeys.unreadCount,
    queryFn: () => fetchJson<UnreadMessageCount>('/conversations/unread-count'),
    meta: {isPersisted: true},
  }).data?.count ?? 0;

export const useConversations = (query: string) =>
  usePagedQuery<ChatConversation>({
    queryKey: chatKeys.list(query),
    path: '/conversations',
    params: {query},
    isPersisted: query === '',
  });

export const useConversation = (conversationId: string) =>
  useQuery({
    queryKey: chatKeys.conversation(conversationId),
    queryFn: () =>
      fetchJson<ChatConversation>(`/conversations/${conversationId}`),
    initialData: () => findListedConversation(conversationId),
    staleTime: 0,
    refetchInterval: ACTIVITY_POLL_INTERVAL_MS,
    meta: {isPersisted: true},
  });

export const useOpenConversation = () =>
  useMutation({
    mutationFn: openConversation,
    onSuccess: conversation =>
      queryClient.setQueryData(
        chatKeys.conversation(conversation.id),
        conversation,
      ),
  });

export const useMuteConversation = (conversationId: string) => {
  const setMuted = (isMuted: boolean) =>
    updateConversation(conversationId, item => ({...item, isMuted}));
  return useMutation({
    mutationFn: (body: ConversationUpdate) =>
      apiClient.patch(`/conversations/${conversationId}`, body, {
        isIdempotent: true,
      }),
    onMutate: ({isMuted}) => setMuted(isMuted),
    onError: (_error, {isMuted}) => setMuted(!isMuted),
    onSuccess: () => reloadConversation(conversationId),
  });
};

export const useDeleteConversation = (conversationId: string) =>
  useMutation({
    mutationFn: () => apiClient.delete(`/conversations/${conversationId}`),
    onSuccess: () => {
      queryClient.resetQueries({queryKey: chatKeys.thread(conversationId)});
      reloadConversation(conversationId);
    },
  });

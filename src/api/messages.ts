import {useMutation, useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {emitWithAcknowledgement} from '../realtime/socket';
import {
  chatKeys,
  mergeMessages,
  THREAD_PAGE_SIZE,
  trimClosedThread,
  updateThread,
  type Thread,
} from './chatCache';
import {apiClient, fetchJson} from './client';
import {ApiError, toApiError} from './errors';
import {queryClient} from './queryClient';
import type {
  ChatMessage,
  MessageCreation,
  PageChatMessage,
  ReadMarker,
} from './schema';

const CATCH_UP_PAGE_SIZE = 100;
const MEDIA_DOWNLOAD_TIMEOUT_MS = 5 * 60_000;

const fetchMessages = (conversationId: string, params: object) =>
  fetchJson<PageChatMessage>(
    `/conversations/${conversationId}/messages`,
    params,
  );

const fetchHistory = async (
  conversationId: string,
  before?: number,
): Promise<Thread> => {
  const page = await fetchMessages(conversationId, {
    before,
    limit: THREAD_PAGE_SIZE,
  });
  return {
    messages: page.items.reverse(),
    hasOlderMessages: page.nextCursor !== null,
  };
};

const fetchMessagesSince = async (conversationId: string, since: number) => {
  const messages: ChatMessage[] = [];
  let cursor: string | null = null;
  do {
    const page: PageChatMessage = await fetchMessages(conversationId, {
      since,
      cursor,
      limit: CATCH_UP_PAGE_SIZE,
    });
    messages.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return messages;
};

const getCachedThread = (conversationId: string) =>
  queryClient.getQueryData<Thread>(chatKeys.thread(conversationId));

/**
 * Catches up from the oldest cached message, not the newest. That also fills
 * gaps, renews signed paths and picks up expiry and removal.
 */
const fetchThread = async (conversationId: string): Promise<Thread> => {
  const cachedThread = getCachedThread(conversationId);
  const oldestMessage = cachedThread?.messages[0];
  if (!oldestMessage) {
    return fetchHistory(conversationId);
  }
  const since = oldestMessage.sequenceNumber - 1;
  const messages = await fetchMessagesSince(conversationId, since);
  return {...cachedThread, messages};
};

export const useThread = (conversationId: string) => {
  const query = useQuery({
    queryKey: chatKeys.thread(conversationId),
    queryFn: () => fetchThread(conversationId),
    staleTime: 0,
    meta: {isPersisted: true},
  });
  useEffect(() => () => trimClosedThread(conversationId), [conversationId]);
  return query;
};

export const useLoadOlderMessages = (conversationId: string) =>
  useMutation({
    mutationFn: () =>
      fetchHistory(
        conversationId,
        getCachedThread(conversationId)?.messages[0]?.sequenceNumber,
      ),
    onSuccess: ({messages, hasOlderMessages}) =>
      updateThread(conversationId, thread => ({
        ...mergeMessages(thread, messages),
        hasOlderMessages,
      })),
    meta: {isErrorShownInline: true},
  });

export const useMarkRead = (conversationId: string) =>
  useMutation({
    mutationFn: (marker: ReadMarker) =>
      apiClient.put(`/conversations/${conversationId}/read`, marker),
    // The next message or visit moves the marker again.
    meta: {isErrorShownInline: true},
  });

export const sendMessage = async (
  creation: MessageCreation,
): Promise<ChatMessage> => {
  const {message, error} = await emitWithAcknowledgement(
    'message:send',
    creation,
  );
  if (!message) {
    throw new ApiError(error?.code ?? 'unknown');
  }
  return message;
};

/** Succeeds once per message: the server deletes the media as it answers. */
export const claimDisappearingMedia = async (
  messageId: string,
): Promise<Blob> => {
  try {
    const {data, headers} = await apiClient.post<Blob>(
      `/messages/${messageId}/view`,
      undefined,
      {responseType: 'blob', timeout: MEDIA_DOWNLOAD_TIMEOUT_MS},
    );
    // On Android a response's Blob has no type.
    return data.slice(0, data.size, String(headers['content-type']));
  } catch (error) {
    // The error's body is a Blob too, so only its status is known.
    const {status} = toApiError(error);
    throw status === 404 || status === 410
      ? new ApiError('message_expired', status)
      : error;
  }
};

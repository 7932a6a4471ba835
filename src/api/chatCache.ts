/** Applies socket events and acknowledgements to the cached chats, without refetching. */

import type {QueryKey} from '@tanstack/react-query';
import {updatePagedItems, type PagedData} from './paging';
import {queryClient} from './queryClient';
import type {ChatConversation, ChatMessage, ReadReceipt} from './schema';

export const chatKeys = {
  all: ['chats'],
  unreadCount: ['chats', 'unreadCount'],
  lists: ['chats', 'list'],
  list: (query: string) => ['chats', 'list', query],
  conversation: (id: string) => ['chats', 'conversation', id],
  thread: (id: string) => ['chats', 'thread', id],
};

export const THREAD_PAGE_SIZE = 40;

export interface Thread {
  /** Oldest first. */
  messages: ChatMessage[];
  hasOlderMessages: boolean;
}

type ConversationPages = PagedData<ChatConversation>;

/**
 * A response in flight may predate the update and overwrite it, so the update
 * is applied again afterwards. `update` must be idempotent.
 */
const updateQueries = <Data>(
  queryKey: QueryKey,
  update: (data: Data) => Data | undefined,
): void => {
  const applyUpdate = () =>
    queryClient.setQueriesData<Data>({queryKey}, data => data && update(data));
  applyUpdate();
  if (queryClient.isFetching({queryKey})) {
    queryClient
      .refetchQueries(
        {queryKey, fetchStatus: 'fetching'},
        {cancelRefetch: false},
      )
      .then(applyUpdate);
  }
};

const invalidateQueries = (...queryKeys: QueryKey[]): void =>
  queryKeys.forEach(queryKey => queryClient.invalidateQueries({queryKey}));

export const mergeMessages = (thread: Thread, added: ChatMessage[]): Thread => {
  const knownIds = new Set(thread.messages.map(message => message.id));
  const messages = [
    ...thread.messages,
    ...added.filter(message => !knownIds.has(message.id)),
  ].sort((first, second) => first.sequenceNumber - second.sequenceNumber);
  return {...thread, messages};
};

export const updateThread = (
  conversationId: string,
  update: (thread: Thread) => Thread | undefined,
): void => updateQueries(chatKeys.thread(conversationId), update);

/** Keeps one page of a closed thread, which bounds the persisted cache. */
export const trimClosedThread = (conversationId: string): void => {
  const queryKey = chatKeys.thread(conversationId);
  queryClient.setQueriesData<Thread>({queryKey, type: 'inactive'}, thread =>
    thread && thread.messages.length > THREAD_PAGE_SIZE
      ? {
          messages: thread.messages.slice(-THREAD_PAGE_SIZE),
          hasOlderMessages: true,
        }
      : undefined,
  );
};

export const findListedConversation = (
  conversationId: string,
): ChatConversation | undefined =>
  queryClient
    .getQueryData<ConversationPages>(chatKeys.list(''))
    ?.pages.flatMap(page => page.items)
    .find(conversation => conversation.id === conversationId);

export const updateConversation = (
  conversationId: string,
  update: (conversation: ChatConversation) => ChatConversation,
): void => {
  updateQueries(chatKeys.conversation(conversationId), update);
  updateQueries<ConversationPages>(
    chatKeys.lists,
    updatePagedItems(items =>
      items.map(item => (item.id === conversationId ? update(item) : item)),
    ),
  );
};

const moveToTop = (conversationId: string) => (data: ConversationPages) => {
  const movedItems = data.pages
    .flatMap(page => page.items)
    .filter(item => item.id === conversationId);
  const pages = data.pages.map((page, index) => ({
    ...page,
    items: [
      ...(index === 0 ? movedItems : []),
      ...page.items.filter(item => item.id !== conversationId),
    ],
  }));
  return {...data, pages};
};

const setLastMessage =
  (message: ChatMessage) => (conversation: ChatConversation) =>
    message.sequenceNumber > (conversation.lastMessage?.sequenceNumber ?? 0)
      ? {
          ...conversation,
          lastMessage: message,
          lastMessageAt: message.createdAt,
          unreadCount:
            conversation.unreadCount +
            (message.senderId === conversation.peerId ? 1 : 0),
        }
      : conversation;

export const applyNewMessage = (message: ChatMessage): void => {
  const {conversationId, sequenceNumber} = message;
  const threadKey = chatKeys.thread(conversationId);
  const newest = queryClient.getQueryData<Thread>(threadKey)?.messages.at(-1);

  updateThread(conversationId, thread => mergeMessages(thread, [message]));
  trimClosedThread(conversationId);
  updateConversation(conversationId, setLastMessage(message));
  updateQueries(chatKeys.lists, moveToTop(conversationId));

  if (newest && sequenceNumber > newest.sequenceNumber + 1) {
    invalidateQueries(threadKey);
  }
  if (!findListedConversation(conversationId)) {
    invalidateQueries(chatKeys.lists);
  }
};

export const updateMessage = (
  conversationId: string,
  messageId: string,
  fields: Partial<ChatMessage>,
): void => {
  const applyFields = (message: ChatMessage) =>
    message.id === messageId ? {...message, ...fields} : message;
  updateThread(conversationId, thread => ({
    ...thread,
    messages: thread.messages.map(applyFields),
  }));
  updateConversation(conversationId, conversation => ({
    ...conversation,
    lastMessage:
      conversation.lastMessage && applyFields(conversation.lastMessage),
  }));
};

export const applyReadReceipt = (receipt: ReadReceipt): void =>
  updateConversation(receipt.conversationId, conversation => {
    if (receipt.userId === conversation.peerId) {
      return {...conversation, peerReadSequenceNumber: receipt.sequenceNumber};
    }
    const laterCount =
      (conversation.lastMessage?.sequenceNumber ?? 0) - receipt.sequenceNumber;
    const unreadCount = Math.min(conversation.unreadCount, laterCount);
    return {...conversation, unreadCount: Math.max(unreadCount, 0)};
  });

export const reloadUnreadCount = (): void =>
  invalidateQueries(chatKeys.unreadCount);

export const reloadConversation = (conversationId: string): void =>
  invalidateQueries(
    chatKeys.conversation(conversationId),
    chatKeys.thread(conversationId),
    chatKeys.lists,
    chatKeys.unreadCount,
  );

/** Cancels first, because invalidation does not restart a query's first request. */
export const reloadChats = async (): Promise<void> => {
  await queryClient.cancelQueries({queryKey: chatKeys.all});
  invalidateQueries(chatKeys.all);
};

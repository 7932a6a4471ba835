import {act, screen} from '@testing-library/react-native';
import type {ChatConversation, ChatMessage} from '../src/api/schema';
import {ChatSync} from '../src/screens/chats/ChatSync';
import ThreadScreen from '../src/screens/chats/ThreadScreen';
import {buildPage, mockRoute} from './api';
import {receiveEvent} from './fakes/socket';
import {buildUserSummary} from './fixtures';
import {renderScreen} from './render';

/** A message from Amara to the signed-in member. */
export const buildMessage = (
  sequenceNumber: number,
  fields: Partial<ChatMessage> = {},
) => ({
  id: `message-${sequenceNumber}`,
  conversationId: 'chat',
  senderId: 'amara',
  clientId: `client-${sequenceNumber}`,
  sequenceNumber,
  kind: 'text',
  body: `Text ${sequenceNumber}`,
  mediaKey: null,
  media: null,
  disappearing: false,
  viewedAt: null,
  createdAt: '2027-01-10T20:00:00Z',
  state: 'sent',
  ...fields,
});

export const buildConversation = (fields: Partial<ChatConversation> = {}) => ({
  id: 'chat',
  memberIds: ['amara', 'robin'],
  lastMessageAt: null,
  lastMessage: null,
  peerId: 'amara',
  peer: buildUserSummary(),
  isPeerDeleted: false,
  unreadCount: 0,
  isMuted: false,
  sendRefusal: null,
  acceptsReply: true,
  ...fields,
});

export const withChatSync = Component => props => (
  <>
    <ChatSync />
    <Component {...props} />
  </>
);

export const receiveMessage = message =>
  act(async () => receiveEvent('message:new', message));

/** `messages` are oldest first. Resolves once the composer is on screen. */
export const renderThread = async ({
  messages = [],
  conversation = {},
  platform = undefined,
} = {}) => {
  mockRoute('get', '/conversations/chat', buildConversation(conversation));
  mockRoute('get', '/conversations/chat/messages', () =>
    buildPage([...messages].reverse()),
  );
  const readRequests = mockRoute('put', '/conversations/chat/read');
  const result = renderScreen(withChatSync(ThreadScreen), {
    params: {conversationId: 'chat'},
    platform,
  });
  await screen.findByLabelText('Message');
  return {...result, readRequests};
};

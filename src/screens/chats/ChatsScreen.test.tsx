import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {buildPage, mockRoute} from '../../../test/api';
import {
  buildConversation,
  buildMessage,
  receiveMessage,
  withChatSync,
} from '../../../test/chats';
import {receiveEvent} from '../../../test/fakes/socket';
import {buildUserSummary} from '../../../test/fixtures';
import {renderScreen} from '../../../test/render';
import {store} from '../../store';
import {updateMessageDraft} from '../../store/sendQueueSlice';
import ChatsScreen from './ChatsScreen';
import * as previewModule from './components/ConversationPreview';

jest.mock('socket.io-client', () => require('../../../test/fakes/socket'));

const buildListItem = (name: string) =>
  buildConversation({
    id: name,
    peerId: name,
    peer: buildUserSummary({id: name, displayName: name}),
    lastMessage: buildMessage(1, {senderId: name, body: `From ${name}`}),
  });

const renderChats = async () => {
  const items = ['Amara', 'Piet', 'Sasha'].map(buildListItem);
  mockRoute('get', '/conversations', buildPage(items));
  const result = renderScreen(withChatSync(ChatsScreen));
  await screen.findByText('From Sasha');
  return result;
};

const receiveMessageFrom = (name: string) =>
  receiveMessage(buildMessage(2, {conversationId: name, senderId: name}));

afterEach(() => jest.restoreAllMocks());

test('pressing a row opens its thread', async () => {
  const {onNavigate} = await renderChats();

  await userEvent.press(screen.getByText('Piet'));

  expect(onNavigate).toHaveBeenCalledWith({
    name: 'Thread',
    params: {conversationId: 'Piet'},
  });
});

test('a received message updates the preview and the unread count', async () => {
  await renderChats();

  await receiveMessageFrom('Sasha');

  expect(await screen.findByText('Text 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 unread message')).toBeOnTheScreen();
});

test('a received message re-renders one row', async () => {
  const renderPreview = jest.spyOn(previewModule, 'ConversationPreview');
  await renderChats();
  renderPreview.mockClear();

  await receiveMessageFrom('Sasha');
  await screen.findByText('Text 2');

  const ids = renderPreview.mock.calls.map(([props]) => props.conversation.id);
  expect(new Set(ids)).toEqual(new Set(['Sasha']));
});

test('a first message from someone new reloads the list', async () => {
  await renderChats();
  mockRoute('get', '/conversations', buildPage([buildListItem('Lena')]));

  await receiveMessageFrom('Lena');

  expect(await screen.findByText('From Lena')).toBeOnTheScreen();
});

test('typing replaces the preview', async () => {
  await renderChats();

  act(() => receiveEvent('conversation:typing', {conversationId: 'Piet'}));

  expect(screen.getByText('typing…')).toBeOnTheScreen();
  expect(screen.queryByText('From Piet')).toBeNull();
});

test('a chat is deleted after confirmation', async () => {
  await renderChats();
  const requests = mockRoute('delete', '/conversations/Piet');

  await userEvent.longPress(screen.getByText('Piet'));
  await userEvent.press(await screen.findByText('Delete chat'));
  await userEvent.press(await screen.findByRole('button', {name: 'Delete'}));

  await waitFor(() => expect(requests).toHaveLength(1));
});

test('deleting a chat discards its draft', async () => {
  store.dispatch(updateMessageDraft({conversationId: 'Piet', text: 'Hello'}));
  await renderChats();
  mockRoute('delete', '/conversations/Piet');

  await userEvent.longPress(screen.getByText('Piet'));
  await userEvent.press(await screen.findByText('Delete chat'));
  await userEvent.press(await screen.findByRole('button', {name: 'Delete'}));

  await waitFor(() => expect(store.getState().sendQueue.drafts).toEqual({}));
});

test('a row shows the unsent draft', async () => {
  await renderChats();

  act(() => {
    store.dispatch(
      updateMessageDraft({conversationId: 'Piet', text: 'On my way'}),
    );
  });

  expect(screen.getByRole('button', {name: /Piet/})).toHaveTextContent(
    /Draft:On my way/,
  );
});

test('a member without chats gets no search field', async () => {
  mockRoute('get', '/conversations', buildPage([]));
  renderScreen(ChatsScreen);

  await screen.findByText('No chats yet');

  expect(screen.queryByLabelText('Search')).not.toBeOnTheScreen();
});

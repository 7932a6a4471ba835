import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {mockRoute} from '../../../test/api';
import {buildMessage, receiveMessage, renderThread} from '../../../test/chats';
import {
  fakeSocket,
  receiveEvent,
  setConnected,
} from '../../../test/fakes/socket';
import {installFakeTimers} from '../../../test/timers';
import {chatKeys} from '../../api/chatCache';
import {queryClient} from '../../api/queryClient';
import {store} from '../../store';
import * as textBubbleModule from './components/bubbles/TextBubble';

jest.mock('socket.io-client', () => require('../../../test/fakes/socket'));
installFakeTimers();

const buildMessages = (first: number, last: number) =>
  Array.from({length: last - first + 1}, (_, index) =>
    buildMessage(first + index),
  );

const listCachedNumbers = () =>
  queryClient
    .getQueryData(chatKeys.thread('chat'))
    .messages.map(message => message.sequenceNumber);

const sendText = async (text: string) => {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await userEvent.press(screen.getByRole('button', {name: 'Send'}));
};

afterEach(() => jest.restoreAllMocks());

test('a received message renders one row', async () => {
  const renderBubble = jest.spyOn(textBubbleModule, 'TextBubble');
  await renderThread({messages: buildMessages(1, 3)});
  await screen.findByText('Text 3');
  renderBubble.mockClear();

  await receiveMessage(buildMessage(4));
  await screen.findByText('Text 4');

  expect(renderBubble.mock.calls.map(([{message}]) => message.body)).toEqual([
    'Text 4',
  ]);
});

test('a live message after 120 missed ones leaves no gap', async () => {
  await renderThread({messages: [buildMessage(1)]});
  await screen.findByText('Text 1');
  mockRoute('get', '/conversations/chat/messages', ({url: {searchParams}}) => {
    const since = Number(
      searchParams.get('cursor') ?? searchParams.get('since'),
    );
    const last = Math.min(since + 50, 122);
    const nextCursor = last < 122 ? String(last) : null;
    return {items: buildMessages(since + 1, last), nextCursor};
  });

  await receiveMessage(buildMessage(122));

  const expected = buildMessages(1, 122).map(item => item.sequenceNumber);
  await waitFor(() => expect(listCachedNumbers()).toEqual(expected));
});

test('reaching the top loads the messages before the oldest one', async () => {
  await renderThread({messages: [buildMessage(3)]});
  await screen.findByText('Text 3');
  act(() => {
    queryClient.setQueryData(chatKeys.thread('chat'), thread => ({
      ...thread,
      hasOlderMessages: true,
    }));
  });
  await screen.findByLabelText('Loading');
  const requests = mockRoute('get', '/conversations/chat/messages', {
    items: buildMessages(1, 2).reverse(),
    nextCursor: null,
  });

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

  await screen.findByText('Text 1');
  expect(requests[0].url.searchParams.get('before')).toBe('3');
});

test('the echo of a send with a lost acknowledgement leaves one sent bubble', async () => {
  fakeSocket.emitWithAck.mockReturnValue(new Promise(() => {}));
  setConnected(true);
  await renderThread();
  await screen.findByText('Say hello');
  await sendText('Hello');
  const [{clientId}] = store.getState().sendQueue.messages;

  await receiveMessage(
    buildMessage(1, {senderId: 'robin', clientId, body: 'Hello'}),
  );

  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
  expect(screen.getAllByText('Hello')).toHaveLength(1);
  expect(store.getState().sendQueue.messages).toEqual([]);
});

test('a refused message shows the reason', async () => {
  const error = {code: 'messages_friends_only'};
  fakeSocket.emitWithAck.mockResolvedValue({error});
  setConnected(true);
  await renderThread();

  await sendText('Hello');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'This member only accepts messages from friends.',
  );
});

test('text over the limit cannot be sent', async () => {
  await renderThread();

  fireEvent.changeText(screen.getByLabelText('Message'), 'a'.repeat(2001));

  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
  expect(screen.getByText('Use at most 2000 characters.')).toBeOnTheScreen();
});

test('opening a thread with unread messages marks it read', async () => {
  const {readRequests} = await renderThread({
    messages: buildMessages(1, 2),
    conversation: {unreadCount: 2},
  });

  await waitFor(() =>
    expect(readRequests).toMatchObject([{body: {sequenceNumber: 2}}]),
  );
});

test('an expiry event replaces disappearing media', async () => {
  const fields = {kind: 'image', body: null, disappearing: true};
  await renderThread({messages: [buildMessage(1, fields)]});
  await screen.findByText('Tap to view once');

  act(() =>
    receiveEvent('message:expired', {
      conversationId: 'chat',
      messageId: 'message-1',
    }),
  );

  expect(await screen.findByText('Expired')).toBeOnTheScreen();
});

test('a deleted member is named so, and cannot be messaged', async () => {
  await renderThread({
    conversation: {
      peer: undefined,
      isPeerDeleted: true,
      sendRefusal: 'member_unavailable',
    },
  });

  expect(screen.getByText('Deleted member')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toBeDisabled();
});

test('the long-press menu copies the text', async () => {
  const {platform} = await renderThread({messages: [buildMessage(1)]});

  await userEvent.longPress(await screen.findByText('Text 1'));
  await userEvent.press(await screen.findByText('Copy text'));

  await waitFor(() =>
    expect(platform.device.copyText).toHaveBeenCalledWith('Text 1'),
  );
});

test('the view-once source queues disappearing media', async () => {
  await renderThread();
  await userEvent.press(screen.getByRole('button', {name: 'Attach'}));
  await userEvent.press(await screen.findByText('View once'));

  await userEvent.press(await screen.findByRole('button', {name: 'Send'}));

  expect(store.getState().sendQueue.messages).toMatchObject([
    {kind: 'image', disappearing: true},
  ]);
});

test('a refused message gives error feedback', async () => {
  fakeSocket.emitWithAck.mockResolvedValue({
    error: {code: 'messages_disabled'},
  });
  const {platform} = await renderThread();
  await sendText('Hello');

  act(() => setConnected(true));

  await waitFor(() =>
    expect(platform.device.triggerHaptic).toHaveBeenCalledWith('error'),
  );
});

test('the scroll button counts the messages that arrive while scrolled up', async () => {
  await renderThread({messages: buildMessages(1, 3)});
  await screen.findByText('Text 3');
  fireEvent(screen.UNSAFE_getByType(FlatList), 'scroll', {
    nativeEvent: {contentOffset: {y: 500}},
  });

  await receiveMessage(buildMessage(4));
  await receiveMessage(buildMessage(5));
  await screen.findByText('Text 5');

  expect(screen.getByLabelText('Go to the latest message')).toHaveTextContent(
    '2',
  );
});

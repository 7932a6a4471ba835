import AsyncStorage from '@react-native-async-storage/async-storage';
import {buildMessage} from '../../../test/chats';
import {
  buildLocalMedia,
  buildUploadedMedia,
  createFakeMedia,
} from '../../../test/fakes/media';
import {fakeSocket, setConnected} from '../../../test/fakes/socket';
import {createWrapper} from '../../../test/render';
import {uploadMedia} from '../../api/media';
import {store} from '../../store';
import {
  dequeueMessage,
  enqueueMessage,
  retryMessage,
} from '../../store/sendQueueSlice';
import {RETRY_DELAY_MS, startSendQueue} from './sendQueue';

jest.mock('socket.io-client', () => require('../../../test/fakes/socket'));
jest.mock('../../api/media');

const PHOTO = {kind: 'image', localMedia: buildLocalMedia()} as const;
const {files} = createFakeMedia();
let stopSendQueue: () => void;

const getQueue = () => store.getState().sendQueue.messages;
const listSentPayloads = () =>
  fakeSocket.emitWithAck.mock.calls.map(([, payload]) => payload);
const runAttempts = () => jest.advanceTimersByTimeAsync(10 * RETRY_DELAY_MS);
const enqueueContent = (content, conversationId = 'chat') =>
  store.dispatch(enqueueMessage(conversationId, content)).payload.clientId;
const enqueueText = (body: string, conversationId = 'chat') =>
  enqueueContent({kind: 'text', body}, conversationId);

beforeEach(() => {
  jest.useFakeTimers();
  // Configures the API client.
  createWrapper();
  jest.mocked(uploadMedia).mockResolvedValue(buildUploadedMedia());
  fakeSocket.emitWithAck.mockResolvedValue({message: buildMessage(1)});
  setConnected(true);
  stopSendQueue = startSendQueue(files);
});

afterEach(async () => {
  stopSendQueue();
  await runAttempts();
  jest.useRealTimers();
});

test('a message is on the disk before it is sent', async () => {
  let persistedState;
  fakeSocket.emitWithAck.mockImplementationOnce(async () => {
    persistedState = await AsyncStorage.getItem('persist:clasp');
    return {message: buildMessage(1)};
  });

  enqueueText('Persisted');
  await runAttempts();

  expect(persistedState).toContain('Persisted');
});

test('messages wait while disconnected, then leave in order', async () => {
  setConnected(false);
  enqueueText('First');
  enqueueText('Second');
  await runAttempts();
  expect(listSentPayloads()).toEqual([]);

  setConnected(true);
  await runAttempts();

  expect(listSentPayloads().map(({body}) => body)).toEqual(['First', 'Second']);
  expect(getQueue()).toEqual([]);
});

test('no acknowledgement within 10 seconds resends the same client id', async () => {
  fakeSocket.emitWithAck.mockRejectedValueOnce(new Error('timed out'));

  const clientId = enqueueText('Hello');
  await runAttempts();

  expect(fakeSocket.timeout).toHaveBeenCalledWith(10_000);
  expect(listSentPayloads()).toMatchObject([{clientId}, {clientId}]);
  expect(getQueue()).toEqual([]);
});

test('the third failed attempt marks the message failed', async () => {
  fakeSocket.emitWithAck.mockRejectedValue(new Error('timed out'));

  enqueueText('Hello');
  await runAttempts();

  expect(listSentPayloads()).toHaveLength(3);
  expect(getQueue()).toMatchObject([{errorCode: 'unreachable'}]);
});

test('a disconnection during an attempt does not count as one', async () => {
  fakeSocket.emitWithAck.mockImplementationOnce(async () => {
    setConnected(false);
    throw new Error('disconnected');
  });

  enqueueText('Hello');
  await runAttempts();

  expect(getQueue()).toMatchObject([{failedAttemptCount: 0}]);
});

test('a refusal fails at once and does not hold up later messages', async () => {
  const error = {code: 'messages_friends_only'};
  fakeSocket.emitWithAck.mockResolvedValueOnce({error});

  enqueueText('Refused');
  enqueueText('Later');
  await runAttempts();

  expect(listSentPayloads()).toHaveLength(2);
  expect(getQueue()).toMatchObject([{body: 'Refused', errorCode: error.code}]);
});

test('a retry sends the failed message without uploading again', async () => {
  fakeSocket.emitWithAck.mockResolvedValueOnce({error: {code: 'rate_limited'}});
  const clientId = enqueueContent(PHOTO);
  await runAttempts();

  store.dispatch(retryMessage(clientId));
  await runAttempts();

  expect(uploadMedia).toHaveBeenCalledTimes(1);
  expect(listSentPayloads()[1]).toMatchObject({clientId, mediaKey: 'photo'});
});

test('the local file is deleted once its message is sent', async () => {
  enqueueContent(PHOTO);
  await runAttempts();

  expect(files.deleteFile).toHaveBeenCalledWith(PHOTO.localMedia.id);
});

test('an upload holds up only its own conversation', async () => {
  jest.mocked(uploadMedia).mockReturnValue(new Promise(() => {}));

  enqueueContent(PHOTO);
  enqueueText('Same chat');
  enqueueText('Other chat', 'other');
  await runAttempts();

  expect(listSentPayloads()).toMatchObject([{body: 'Other chat'}]);
});

test('discarding a message cancels its upload', async () => {
  jest.mocked(uploadMedia).mockReturnValue(new Promise(() => {}));
  const clientId = enqueueContent(PHOTO);
  await runAttempts();

  store.dispatch(dequeueMessage(clientId));

  expect(jest.mocked(uploadMedia).mock.calls[0][2].signal.aborted).toBe(true);
});

import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {buildMessage, renderThread} from '../../../test/chats';
import {buildMedia} from '../../../test/fixtures';
import {installFakeTimers} from '../../../test/timers';
import {store} from '../../store';
import {MAX_RECORDING_MS} from './hooks/useVoiceRecorder';

jest.mock('socket.io-client', () => require('../../../test/fakes/socket'));
installFakeTimers();

const pressButton = async (name: string) =>
  userEvent.press((await screen.findAllByRole('button', {name}))[0]);

const getQueue = () => store.getState().sendQueue.messages;

const buildVoiceNote = (sequenceNumber: number) =>
  buildMessage(sequenceNumber, {
    kind: 'voice',
    body: null,
    media: buildMedia({kind: 'audio', durationMs: 18_000}),
  });

afterEach(() => jest.restoreAllMocks());

test('sending a recording queues a voice note', async () => {
  await renderThread();

  await pressButton('Record a voice note');
  await pressButton('Send');

  await waitFor(() => expect(getQueue()).toMatchObject([{kind: 'voice'}]));
});

test('discarding a recording queues nothing', async () => {
  const {platform} = await renderThread();

  await pressButton('Record a voice note');
  await pressButton('Discard recording');

  expect(platform.voice.recording.cancelRecording).toHaveBeenCalled();
  expect(getQueue()).toEqual([]);
});

test('a recording stops at two minutes and waits to be sent', async () => {
  const {platform} = await renderThread();
  await pressButton('Record a voice note');
  await screen.findByText('0:00 / 2:00');

  const getRealTime = Date.now;
  jest
    .spyOn(Date, 'now')
    .mockImplementation(() => getRealTime() + MAX_RECORDING_MS);

  await waitFor(() =>
    expect(platform.voice.recording.finishRecording).toHaveBeenCalled(),
  );
  expect(screen.getByText('2:00 / 2:00')).toBeOnTheScreen();
  expect(getQueue()).toEqual([]);
});

test('a denied microphone leads to the system settings', async () => {
  const {platform} = await renderThread();
  platform.voice.startRecording.mockResolvedValue(null);

  await pressButton('Record a voice note');
  await pressButton('Open settings');

  expect(platform.device.openSystemSettings).toHaveBeenCalled();
});

test('playing a second voice note stops the first', async () => {
  const {platform} = await renderThread({
    messages: [buildVoiceNote(1), buildVoiceNote(2)],
  });

  await pressButton('Play voice note');
  await pressButton('Play voice note');

  expect(platform.voice.playback.stopPlayback).toHaveBeenCalledTimes(1);
  expect(screen.getAllByLabelText('Pause voice note')).toHaveLength(1);
});

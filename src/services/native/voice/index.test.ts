import {downloadFile, unlink} from '@dr.pogodin/react-native-fs';
import {createSound} from 'react-native-nitro-sound';
import {request} from 'react-native-permissions';
import {nativeVoice} from '.';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(() => ({promise: Promise.resolve({statusCode: 200})})),
  unlink: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-nitro-sound', () => {
  const methods = {};
  const sound = new Proxy(methods, {
    get: (_target, name) => (methods[name] ??= jest.fn(async () => '')),
  });
  return {
    createSound: () => sound,
    AudioEncoderAndroidType: {},
    OutputFormatAndroidType: {},
  };
});

const sound = jest.mocked(createSound());
const listeners = {onProgress: jest.fn(), onEnd: jest.fn()};
const SIGNED_URL = 'https://api.example/files/key/display?signature=a';

const getRecordingPath = () => sound.startRecorder.mock.calls[0][0];

test('nothing is recorded without the permission', async () => {
  jest.mocked(request).mockResolvedValueOnce('blocked');

  expect(await nativeVoice.startRecording(jest.fn())).toBeNull();
  expect(sound.startRecorder).not.toHaveBeenCalled();
});

test('a finished recording is an M4A file', async () => {
  const recording = await nativeVoice.startRecording(jest.fn());

  expect(await recording.finishRecording()).toEqual({
    uri: `file://${getRecordingPath()}`,
    mimeType: 'audio/mp4',
  });
});

test('a cancelled recording is deleted', async () => {
  const recording = await nativeVoice.startRecording(jest.fn());

  await recording.cancelRecording();

  expect(unlink).toHaveBeenCalledWith(getRecordingPath());
});

test.each([
  [-160, 0],
  [-25, 50],
  [0, 100],
])('%d decibels are level %d', async (currentMetering, expectedLevel) => {
  const onLevel = jest.fn();
  await nativeVoice.startRecording(onLevel);

  sound.addRecordBackListener.mock.calls[0][0]({currentMetering});

  expect(onLevel).toHaveBeenCalledWith(expectedLevel);
});

test('a remote voice note plays from a download, at the start position', async () => {
  await nativeVoice.startPlayback(SIGNED_URL, 1500, listeners);

  const [{toFile}] = jest.mocked(downloadFile).mock.calls[0];
  expect(sound.startPlayer).toHaveBeenCalledWith(toFile);
  expect(sound.seekToPlayer).toHaveBeenCalledWith(1500);
});

test.each([
  [SIGNED_URL, 1],
  ['file:///media/queued.m4a', 0],
])('stopping %s deletes %d files', async (uri, expectedCount) => {
  const playback = await nativeVoice.startPlayback(uri, 0, listeners);

  await playback.stopPlayback();

  expect(unlink).toHaveBeenCalledTimes(expectedCount);
});

test('an expired path rejects', async () => {
  jest
    .mocked(downloadFile)
    .mockReturnValueOnce({promise: Promise.resolve({statusCode: 404})});

  await expect(
    nativeVoice.startPlayback(SIGNED_URL, 0, listeners),
  ).rejects.toThrow('404');
});

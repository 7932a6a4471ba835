import {unlink, writeFile} from '@dr.pogodin/react-native-fs';
import {CaptureProtection} from 'react-native-capture-protection';
import {nativeViewOnce} from './viewOnce';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async () => true,
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-capture-protection', () => ({
  CaptureProtection: {prevent: jest.fn(), allow: jest.fn()},
}));

global.FileReader = class {
  readAsDataURL({type}) {
    this.result = `data:${type};base64,AAEC`;
    this.onload();
  }
};

const createVideoFile = () =>
  nativeViewOnce.createTemporaryFile(new Blob([], {type: 'video/mp4'}));

test('the content is written with the extension of its type', async () => {
  await createVideoFile();

  expect(writeFile).toHaveBeenCalledWith(
    expect.stringMatching(/^\/cache\/view-once\/.+\.mp4$/),
    'AAEC',
    'base64',
  );
});

test('deleting removes the written file', async () => {
  const file = await createVideoFile();

  await file.deleteFile();

  expect(unlink).toHaveBeenCalledWith(file.uri.replace('file://', ''));
});

test('leftover files are deleted with their directory', async () => {
  await nativeViewOnce.deleteLeftoverFiles();

  expect(unlink).toHaveBeenCalledWith('/cache/view-once');
});

test.each([
  [true, 'prevent'],
  [false, 'allow'],
])('blocking set to %s calls %s', async (isBlocked, method) => {
  await nativeViewOnce.setScreenCaptureBlocked(isBlocked);

  expect(CaptureProtection[method]).toHaveBeenCalled();
});

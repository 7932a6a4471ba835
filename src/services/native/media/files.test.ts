import * as fs from '@dr.pogodin/react-native-fs';
import {deleteAllFiles, nativeFiles} from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/var/app/caches',
  DocumentDirectoryPath: '/var/app/documents',
  TemporaryDirectoryPath: '/private/var/app/tmp',
  copyFile: jest.fn(),
  exists: jest.fn(async () => true),
  mkdir: jest.fn(),
  readDir: jest.fn(async directory => [{path: `${directory}/entry`}]),
  stat: jest.fn(async () => ({size: 4321})),
  unlink: jest.fn(),
}));

const importVideo = (uri = 'file:///var/app/tmp/My%20clip.mov') =>
  nativeFiles.importFile({uri, mimeType: 'video/quicktime', durationMs: 900});

test('an imported file is copied out of the temporary directory', async () => {
  const media = await importVideo();

  expect(fs.copyFile).toHaveBeenCalledWith(
    '/var/app/tmp/My clip.mov',
    `/var/app/documents/media/${media.id}`,
  );
  expect(fs.unlink).toHaveBeenCalledWith('/var/app/tmp/My clip.mov');
});

test('an imported file is described without its location', async () => {
  expect(await importVideo()).toEqual({
    id: expect.stringMatching(/^[\w-]+\.mov$/),
    kind: 'video',
    mimeType: 'video/quicktime',
    durationMs: 900,
    byteCount: 4321,
  });
});

test("importing keeps an original outside the app's directories", async () => {
  await importVideo('file:///sdcard/DCIM/clip.mp4');

  expect(fs.unlink).not.toHaveBeenCalled();
});

test('the upload part names the stored file', async () => {
  const media = await importVideo();

  expect(await nativeFiles.getUploadPart(media)).toEqual({
    uri: `file:///var/app/documents/media/${media.id}`,
    name: media.id,
    type: 'video/quicktime',
  });
});

test('a file that is gone has no URI', async () => {
  jest.mocked(fs.exists).mockResolvedValueOnce(false);

  await expect(nativeFiles.getUri('gone')).rejects.toThrow('does not exist');
});

test('clearing continues after a directory that cannot be read', async () => {
  jest.mocked(fs.readDir).mockRejectedValueOnce(new Error('ENOENT'));

  await deleteAllFiles();

  expect(jest.mocked(fs.unlink).mock.calls.flat()).toEqual([
    '/var/app/caches/entry',
    '/var/app/tmp/entry',
  ]);
});

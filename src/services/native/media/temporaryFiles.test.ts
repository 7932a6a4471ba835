import {readDir, unlink} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {deleteTemporaryFiles} from './temporaryFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  ExternalDirectoryPath: '/external',
  TemporaryDirectoryPath: '/tmp',
  readDir: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({getBundleId: () => 'app.clasp'}));

afterEach(() => jest.restoreAllMocks());

/** Only the directory of `path` exists, and it holds only that file. */
const createFile = (path: string) => {
  const name = path.split('/').at(-1);
  jest.mocked(readDir).mockImplementation(async directory => {
    if (`${directory}/${name}` !== path) {
      throw new Error(`ENOENT: ${directory}`);
    }
    return [{name, path}];
  });
};

test.each([
  ['android', '/tmp/rn_image_picker_lib_temp_1.mp4'],
  ['android', '/tmp/ckcap1.jpg'],
  ['android', '/tmp/react-native-image-crop-picker/1.jpg'],
  ['android', '/external/Pictures/1.jpg'],
  ['ios', '/tmp/IMG_0001.MOV'],
  ['ios', '/caches/app.clasp/com.tesla.react-native-camera-kit/1.jpg'],
])('on %s, %s is deleted', async (system, path) => {
  jest.replaceProperty(Platform, 'OS', system);
  createFile(path);

  await deleteTemporaryFiles();

  expect(unlink).toHaveBeenCalledWith(path);
});

test.each(['/tmp/recording.m4a', '/tmp/CFNetworkDownload_1.tmp'])(
  '%s is kept',
  async path => {
    createFile(path);

    await deleteTemporaryFiles();

    expect(unlink).not.toHaveBeenCalled();
  },
);

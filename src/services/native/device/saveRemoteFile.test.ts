import {downloadFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {saveRemoteFile} from './saveRemoteFile';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const saveWithStatus = statusCode => {
  downloadFile.mockReturnValue({promise: Promise.resolve({statusCode})});
  return saveRemoteFile({
    url: 'https://api/x',
    headers: {},
    fileName: 'a.zip',
    mimeType: 'application/zip',
  });
};

test('a downloaded file is offered in the share sheet', async () => {
  await saveWithStatus(200);

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({url: 'file:///cache/a.zip'}),
  );
});

test('an error response is not shared', async () => {
  await saveWithStatus(401);

  expect(Share.open).not.toHaveBeenCalled();
});

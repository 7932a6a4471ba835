import {downloadFile} from '@dr.pogodin/react-native-fs';
import {downloadToFile} from './downloadToFile';

jest.mock('@dr.pogodin/react-native-fs', () => ({downloadFile: jest.fn()}));

const startDownload = (promise: Promise<unknown>) => {
  jest.mocked(downloadFile).mockReturnValue({promise});
  return downloadToFile('https://api.example/file', '/cache/file');
};

test('a failed download rejects', async () => {
  const download = startDownload(Promise.reject(new Error('timeout')));

  await expect(download).rejects.toThrow('timeout');
});

test('an interruption that iOS reports as resumable rejects', async () => {
  const download = startDownload(new Promise(() => {}));

  const [{resumable}] = jest.mocked(downloadFile).mock.lastCall;
  resumable({jobId: 1});

  await expect(download).rejects.toThrow('interrupted');
});

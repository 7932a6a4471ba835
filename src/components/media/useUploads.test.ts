import {act, renderHook} from '@testing-library/react-native';
import {mockRoute} from '../../../test/api';
import {buildLocalMedia, buildUploadedMedia} from '../../../test/fakes/media';
import {createFakePlatform} from '../../../test/fakes/platform';
import {createWrapper} from '../../../test/render';
import {getErrorCode} from '../../api/errors';
import {useUploads} from './useUploads';

const PHOTO = buildLocalMedia();
const PROCESSING_VIDEO = buildUploadedMedia({key: 'clip', state: 'processing'});

const renderUploads = (platform = createFakePlatform()) => {
  const {result} = renderHook(useUploads, {wrapper: createWrapper({platform})});
  /** Resolves with the state of the uploaded media, or with the error code. */
  const runUpload = (media = PHOTO) =>
    act(() =>
      result.current.startUpload(media).then(({state}) => state, getErrorCode),
    );
  return {result, runUpload};
};

test('a finished upload is not sent again', async () => {
  const requests = mockRoute('post', '/media', buildUploadedMedia());
  const {runUpload} = renderUploads();

  await runUpload();
  await runUpload();

  expect(requests).toHaveLength(1);
});

test('a failed upload can be retried', async () => {
  mockRoute('post', '/media', {code: 'storage_unavailable'}, {status: 503});
  const {result, runUpload} = renderUploads();
  await runUpload();
  expect(result.current.uploads[PHOTO.id]?.status).toBe('failed');

  mockRoute('post', '/media', buildUploadedMedia());
  await runUpload();

  expect(result.current.uploads[PHOTO.id]?.status).toBe('ready');
});

test('a cancelled upload rejects and is forgotten', async () => {
  const {result, runUpload} = renderUploads();
  mockRoute('post', '/media', () => {
    result.current.cancelUpload(PHOTO.id);
    return buildUploadedMedia();
  });

  expect(await runUpload()).toBe('cancelled');
  expect(result.current.uploads[PHOTO.id]).toBeUndefined();
});

test('a video resolves once the server has transcoded it', async () => {
  mockRoute('post', '/media', PROCESSING_VIDEO);
  mockRoute('get', '/media/clip', {...PROCESSING_VIDEO, state: 'ready'});

  expect(await renderUploads().runUpload()).toBe('ready');
});

test('a video that fails in transcoding rejects with the reason', async () => {
  mockRoute('post', '/media', PROCESSING_VIDEO);
  mockRoute('get', '/media/clip', {
    ...PROCESSING_VIDEO,
    state: 'failed',
    failureCode: 'video_too_long',
  });

  expect(await renderUploads().runUpload()).toBe('video_too_long');
});

test('a file over the limit is refused without a request', async () => {
  const requests = mockRoute('post', '/media', buildUploadedMedia());
  const largePhoto = buildLocalMedia({byteCount: 20_000_001});

  expect(await renderUploads().runUpload(largePhoto)).toBe('image_too_large');
  expect(requests).toEqual([]);
});

test('a file that left the device is reported as missing', async () => {
  const platform = createFakePlatform();
  platform.media.files.getUploadPart.mockRejectedValue(new Error('ENOENT'));

  expect(await renderUploads(platform).runUpload()).toBe('media_missing');
});

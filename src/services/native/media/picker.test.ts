import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {pickFiles, recordVideo} from './picker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(async () => ({didCancel: true})),
  launchImageLibrary: jest.fn(async () => ({didCancel: true})),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

test('cancelling the library returns no files', async () => {
  expect(await pickFiles(['image'], 1)).toEqual([]);
});

test('photos and videos are offered together up to the limit', async () => {
  await pickFiles(['image', 'video'], 10);

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({mediaType: 'mixed', selectionLimit: 10}),
  );
});

test("a video's duration is converted to milliseconds", async () => {
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({
    assets: [{uri: 'file:///clip.mp4', type: 'video/mp4', duration: 12.5}],
  });

  expect(await pickFiles(['video'], 1)).toEqual([
    {uri: 'file:///clip.mp4', mimeType: 'video/mp4', durationMs: 12_500},
  ]);
});

test('a picker error rejects', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({errorCode: 'others'});

  await expect(pickFiles(['image'], 1)).rejects.toThrow('others');
});

test('a recording is limited in length and kept out of the gallery', async () => {
  await recordVideo(15);

  expect(launchCamera).toHaveBeenCalledWith(
    expect.objectContaining({durationLimit: 15, saveToPhotos: false}),
  );
});

test('recording without camera permission reports the denial', async () => {
  jest.mocked(request).mockResolvedValueOnce('blocked');

  expect(await recordVideo(60)).toBe('denied');
  expect(launchCamera).not.toHaveBeenCalled();
});

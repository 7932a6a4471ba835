import {render, screen, waitFor} from '@testing-library/react-native';
import {createRef} from 'react';
import {Image} from 'react-native';
import {Camera} from 'react-native-camera-kit';
import FastImage from 'react-native-fast-image';
import ImageCropPicker from 'react-native-image-crop-picker';
import {request} from 'react-native-permissions';
import NativeVideo from 'react-native-video';
import '../../../i18n';
import type {CameraHandle} from '../../media';
import {CachedImage} from './CachedImage';
import {CameraPreview} from './CameraPreview';
import {Cropper} from './Cropper';
import {Video} from './Video';

jest.mock('react-native-camera-kit', () => ({
  CameraType: {Front: 'front', Back: 'back'},
  Camera: ({ref}) => {
    ref.current = {
      capture: async () => ({uri: 'file:///photo.jpg', width: 4, height: 3}),
    };
    return null;
  },
}));
jest.mock('react-native-fast-image', () => 'FastImage');
jest.mock('react-native-image-crop-picker', () => ({openCropper: jest.fn()}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-video', () => 'NativeVideo');

jest.spyOn(Image, 'getSize').mockResolvedValue({width: 3024, height: 4032});

const renderCamera = () => {
  const props = {
    ref: createRef<CameraHandle>(),
    onReady: jest.fn(),
    onProblem: jest.fn(),
  };
  render(<CameraPreview facing="front" {...props} />);
  return props;
};

const renderCropper = () => {
  const props = {onCrop: jest.fn(), onCancel: jest.fn(), onError: jest.fn()};
  render(<Cropper uri="file:///photo.jpg" aspectRatio={4 / 5} {...props} />);
  return props;
};

test('the camera takes a photo once permission is granted', async () => {
  const {ref} = renderCamera();
  await waitFor(() => screen.UNSAFE_getByType(Camera));

  expect(await ref.current?.takePhoto()).toMatchObject({
    uri: 'file:///photo.jpg',
    mimeType: 'image/jpeg',
  });
});

test("a photo has its file's size, not the size that the camera reports", async () => {
  const {ref} = renderCamera();
  await waitFor(() => screen.UNSAFE_getByType(Camera));

  expect(await ref.current?.takePhoto()).toMatchObject({
    width: 3024,
    height: 4032,
  });
});

test('the camera is not mounted without permission', async () => {
  jest.mocked(request).mockResolvedValueOnce('blocked');

  const {onProblem} = renderCamera();

  await waitFor(() => expect(onProblem).toHaveBeenCalledWith('denied'));
  expect(screen.UNSAFE_queryByType(Camera)).toBeNull();
});

test('the cropper returns a photo of the requested shape', async () => {
  jest
    .mocked(ImageCropPicker.openCropper)
    .mockImplementationOnce(async ({width, height}) => ({
      path: 'file:///crop.jpg',
      mime: 'image/jpeg',
      width,
      height,
    }));

  const {onCrop} = renderCropper();

  await waitFor(() =>
    expect(onCrop).toHaveBeenCalledWith({
      uri: 'file:///crop.jpg',
      mimeType: 'image/jpeg',
      width: 1600,
      height: 2000,
    }),
  );
});

test('leaving the cropper is a cancellation, not an error', async () => {
  jest
    .mocked(ImageCropPicker.openCropper)
    .mockRejectedValueOnce({code: 'E_PICKER_CANCELLED'});

  const {onCancel, onError} = renderCropper();

  await waitFor(() => expect(onCancel).toHaveBeenCalled());
  expect(onError).not.toHaveBeenCalled();
});

test('an image is cached under its cache key', () => {
  const source = {uri: 'https://api/file?signature=a', cacheKey: '/file'};

  render(<CachedImage {...source} resizeMode="cover" onError={jest.fn()} />);

  expect(screen.UNSAFE_getByType(FastImage).props.source).toEqual(source);
});

test('video progress is reported in milliseconds', () => {
  const onProgress = jest.fn();
  render(<Video uri="file:///clip.mp4" onProgress={onProgress} />);

  screen.UNSAFE_getByType(NativeVideo).props.onProgress({currentTime: 1.5});

  expect(onProgress).toHaveBeenCalledWith(1500);
});

import {useEffect, useImperativeHandle} from 'react';
import {View} from 'react-native';
import type {UploadedMedia} from '../../src/api/schema';
import type {
  CameraPreviewProps,
  CropperProps,
  LocalMedia,
  MediaServices,
  MediaSource,
} from '../../src/services/media';
import {inferMediaKind} from '../../src/utils/media';
import {buildMedia} from '../fixtures';

export const PICKED_PHOTO: MediaSource = {
  uri: 'file:///tmp/photo.jpg',
  mimeType: 'image/jpeg',
  width: 1200,
  height: 900,
};

export const buildLocalMedia = (
  fields: Partial<LocalMedia> = {},
): LocalMedia => ({
  id: 'local-1',
  kind: 'image',
  mimeType: 'image/jpeg',
  byteCount: 1000,
  ...fields,
});

/** The response of `POST /media`. */
export const buildUploadedMedia = (
  fields: Partial<UploadedMedia> = {},
): UploadedMedia => {
  const media = buildMedia(fields);
  return {mediaKey: media.key, failureCode: null, ...media};
};

const CameraPreview = ({ref, onReady}: CameraPreviewProps) => {
  useImperativeHandle(ref, () => ({takePhoto: async () => PICKED_PHOTO}));
  useEffect(onReady, [onReady]);
  return null;
};

const Cropper = ({onCrop}: CropperProps) => {
  useEffect(() => onCrop({...PICKED_PHOTO, uri: 'file:///tmp/crop.jpg'}));
  return null;
};

/** The picker and camera return PICKED_PHOTO, and the cropper confirms at once. */
export const createFakeMedia = () => {
  let importCount = 0;
  return {
    files: {
      importFile: jest.fn(async ({mimeType, durationMs}: MediaSource) =>
        buildLocalMedia({
          id: `local-${++importCount}`,
          kind: inferMediaKind(mimeType),
          mimeType,
          durationMs,
        }),
      ),
      getUri: jest.fn(async (id: string) => `file:///media/${id}`),
      getUploadPart: jest.fn(async () => new Blob(['content'])),
      deleteFile: jest.fn(async (_id: string) => {}),
    },
    pickFiles: jest.fn(async (): Promise<MediaSource[]> => [PICKED_PHOTO]),
    CameraPreview,
    Cropper,
    CachedImage: props => <View testID="cached-image" {...props} />,
    Video: props => <View testID="video" {...props} />,
    clearLocalMedia: jest.fn(async () => {}),
  } satisfies MediaServices;
};

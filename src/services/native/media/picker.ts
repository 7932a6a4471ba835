import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type MediaType,
} from 'react-native-image-picker';
import type {CameraProblem, MediaSource, PickableKind} from '../../media';
import {requestCameraPermission} from './cameraPermission';

const getMediaType = (kinds: PickableKind[]): MediaType => {
  if (!kinds.includes('video')) {
    return 'photo';
  }
  return kinds.length > 1 ? 'mixed' : 'video';
};

const readResponse = ({
  assets = [],
  errorCode,
  errorMessage,
}: ImagePickerResponse): MediaSource[] => {
  if (errorCode) {
    throw new Error(`Image picker failed with ${errorCode}: ${errorMessage}`);
  }
  return assets.flatMap(
    ({uri, type = 'image/jpeg', width, height, duration}) =>
      uri
        ? {
            uri,
            mimeType: type,
            width,
            height,
            durationMs: duration && Math.round(duration * 1000),
          }
        : [],
  );
};

/** The system picker needs no permission and shows the app only the chosen files. */
export const pickFiles = async (
  kinds: PickableKind[],
  maxCount: number,
): Promise<MediaSource[]> => {
  const isGifOnly = kinds.every(kind => kind === 'animation');
  return readResponse(
    await launchImageLibrary({
      mediaType: getMediaType(kinds),
      selectionLimit: maxCount,
      restrictMimeTypes: isGifOnly ? ['image/gif'] : [],
      // The server converts HEIC and HEVC; converting here would enlarge the upload.
      assetRepresentationMode: 'current',
    }),
  );
};

/** Uses the system camera, because react-native-camera-kit takes only photos. */
export const recordVideo = async (
  maxSeconds: number,
): Promise<MediaSource | CameraProblem | null> => {
  const permission = await requestCameraPermission();
  if (permission !== 'granted') {
    return permission;
  }
  const response = await launchCamera({
    mediaType: 'video',
    durationLimit: maxSeconds,
    videoQuality: 'high',
    saveToPhotos: false,
  });
  return response.errorCode === 'camera_unavailable'
    ? 'unavailable'
    : (readResponse(response)[0] ?? null);
};

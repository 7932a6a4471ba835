import {
  CachesDirectoryPath,
  ExternalDirectoryPath,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {getBundleId} from 'react-native-device-info';

// The directories also hold voice notes and downloads that are in use.
const PHOTO_OR_VIDEO_NAME =
  /\.(avif|bmp|dng|gif|hei[cf]|jpe?g|png|tiff?|webp|3gp|m4v|mkv|mov|mp4|webm)$/i;

/** Where the picker, the cropper and the camera write their files. */
const listOutputDirectories = (): string[] => [
  TemporaryDirectoryPath,
  `${TemporaryDirectoryPath}/react-native-image-crop-picker`,
  Platform.OS === 'ios'
    ? `${CachesDirectoryPath}/${getBundleId()}/com.tesla.react-native-camera-kit`
    : `${ExternalDirectoryPath}/Pictures`,
];

const deletePhotosAndVideos = async (directory: string): Promise<void> => {
  const entries = await readDir(directory);
  await Promise.allSettled(
    entries
      .filter(({name}) => PHOTO_OR_VIDEO_NAME.test(name))
      .map(({path}) => unlink(path)),
  );
};

/**
 * On Android the picker and the cropper each write up to three copies and
 * return one, so deleting the returned file is not enough. A directory does
 * not exist until its library has run, which is not an error.
 */
export const deleteTemporaryFiles = async (): Promise<void> => {
  await Promise.allSettled(listOutputDirectories().map(deletePhotosAndVideos));
};

import FastImage from 'react-native-fast-image';
import type {MediaServices} from '../../media';
import {CachedImage} from './CachedImage';
import {CameraPreview} from './CameraPreview';
import {Cropper} from './Cropper';
import {deleteAllFiles, nativeFiles} from './files';
import {pickFiles, recordVideo} from './picker';
import {deleteTemporaryFiles} from './temporaryFiles';
import {Video} from './Video';

export const nativeMedia: MediaServices = {
  files: nativeFiles,
  pickFiles,
  recordVideo,
  deleteTemporaryFiles,
  CameraPreview,
  Cropper,
  CachedImage,
  Video,
  clearLocalMedia: async () => {
    // The image cache empties its own directory first, to keep its index valid.
    await Promise.allSettled([
      FastImage.clearMemoryCache(),
      FastImage.clearDiskCache(),
    ]);
    await deleteAllFiles();
  },
};

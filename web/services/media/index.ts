import type {MediaServices} from '../../../src/services/media';
import {CachedImage} from './CachedImage';
import {CameraPreview} from './CameraPreview';
import {Cropper} from './Cropper';
import {browserFiles, deleteAllFiles} from './files';
import {clearImageCache} from './imageCache';
import {pickFiles} from './picker';
import {Video} from './Video';

export const browserMedia: MediaServices = {
  files: browserFiles,
  pickFiles,
  CameraPreview,
  Cropper,
  CachedImage,
  Video,
  clearLocalMedia: async () => {
    await Promise.all([clearImageCache(), deleteAllFiles()]);
  },
};

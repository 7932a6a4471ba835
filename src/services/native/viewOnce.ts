import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {CaptureProtection} from 'react-native-capture-protection';
import {v4 as createUuid} from 'uuid';
import type {ViewOnceServices} from '../viewOnce';

const DIRECTORY = `${CachesDirectoryPath}/view-once`;

const readAsBase64 = (content: Blob): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^.*?,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(content);
  });

const deletePath = async (path: string): Promise<void> => {
  if (await exists(path)) {
    await unlink(path);
  }
};

export const nativeViewOnce: ViewOnceServices = {
  createTemporaryFile: async content => {
    // iOS chooses a decoder by the file's extension.
    const extension = content.type.startsWith('video/') ? 'mp4' : 'webp';
    const name = `${createUuid()}.${extension}`;
    const path = `${DIRECTORY}/${name}`;
    await mkdir(DIRECTORY);
    await writeFile(path, await readAsBase64(content), 'base64');
    const uri = `file://${path}`;
    return {
      uri,
      formPart: {uri, name, type: content.type},
      deleteFile: () => deletePath(path),
    };
  },
  deleteLeftoverFiles: () => deletePath(DIRECTORY),
  setScreenCaptureBlocked: isBlocked =>
    isBlocked ? CaptureProtection.prevent() : CaptureProtection.allow(),
};

import {clear, createStore, del, get, set} from 'idb-keyval';
import {v4 as createUuid} from 'uuid';
import type {MediaFiles} from '../../../src/services/media';
import {inferMediaKind} from '../../../src/utils/media';

const store = createStore('clasp.media', 'files');
const objectUrls = new Map<string, string>();

const loadBlob = async (id: string): Promise<Blob> => {
  const blob = await get<Blob>(id, store);
  if (!blob) {
    throw new Error(`Local media ${id} does not exist`);
  }
  return blob;
};

const releaseObjectUrl = (id: string): void => {
  URL.revokeObjectURL(objectUrls.get(id) ?? '');
  objectUrls.delete(id);
};

export const browserFiles: MediaFiles = {
  importFile: async ({uri, ...properties}) => {
    const blob = await (await fetch(uri)).blob();
    const id = createUuid();
    await set(id, blob, store);
    URL.revokeObjectURL(uri);
    const kind = inferMediaKind(properties.mimeType);
    return {...properties, id, kind, byteCount: blob.size};
  },
  getUri: async id => {
    const blob = await loadBlob(id);
    const url = objectUrls.get(id) ?? URL.createObjectURL(blob);
    objectUrls.set(id, url);
    return url;
  },
  getUploadPart: ({id}) => loadBlob(id),
  deleteFile: async id => {
    releaseObjectUrl(id);
    await del(id, store);
  },
};

export const deleteAllFiles = async (): Promise<void> => {
  [...objectUrls.keys()].forEach(releaseObjectUrl);
  await clear(store);
};

import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  ExternalDirectoryPath,
  mkdir,
  readDir,
  stat,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {v4 as createUuid} from 'uuid';
import {inferMediaKind} from '../../../utils/media';
import type {MediaFiles} from '../../media';

// Not the cache directory, which the system may empty while a draft needs it.
const MEDIA_DIRECTORY = `${DocumentDirectoryPath}/media`;

// iOS reports one directory both with and without this prefix.
const normalizePath = (path: string) => path.replace(/^\/private/, '');

const TEMPORARY_DIRECTORIES = [
  CachesDirectoryPath,
  TemporaryDirectoryPath,
  // Android only: the cropper writes here.
  ExternalDirectoryPath,
].flatMap(directory => (directory ? [normalizePath(directory)] : []));

/** Only the id is stored, because an iOS update changes the app's directory. */
const getPath = (id: string) => `${MEDIA_DIRECTORY}/${id}`;

const isTemporary = (path: string) =>
  TEMPORARY_DIRECTORIES.some(directory =>
    normalizePath(path).startsWith(directory),
  );

// The iOS video player identifies a local file by its extension.
const getExtension = (path: string) => /\.\w{1,5}$/.exec(path)?.[0] ?? '';

const getUri = async (id: string): Promise<string> => {
  if (!(await exists(getPath(id)))) {
    throw new Error(`Local media ${id} does not exist`);
  }
  return `file://${getPath(id)}`;
};

export const nativeFiles: MediaFiles = {
  importFile: async ({uri, ...properties}) => {
    const sourcePath = decodeURIComponent(uri.replace('file://', ''));
    const id = createUuid() + getExtension(sourcePath);
    await mkdir(MEDIA_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
    await copyFile(sourcePath, getPath(id));
    // An Android file manager can hand over the member's original file.
    if (isTemporary(sourcePath)) {
      await unlink(sourcePath);
    }
    const {size} = await stat(getPath(id));
    const kind = inferMediaKind(properties.mimeType);
    return {...properties, id, kind, byteCount: size};
  },
  getUri,
  getUploadPart: async ({id, mimeType}) => ({
    uri: await getUri(id),
    name: id,
    type: mimeType,
  }),
  deleteFile: async id => {
    if (await exists(getPath(id))) {
      await unlink(getPath(id));
    }
  },
};

const emptyDirectory = async (directory: string) => {
  const entries = await readDir(directory);
  await Promise.allSettled(entries.map(({path}) => unlink(path)));
};

/** One file that the system protects must not keep the others from being deleted. */
export const deleteAllFiles = async (): Promise<void> => {
  await Promise.allSettled(
    [MEDIA_DIRECTORY, ...TEMPORARY_DIRECTORIES].map(emptyDirectory),
  );
};

import {downloadFile} from '@dr.pogodin/react-native-fs';

/** Resolves to the HTTP status. Rejects if the connection fails. */
export const downloadToFile = (
  url: string,
  path: string,
  headers?: Record<string, string>,
): Promise<number> =>
  new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      // When iOS could resume an interrupted download, `promise` never settles.
      resumable: () =>
        reject(new Error(`The download to ${path} was interrupted`)),
    }).promise.then(({statusCode}) => resolve(statusCode), reject);
  });

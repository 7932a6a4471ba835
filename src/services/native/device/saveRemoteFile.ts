import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type {RemoteFile} from '../../device';
import {downloadToFile} from '../downloadToFile';

/**
 * The file stays in the cache directory, which sign-out empties, because the
 * receiving app may read it after the share sheet has closed.
 */
export const saveRemoteFile = async ({
  url,
  headers,
  fileName,
  mimeType,
}: RemoteFile): Promise<number> => {
  const path = `${CachesDirectoryPath}/${fileName}`;
  const statusCode = await downloadToFile(url, path, headers);
  if (statusCode === 200) {
    await Share.open({
      url: `file://${path}`,
      type: mimeType,
      failOnCancel: false,
    });
  }
  return statusCode;
};

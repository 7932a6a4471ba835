import {useMutation} from '@tanstack/react-query';
import {usePlatform} from '../services/context';
import type {RemoteFile} from '../services/device';
import {getAccessToken, refreshAccessToken, resolveApiUrl} from './client';
import {ApiError} from './errors';

type Download = Pick<RemoteFile, 'fileName' | 'mimeType'> & {path: string};

/** Downloads an API path to disk and offers the file to the member. */
export const useDownloadFile = () => {
  const {device} = usePlatform();
  return useMutation({
    mutationFn: async ({path, ...file}: Download) => {
      const saveWithToken = (token?: string) =>
        device.saveRemoteFile({
          ...file,
          url: resolveApiUrl(path),
          headers: {Authorization: `Bearer ${token}`},
        });
      const accessToken = await getAccessToken();
      let status = await saveWithToken(accessToken);
      if (status === 401) {
        status = await saveWithToken(await refreshAccessToken(accessToken));
      }
      if (status !== 200) {
        throw new ApiError(
          status === 429 ? 'download_limited' : 'unknown',
          status,
        );
      }
    },
  });
};

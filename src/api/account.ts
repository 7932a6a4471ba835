import {useMutation, useQueryClient} from '@tanstack/react-query';
import {usePlatform} from '../services/context';
import {clearLocalSession} from './auth';
import {apiClient} from './client';
import {useDownloadFile} from './downloads';
import {ownProfileKey} from './queryClient';
import type {EmailChange} from './schema';

const requestEmailChange = async (email: string): Promise<void> => {
  await apiClient.post('/me/email/code', {email});
};

const changeEmail = async (body: EmailChange): Promise<void> => {
  await apiClient.post('/me/email', body);
};

export const useRequestEmailChange = () =>
  useMutation({
    mutationFn: requestEmailChange,
    meta: {isErrorShownInline: true},
  });

export const useChangeEmail = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: changeEmail,
    onSuccess: () => queryClient.invalidateQueries({queryKey: ownProfileKey}),
    meta: {isErrorShownInline: true},
  });
};

export const useExportData = () => {
  const {mutate, isPending} = useDownloadFile();
  const exportData = () =>
    mutate({
      path: '/me/export',
      fileName: 'clasp-data.zip',
      mimeType: 'application/zip',
    });
  return {exportData, isPending};
};

/** Deletes `path` on the server, which revokes this device's tokens, then clears the device. */
const useSessionEndingDeletion = (path: string, onSuccess?: () => void) => {
  const platform = usePlatform();
  return useMutation({
    mutationFn: async () => {
      await apiClient.delete(path);
      await clearLocalSession(platform);
    },
    onSuccess,
  });
};

export const useSignOutEverywhere = () =>
  useSessionEndingDeletion('/me/sessions');

export const useDeleteAccount = (onDeleted: () => void) =>
  useSessionEndingDeletion('/me', onDeleted);

import {useDownloadFile} from './downloads';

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

import {useEffect, useState} from 'react';
import type {UploadedMedia} from '../../api/schema';
import {usePlatform} from '../../services/context';
import type {LocalMedia} from '../../services/media';
import {useLatestCallback} from './useLatestCallback';
import {useUploads} from './useUploads';

/** Uploads one file at a time, and deletes the local copy once it is not needed. */
export const useSingleUpload = (onUploaded: (media: UploadedMedia) => void) => {
  const {files} = usePlatform().media;
  const {uploads, startUpload, cancelUpload} = useUploads();
  const [pendingMedia, setPendingMedia] = useState<LocalMedia>();
  const notifyUploaded = useLatestCallback(onUploaded);

  useEffect(
    () => () => {
      if (pendingMedia) {
        cancelUpload(pendingMedia.id);
        files.deleteFile(pendingMedia.id);
      }
    },
    [pendingMedia, cancelUpload, files],
  );

  /** Also retries `pendingMedia`. A failure appears in `upload`. */
  const uploadFile = (media: LocalMedia) => {
    setPendingMedia(media);
    startUpload(media).then(
      uploadedMedia => {
        notifyUploaded(uploadedMedia);
        setPendingMedia(undefined);
      },
      () => {},
    );
  };

  return {
    pendingMedia,
    upload: pendingMedia && uploads[pendingMedia.id],
    uploadFile,
    discardFile: () => setPendingMedia(undefined),
  };
};

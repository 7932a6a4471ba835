import {useCallback, useEffect, useRef, useState} from 'react';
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
  // Unlike the state, this is current between renders and after unmounting.
  const pendingId = useRef<string>(undefined);
  const notifyUploaded = useLatestCallback(onUploaded);

  const discardFile = useCallback(() => {
    if (pendingId.current) {
      cancelUpload(pendingId.current);
      files.deleteFile(pendingId.current);
    }
    pendingId.current = undefined;
    setPendingMedia(undefined);
  }, [cancelUpload, files]);

  useEffect(() => discardFile, [discardFile]);

  /** Replaces or retries `pendingMedia`. A failure appears in `upload`. */
  const uploadFile = (media: LocalMedia) => {
    if (media.id !== pendingId.current) {
      discardFile();
    }
    pendingId.current = media.id;
    setPendingMedia(media);
    startUpload(media).then(
      uploadedMedia => {
        discardFile();
        notifyUploaded(uploadedMedia);
      },
      () => {},
    );
  };

  const upload = pendingMedia && uploads[pendingMedia.id];
  return {pendingMedia, upload, uploadFile, discardFile};
};

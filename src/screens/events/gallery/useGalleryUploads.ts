import {useEffect, useEffectEvent, useState} from 'react';
import {getErrorCode} from '../../../api/errors';
import {useAddGalleryPhoto} from '../../../api/galleries';
import {showErrorToast} from '../../../components/feedback/toast';
import {useMediaPicker} from '../../../components/media/useMediaPicker';
import {useUploads, type Upload} from '../../../components/media/useUploads';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {usePlatform} from '../../../services/context';
import type {LocalMedia} from '../../../services/media';

const MAX_PHOTOS_PER_PICK = 20;
const FAILED_UPLOAD: Upload = {status: 'failed', progress: 0};

interface PendingPhoto {
  media: LocalMedia;
  hasFailed: boolean;
}

/** Picks photos and adds each to the gallery. A failed one stays for a retry. */
export const useGalleryUploads = (eventId: string) => {
  const {files} = usePlatform().media;
  const {uploads, startUpload, cancelUpload} = useUploads();
  const {mutateAsync: addPhoto} = useAddGalleryPhoto(eventId);
  const [pendingPhotos, setPendingPhotos] = useState<PendingPhoto[]>([]);
  useDiscardGuard(pendingPhotos.length > 0);

  const deletePendingFiles = useEffectEvent(() =>
    pendingPhotos.forEach(({media}) => files.deleteFile(media.id)),
  );
  useEffect(() => () => deletePendingFiles(), []);

  const setHasFailed = (media: LocalMedia, hasFailed: boolean) =>
    setPendingPhotos(photos =>
      photos.map(photo => (photo.media === media ? {media, hasFailed} : photo)),
    );

  const discardPhoto = (media: LocalMedia) => {
    cancelUpload(media.id);
    files.deleteFile(media.id);
    setPendingPhotos(photos => photos.filter(photo => photo.media !== media));
  };

  const submitPhoto = async (media: LocalMedia) => {
    setHasFailed(media, false);
    try {
      const {mediaKey} = await startUpload(media);
      await addPhoto(mediaKey);
      discardPhoto(media);
    } catch (error) {
      if (getErrorCode(error) !== 'cancelled') {
        setHasFailed(media, true);
        showErrorToast(error);
      }
    }
  };

  const picker = useMediaPicker({
    kinds: ['image'],
    maxCount: MAX_PHOTOS_PER_PICK,
    onPick: pickedMedia => {
      const picked = pickedMedia.map(media => ({media, hasFailed: false}));
      setPendingPhotos(photos => [...picked, ...photos]);
      pickedMedia.forEach(submitPhoto);
    },
  });

  const tiles = pendingPhotos.map(({media, hasFailed}) => ({
    media,
    upload: hasFailed ? FAILED_UPLOAD : uploads[media.id],
    onRetry: () => submitPhoto(media),
    onRemove: () => discardPhoto(media),
  }));
  return {tiles, pickPhotos: picker.openSourceSheet, overlay: picker.overlay};
};

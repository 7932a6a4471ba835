import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Trash from 'lucide-react-native/icons/trash-2';
import {useTranslation} from 'react-i18next';
import {
  useRemoveGalleryPhoto,
  useRequestPhotoReview,
} from '../../../api/galleries';
import type {GalleryPhoto} from '../../../api/schema';
import {IconButton} from '../../../components/buttons/IconButton';
import {confirmAction} from '../../../components/feedback/confirm';
import {showToast} from '../../../components/feedback/toast';
import {MediaViewer} from '../../../components/media/MediaViewer';
import {ActionSheet} from '../../../components/sheets/ActionSheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {ReportSheet} from '../../moderation/components/ReportSheet';

interface PhotoActionsProps {
  photo: GalleryPhoto;
  onHide: () => void;
  onRemove: () => void;
}

const PhotoActions = ({photo, onHide, onRemove}: PhotoActionsProps) => {
  const {t} = useTranslation(['events', 'common', 'moderation']);
  const [menu, openMenu] = useSheet();
  const [reportSheet, openReportSheet] = useSheet();
  const {uploader, removalReason} = photo;

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common:actions.more')}
        onPress={openMenu}
      />
      <ActionSheet
        {...menu}
        title={
          uploader
            ? t('gallery.addedBy', {name: uploader.displayName})
            : undefined
        }
        actions={[
          !photo.isOwn && {
            icon: ScanFace,
            label: t('gallery.thisIsMe'),
            description: t('gallery.thisIsMeHint'),
            onPress: onHide,
          },
          !photo.isOwn && {
            icon: Flag,
            label: t('gallery.report'),
            onPress: openReportSheet,
          },
          photo.canRemove && {
            icon: Trash,
            label: t('gallery.remove'),
            description: removalReason
              ? t('moderation:removal.bodyWithReason', {
                  reason: t(`moderation:reasons.${removalReason}`),
                })
              : undefined,
            isDestructive: true,
            onPress: onRemove,
          },
        ]}
      />
      <ReportSheet {...reportSheet} targetType="gallery" targetId={photo.id} />
    </>
  );
};

interface GalleryViewerProps {
  eventId: string;
  photos: GalleryPhoto[];
  initialIndex: number;
  onClose: () => void;
}

export const GalleryViewer = ({
  eventId,
  photos,
  initialIndex,
  onClose,
}: GalleryViewerProps) => {
  const {t} = useTranslation(['events', 'common']);
  const removal = useRemoveGalleryPhoto(eventId);
  const review = useRequestPhotoReview(eventId);

  const hidePhoto = async (photoId: string) => {
    const isConfirmed = await confirmAction({
      title: t('gallery.hideTitle'),
      body: t('gallery.hideBody'),
      confirmLabel: t('gallery.hide'),
    });
    if (isConfirmed) {
      review.mutate(photoId, {
        onSuccess: () => {
          onClose();
          showToast(t('gallery.hiddenToast'));
        },
      });
    }
  };

  const removePhoto = async (photoId: string) => {
    const isConfirmed = await confirmAction({
      title: t('gallery.removeTitle'),
      body: t('gallery.removeBody'),
      confirmLabel: t('common:actions.remove'),
    });
    if (isConfirmed) {
      removal.mutate(photoId, {onSuccess: onClose});
    }
  };

  return (
    <MediaViewer
      items={photos.map(photo => photo.media)}
      initialIndex={initialIndex}
      onClose={onClose}
      renderActions={(_media, index) => {
        const photo = photos[index];
        return (
          photo && (
            <PhotoActions
              key={photo.id}
              photo={photo}
              onHide={() => hidePhoto(photo.id)}
              onRemove={() => removePhoto(photo.id)}
            />
          )
        );
      }}
    />
  );
};

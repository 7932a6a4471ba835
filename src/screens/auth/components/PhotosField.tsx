import {useField} from 'formik';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MediaObject} from '../../../api/schema';
import {Touchable} from '../../../components/buttons/Touchable';
import {Icon} from '../../../components/Icon';
import {Field} from '../../../components/inputs/Field';
import {MediaImage} from '../../../components/media/MediaImage';
import {RemoveButton} from '../../../components/media/RemoveButton';
import {UploadTile} from '../../../components/media/UploadTile';
import {useMediaPicker} from '../../../components/media/useMediaPicker';
import {useSingleUpload} from '../../../components/media/useSingleUpload';
import {Text} from '../../../components/Text';
import {createStyles, radii, spacing} from '../../../theme';
import {MAX_PHOTO_COUNT} from '../profileForm';

const PHOTO_ASPECT_RATIO = 4 / 5;
const COLUMN_COUNT = 3;

interface PhotoTileProps {
  photo: MediaObject;
  index: number;
  onMakeMain: () => void;
  onRemove: () => void;
}

const PhotoTile = ({photo, index, onMakeMain, onRemove}: PhotoTileProps) => {
  const {t} = useTranslation('auth');
  const styles = useStyles();
  const number = index + 1;
  return (
    <View style={styles.tile}>
      <Touchable
        aria-label={t('profile.makeMainPhoto', {number})}
        haptic="selection"
        onPress={onMakeMain}
        style={StyleSheet.absoluteFill}>
        <MediaImage media={photo} style={StyleSheet.absoluteFill} />
      </Touchable>
      {index === 0 && (
        <View style={styles.mainTag}>
          <Text variant="small" color="onMedia" maxFontSizeMultiplier={1.3}>
            {t('profile.mainPhoto')}
          </Text>
        </View>
      )}
      <RemoveButton
        label={t('profile.removePhoto', {number})}
        onPress={onRemove}
      />
    </View>
  );
};

export const PhotosField = ({
  onUploadingChange,
}: {
  onUploadingChange: (isUploading: boolean) => void;
}) => {
  const {t} = useTranslation('auth');
  const styles = useStyles();
  const [{value: photos}, , {setValue: setPhotos}] =
    useField<MediaObject[]>('photos');
  const {pendingMedia, upload, uploadFile, discardFile} = useSingleUpload(
    photo => setPhotos([...photos, photo]),
  );
  const picker = useMediaPicker({
    kinds: ['image'],
    cropAspectRatio: PHOTO_ASPECT_RATIO,
    cameraFacing: 'front',
    onPick: ([media]) => uploadFile(media),
  });
  const isUploading = upload?.status === 'uploading';

  // The second row appears once the first is full.
  const slotCount =
    photos.length < COLUMN_COUNT ? COLUMN_COUNT : MAX_PHOTO_COUNT;

  useEffect(() => {
    onUploadingChange(isUploading);
    return () => onUploadingChange(false);
  }, [isUploading, onUploadingChange]);

  const renderSlot = (index: number): ReactNode => {
    const photo = photos[index];
    if (photo) {
      const otherPhotos = photos.filter(other => other !== photo);
      return (
        <PhotoTile
          photo={photo}
          index={index}
          onMakeMain={() => setPhotos([photo, ...otherPhotos])}
          onRemove={() => setPhotos(otherPhotos)}
        />
      );
    }
    if (index > photos.length) {
      return <View style={styles.tile} />;
    }
    return pendingMedia ? (
      <UploadTile
        media={pendingMedia}
        upload={upload}
        onRemove={discardFile}
        onRetry={() => uploadFile(pendingMedia)}
        style={styles.tile}
      />
    ) : (
      <Touchable
        aria-label={t('profile.addPhoto')}
        onPress={picker.openSourceSheet}
        style={[styles.tile, styles.addTile]}>
        <Icon icon={ImagePlus} size={28} color="accent" />
      </Touchable>
    );
  };

  return (
    <Field
      label={t('profile.photos')}
      hint={photos.length > 1 ? t('profile.photosHint') : undefined}>
      <View style={styles.grid}>
        {Array.from({length: slotCount}, (_, index) => (
          <View key={index} style={styles.slot}>
            {renderSlot(index)}
          </View>
        ))}
      </View>
      {picker.overlay}
    </Field>
  );
};

const useStyles = createStyles(({colors}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs},
  slot: {width: `${100 / COLUMN_COUNT}%`, padding: spacing.xs},
  tile: {
    aspectRatio: PHOTO_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.brand,
    backgroundColor: colors.accentTint,
  },
  mainTag: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.navy,
  },
}));

import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';
import {useTheme} from '../../../theme';
import {CROP_WIDTH_PIXELS} from '../../../utils/media';
import type {CropperProps} from '../../media';

// iOS ignores a presentation while the picker or camera is still being dismissed.
const PRESENTATION_DELAY_MS = Platform.OS === 'ios' ? 600 : 0;

const isCancellation = (error: unknown): boolean =>
  (error as {code?: string}).code === 'E_PICKER_CANCELLED';

/** Presents the native crop screen when it mounts. */
export const Cropper = ({
  uri,
  aspectRatio,
  onCrop,
  onCancel,
  onError,
}: CropperProps) => {
  const {t} = useTranslation(['media', 'common']);
  const {colors} = useTheme();

  const presentCropper = useEffectEvent(async () => {
    try {
      const {path, mime, width, height} = await ImageCropPicker.openCropper({
        path: uri,
        mediaType: 'photo',
        width: CROP_WIDTH_PIXELS,
        height: Math.round(CROP_WIDTH_PIXELS / aspectRatio),
        compressImageQuality: 0.9,
        cropperToolbarTitle: t('crop.title'),
        cropperCancelText: t('common:actions.cancel'),
        cropperChooseText: t('common:actions.done'),
        cropperChooseColor: colors.brand,
        cropperActiveWidgetColor: colors.brand,
      });
      onCrop({uri: path, mimeType: mime, width, height});
    } catch (error) {
      (isCancellation(error) ? onCancel : onError)();
    }
  });

  useEffect(() => {
    const timer = setTimeout(() => presentCropper(), PRESENTATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return null;
};

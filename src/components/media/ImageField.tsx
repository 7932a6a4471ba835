import ImagePlus from 'lucide-react-native/icons/image-plus';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getErrorMessage} from '../../api/errors';
import type {MediaObject} from '../../api/schema';
import {createStyles, radii, spacing} from '../../theme';
import {Touchable} from '../buttons/Touchable';
import {Icon} from '../Icon';
import {Field, type FieldProps} from '../inputs/Field';
import {Text} from '../Text';
import {MediaImage} from './MediaImage';
import {RemoveButton} from './RemoveButton';
import {UploadTile} from './UploadTile';
import {useMediaPicker} from './useMediaPicker';
import {useSingleUpload} from './useSingleUpload';

interface ImageFieldProps extends FieldProps {
  value: MediaObject | null;
  aspectRatio?: number;
  onChange: (value: MediaObject | null) => void;
  /** True while a photo uploads, when the form should not be submitted. */
  onBusyChange?: (isBusy: boolean) => void;
}

/** Picks, crops and uploads one photo, such as a cover. */
export const ImageField = ({
  value,
  aspectRatio = 16 / 9,
  onChange,
  onBusyChange,
  error,
  ...fieldProps
}: ImageFieldProps) => {
  const {t} = useTranslation('media');
  const styles = useStyles();
  const {pendingMedia, upload, uploadFile, discardFile} =
    useSingleUpload(onChange);
  const picker = useMediaPicker({
    kinds: ['image'],
    cropAspectRatio: aspectRatio,
    onPick: ([media]) => uploadFile(media),
  });

  const isBusy = upload?.status === 'uploading';
  const reportBusy = useEffectEvent(() => onBusyChange?.(isBusy));
  useEffect(() => reportBusy(), [isBusy]);

  return (
    <Field
      {...fieldProps}
      error={upload?.error ? getErrorMessage(upload.error) : error}>
      {pendingMedia ? (
        <UploadTile
          media={pendingMedia}
          upload={upload}
          onRemove={discardFile}
          onRetry={() => uploadFile(pendingMedia)}
          style={{aspectRatio}}
        />
      ) : (
        <View style={[styles.frame, {aspectRatio}]}>
          <Touchable
            aria-label={t(value ? 'field.change' : 'field.add')}
            onPress={picker.openSourceSheet}
            style={styles.button}>
            {value ? (
              <MediaImage
                media={value}
                variant="display"
                style={StyleSheet.absoluteFill}
              />
            ) : (
              <>
                <Icon icon={ImagePlus} size={28} color="accent" />
                <Text weight="bold" color="accent" align="center">
                  {t('field.add')}
                </Text>
              </>
            )}
          </Touchable>
          {value && (
            <RemoveButton
              label={t('field.remove')}
              onPress={() => onChange(null)}
            />
          )}
        </View>
      )}
      {picker.overlay}
    </Field>
  );
};

const useStyles = createStyles(({colors}) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
  },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
}));

import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {LocalMedia} from '../../services/media';
import {createStyles, radii} from '../../theme';
import {IconButton} from '../buttons/IconButton';
import {LocalMediaPreview} from './LocalMediaPreview';
import {RemoveButton} from './RemoveButton';
import {UploadProgress} from './UploadProgress';
import type {Upload} from './useUploads';

interface UploadTileProps {
  media: LocalMedia;
  /** Undefined until the upload starts. */
  upload?: Upload;
  onRemove: () => void;
  onRetry: () => void;
  /** Replaces the default size of 104 by 104. */
  style?: StyleProp<ViewStyle>;
}

export const UploadTile = ({
  media,
  upload,
  onRemove,
  onRetry,
  style,
}: UploadTileProps) => {
  const {t} = useTranslation(['media', 'common']);
  const styles = useStyles();
  const isUploading = upload?.status === 'uploading';
  return (
    <View style={[styles.tile, style ?? styles.defaultSize]}>
      <LocalMediaPreview media={media} style={StyleSheet.absoluteFill} />
      {upload && upload.status !== 'ready' && (
        <View style={[StyleSheet.absoluteFill, styles.scrim]}>
          {isUploading ? (
            <UploadProgress progress={upload.progress} />
          ) : (
            <IconButton
              variant="primary"
              icon={RotateCw}
              label={t('upload.retry')}
              onPress={onRetry}
            />
          )}
        </View>
      )}
      <RemoveButton
        label={isUploading ? t('upload.cancel') : t('common:actions.remove')}
        onPress={onRemove}
      />
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  tile: {overflow: 'hidden', borderRadius: radii.control},
  defaultSize: {width: 104, height: 104},
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
}));

import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {GalleryPhoto} from '../../../api/schema';
import {Touchable} from '../../../components/buttons/Touchable';
import {MediaImage} from '../../../components/media/MediaImage';
import {Text} from '../../../components/Text';
import {createStyles, radii, spacing} from '../../../theme';
import {joinDetails} from '../../../utils/format';

interface PhotoTileProps {
  photo: GalleryPhoto;
  index: number;
  /** Covers the photo, as the way into the full gallery. */
  overlayLabel?: string;
  isUploaderShown?: boolean;
  onPress: () => void;
}

export const PhotoTile = ({
  photo,
  index,
  overlayLabel,
  isUploaderShown = false,
  onPress,
}: PhotoTileProps) => {
  const {t} = useTranslation('events');
  const styles = useStyles();
  const caption =
    photo.state === 'visible'
      ? isUploaderShown && photo.uploader?.displayName
      : t(`gallery.states.${photo.state}`);
  return (
    <Touchable
      aria-label={
        overlayLabel ??
        joinDetails(t('gallery.photo', {number: index + 1}), caption)
      }
      onPress={onPress}
      style={styles.tile}>
      <MediaImage media={photo.media} style={StyleSheet.absoluteFill} />
      {overlayLabel || caption ? (
        <View style={[styles.caption, overlayLabel ? styles.overlay : null]}>
          <Text
            variant={overlayLabel ? 'caption' : 'small'}
            weight="bold"
            color="onMedia"
            align="center"
            maxFontSizeMultiplier={1.4}
            numberOfLines={overlayLabel ? 2 : 1}>
            {overlayLabel ?? caption}
          </Text>
        </View>
      ) : null}
    </Touchable>
  );
};

const useStyles = createStyles(({colors}) => ({
  tile: {
    aspectRatio: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
  },
  caption: {
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    backgroundColor: colors.scrim,
  },
  overlay: {flex: 1, justifyContent: 'center'},
}));

import Lock from 'lucide-react-native/icons/lock';
import UserRound from 'lucide-react-native/icons/user-round';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import type {MediaObject} from '../../../api/schema';
import {Touchable} from '../../../components/buttons/Touchable';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/layout/Stack';
import {MediaImage} from '../../../components/media/MediaImage';
import {MediaViewer} from '../../../components/media/MediaViewer';
import {Text} from '../../../components/Text';
import {createStyles, radii, sizes, spacing} from '../../../theme';

const HEIGHT_PER_WIDTH = 1.12;
const MAX_WINDOW_HEIGHT_FRACTION = 0.55;
/** A flatter frame would crop the face out of a portrait. */
const MIN_HEIGHT_PER_WIDTH = 0.85;

const PhotoPlaceholder = ({isPrivate}: {isPrivate: boolean}) => {
  const {t} = useTranslation('profile');
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.placeholder}>
      <Icon icon={isPrivate ? Lock : UserRound} size={40} color="onNavyMuted" />
      <Text weight="semibold" color="onNavyMuted">
        {t(isPrivate ? 'member.photosPrivate' : 'member.noPhotos')}
      </Text>
    </Column>
  );
};

interface PhotoPagerProps {
  /** Absent when the photos are hidden from the viewer. */
  photos?: MediaObject[] | null;
}

export const PhotoPager = ({photos}: PhotoPagerProps) => {
  const {t} = useTranslation('profile');
  const styles = useStyles();
  const window = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const width = Math.min(window.width, sizes.contentWidth);
  const height = Math.min(
    width * HEIGHT_PER_WIDTH,
    Math.max(
      width * MIN_HEIGHT_PER_WIDTH,
      window.height * MAX_WINDOW_HEIGHT_FRACTION,
    ),
  );

  if (!photos?.length) {
    return <PhotoPlaceholder isPrivate={!photos} />;
  }
  return (
    <View>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({nativeEvent}) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.key}
            aria-label={t('member.photo', {
              position: index + 1,
              total: photos.length,
            })}
            onPress={() => setViewedIndex(index)}>
            {/* Avatars have cached the thumbnail, so it shows at once. */}
            {index === 0 && (
              <MediaImage media={photo} style={StyleSheet.absoluteFill} />
            )}
            <MediaImage
              media={photo}
              variant="display"
              style={[index === 0 && styles.transparent, {width, height}]}
            />
          </Touchable>
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <Row aria-hidden style={styles.dots}>
          {photos.map((photo, index) => (
            <View
              key={photo.key}
              style={[styles.dot, index !== pageIndex && styles.inactiveDot]}
            />
          ))}
        </Row>
      )}
      {viewedIndex !== null && (
        <MediaViewer
          items={photos}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  placeholder: {
    minHeight: 240,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.lg,
    backgroundColor: colors.navy,
  },
  transparent: {backgroundColor: 'transparent'},
  dots: {
    position: 'absolute',
    bottom: radii.sheet + spacing.sm,
    alignSelf: 'center',
    gap: 5,
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.onMedia,
  },
  inactiveDot: {opacity: 0.45},
}));

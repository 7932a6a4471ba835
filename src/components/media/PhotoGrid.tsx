import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {MediaObject} from '../../api/schema';
import {createStyles, radii} from '../../theme';
import {getAspectRatio} from '../../utils/media';
import {Touchable} from '../buttons/Touchable';
import {Text} from '../Text';
import {MediaImage} from './MediaImage';
import {MediaViewer} from './MediaViewer';
import {PlayBadge} from './PlayBadge';

interface GridLayout {
  aspectRatio?: number;
  direction: 'row' | 'column';
  /** Each group runs across `direction` and takes `flex` shares along it. */
  groups: {flex: number; range: [start: number, end: number]}[];
}

const MIN_SINGLE_ASPECT_RATIO = 4 / 5;
const MAX_SINGLE_ASPECT_RATIO = 2;

/** By item count, from 1. The last layout also serves larger counts. */
const LAYOUTS: GridLayout[] = [
  {direction: 'row', groups: [{flex: 1, range: [0, 1]}]},
  {aspectRatio: 1.7, direction: 'column', groups: [{flex: 1, range: [0, 2]}]},
  {
    aspectRatio: 1.7,
    direction: 'row',
    groups: [
      {flex: 2, range: [0, 1]},
      {flex: 1, range: [1, 3]},
    ],
  },
  {
    aspectRatio: 1.25,
    direction: 'column',
    groups: [
      {flex: 1, range: [0, 2]},
      {flex: 1, range: [2, 4]},
    ],
  },
  {
    aspectRatio: 1.2,
    direction: 'column',
    groups: [
      {flex: 3, range: [0, 2]},
      {flex: 2, range: [2, 5]},
    ],
  },
];

const getSingleAspectRatio = (media: MediaObject): number =>
  Math.min(
    Math.max(getAspectRatio(media), MIN_SINGLE_ASPECT_RATIO),
    MAX_SINGLE_ASPECT_RATIO,
  );

interface TileProps {
  media: MediaObject;
  index: number;
  itemCount: number;
  isLarge: boolean;
  onPress: () => void;
}

const Tile = ({media, index, itemCount, isLarge, onPress}: TileProps) => {
  const {t} = useTranslation('media');
  const styles = useStyles();
  const isVideo = media.kind === 'video';
  const hiddenCount = index === LAYOUTS.length - 1 && itemCount - index - 1;
  const position = {number: index + 1, total: itemCount};
  return (
    <Touchable
      aria-label={isVideo ? t('video.play') : t('viewer.photo', position)}
      onPress={onPress}
      style={styles.tile}>
      <MediaImage
        media={media}
        variant={
          isLarge || media.kind === 'animation' ? 'display' : 'thumbnail'
        }
        style={StyleSheet.absoluteFill}
      />
      {isVideo && <PlayBadge durationMs={media.durationMs} />}
      {hiddenCount ? (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.overflow]}>
          <Text variant="title" color="onMedia">
            +{hiddenCount}
          </Text>
        </View>
      ) : null}
    </Touchable>
  );
};

interface PhotoGridProps {
  items: MediaObject[];
  style?: StyleProp<ViewStyle>;
}

/** A mosaic of up to five tiles. Pressing one opens the viewer on all items. */
export const PhotoGrid = ({items, style}: PhotoGridProps) => {
  const styles = useStyles();
  const [openedKey, setOpenedKey] = useState<string>();
  const [firstMedia] = items;
  const layout = LAYOUTS[Math.min(items.length, LAYOUTS.length) - 1];
  if (!firstMedia || !layout) {
    return null;
  }
  const openedIndex = items.findIndex(({key}) => key === openedKey);
  const {direction, aspectRatio = getSingleAspectRatio(firstMedia)} = layout;
  const groupStyle = styles[direction === 'row' ? 'column' : 'row'];

  return (
    <>
      <View style={[styles.grid, styles[direction], {aspectRatio}, style]}>
        {layout.groups.map(({flex, range: [start, end]}) => (
          <View key={start} style={[groupStyle, {flex}]}>
            {items.slice(start, end).map((media, offset) => (
              <Tile
                key={offset}
                media={media}
                index={start + offset}
                itemCount={items.length}
                isLarge={end - start === 1}
                onPress={() => setOpenedKey(media.key)}
              />
            ))}
          </View>
        ))}
      </View>
      {openedIndex >= 0 && (
        <MediaViewer
          items={items}
          initialIndex={openedIndex}
          onClose={() => setOpenedKey(undefined)}
        />
      )}
    </>
  );
};

const useStyles = createStyles(({colors}) => ({
  grid: {overflow: 'hidden', borderRadius: radii.control},
  row: {flexDirection: 'row', gap: 2},
  column: {flexDirection: 'column', gap: 2},
  tile: {flex: 1},
  overflow: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
}));

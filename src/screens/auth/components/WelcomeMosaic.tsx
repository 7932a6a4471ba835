import {useEffect} from 'react';
import {
  Image,
  StyleSheet,
  useWindowDimensions,
  View,
  type ImageSourcePropType,
} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {welcomeMosaic} from '../../../assets/illustrations';
import {radii, spacing, themes, useTheme} from '../../../theme';

const TILE_SIZES = {header: 128, sidePanel: 200};
const ENTRANCE_TIMING = {duration: 2400, easing: Easing.out(Easing.cubic)};

const repeatItems = <Item,>(items: Item[], length: number): Item[] =>
  Array.from({length}, (_, index) => items[index % items.length]!);

interface MosaicRowProps {
  images: ImageSourcePropType[];
  tileSize: number;
  isShifted: boolean;
}

/** Slides into position once, in the opposite direction to its neighbours. */
const MosaicRow = ({images, tileSize, isShifted}: MosaicRowProps) => {
  const offsetInTiles = useSharedValue(isShifted ? -0.2 : 0.5);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offsetInTiles.get() * tileSize}],
  }));

  useEffect(() => {
    offsetInTiles.set(withTiming(isShifted ? 0.3 : 0, ENTRANCE_TIMING));
  }, [offsetInTiles, isShifted]);

  return (
    <Animated.View style={[styles.row, slideStyle]}>
      {images.map((source, index) => (
        <Image
          key={index}
          source={source}
          style={[styles.tile, {width: tileSize, height: tileSize}]}
        />
      ))}
    </Animated.View>
  );
};

const BottomFade = () => {
  const {colors} = useTheme();
  return (
    <Svg style={StyleSheet.absoluteFill} width="100%" height="100%">
      <Defs>
        <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.55" stopColor={colors.surface} stopOpacity={0} />
          <Stop offset="0.98" stopColor={colors.surface} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#fade)" />
    </Svg>
  );
};

export const WelcomeMosaic = ({
  variant,
}: {
  variant: keyof typeof TILE_SIZES;
}) => {
  const {width, height} = useWindowDimensions();
  const tileSize = TILE_SIZES[variant];
  // The extra tiles cover the corners that the rotation exposes.
  const rowCount = Math.ceil(height / tileSize) + 1;
  const columnCount = Math.ceil(width / tileSize) + 3;

  return (
    <View aria-hidden style={styles.frame}>
      <View style={[styles.grid, {top: -tileSize * 0.66}]}>
        {repeatItems(welcomeMosaic, rowCount).map((images, index) => (
          <MosaicRow
            key={index}
            images={repeatItems(images, columnCount)}
            tileSize={tileSize}
            isShifted={index % 2 === 1}
          />
        ))}
      </View>
      {variant === 'header' && <BottomFade />}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {flex: 1, minHeight: 120, overflow: 'hidden', alignItems: 'center'},
  grid: {
    position: 'absolute',
    gap: spacing.sm,
    backgroundColor: themes.dark.colors.canvas,
    transform: [{rotate: '-8deg'}],
  },
  row: {flexDirection: 'row', gap: spacing.sm},
  tile: {borderRadius: radii.card},
});

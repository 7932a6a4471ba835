import {Image, StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {welcomeMosaic} from '../../../assets/illustrations';
import {radii, spacing, themes, useTheme} from '../../../theme';

const TILE_SIZE = 128;

export const WelcomeMosaic = () => {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.grid}>
        {welcomeMosaic.map((row, rowIndex) => (
          <View
            key={rowIndex}
            style={[styles.row, rowIndex % 2 === 1 && styles.shiftedRow]}>
            {[...row, ...row.slice(0, 2)].map((source, index) => (
              <Image key={index} source={source} style={styles.tile} />
            ))}
          </View>
        ))}
      </View>
      <Svg style={StyleSheet.absoluteFill} width="100%" height="100%">
        <Defs>
          <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.55" stopColor={colors.surface} stopOpacity={0} />
            <Stop offset="0.98" stopColor={colors.surface} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#fade)" />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {flex: 1, minHeight: 120, overflow: 'hidden', alignItems: 'center'},
  grid: {
    position: 'absolute',
    top: -84,
    gap: spacing.sm,
    paddingBottom: TILE_SIZE * 4,
    backgroundColor: themes.dark.colors.canvas,
    transform: [{rotate: '-8deg'}],
  },
  row: {flexDirection: 'row', gap: spacing.sm},
  shiftedRow: {transform: [{translateX: TILE_SIZE / 3}]},
  tile: {width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.card},
});

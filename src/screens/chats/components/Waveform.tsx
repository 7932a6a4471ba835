import {StyleSheet, View} from 'react-native';
import {radii, useTheme, type ColorName} from '../../../theme';

const DEFAULT_BAR_COUNT = 28;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 26;

interface WaveformProps {
  /** From 0 to 100, resampled to the bars. */
  levels: number[];
  barCount?: number;
  /** From 0 to 1. */
  progress: number;
  color: ColorName;
  playedColor: ColorName;
}

export const Waveform = ({
  levels,
  barCount = DEFAULT_BAR_COUNT,
  progress,
  color,
  playedColor,
}: WaveformProps) => {
  const {colors} = useTheme();
  return (
    <View style={styles.waveform}>
      {Array.from({length: barCount}, (_, index) => {
        const level = levels[Math.floor((index * levels.length) / barCount)];
        const height = ((level ?? 0) / 100) * MAX_BAR_HEIGHT;
        const isPlayed = index / barCount < progress;
        return (
          <View
            key={index}
            style={[
              styles.bar,
              !isPlayed && styles.unplayed,
              {height, backgroundColor: colors[isPlayed ? playedColor : color]},
            ]}
          />
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  waveform: {
    height: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: {width: 3, minHeight: MIN_BAR_HEIGHT, borderRadius: radii.pill},
  unplayed: {opacity: 0.5},
});

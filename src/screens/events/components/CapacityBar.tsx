import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {createStyles, radii} from '../../../theme';

const FILL_DURATION_MS = 500;

/** `fraction` is the share of the places that are taken, from 0 to 1. */
export const CapacityBar = ({fraction}: {fraction: number}) => {
  const styles = useStyles();
  const shownFraction = useSharedValue(0);
  const widthStyle = useAnimatedStyle(() => ({
    width: `${shownFraction.get() * 100}%`,
  }));

  useEffect(() => {
    shownFraction.set(withTiming(fraction, {duration: FILL_DURATION_MS}));
  }, [fraction, shownFraction]);

  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, widthStyle]} />
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: {flex: 1, borderRadius: radii.pill, backgroundColor: colors.brand},
}));

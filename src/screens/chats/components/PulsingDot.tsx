import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {radii, spacing, useTheme, type ColorName} from '../../../theme';

const MIN_OPACITY = 0.3;
const FADE_DURATION_MS = 500;

interface PulsingDotProps {
  color: ColorName;
  delayMs?: number;
}

export const PulsingDot = ({color, delayMs = 0}: PulsingDotProps) => {
  const {colors} = useTheme();
  const opacity = useSharedValue(1);
  const opacityStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    const fade = withTiming(MIN_OPACITY, {duration: FADE_DURATION_MS});
    opacity.set(withDelay(delayMs, withRepeat(fade, -1, true)));
  }, [opacity, delayMs]);

  return (
    <Animated.View
      style={[styles.dot, {backgroundColor: colors[color]}, opacityStyle]}
    />
  );
};

const styles = StyleSheet.create({
  dot: {width: spacing.sm, height: spacing.sm, borderRadius: radii.pill},
});

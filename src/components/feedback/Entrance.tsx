import {useLayoutEffect, useState} from 'react';
import type {ViewProps} from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const TIMING = {duration: 220, easing: Easing.out(Easing.cubic)};
const START_VALUES = {
  fade: {offset: 0, scale: 1},
  slide: {offset: 12, scale: 1},
  zoom: {offset: 0, scale: 0.6},
};

interface EntranceProps extends ViewProps {
  effect: keyof typeof START_VALUES;
  /** Read once, so that a recycled list cell does not animate again. */
  delayMs?: number;
  /** A new value plays the animation again without remounting the children. */
  replayKey?: string | number;
}

/** Animates its children in when it mounts, unless the system reduces motion. */
export const Entrance = ({
  effect,
  delayMs = 0,
  replayKey,
  style,
  ...props
}: EntranceProps) => {
  const initialProgress = useReducedMotion() ? 1 : 0;
  const progress = useSharedValue(initialProgress);
  const [initialDelayMs] = useState(delayMs);
  const {offset, scale} = START_VALUES[effect];

  useLayoutEffect(() => {
    progress.set(initialProgress);
    progress.set(withDelay(initialDelayMs, withTiming(1, TIMING)));
  }, [progress, initialProgress, initialDelayMs, replayKey]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      {translateY: interpolate(progress.get(), [0, 1], [offset, 0])},
      {scale: interpolate(progress.get(), [0, 1], [scale, 1])},
    ],
  }));

  return <Animated.View {...props} style={[style, animatedStyle]} />;
};

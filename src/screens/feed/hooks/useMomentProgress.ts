import {focusManager} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useRef, useSyncExternalStore} from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const PHOTO_DURATION_MS = 6000;

const subscribeToFocus = (listener: () => void) =>
  focusManager.subscribe(listener);

interface MomentProgressOptions {
  /** False for a video, whose player reports its own progress. */
  isTimed: boolean;
  isPaused: boolean;
  onEnd: () => void;
}

/** Returns a moment's progress from 0 to 1. The timer stops in the background. */
export const useMomentProgress = ({
  isTimed,
  isPaused,
  onEnd,
}: MomentProgressOptions) => {
  const progress = useSharedValue(0);
  const remainingMs = useRef(PHOTO_DURATION_MS);
  const notifyEnd = useEffectEvent(onEnd);
  const isInForeground = useSyncExternalStore(subscribeToFocus, () =>
    focusManager.isFocused(),
  );
  const isRunning = isTimed && !isPaused && isInForeground;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const startTime = Date.now();
    const timer = setTimeout(() => notifyEnd(), remainingMs.current);
    progress.set(
      withTiming(1, {
        duration: remainingMs.current,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    return () => {
      clearTimeout(timer);
      remainingMs.current -= Date.now() - startTime;
      progress.set(1 - remainingMs.current / PHOTO_DURATION_MS);
    };
  }, [isRunning, progress]);

  return progress;
};

import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {PanResponder, useWindowDimensions} from 'react-native';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 220;
const TIMING = {duration: DURATION_MS, easing: Easing.out(Easing.cubic)};
const DISMISS_DISTANCE = 80;

/** `dismissing` lasts until the system has removed the sheet's Modal. */
type Phase = 'idle' | 'shown' | 'dismissing' | 'closed';

interface SheetMotionOptions {
  isOpen: boolean;
  onClose: () => void;
  onClosed?: () => void;
}

/** Slides a sheet in and out, and keeps it mounted until it is off the screen. */
export const useSheetMotion = ({
  isOpen,
  onClose,
  onClosed,
}: SheetMotionOptions) => {
  const {height} = useWindowDimensions();
  const offset = useSharedValue(height);
  const [phase, setPhase] = useState<Phase>('idle');
  const notifyClosed = useEffectEvent(() => onClosed?.());

  if (isOpen && phase !== 'shown') {
    setPhase('shown');
  }

  useEffect(() => {
    if (phase === 'shown') {
      offset.set(withTiming(isOpen ? 0 : height, TIMING));
    }
    if (phase === 'shown' && !isOpen) {
      const timer = setTimeout(() => setPhase('dismissing'), DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isOpen, phase, height, offset]);

  useEffect(() => {
    if (phase === 'closed') {
      notifyClosed();
    }
  }, [phase]);

  const panResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, {dy}) => offset.set(Math.max(dy, 0)),
        onPanResponderRelease: (_, {dy}) => {
          offset.set(withTiming(0, TIMING));
          if (dy > DISMISS_DISTANCE) {
            onClose();
          }
        },
      }),
    [offset, onClose],
  );

  return {
    isMounted: phase === 'shown' || phase === 'dismissing',
    modalProps: {
      visible: phase === 'shown',
      onDismiss: () => setPhase('closed'),
    },
    dragHandlers: panResponder.panHandlers,
    sheetStyle: useAnimatedStyle(() => ({
      transform: [{translateY: offset.get()}],
    })),
    backdropStyle: useAnimatedStyle(() => ({
      opacity: 1 - offset.get() / height,
    })),
  };
};

import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  PanResponder,
  type PanResponderGestureState,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import {withTiming, type SharedValue} from 'react-native-reanimated';
import {useLatestCallback} from '../../../components/media/useLatestCallback';
import {usePlatform} from '../../../services/context';
import type {MomentSequence} from '../hooks/useMomentSequence';

const SWIPE_SLOP = 12;
const SWIPE_DISTANCE = 40;
const HOLD_DELAY_MS = 250;

const isSwipe = ({dx, dy}: PanResponderGestureState): boolean =>
  Math.max(Math.abs(dx), dy) > SWIPE_SLOP;

interface MomentGesturesProps {
  sequence: MomentSequence;
  /** Follows a downward swipe. */
  dragOffset: SharedValue<number>;
  onHoldChange: (isHeld: boolean) => void;
  onClose: () => void;
}

/** Tap steps, hold pauses, a sideways swipe changes author and a downward one closes. */
export const MomentGestures = ({
  sequence,
  dragOffset,
  onHoldChange,
  onClose,
}: MomentGesturesProps) => {
  const {t} = useTranslation('media');
  const {device} = usePlatform();
  // A browser reports a click after a mouse swipe that ends where it began.
  const hasSwiped = useRef(false);

  const endDrag = () => {
    dragOffset.set(withTiming(0));
    onHoldChange(false);
  };

  const finishSwipe = useLatestCallback(
    ({dx, dy}: PanResponderGestureState) => {
      endDrag();
      if (dy > Math.max(Math.abs(dx), SWIPE_DISTANCE)) {
        onClose();
      } else if (dx < -SWIPE_DISTANCE) {
        device.triggerHaptic?.('selection');
        sequence.showNextAuthor();
      } else if (dx > SWIPE_DISTANCE) {
        device.triggerHaptic?.('selection');
        sequence.showPreviousAuthor();
      }
    },
  );

  const [swipeResponder] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, gesture) => isSwipe(gesture),
      onPanResponderMove: (_, {dy}) => {
        hasSwiped.current = true;
        dragOffset.set(Math.max(dy, 0));
        onHoldChange(true);
      },
      onPanResponderTerminate: endDrag,
      onPanResponderRelease: (_, gesture) => finishSwipe(gesture),
    }),
  );

  const holdProps = {
    delayLongPress: HOLD_DELAY_MS,
    onPressIn: () => {
      hasSwiped.current = false;
    },
    onLongPress: () => onHoldChange(true),
    onPressOut: () => onHoldChange(false),
  };

  return (
    <View
      {...swipeResponder.panHandlers}
      style={[StyleSheet.absoluteFill, styles.zones]}>
      <Pressable
        {...holdProps}
        role="button"
        aria-label={t('viewer.previous')}
        onPress={() => !hasSwiped.current && sequence.showPrevious()}
        style={styles.previousZone}
      />
      <Pressable
        {...holdProps}
        role="button"
        aria-label={t('viewer.next')}
        onPress={() => !hasSwiped.current && sequence.showNext()}
        style={styles.nextZone}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  zones: {flexDirection: 'row'},
  previousZone: {flex: 1},
  nextZone: {flex: 2},
});

import {useRef, useState} from 'react';
import {View, type GestureResponderEvent} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {usePlatform} from '../../../services/context';
import {createStyles, radii, sizes} from '../../../theme';

const THUMB_SIZE = 26;
const DRAGGED_THUMB_SCALE = 1.2;
const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
/** Steps by accessibility action on a phone and by key in a browser. */
const STEPS: Record<string, number> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

interface SliderThumb {
  label: string;
  /** An integer from the slider's `min` to its `max`. */
  value: number;
  valueText: string;
  onChange: (value: number) => void;
}

interface SliderProps {
  min: number;
  max: number;
  /** One thumb, or the lower and the upper end of a range. */
  thumbs: [SliderThumb] | [SliderThumb, SliderThumb];
}

const ThumbDisc = ({isDragged}: {isDragged: boolean}) => {
  const styles = useStyles();
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [
      {scale: withTiming(isDragged ? DRAGGED_THUMB_SCALE : 1, {duration: 120})},
    ],
  }));
  return <Animated.View style={[styles.disc, scaleStyle]} />;
};

export const Slider = ({min, max, thumbs}: SliderProps) => {
  const styles = useStyles();
  const {device} = usePlatform();
  const [travel, setTravel] = useState(1);
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);
  const drag = useRef({thumbIndex: 0, trackPageX: 0});
  const [firstThumb, secondThumb] = thumbs;

  const getOffset = (value: number) => ((value - min) / (max - min)) * travel;
  const getValueAt = (x: number) =>
    min + ((x - THUMB_SIZE / 2) / travel) * (max - min);

  const moveThumb = (index: number, target: number) => {
    const lowest = thumbs[index - 1]?.value ?? min;
    const highest = thumbs[index + 1]?.value ?? max;
    const value = Math.min(Math.max(Math.round(target), lowest), highest);
    if (value !== thumbs[index]?.value) {
      device.triggerHaptic?.('selection');
      thumbs[index]?.onChange(value);
    }
  };

  const continueDrag = ({nativeEvent}: GestureResponderEvent) => {
    const {thumbIndex, trackPageX} = drag.current;
    moveThumb(thumbIndex, getValueAt(nativeEvent.pageX - trackPageX));
  };

  const startDrag = (event: GestureResponderEvent) => {
    const {pageX, locationX} = event.nativeEvent;
    const isNearerSecond =
      secondThumb &&
      getValueAt(locationX) > (firstThumb.value + secondThumb.value) / 2;
    drag.current = {
      thumbIndex: isNearerSecond ? 1 : 0,
      trackPageX: pageX - locationX,
    };
    setDraggedIndex(drag.current.thumbIndex);
    continueDrag(event);
    // On Android this keeps the enclosing ScrollView from taking the gesture.
    return true;
  };

  const renderThumb = (thumb: SliderThumb, index: number) => {
    const stepThumb = (command: string) =>
      moveThumb(index, thumb.value + (STEPS[command] ?? 0));
    // React Native's View types do not declare key events.
    const keyboardProps = {
      onKeyDown: ({key}: {key: string}) => stepThumb(key),
    };
    return (
      <View
        key={thumb.label}
        accessible
        // VoiceOver cannot adjust a view with role="slider".
        accessibilityRole="adjustable"
        tabIndex={0}
        aria-label={thumb.label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={thumb.value}
        aria-valuetext={thumb.valueText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={event => stepThumb(event.nativeEvent.actionName)}
        {...keyboardProps}
        style={[styles.thumb, {left: getOffset(thumb.value)}]}>
        <ThumbDisc isDragged={index === draggedIndex} />
      </View>
    );
  };

  const fillStart = secondThumb ? getOffset(firstThumb.value) : 0;
  const fillEnd = getOffset((secondThumb ?? firstThumb).value) + THUMB_SIZE / 2;

  return (
    <View
      onLayout={event => setTravel(event.nativeEvent.layout.width - THUMB_SIZE)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={continueDrag}
      onResponderEnd={() => setDraggedIndex(null)}
      onResponderTerminate={() => setDraggedIndex(null)}
      style={styles.slider}>
      <View style={styles.track} />
      <View
        style={[styles.fill, {left: fillStart, width: fillEnd - fillStart}]}
      />
      {thumbs.map(renderThumb)}
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  slider: {
    height: sizes.touchTarget,
    justifyContent: 'center',
    cursor: 'pointer',
    userSelect: 'none',
    // Makes `locationX` relative to the track, also on a thumb.
    pointerEvents: 'box-only',
  },
  track: {height: 4, borderRadius: radii.pill, backgroundColor: colors.border},
  fill: {
    position: 'absolute',
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
  thumb: {position: 'absolute', borderRadius: radii.pill},
  disc: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.onMedia,
    boxShadow: '0 1px 4px rgba(8, 12, 20, 0.4)',
  },
}));

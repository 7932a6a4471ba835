import {useEffect} from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  clampZoom,
  findTargetIndex,
  NO_ZOOM,
  projectDistance,
  scaleAroundPoint,
  type Size,
} from './viewerGeometry';

const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 140;
const TIMING = {duration: 220};

interface ViewerGestureOptions {
  index: number;
  itemCount: number;
  aspectRatio: number;
  viewport: Size;
  isEnabled: boolean;
  onIndexChange: (index: number) => void;
  onDismiss: () => void;
}

/** Pinch and double-tap zoom. A drag moves a zoomed image, or else pages or dismisses. */
export const useViewerGestures = ({
  index,
  itemCount,
  aspectRatio,
  viewport,
  isEnabled,
  onIndexChange,
  onDismiss,
}: ViewerGestureOptions) => {
  const zoom = useSharedValue({...NO_ZOOM});
  const pagePosition = useSharedValue(index);
  const dismissOffset = useSharedValue(0);
  const dragOrigin = useSharedValue({x: 0, y: 0});
  const dragMode = useSharedValue<'move' | 'page' | 'dismiss'>('move');

  useEffect(() => {
    zoom.set(NO_ZOOM);
    pagePosition.set(withTiming(index, TIMING));
  }, [index, zoom, pagePosition]);

  const pinch = usePinchGesture({
    enabled: isEnabled,
    onUpdate: ({scaleChange, focalX: x, focalY: y}) => {
      'worklet';
      const next = scaleAroundPoint(zoom.get(), scaleChange, {x, y}, viewport);
      zoom.set(clampZoom(next, viewport, aspectRatio));
    },
  });

  const doubleTap = useTapGesture({
    enabled: isEnabled,
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({x, y}) => {
      'worklet';
      const factor = zoom.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE;
      const next = scaleAroundPoint(zoom.get(), factor, {x, y}, viewport);
      zoom.set(withTiming({...clampZoom(next, viewport, aspectRatio)}, TIMING));
    },
  });

  const drag = usePanGesture({
    enabled: isEnabled,
    averageTouches: true,
    onBegin: ({x, y}) => {
      'worklet';
      dragOrigin.set({x, y});
    },
    onActivate: ({x, y, numberOfPointers}) => {
      'worklet';
      const origin = dragOrigin.get();
      const isHorizontal = Math.abs(x - origin.x) > Math.abs(y - origin.y);
      const isZooming = zoom.get().scale > 1 || numberOfPointers > 1;
      dragMode.set(isZooming ? 'move' : isHorizontal ? 'page' : 'dismiss');
    },
    onUpdate: ({changeX, changeY, translationX, translationY}) => {
      'worklet';
      if (dragMode.get() === 'page') {
        pagePosition.set(index - translationX / viewport.width);
      } else if (dragMode.get() === 'dismiss') {
        dismissOffset.set(translationY);
      } else {
        const {scale, x, y} = zoom.get();
        const next = {scale, x: x + changeX, y: y + changeY};
        zoom.set(clampZoom(next, viewport, aspectRatio));
      }
    },
    onDeactivate: ({translationX, translationY, velocityX, velocityY}) => {
      'worklet';
      if (dragMode.get() === 'page') {
        const distance = projectDistance(translationX, velocityX);
        const target = findTargetIndex(
          index,
          itemCount,
          distance,
          viewport.width,
        );
        pagePosition.set(withTiming(target, TIMING));
        scheduleOnRN(onIndexChange, target);
      } else if (dragMode.get() === 'dismiss') {
        const distance = projectDistance(translationY, velocityY);
        dismissOffset.set(withTiming(0, TIMING));
        if (Math.abs(distance) > DISMISS_DISTANCE) {
          scheduleOnRN(onDismiss);
        }
      }
    },
  });

  return {
    gesture: useSimultaneousGestures(pinch, doubleTap, drag),
    pagesStyle: useAnimatedStyle(() => ({
      opacity: 1 - Math.abs(dismissOffset.get()) / (viewport.height || 1),
      transform: [
        {translateX: -pagePosition.get() * viewport.width},
        {translateY: dismissOffset.get()},
      ],
    })),
    zoomStyle: useAnimatedStyle(() => {
      const {scale, x, y} = zoom.get();
      return {transform: [{translateX: x}, {translateY: y}, {scale}]};
    }),
  };
};

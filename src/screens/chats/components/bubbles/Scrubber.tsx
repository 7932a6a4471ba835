import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {spacing} from '../../../../theme';
import {formatDuration} from '../../../../utils/format';

// Shorter than the bubble's long press.
const MAX_TAP_DURATION_MS = 300;
const ACCESSIBLE_STEP_MS = 5000;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface ScrubberProps {
  positionMs: number;
  durationMs: number;
  onSeek: (positionMs: number) => void;
  children: ReactNode;
}

/** Seeks on a tap or a horizontal drag, and leaves vertical drags to the list. */
export const Scrubber = ({
  positionMs,
  durationMs,
  onSeek,
  children,
}: ScrubberProps) => {
  const {t} = useTranslation('chats');
  const [width, setWidth] = useState(1);

  const seekWithinBounds = (targetMs: number) =>
    onSeek(Math.min(durationMs, Math.max(0, targetMs)));
  const seekToTouch = ({x}: {x: number}) =>
    seekWithinBounds((x / width) * durationMs);
  const drag = usePanGesture({
    activeOffsetX: [-spacing.xs, spacing.xs],
    runOnJS: true,
    onUpdate: seekToTouch,
  });
  const tap = useTapGesture({
    maxDuration: MAX_TAP_DURATION_MS,
    runOnJS: true,
    onActivate: seekToTouch,
  });
  const gesture = useCompetingGestures(drag, tap);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        // VoiceOver cannot adjust a view with role="slider".
        accessibilityRole="adjustable"
        aria-label={t('kinds.voice')}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationMs)}
        aria-valuenow={Math.round(positionMs)}
        aria-valuetext={formatDuration(positionMs)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({nativeEvent: {actionName}}) =>
          seekWithinBounds(
            positionMs +
              (actionName === 'increment' ? 1 : -1) * ACCESSIBLE_STEP_MS,
          )
        }
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
        {children}
      </View>
    </GestureDetector>
  );
};

import {createContext, useMemo, useState} from 'react';
import type {ScrollViewProps} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles} from '../../theme';

const COVER_SCROLL_DISTANCE = 140;
const HEADER_HEIGHT = 62;

type ScrollProps = Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'>;

/** Props for a screen's main list, through which the header follows its scroll position. */
export const CoverScrollContext = createContext<ScrollProps>({});

/** True inside a header whose cover has scrolled away. */
export const PastCoverContext = createContext(false);

export const useCoverScroll = (hasCover: boolean) => {
  const [isPastCover, setIsPastCover] = useState(false);
  const scrollProps = useMemo<ScrollProps>(
    () =>
      hasCover
        ? {
            scrollEventThrottle: 16,
            onScroll: ({nativeEvent}) =>
              setIsPastCover(
                nativeEvent.contentOffset.y > COVER_SCROLL_DISTANCE,
              ),
          }
        : {},
    [hasCover],
  );
  return {isPastCover, scrollProps};
};

/** Keeps text from scrolling under the status bar and the floating buttons. */
export const HeaderBackdrop = ({isVisible}: {isVisible: boolean}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, {duration: 150}),
  }));
  return (
    <Animated.View
      style={[
        styles.backdrop,
        !isVisible && styles.inert,
        {height: insets.top + HEADER_HEIGHT},
        fadeStyle,
      ]}
    />
  );
};

const useStyles = createStyles(({colors}) => ({
  backdrop: {
    position: 'absolute',
    left: 0,
    right: 0,
    zIndex: 1,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  inert: {pointerEvents: 'none'},
}));

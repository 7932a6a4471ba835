import type {ReactNode} from 'react';
import {View, type ScrollView} from 'react-native';
import Animated, {
  clamp,
  useAnimatedRef,
  useAnimatedStyle,
  useReducedMotion,
  useScrollOffset,
} from 'react-native-reanimated';
import {RefreshableScrollView} from '../../../components/layout/RefreshableScrollView';
import {createStyles} from '../../../theme';

/** The height of CoverSkeleton's picture, so that nothing moves on load. */
const COVER_HEIGHT = 240;
const PARALLAX_FACTOR = 0.5;
/** Beyond this scale a long word of the page's title no longer fits on a line. */
export const MAX_TITLE_FONT_SCALE = 1.5;

interface CoverScrollViewProps {
  /** Fills the picture area above `children`. */
  cover: ReactNode;
  queryDomains: string[];
  children: ReactNode;
}

/** A page whose cover scrolls at half the speed of its content. */
export const CoverScrollView = ({
  cover,
  queryDomains,
  children,
}: CoverScrollViewProps) => {
  const styles = useStyles();
  const scrollRef = useAnimatedRef<ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const factor = useReducedMotion() ? 0 : PARALLAX_FACTOR;
  const parallaxStyle = useAnimatedStyle(() => ({
    transform: [
      {translateY: clamp(scrollOffset.get(), 0, COVER_HEIGHT) * factor},
    ],
  }));

  return (
    <RefreshableScrollView ref={scrollRef} queryDomains={queryDomains}>
      <View style={styles.frame}>
        <Animated.View style={[styles.cover, parallaxStyle]}>
          {cover}
        </Animated.View>
      </View>
      {children}
    </RefreshableScrollView>
  );
};

const useStyles = createStyles(({colors}) => ({
  frame: {overflow: 'hidden', backgroundColor: colors.fill},
  cover: {height: COVER_HEIGHT},
}));

import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {useContext, useRef, type ReactNode} from 'react';
import {StatusBar, View, type ScrollView} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsWideLayout} from '../../hooks/useIsWideLayout';
import {useScrollToTopOnTabPress} from '../../hooks/useScrollToTopOnTabPress';
import {createStyles, sizes, spacing, useTheme} from '../../theme';
import {OfflineBanner} from '../feedback/OfflineBanner';
import {
  CoverScrollContext,
  HeaderBackdrop,
  PastCoverContext,
  useCoverScroll,
} from './coverScroll';
import {FormScrollView} from './FormScrollView';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';

interface ScreenProps extends Omit<ScreenHeaderProps, 'variant'> {
  /** `none` draws no header and leaves the top inset to the content. */
  variant?: ScreenHeaderProps['variant'] | 'none';
  /**
   * `padded` scrolls, with gutters and gaps. `scroll` scrolls edge to edge.
   * `fixed` does not scroll, for lists and maps.
   */
  layout?: 'padded' | 'scroll' | 'fixed';
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export const Screen = ({
  variant = 'detail',
  layout = 'padded',
  footer,
  children,
  ...headerProps
}: ScreenProps) => {
  const styles = useStyles();
  const {scheme} = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isWide = useIsWideLayout();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isInsideTabs ? 0 : insets.bottom;
  const isEdgeToEdge = variant === 'overlay' || variant === 'none';
  const {isPastCover, scrollProps} = useCoverScroll(variant === 'overlay');
  const isOverPicture = isEdgeToEdge && !isPastCover;
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTopOnTabPress(scrollRef);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.root, isWide && styles.wideRoot]}>
      {isFocused && (
        <StatusBar
          barStyle={
            scheme === 'dark' || isOverPicture
              ? 'light-content'
              : 'dark-content'
          }
        />
      )}
      <View
        style={[
          styles.column,
          isWide && styles.wideColumn,
          {paddingBottom: bottomInset},
        ]}>
        {variant === 'overlay' && <HeaderBackdrop isVisible={isPastCover} />}
        {variant !== 'none' && (
          <PastCoverContext value={isPastCover}>
            <ScreenHeader variant={variant} {...headerProps} />
          </PastCoverContext>
        )}
        {!isEdgeToEdge && <OfflineBanner />}
        {layout === 'fixed' ? (
          <View style={styles.fixed}>
            <CoverScrollContext value={scrollProps}>
              {children}
            </CoverScrollContext>
          </View>
        ) : (
          <FormScrollView
            ref={scrollRef}
            {...scrollProps}
            tabIndex={0}
            contentContainerStyle={styles[layout]}>
            {children}
          </FormScrollView>
        )}
        {variant === 'overlay' && <OfflineBanner />}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
};

const useStyles = createStyles(({colors}) => ({
  root: {flex: 1, alignItems: 'center', backgroundColor: colors.surface},
  wideRoot: {backgroundColor: colors.canvas},
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.contentWidth,
    backgroundColor: colors.surface,
  },
  // Unlike a border, a shadow leaves the content its full width.
  wideColumn: {boxShadow: `0 0 0 1px ${colors.border}`},
  fixed: {flex: 1},
  scroll: {flexGrow: 1},
  padded: {
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));

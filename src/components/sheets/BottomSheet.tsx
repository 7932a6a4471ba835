import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Pressable,
  StyleSheet,
  View,
  type Text as NativeText,
} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsWideLayout} from '../../hooks/useIsWideLayout';
import {createStyles, radii, sizes, spacing} from '../../theme';
import {Button} from '../buttons/Button';
import {OverlayModal} from '../feedback/OverlayModal';
import {Overlays} from '../feedback/Overlays';
import {FormScrollView} from '../layout/FormScrollView';
import {Column, Row} from '../layout/Stack';
import {Text} from '../Text';
import {useSheetMotion} from './useSheetMotion';

export interface BottomSheetProps {
  isOpen: boolean;
  /** Asks the parent to set `isOpen` to false. */
  onClose: () => void;
  /** Called once the sheet has left the screen. Navigate or open dialogs here. */
  onClosed?: () => void;
  title?: string;
  action?: {label: string; onPress: () => void};
  /** Fills most of the screen, so that search results do not resize it. */
  isTall?: boolean;
  /** Stays above the scrolling content, for a search field. */
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export const BottomSheet = ({
  isOpen,
  onClose,
  onClosed,
  title,
  action,
  isTall = false,
  header,
  footer,
  children,
}: BottomSheetProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const motion = useSheetMotion({isOpen, onClose, onClosed});
  const titleRef = useRef<NativeText>(null);

  return motion.isMounted ? (
    <OverlayModal
      {...motion.modalProps}
      aria-label={title ?? t('actions.more')}
      titleRef={titleRef}
      onRequestClose={onClose}>
      <Animated.View style={[styles.backdrop, motion.backdropStyle]}>
        <Pressable
          role="button"
          aria-label={t('actions.close')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, isWide && styles.centeredContainer]}>
        <Animated.View
          style={[
            styles.sheet,
            isTall && styles.tall,
            {paddingBottom: insets.bottom},
            isWide && styles.dialog,
            motion.sheetStyle,
          ]}>
          <View {...motion.dragHandlers} style={styles.dragArea}>
            <View style={[styles.handle, isWide && styles.hiddenHandle]} />
            {title ? (
              <Row gap="md" style={styles.titleRow}>
                <Column isFlexible>
                  <Text ref={titleRef} role="heading" variant="title">
                    {title}
                  </Text>
                </Column>
                {action && <Button variant="link" isCompact {...action} />}
              </Row>
            ) : null}
          </View>
          {header ? <View style={styles.header}>{header}</View> : null}
          <FormScrollView>
            {/* On Android a Modal is outside the app's gesture root. */}
            <GestureHandlerRootView style={styles.content}>
              {children}
            </GestureHandlerRootView>
          </FormScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
      <Overlays />
    </OverlayModal>
  ) : null;
};

const useStyles = createStyles(({colors}) => ({
  backdrop: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.scrim,
  },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    maxHeight: '88%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  centeredContainer: {justifyContent: 'center'},
  dialog: {
    maxWidth: 480,
    paddingBottom: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
  },
  hiddenHandle: {height: 0},
  tall: {height: '88%'},
  dragArea: {paddingHorizontal: spacing.lg},
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  titleRow: {minHeight: sizes.touchTarget},
  header: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  content: {gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs},
  footer: {gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm},
}));

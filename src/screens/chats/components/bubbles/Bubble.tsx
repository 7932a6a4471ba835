import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, type StyleProp, type ViewStyle} from 'react-native';
import {Touchable} from '../../../../components/buttons/Touchable';
import {createStyles, sizes, spacing} from '../../../../theme';
import type {ThreadRow} from '../../threadRows';

const BUBBLE_RADIUS = 18;
const TAIL_RADIUS = 6;

export interface BubbleProps extends Omit<ThreadRow, 'startsDay'> {
  /** Undefined when the message has no actions. */
  onOpenMenu?: () => void;
}

interface BubbleFrameProps extends BubbleProps {
  /** Defaults to opening the menu, which makes it reachable by keyboard. */
  onPress?: () => void;
  /** Leaves focus and presses to the controls among `children`. */
  hasControls?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export const Bubble = ({
  deliveryStatus,
  continuesGroup,
  onOpenMenu,
  onPress = onOpenMenu,
  hasControls = false,
  style,
  children,
}: BubbleFrameProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const groupedStyle = deliveryStatus
    ? styles.ownGrouped
    : styles.receivedGrouped;
  const bubbleStyle = [
    styles.bubble,
    deliveryStatus ? styles.own : styles.received,
    continuesGroup && groupedStyle,
    style,
  ];

  return hasControls || !onPress ? (
    <Pressable
      accessible={!hasControls}
      tabIndex={-1}
      onLongPress={onOpenMenu}
      style={bubbleStyle}>
      {children}
    </Pressable>
  ) : (
    <Touchable
      onPress={() => onPress()}
      onLongPress={onOpenMenu}
      accessibilityActions={
        onOpenMenu && [{name: 'longpress', label: t('actions.more')}]
      }
      onAccessibilityAction={onOpenMenu}
      style={bubbleStyle}>
      {children}
    </Touchable>
  );
};

const useStyles = createStyles(({colors}) => ({
  bubble: {
    maxWidth: '82%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 13,
    paddingVertical: 10,
    borderRadius: BUBBLE_RADIUS,
  },
  own: {backgroundColor: colors.accent, borderBottomRightRadius: TAIL_RADIUS},
  received: {backgroundColor: colors.fill, borderBottomLeftRadius: TAIL_RADIUS},
  ownGrouped: {borderTopRightRadius: TAIL_RADIUS},
  receivedGrouped: {borderTopLeftRadius: TAIL_RADIUS},
}));

import {useContext} from 'react';
import {sizes, createStyles, radii, type ColorName} from '../../theme';
import {CountBadge} from '../feedback/CountBadge';
import {Icon, type IconComponent} from '../Icon';
import {PastCoverContext} from '../layout/coverScroll';
import {Touchable} from './Touchable';

type IconButtonVariant = 'plain' | 'overlay' | 'primary';

const ICON_COLORS: Record<IconButtonVariant, ColorName> = {
  plain: 'text',
  overlay: 'onMedia',
  primary: 'onAccent',
};

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  /** `overlay` is a dark disc for use over photos; `primary` an accent disc. */
  variant?: IconButtonVariant;
  color?: ColorName;
  size?: number;
  badgeCount?: number;
  isDisabled?: boolean;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  variant: requestedVariant = 'plain',
  color,
  size,
  badgeCount = 0,
  isDisabled = false,
}: IconButtonProps) => {
  const styles = useStyles();
  const isPastCover = useContext(PastCoverContext);
  const variant =
    requestedVariant === 'overlay' && isPastCover ? 'plain' : requestedVariant;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}>
      <Icon
        icon={icon}
        size={size ?? (variant === 'plain' ? 24 : 20)}
        color={color ?? ICON_COLORS[variant]}
      />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
};

const useStyles = createStyles(({colors}) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  plain: {},
  overlay: {backgroundColor: colors.overlayControl},
  primary: {backgroundColor: colors.accent},
  disabled: {opacity: 0.45},
  badge: {position: 'absolute', top: 2, right: 0},
}));

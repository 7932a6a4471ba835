import {sizes, createStyles, radii, type ColorName} from '../../theme';
import {CountBadge} from '../feedback/CountBadge';
import {Icon, type IconComponent} from '../Icon';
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
  variant = 'plain',
  color = ICON_COLORS[variant],
  size = variant === 'plain' ? 24 : 20,
  badgeCount = 0,
  isDisabled = false,
}: IconButtonProps) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}>
      <Icon icon={icon} size={size} color={color} />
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
  overlay: {backgroundColor: colors.scrim},
  primary: {backgroundColor: colors.accent},
  disabled: {opacity: 0.45},
  badge: {position: 'absolute', top: 2, right: 0},
}));

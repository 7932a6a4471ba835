import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {radii, sizes, spacing, useTheme, type ColorName} from '../../theme';
import {Icon, type IconComponent} from '../Icon';
import {Text} from '../Text';
import {Touchable, type TouchableProps} from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'danger' | 'link';

const VARIANT_COLORS: Record<
  ButtonVariant,
  {background?: ColorName; content: ColorName}
> = {
  primary: {background: 'accent', content: 'onAccent'},
  secondary: {background: 'fill', content: 'text'},
  tinted: {background: 'accentTint', content: 'accent'},
  danger: {background: 'danger', content: 'onAccent'},
  link: {content: 'accent'},
};

export interface ButtonProps extends Pick<
  TouchableProps,
  'haptic' | 'role' | 'aria-checked' | 'aria-label'
> {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconComponent;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...props
}: ButtonProps) => {
  const {colors} = useTheme();
  const {background, content} = VARIANT_COLORS[variant];
  return (
    <Touchable
      {...props}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={isCompact ? spacing.xs : 0}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        background ? {backgroundColor: colors[background]} : styles.link,
        isDisabled && styles.disabled,
        style,
      ]}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon icon={icon} size={isCompact ? 16 : 18} color={content} />
      )}
      <Text
        weight="bold"
        color={content}
        align="center"
        style={isCompact ? styles.compactLabel : styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  compact: {
    minHeight: sizes.chip,
    borderRadius: radii.pill,
    paddingHorizontal: 14,
  },
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
  },
  disabled: {opacity: 0.45},
  label: {flexShrink: 1, fontSize: 16},
  compactLabel: {flexShrink: 1, fontSize: 14},
});

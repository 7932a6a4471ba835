import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {View} from 'react-native';
import {createStyles, radii, sizes, spacing} from '../../theme';
import {Icon, type IconComponent} from '../Icon';
import {Text} from '../Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  isSelected?: boolean;
  icon?: IconComponent;
  /** `toggle` shows a tick when selected; `menu` shows an arrow. */
  kind?: 'toggle' | 'menu' | 'plain';
  /** Without it the chip is a static tag. */
  onPress?: () => void;
}

export const Chip = ({
  label,
  isSelected = false,
  icon,
  kind = 'plain',
  onPress,
}: ChipProps) => {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';
  const isToggle = kind === 'toggle';
  const leadingIcon = isToggle && isSelected ? Check : icon;
  const style = [styles.chip, isSelected && styles.selected];
  const content = (
    <>
      {leadingIcon && <Icon icon={leadingIcon} size={15} color={color} />}
      <Text
        variant="caption"
        weight="semibold"
        color={color}
        style={styles.label}>
        {label}
      </Text>
      {kind === 'menu' && <Icon icon={ChevronDown} size={15} color={color} />}
    </>
  );

  return onPress ? (
    <Touchable
      role={isToggle ? 'checkbox' : 'button'}
      aria-checked={isToggle ? isSelected : undefined}
      haptic="selection"
      hitSlop={spacing.xs}
      onPress={() => onPress()}
      style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
};

const useStyles = createStyles(({colors}) => ({
  chip: {
    minHeight: sizes.chip,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: {
    backgroundColor: colors.accentTint,
    borderColor: colors.accentTint,
  },
  label: {flexShrink: 1},
}));

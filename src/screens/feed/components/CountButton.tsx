import {StyleSheet} from 'react-native';
import {Touchable} from '../../../components/buttons/Touchable';
import {Icon, type IconComponent} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {sizes, type ColorName} from '../../../theme';

interface CountButtonProps {
  icon: IconComponent;
  label: string;
  count: number;
  isActive?: boolean;
  color?: ColorName;
  onPress: () => void;
}

export const CountButton = ({
  icon,
  label,
  count,
  isActive = false,
  color = 'textMuted',
  onPress,
}: CountButtonProps) => (
  <Touchable
    aria-label={label}
    haptic="selection"
    onPress={onPress}
    style={styles.button}>
    <Icon
      icon={icon}
      color={isActive ? 'brand' : color}
      fill={isActive ? 'brand' : undefined}
    />
    {count > 0 && (
      <Text variant="caption" weight="bold" color={color}>
        {count}
      </Text>
    )}
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    minWidth: 60,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});

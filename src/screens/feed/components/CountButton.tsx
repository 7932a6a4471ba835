import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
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
}: CountButtonProps) => {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));

  const handlePress = () => {
    scale.set(withSequence(withTiming(1.25, {duration: 90}), withSpring(1)));
    onPress();
  };

  return (
    <Touchable
      aria-label={label}
      haptic="selection"
      onPress={handlePress}
      style={styles.button}>
      <Animated.View style={scaleStyle}>
        <Icon
          icon={icon}
          color={isActive ? 'brand' : color}
          fill={isActive ? 'brand' : undefined}
        />
      </Animated.View>
      {count > 0 && (
        <Text variant="caption" weight="bold" color={color}>
          {count}
        </Text>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});

import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {usePlatform} from '../../services/context';
import type {HapticKind} from '../../services/device';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  haptic?: HapticKind;
}

/** The base of every control: a button role, a pressed look and haptics. */
export const Touchable = ({
  style,
  haptic,
  onPress,
  ...props
}: TouchableProps) => {
  const {device} = usePlatform();
  return (
    <Pressable
      role="button"
      {...props}
      onPress={event => {
        if (haptic) {
          device.triggerHaptic?.(haptic);
        }
        onPress?.(event);
      }}
      style={({pressed}) => [style, pressed && styles.pressed]}
    />
  );
};

const styles = StyleSheet.create({pressed: {opacity: 0.6}});

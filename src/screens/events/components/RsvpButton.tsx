import Check from 'lucide-react-native/icons/check';
import {useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import {Button} from '../../../components/buttons/Button';

interface RsvpButtonProps {
  label: string;
  isSelected: boolean;
  /** Tints the button while it is not selected. */
  isSuggested: boolean;
  onPress: () => void;
}

/** One choice of the RSVP bar. It pulses when it becomes the selected one. */
export const RsvpButton = ({
  label,
  isSelected,
  isSuggested,
  onPress,
}: RsvpButtonProps) => {
  const scale = useSharedValue(1);
  const wasSelected = useRef(isSelected);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));

  useEffect(() => {
    if (isSelected && !wasSelected.current) {
      scale.set(withSequence(withTiming(1.06, {duration: 100}), withSpring(1)));
    }
    wasSelected.current = isSelected;
  }, [isSelected, scale]);

  const unselectedVariant = isSuggested ? 'tinted' : 'secondary';
  return (
    <Animated.View style={[styles.container, scaleStyle]}>
      <Button
        role="radio"
        aria-checked={isSelected}
        label={label}
        icon={isSelected ? Check : undefined}
        variant={isSelected ? 'primary' : unselectedVariant}
        onPress={onPress}
        style={styles.button}
      />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  container: {flexGrow: 1},
  button: {paddingHorizontal: 6},
});

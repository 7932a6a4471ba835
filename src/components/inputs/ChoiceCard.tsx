import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {createStyles, radii, spacing} from '../../theme';
import {Touchable} from '../buttons/Touchable';

interface ChoiceCardProps {
  isSelected: boolean;
  onSelect: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A large radio button. The parent has the role `radiogroup`. */
export const ChoiceCard = ({
  isSelected,
  onSelect,
  style,
  children,
}: ChoiceCardProps) => {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      haptic="selection"
      onPress={() => onSelect()}
      style={[styles.card, isSelected && styles.selected, style]}>
      {children}
    </Touchable>
  );
};

const useStyles = createStyles(({colors}) => ({
  card: {
    gap: spacing.xs,
    padding: 14,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selected: {borderColor: colors.brand, backgroundColor: colors.accentTint},
}));

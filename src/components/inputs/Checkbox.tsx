import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';
import {createStyles, sizes, spacing} from '../../theme';
import {Touchable} from '../buttons/Touchable';
import {Icon} from '../Icon';
import {Column} from '../layout/Stack';
import {Text} from '../Text';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export const Checkbox = ({label, isChecked, onChange}: CheckboxProps) => {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      haptic="selection"
      onPress={() => onChange(!isChecked)}
      style={styles.row}>
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon icon={Check} size={16} color="onAccent" />}
      </View>
      <Column isFlexible>
        <Text>{label}</Text>
      </Column>
    </Touchable>
  );
};

const useStyles = createStyles(({colors}) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  checkedBox: {borderColor: colors.accent, backgroundColor: colors.accent},
}));

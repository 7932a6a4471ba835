import {View} from 'react-native';
import {createStyles, radii} from '../../theme';
import {Touchable} from '../buttons/Touchable';
import {ListRow} from '../layout/ListRow';
import type {SelectionProps} from './options';

export const RadioList = <Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value> & {label: string}) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          haptic="selection"
          onPress={() => onChange(option.value)}>
          <ListRow
            icon={option.icon}
            title={option.label}
            subtitle={option.description}
            trailing={
              <View
                style={[
                  styles.dot,
                  option.value === value && styles.selectedDot,
                ]}
              />
            }
          />
        </Touchable>
      ))}
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  dot: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  selectedDot: {borderWidth: 7, borderColor: colors.accent},
}));

import {StyleSheet, View} from 'react-native';
import {Chip} from '../../../src/components/buttons/Chip';
import type {SelectionProps} from '../../../src/components/inputs/options';
import {ChipGroup} from '../../../src/components/layout/ChipGroup';
import {spacing} from '../../../src/theme';

export const ListFilter = <Value extends string>({
  options,
  value,
  onChange,
}: SelectionProps<Value>) => (
  <View style={styles.filter}>
    <ChipGroup>
      {options.map(option => (
        <Chip
          key={option.value}
          kind="toggle"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipGroup>
  </View>
);

const styles = StyleSheet.create({filter: {padding: spacing.md}});

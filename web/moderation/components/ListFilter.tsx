import {StyleSheet, View} from 'react-native';
import {Chip} from '../../../src/components/buttons/Chip';
import type {SelectionProps} from '../../../src/components/inputs/options';
import {ChipBar, ChipGroup} from '../../../src/components/layout/ChipGroup';
import {useIsWideLayout} from '../../../src/hooks/useIsWideLayout';
import {spacing} from '../../../src/theme';

export const ListFilter = <Value extends string>({
  options,
  value,
  onChange,
}: SelectionProps<Value>) => {
  const isWide = useIsWideLayout();
  const chips = options.map(option => (
    <Chip
      key={option.value}
      kind="toggle"
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
  return isWide ? (
    <View style={styles.filter}>
      <ChipGroup>{chips}</ChipGroup>
    </View>
  ) : (
    <ChipBar>{chips}</ChipBar>
  );
};

const styles = StyleSheet.create({filter: {padding: spacing.md}});

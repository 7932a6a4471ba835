import {ScrollView} from 'react-native';
import {createStyles, sizes, spacing} from '../../theme';
import {Touchable} from '../buttons/Touchable';
import type {SelectionProps} from '../inputs/options';
import {Text} from '../Text';

export const TopTabs = <Value extends string>({
  options,
  value,
  onChange,
}: SelectionProps<Value>) => {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.tabs}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}>
            <Text
              weight={isSelected ? 'bold' : 'semibold'}
              color={isSelected ? 'text' : 'textMuted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
};

const useStyles = createStyles(({colors}) => ({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tabs: {gap: 22, paddingHorizontal: spacing.lg},
  tab: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selectedTab: {borderBottomColor: colors.brand},
}));

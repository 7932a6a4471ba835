import {View} from 'react-native';
import {createStyles, radii, sizes, spacing} from '../../theme';
import {useHasLargeText} from '../../theme/fontScale';
import {Touchable} from '../buttons/Touchable';
import {Text} from '../Text';
import type {SelectionProps} from './options';

export const SegmentedControl = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value> & {label: string}) => {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            hitSlop={{top: spacing.xs, bottom: spacing.xs}}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !hasLargeText && styles.equalWidth,
              isSelected && styles.selectedSegment,
            ]}>
            <Text
              variant="caption"
              weight="semibold"
              align="center"
              color={isSelected ? 'text' : 'textMuted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.chip,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - 3,
  },
  // With large text, equal widths would break the longest label mid-word.
  equalWidth: {flexBasis: 0},
  selectedSegment: {
    backgroundColor: colors.raised,
    boxShadow: '0 1px 3px rgba(8, 12, 20, 0.16)',
  },
}));

import {StyleSheet, View, type ViewProps} from 'react-native';
import {spacing} from '../../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

export const Column = ({gap, isFlexible, style, ...props}: StackProps) => (
  <View
    {...props}
    style={[gap && {gap: spacing[gap]}, isFlexible && styles.flexible, style]}
  />
);

export const Row = ({style, ...props}: StackProps) => (
  <Column {...props} style={[styles.row, style]} />
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  flexible: {flex: 1, minWidth: 0},
});

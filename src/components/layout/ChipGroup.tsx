import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';

/** Chips that wrap onto further lines. */
export const ChipGroup = ({children}: PropsWithChildren) => (
  <View style={styles.group}>{children}</View>
);

/** One scrolling line of chips with the screen's gutter, such as filters. */
export const ChipBar = ({children}: PropsWithChildren) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.bar}
    contentContainerStyle={styles.barContent}>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  bar: {flexGrow: 0, flexShrink: 0},
  barContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});

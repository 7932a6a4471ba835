import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import {SearchField} from '../../../components/inputs/SearchField';
import {spacing} from '../../../theme';

export const SearchBar = (props: ComponentProps<typeof SearchField>) => (
  <View style={styles.bar}>
    <SearchField {...props} />
  </View>
);

const styles = StyleSheet.create({
  bar: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
});

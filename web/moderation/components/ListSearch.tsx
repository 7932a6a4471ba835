import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import {SearchField} from '../../../src/components/inputs/SearchField';
import {spacing} from '../../../src/theme';

export const ListSearch = (props: ComponentProps<typeof SearchField>) => (
  <View style={styles.search}>
    <SearchField {...props} />
  </View>
);

const styles = StyleSheet.create({search: {padding: spacing.md}});

import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useEvents, type EventFilters} from '../../../api/events';
import {PagedList} from '../../../components/layout/PagedList';
import {spacing} from '../../../theme';
import {EventRow} from './EventRow';

interface EventRowListProps {
  filters: EventFilters;
  emptyState: ReactElement;
}

export const EventRowList = ({filters, emptyState}: EventRowListProps) => (
  <PagedList
    query={useEvents(filters, {isPersisted: filters.scope === 'managed'})}
    keyExtractor={event => event.id}
    contentContainerStyle={styles.list}
    emptyState={emptyState}
    renderItem={({item}) => (
      <View style={styles.item}>
        <EventRow event={item} />
      </View>
    )}
  />
);

const styles = StyleSheet.create({
  list: {paddingVertical: spacing.md},
  item: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
});

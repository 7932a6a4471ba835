import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useEvents, type EventFilters} from '../../../api/events';
import {PagedList} from '../../../components/layout/PagedList';
import {spacing} from '../../../theme';
import {EventRow, EventRowsSkeleton} from './EventRow';

interface EventRowListProps {
  filters: EventFilters;
  emptyState: ReactElement;
}

export const EventRowList = ({filters, emptyState}: EventRowListProps) => {
  const isManaged = filters.scope === 'managed';
  const query = useEvents(filters, {
    isPersisted: isManaged,
    keepsPreviousItems: true,
  });
  return (
    <PagedList
      query={query}
      keyExtractor={event => event.id}
      contentContainerStyle={query.data && styles.list}
      skeleton={<EventRowsSkeleton />}
      emptyState={emptyState}
      renderItem={({item}) => (
        <View style={styles.item}>
          <EventRow event={item} isGuestCountShown={isManaged} />
        </View>
      )}
    />
  );
};

const styles = StyleSheet.create({
  list: {paddingVertical: spacing.lg},
  item: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
});

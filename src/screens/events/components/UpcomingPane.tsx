import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useEvents} from '../../../api/events';
import {getToday} from '../../../components/calendar/days';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {PagedList} from '../../../components/layout/PagedList';
import {Column} from '../../../components/layout/Stack';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme';
import {
  buildFilters,
  isFiltered,
  UNFILTERED_SELECTION,
  type FilterProps,
} from '../filters';
import {formatPeriodHeading} from '../periods';
import {EventCard, EventCardsSkeleton} from './EventCard';
import {FilterBar} from './FilterBar';

export const UpcomingPane = ({selection, onChange}: FilterProps) => {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  const today = getToday();
  const filters = buildFilters(selection, today);
  const query = useEvents(filters, {isPersisted: true});
  const headings = (query.data ?? []).map(event =>
    formatPeriodHeading(event.firstDate, today),
  );
  const createAction = {
    label: t('create'),
    onPress: () => navigation.navigate('EventForm'),
  };

  const emptyState = isFiltered(selection) ? (
    <EmptyState
      illustration="events"
      title={t('upcoming.noMatchTitle')}
      body={t('upcoming.noMatchBody')}
      action={{
        label: t('upcoming.showAll'),
        onPress: () => onChange(UNFILTERED_SELECTION),
      }}
      secondaryAction={createAction}
    />
  ) : (
    <EmptyState
      illustration="events"
      title={t('upcoming.emptyTitle')}
      body={t('upcoming.emptyBody')}
      action={createAction}
    />
  );

  return (
    <>
      <FilterBar selection={selection} onChange={onChange} hasDateFilter />
      <PagedList
        // A new selection starts at the top.
        key={JSON.stringify(filters)}
        query={query}
        keyExtractor={event => event.id}
        skeleton={<EventCardsSkeleton />}
        emptyState={emptyState}
        renderItem={({item, index}) => (
          <Column gap="md" style={styles.item}>
            {headings[index] !== headings[index - 1] && (
              <Text role="heading" variant="title">
                {headings[index]}
              </Text>
            )}
            <EventCard event={item} />
          </Column>
        )}
      />
    </>
  );
};

const styles = StyleSheet.create({
  item: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
});

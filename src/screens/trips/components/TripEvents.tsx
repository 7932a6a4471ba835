import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {OwnTrip} from '../../../api/schema';
import {useTripList} from '../../../api/trips';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {PagedSection} from '../../../components/layout/PagedSection';
import {Column} from '../../../components/layout/Stack';
import {spacing} from '../../../theme';
import {EventCard} from '../../events/components/EventCard';

export const TripEvents = ({trip}: {trip: OwnTrip}) => {
  const {t} = useTranslation('trips');
  const navigation = useNavigation();
  const query = useTripList(trip.id, 'events');
  return (
    <PagedSection
      query={query}
      emptyState={
        <EmptyState
          illustration="events"
          title={t('noEvents.title')}
          body={t('noEvents.body', {city: trip.city})}
          action={{
            variant: 'secondary',
            label: t('noEvents.action'),
            onPress: () => navigation.navigate('TripForm', {tripId: trip.id}),
          }}
        />
      }>
      {events => (
        <Column gap="md" style={styles.list}>
          {events.map(event => (
            <EventCard key={event.id} event={event} />
          ))}
        </Column>
      )}
    </PagedSection>
  );
};

const styles = StyleSheet.create({list: {padding: spacing.lg}});

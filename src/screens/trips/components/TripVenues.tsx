import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {OwnTrip} from '../../../api/schema';
import {useVenues} from '../../../api/venues';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {PagedSection} from '../../../components/layout/PagedSection';
import {spacing} from '../../../theme';
import {VenueRow} from '../../discover/components/VenueRow';

export const TripVenues = ({trip}: {trip: OwnTrip}) => {
  const {t} = useTranslation('trips');
  const navigation = useNavigation();
  const {lat, lng, radiusKm} = trip;
  const query = useVenues({lat, lng, radiusKm});
  return (
    <PagedSection
      query={query}
      emptyState={
        <EmptyState
          illustration="places"
          title={t('noVenues.title')}
          body={t('noVenues.body', {city: trip.city})}
          action={{
            variant: 'secondary',
            label: t('noVenues.action'),
            onPress: () => navigation.navigate('VenueForm'),
          }}
        />
      }>
      {venues => (
        <View style={styles.list}>
          {venues.map(venue => (
            <VenueRow key={venue.id} venue={venue} />
          ))}
        </View>
      )}
    </PagedSection>
  );
};

const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
});

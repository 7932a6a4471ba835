import {useNavigation} from '@react-navigation/native';
import {Image, StyleSheet} from 'react-native';
import type {OwnTrip} from '../../../api/schema';
import {CoverCard} from '../../../components/layout/CoverCard';
import {Text} from '../../../components/Text';
import {
  describeTripCounts,
  describeTripDates,
  describeTripStatus,
  getTripCover,
} from '../presentation';

export const TripCard = ({trip}: {trip: OwnTrip}) => {
  const navigation = useNavigation();
  return (
    <CoverCard
      cover={<Image source={getTripCover(trip)} style={styles.cover} />}
      badge={describeTripStatus(trip)}
      title={trip.city}
      subtitle={describeTripDates(trip)}
      onPress={() => navigation.navigate('Trip', {tripId: trip.id})}>
      <Text variant="caption" weight="semibold">
        {describeTripCounts(trip)}
      </Text>
    </CoverCard>
  );
};

const styles = StyleSheet.create({cover: {width: '100%', height: '100%'}});

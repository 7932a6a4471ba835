import {useNavigation} from '@react-navigation/native';
import {Image, View} from 'react-native';
import type {OwnTrip} from '../../../api/schema';
import {Card} from '../../../components/layout/Card';
import {Column} from '../../../components/layout/Stack';
import {Text} from '../../../components/Text';
import {createStyles, radii, spacing} from '../../../theme';
import {
  describeTripCounts,
  describeTripDates,
  describeTripStatus,
  getTripCover,
} from '../presentation';

export const TripCard = ({trip}: {trip: OwnTrip}) => {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Card
      isFlush
      style={styles.card}
      onPress={() => navigation.navigate('Trip', {tripId: trip.id})}>
      <Image source={getTripCover(trip)} style={styles.cover} />
      <View style={styles.badge}>
        <Text variant="overline" color="accent">
          {describeTripStatus(trip)}
        </Text>
      </View>
      <Column gap="xs" style={styles.text}>
        <Text variant="heading">{trip.city}</Text>
        <Text variant="caption" color="textMuted">
          {describeTripDates(trip)}
        </Text>
        <Text variant="caption" weight="semibold">
          {describeTripCounts(trip)}
        </Text>
      </Column>
    </Card>
  );
};

const useStyles = createStyles(({colors}) => ({
  card: {marginHorizontal: spacing.lg, marginBottom: spacing.md},
  cover: {width: '100%', height: 140, backgroundColor: colors.fill},
  badge: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  text: {padding: spacing.md},
}));

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {NearbyVenue, VenueSummary} from '../../../api/schema';
import {Touchable} from '../../../components/buttons/Touchable';
import {IconTile} from '../../../components/layout/IconTile';
import {Column} from '../../../components/layout/Stack';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme';
import {formatDistance, joinDetails} from '../../../utils/format';
import {VENUE_ICONS} from '../venueKinds';

interface VenueRowProps {
  venue: VenueSummary & Partial<NearbyVenue>;
  /** Defaults to opening the venue. */
  onPress?: () => void;
}

/** The parent supplies the horizontal gutter. */
export const VenueRow = ({venue, onPress}: VenueRowProps) => {
  const {t} = useTranslation('venues');
  const navigation = useNavigation();
  const openVenue = () => navigation.navigate('Venue', {venueId: venue.id});
  return (
    <Touchable onPress={onPress ?? openVenue} style={styles.row}>
      <IconTile icon={VENUE_ICONS[venue.kind]} size={56} />
      <Column isFlexible>
        <Text weight="bold" numberOfLines={2}>
          {venue.name}
        </Text>
        <Text variant="caption" weight="semibold" color="accent">
          {joinDetails(
            t(`kinds.${venue.kind}`),
            venue.city,
            venue.distanceKm !== undefined && formatDistance(venue.distanceKm),
          )}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {venue.description || venue.address}
        </Text>
      </Column>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
});

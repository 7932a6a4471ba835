import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {VenueKind} from '../../../api/schema';
import {useVenues} from '../../../api/venues';
import {Chip} from '../../../components/buttons/Chip';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {PagedList} from '../../../components/layout/PagedList';
import {spacing} from '../../../theme';
import {VENUE_ICONS, VENUE_KINDS} from '../venueKinds';
import {OriginBar, type OriginProps} from './OriginBar';
import {VenueRow} from './VenueRow';

export const VenuesPane = ({
  query,
  origin,
  onOpenOrigin,
}: OriginProps & {query: string}) => {
  const {t} = useTranslation('venues');
  const navigation = useNavigation();
  const [selectedKind, setSelectedKind] = useState<VenueKind | null>(null);
  const venues = useVenues(
    {query, kind: selectedKind, lat: origin.lat, lng: origin.lng},
    !origin.isPending,
  );

  return (
    <>
      <OriginBar origin={origin} onOpenOrigin={onOpenOrigin}>
        {VENUE_KINDS.map(kind => (
          <Chip
            key={kind}
            kind="toggle"
            icon={VENUE_ICONS[kind]}
            label={t(`kindFilters.${kind}`)}
            isSelected={kind === selectedKind}
            onPress={() => setSelectedKind(kind === selectedKind ? null : kind)}
          />
        ))}
      </OriginBar>
      <PagedList
        query={venues}
        keyExtractor={venue => venue.id}
        renderItem={({item}) => <VenueRow venue={item} />}
        contentContainerStyle={styles.list}
        emptyState={
          <EmptyState
            illustration="places"
            title={t('empty.title')}
            body={t('empty.body')}
            action={{
              label: t('form.title'),
              onPress: () => navigation.navigate('VenueForm'),
            }}
          />
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
});

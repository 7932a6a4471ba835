import Flag from 'lucide-react-native/icons/flag';
import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {useVenue} from '../../api/venues';
import {IconButton} from '../../components/buttons/IconButton';
import {QueryBoundary} from '../../components/feedback/QueryBoundary';
import {CoverSkeleton} from '../../components/feedback/Skeleton';
import {Screen} from '../../components/layout/Screen';
import {useShareLink} from '../../hooks/useShareLink';
import type {ScreenProps} from '../../navigation/types';
import {VenueDetails} from './components/VenueDetails';

const VenueScreen = ({navigation, route}: ScreenProps<'Venue'>) => {
  const {t} = useTranslation();
  const {venueId} = route.params;
  const venueQuery = useVenue(venueId);
  const shareLink = useShareLink();

  const actions = (
    <>
      <IconButton
        icon={Share}
        size={22}
        label={t('actions.share')}
        onPress={() => shareLink(`/venues/${venueId}`)}
      />
      <IconButton
        icon={Flag}
        size={22}
        label={t('actions.report')}
        onPress={() =>
          navigation.navigate('Report', {
            targetType: 'venue',
            targetId: venueId,
          })
        }
      />
    </>
  );

  return (
    <Screen actions={venueQuery.data?.state === 'listed' && actions}>
      <QueryBoundary query={venueQuery} skeleton={<CoverSkeleton />}>
        {venue => <VenueDetails venue={venue} />}
      </QueryBoundary>
    </Screen>
  );
};

export default VenueScreen;

import Plane from 'lucide-react-native/icons/plane';
import {useTranslation} from 'react-i18next';
import type {SharedTrip} from '../../../api/schema';
import {useUserTrips} from '../../../api/trips';
import {formatDayRange} from '../../../components/calendar/days';
import {IconTile} from '../../../components/layout/IconTile';
import {ListRow} from '../../../components/layout/ListRow';
import {Section} from '../../../components/layout/Section';
import {joinDetails} from '../../../utils/format';

/** The trips that a member shares with the viewer; nothing if there are none. */
export const UserTripsSection = ({userId}: {userId: string}) => {
  const {t} = useTranslation('trips');
  const {data: trips = []} = useUserTrips(userId);

  const describeTrip = ({fromDate, toDate, ...trip}: SharedTrip) =>
    joinDetails(
      fromDate && toDate && formatDayRange({fromDate, toDate}),
      trip.isActive && t('status.active'),
      trip.isOverlapping && t(fromDate ? 'people.sameTime' : 'people.sameWeek'),
    );

  return trips.length > 0 ? (
    <Section title={t('title')}>
      {trips.map(trip => (
        <ListRow
          key={trip.id}
          leading={<IconTile icon={Plane} size={48} />}
          title={trip.city}
          subtitle={describeTrip(trip)}
        />
      ))}
    </Section>
  ) : null;
};

import {useNavigation} from '@react-navigation/native';
import Cake from 'lucide-react-native/icons/cake';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import type {CancelledRsvp, OwnTrip, UserSummary} from '../../../api/schema';
import {Icon} from '../../../components/Icon';
import {IconTile} from '../../../components/layout/IconTile';
import {Avatar} from '../../../components/people/Avatar';
import {useOpenChat} from '../../../hooks/useOpenChat';
import {radii} from '../../../theme';
import {joinDetails} from '../../../utils/format';
import {EventRow, THUMBNAIL_SIZE} from '../../events/components/EventRow';
import {describeTripCounts, getTripCover} from '../../trips/presentation';
import type {AgendaEntry} from '../agenda';
import {AgendaCard} from './AgendaCard';

const TripItem = ({trip}: {trip: OwnTrip}) => {
  const {t} = useTranslation('trips');
  const navigation = useNavigation();
  return (
    <AgendaCard
      title={t('tripTo', {city: trip.city})}
      subtitle={describeTripCounts(trip)}
      leading={<Image source={getTripCover(trip)} style={styles.thumbnail} />}
      trailing={<Icon icon={ChevronRight} size={18} color="textMuted" />}
      onPress={() => navigation.navigate('Trip', {tripId: trip.id})}
    />
  );
};

const BirthdayItem = ({user}: {user: UserSummary}) => {
  const {t} = useTranslation('calendar');
  const {openChat} = useOpenChat();
  return (
    <AgendaCard
      title={t('birthdayTitle', {name: user.displayName})}
      subtitle={t('sendMessage')}
      leading={<Avatar user={user} size={THUMBNAIL_SIZE} />}
      trailing={<Icon icon={Cake} size={20} color="accent" />}
      onPress={() => openChat(user.id)}
    />
  );
};

const CancelledRsvpItem = ({rsvp}: {rsvp: CancelledRsvp}) => {
  const {t} = useTranslation(['calendar', 'events']);
  return (
    <AgendaCard
      title={joinDetails(
        t(`events:types.${rsvp.eventType}`),
        t('events:status.cancelled'),
      )}
      subtitle={t('cancelledRsvp', {status: t(`events:status.${rsvp.status}`)})}
      leading={
        <IconTile
          icon={CalendarX}
          color="textMuted"
          background="fill"
          size={THUMBNAIL_SIZE}
        />
      }
    />
  );
};

export const AgendaItem = ({entry}: {entry: AgendaEntry}) => {
  switch (entry.kind) {
    case 'event':
      return <EventRow event={entry.event} isDateHidden />;
    case 'cancelledRsvp':
      return <CancelledRsvpItem rsvp={entry.rsvp} />;
    case 'trip':
      return <TripItem trip={entry.trip} />;
    case 'birthday':
      return <BirthdayItem user={entry.birthday.user} />;
  }
};

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.thumbnail,
  },
});

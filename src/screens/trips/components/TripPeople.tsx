import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {OwnTrip, TripFriend} from '../../../api/schema';
import {useTripList, useTripLocals} from '../../../api/trips';
import {formatDayRange} from '../../../components/calendar/days';
import {Notice} from '../../../components/feedback/Notice';
import {PagedSection} from '../../../components/layout/PagedSection';
import {Section} from '../../../components/layout/Section';
import {UserRow} from '../../../components/people/UserRow';
import {spacing} from '../../../theme';
import {useHasLargeText} from '../../../theme/fontScale';
import {PersonTile} from '../../discover/components/PersonTile';

const TILE_PADDING = 3;

const Heading = ({title}: {title: string}) => (
  <View style={styles.heading}>
    <Section title={title} />
  </View>
);

const Friends = ({trip}: {trip: OwnTrip}) => {
  const {t} = useTranslation('trips');
  const query = useTripList(trip.id, 'friends');
  const describeStay = ({fromDate, toDate}: TripFriend) =>
    fromDate && toDate
      ? t('people.visiting', {dates: formatDayRange({fromDate, toDate})})
      : t('people.livesThere');
  return (
    query.data && (
      <PagedSection query={query} emptyState={null}>
        {friends => (
          <>
            <Heading title={t('people.friends')} />
            {friends.map(friend => (
              <UserRow
                key={friend.user.id}
                user={friend.user}
                subtitle={describeStay(friend)}
              />
            ))}
          </>
        )}
      </PagedSection>
    )
  );
};

const Travellers = ({trip}: {trip: OwnTrip}) => {
  const {t} = useTranslation('trips');
  const query = useTripList(trip.id, 'travellers');
  return (
    query.data && (
      <PagedSection query={query} emptyState={null}>
        {travellers => (
          <>
            <Heading title={t('people.travellers')} />
            {travellers.map(user => (
              <UserRow
                key={user.id}
                user={user}
                subtitle={t('people.sameWeek')}
              />
            ))}
          </>
        )}
      </PagedSection>
    )
  );
};

const Locals = ({trip}: {trip: OwnTrip}) => {
  const {t} = useTranslation('trips');
  const query = useTripLocals(trip);
  const hasLargeText = useHasLargeText();
  return (
    <>
      <Heading title={t('people.locals')} />
      <PagedSection
        query={query}
        emptyState={
          <View style={styles.notice}>
            <Notice body={t('people.noLocals', {city: trip.city})} />
          </View>
        }>
        {locals => (
          <View style={styles.grid}>
            {locals.map(person => (
              <View
                key={person.id}
                style={[styles.tile, hasLargeText && styles.wideTile]}>
                <PersonTile person={person} />
              </View>
            ))}
          </View>
        )}
      </PagedSection>
    </>
  );
};

/** The locals show the loading, offline and error states for the whole pane. */
export const TripPeople = ({trip}: {trip: OwnTrip}) => (
  <View style={styles.pane}>
    <Friends trip={trip} />
    <Travellers trip={trip} />
    <Locals trip={trip} />
  </View>
);

const styles = StyleSheet.create({
  pane: {paddingBottom: spacing.lg},
  heading: {padding: spacing.lg, paddingBottom: spacing.sm},
  notice: {paddingHorizontal: spacing.lg},
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.lg - TILE_PADDING,
  },
  tile: {width: '33.33%', padding: TILE_PADDING},
  wideTile: {width: '50%'},
});

import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useBanAttendee} from '../../../api/eventManagement';
import {useAttendees} from '../../../api/events';
import {useMe} from '../../../api/me';
import type {Attendee, AttendeePage, EventDetail} from '../../../api/schema';
import {IconButton} from '../../../components/buttons/IconButton';
import {confirmAction} from '../../../components/feedback/confirm';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Notice} from '../../../components/feedback/Notice';
import {PagedList} from '../../../components/layout/PagedList';
import {Column} from '../../../components/layout/Stack';
import {UserRow} from '../../../components/people/UserRow';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme';
import {joinDetails} from '../../../utils/format';
import {formatGuestCount} from '../eventText';
import type {GuestPane} from '../routes';

/** Accounts for the guests whom the list does not name. */
const UnnamedGuests = ({totals}: {totals: AttendeePage}) => {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  const count = totals.unnamedCount;
  return totals.isFriendsOnly ? (
    <EmptyState
      icon={Lock}
      title={t('guests.lockedTitle', {count})}
      body={t('guests.lockedBody')}
      action={{
        label: t('guests.unlock'),
        onPress: () => navigation.navigate('Paywall'),
      }}
    />
  ) : (
    <View style={styles.inset}>
      <Notice icon={EyeOff} body={t('guests.private', {count})} />
    </View>
  );
};

const BanButton = ({eventId, user}: {eventId: string; user: Attendee}) => {
  const {t} = useTranslation('events');
  const {mutate: banAttendee} = useBanAttendee(eventId);
  const name = user.displayName;

  const confirmBan = async () => {
    const isConfirmed = await confirmAction({
      title: t('bans.confirmTitle', {name}),
      body: t('bans.confirmBody'),
      confirmLabel: t('bans.confirm'),
    });
    if (isConfirmed) {
      banAttendee(user.id);
    }
  };

  return (
    <IconButton
      icon={Ban}
      size={20}
      color="textMuted"
      label={t('bans.ban', {name})}
      onPress={confirmBan}
    />
  );
};

interface AttendeeListProps {
  event: EventDetail;
  status: Exclude<GuestPane, 'banned'>;
}

export const AttendeeList = ({event, status}: AttendeeListProps) => {
  const {t} = useTranslation('events');
  const me = useMe();
  const {query, totals} = useAttendees(event.id, status);
  const hasUnnamed = totals !== undefined && totals.unnamedCount > 0;

  const formatTotal = (count: number) =>
    status === 'going'
      ? formatGuestCount(event, count)
      : t(`guests.${status}`, {count});
  const canBan = ({id}: Attendee) =>
    event.canManage && id !== me.id && id !== event.organiser.id;

  return (
    <PagedList
      query={query}
      keyExtractor={attendee => attendee.id}
      ListHeaderComponent={
        totals?.totalCount ? (
          <Column style={styles.inset}>
            <Text role="heading" variant="title">
              {formatTotal(totals.totalCount)}
            </Text>
            <Text variant="caption" color="textMuted">
              {event.title}
            </Text>
          </Column>
        ) : null
      }
      {...(hasUnnamed &&
        !query.hasNextPage && {
          ListFooterComponent: <UnnamedGuests totals={totals} />,
        })}
      emptyState={
        hasUnnamed ? (
          <View />
        ) : (
          <EmptyState
            illustration="people"
            title={t('guests.emptyTitle')}
            body={t(`guests.emptyBody.${status}`)}
          />
        )
      }
      renderItem={({item, index}) => (
        <UserRow
          user={item}
          subtitle={joinDetails(
            status === 'waitlisted' &&
              t('guests.position', {position: index + 1}),
            item.id === me.id && t('guests.you'),
            item.isFriend && t('guests.friend'),
          )}
          trailing={
            canBan(item) && <BanButton eventId={event.id} user={item} />
          }
        />
      )}
    />
  );
};

const styles = StyleSheet.create({
  inset: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
});

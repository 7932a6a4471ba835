import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {useMe} from '../../../api/me';
import type {EventDetail} from '../../../api/schema';
import {Chip} from '../../../components/buttons/Chip';
import {Icon} from '../../../components/Icon';
import {Card} from '../../../components/layout/Card';
import {IconTile} from '../../../components/layout/IconTile';
import {Column, Row} from '../../../components/layout/Stack';
import {AvatarStack} from '../../../components/people/Avatar';
import {Text} from '../../../components/Text';
import {useIsCompactLayout} from '../../../hooks/useIsCompactLayout';
import {joinDetails} from '../../../utils/format';
import {
  formatGuestCount,
  formatGuests,
  isEventOpen,
  NAMED_FRIEND_COUNT,
} from '../eventText';

export const GuestsCard = ({event}: {event: EventDetail}) => {
  const {t} = useTranslation(['events', 'common']);
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const {isMember} = useMe();
  const {capacity, goingCount, friendCount, interestedCount} = event;
  const hasGuests = goingCount > 0;
  const isLocked = hasGuests && !isMember && !event.canManage;

  const formatAvailability = (placeCount: number) =>
    placeCount > goingCount
      ? t('guests.placesLeft', {count: placeCount - goingCount})
      : joinDetails(
          t('status.full'),
          event.waitlistCount > 0 &&
            t('guests.waitlisted', {count: event.waitlistCount}),
        );
  // Below the total, "and 1 other" would read as the number of all other guests.
  const formatFriends = () =>
    friendCount > NAMED_FRIEND_COUNT
      ? t('guests.friends', {count: friendCount})
      : formatGuests(event, friendCount);
  const details = [
    friendCount > 0
      ? formatFriends()
      : interestedCount > 0 && t('guests.interested', {count: interestedCount}),
    capacity !== null && isEventOpen(event) && formatAvailability(capacity),
  ]
    .filter(Boolean)
    .join('\n');

  return (
    <Card
      onPress={() => navigation.navigate('EventGuests', {eventId: event.id})}>
      <Row gap="md">
        {friendCount > 0 ? (
          <AvatarStack
            users={event.friendsGoing.slice(0, NAMED_FRIEND_COUNT)}
            size={34}
          />
        ) : (
          <IconTile icon={Users} />
        )}
        <Column isFlexible>
          <Text weight="bold">
            {hasGuests ? formatGuestCount(event, goingCount) : t('guests.none')}
          </Text>
          {details !== '' && (
            <Text variant="caption" color="textMuted">
              {details}
            </Text>
          )}
        </Column>
        {isCompact || !hasGuests ? (
          <Icon
            icon={isLocked ? Lock : ChevronRight}
            size={18}
            color="accent"
          />
        ) : (
          <Chip
            isSelected
            icon={isLocked ? Lock : undefined}
            label={t('common:actions.seeAll')}
          />
        )}
      </Row>
    </Card>
  );
};

import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {EventSummary} from '../../../api/schema';
import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';
import {Card} from '../../../components/layout/Card';
import {Column, Row} from '../../../components/layout/Stack';
import {AvatarStack} from '../../../components/people/Avatar';
import {Text} from '../../../components/Text';
import {createStyles, radii, spacing} from '../../../theme';
import {formatDate, formatDistance, joinDetails} from '../../../utils/format';
import {
  formatEventStart,
  formatGuests,
  getDistantCity,
  getLocationName,
} from '../eventText';
import {EventCover} from './EventCover';
import {EventStatus} from './EventStatus';
import {EventTypeLabel} from './EventTypeLabel';

/** The badge has to fit on the cover, which does not grow with the text. */
const BADGE_FONT_SCALE = 1.4;

export const EventCard = memo(({event}: {event: EventSummary}) => {
  const {t} = useTranslation('events');
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Card
      isFlush
      onPress={() => navigation.navigate('Event', {eventId: event.id})}>
      <View style={styles.cover}>
        <EventCover event={event} variant="display" />
        <View style={styles.dateBadge}>
          <Text
            variant="overline"
            color="accent"
            maxFontSizeMultiplier={BADGE_FONT_SCALE}>
            {formatDate(event.firstDate, 'monthShort')}
          </Text>
          <Text
            variant="title"
            maxFontSizeMultiplier={BADGE_FONT_SCALE}
            style={styles.dayNumber}>
            {Number(event.firstDate.slice(-2))}
          </Text>
        </View>
      </View>
      <Column gap="xs" style={styles.details}>
        <Row style={styles.labels}>
          <EventTypeLabel event={event} />
          <EventStatus event={event} />
        </Row>
        <Text variant="heading" numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {joinDetails(
            formatEventStart(event, 'weekdayShort'),
            getLocationName(event),
            getDistantCity(event) ?? formatDistance(event.distanceKm),
          )}
        </Text>
        <Row gap="sm" style={styles.guests}>
          {event.friendsGoing.length > 0 && (
            <AvatarStack users={event.friendsGoing} size={24} />
          )}
          <Column isFlexible>
            <Text variant="caption" color="textMuted">
              {event.goingCount > 0
                ? formatGuests(event, event.goingCount)
                : t('guests.none')}
            </Text>
          </Column>
        </Row>
      </Column>
    </Card>
  );
});

export const EventCardsSkeleton = () => (
  <Skeleton>
    {[0, 1].map(index => (
      <Column key={index} gap="md">
        <SkeletonBlock height={150} radius={radii.card} />
        <SkeletonBlock width="65%" height={18} />
        <SkeletonBlock width="45%" />
      </Column>
    ))}
  </Skeleton>
);

const useStyles = createStyles(({colors}) => ({
  cover: {width: '100%', aspectRatio: 2.4, backgroundColor: colors.fill},
  dateBadge: {
    position: 'absolute',
    top: 10,
    left: 10,
    minWidth: 44,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingTop: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  dayNumber: {marginTop: -spacing.xs, marginBottom: 2},
  details: {paddingHorizontal: 14, paddingTop: spacing.md, paddingBottom: 10},
  labels: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  guests: {minHeight: 28},
}));

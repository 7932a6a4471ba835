import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import type {EventSummary} from '../../../api/schema';
import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';
import {Card} from '../../../components/layout/Card';
import {Column, Row} from '../../../components/layout/Stack';
import {Text} from '../../../components/Text';
import {useIsCompactLayout} from '../../../hooks/useIsCompactLayout';
import {createStyles, radii} from '../../../theme';
import {joinDetails} from '../../../utils/format';
import {
  formatEventStart,
  formatGuestCount,
  formatStartTime,
  getDistantCity,
  getLocationName,
} from '../eventText';
import {EventCover} from './EventCover';
import {EventStatus} from './EventStatus';

export const THUMBNAIL_SIZE = 52;

interface EventRowProps {
  event: EventSummary;
  /** For an agenda whose heading already names the event's first day. */
  isDateHidden?: boolean;
  /** Replaces the status of a published event, in a list of the viewer's own. */
  isGuestCountShown?: boolean;
}

/** A compact card. The parent supplies the gutter and the gaps. */
export const EventRow = ({
  event,
  isDateHidden,
  isGuestCountShown,
}: EventRowProps) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const status =
    isGuestCountShown && event.state === 'published' ? (
      <Text variant="caption" weight="bold" color="accent">
        {formatGuestCount(event, event.goingCount)}
      </Text>
    ) : (
      <EventStatus event={event} />
    );
  return (
    <Card onPress={() => navigation.navigate('Event', {eventId: event.id})}>
      <Row gap="md">
        <View style={styles.thumbnail}>
          <EventCover event={event} variant="thumbnail" />
        </View>
        <Column isFlexible>
          <Text weight="bold" numberOfLines={2}>
            {event.title}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(
              isDateHidden
                ? formatStartTime(event)
                : formatEventStart(event, 'weekdayDayMonthShort'),
              getLocationName(event),
              getDistantCity(event),
            )}
          </Text>
          {isCompact && status}
        </Column>
        {!isCompact && status}
      </Row>
    </Card>
  );
};

export const EventRowsSkeleton = () => (
  <Skeleton>
    {[0, 1, 2].map(index => (
      <Card key={index}>
        <Row gap="md">
          <SkeletonBlock width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
          <Column gap="sm" isFlexible>
            <SkeletonBlock width="70%" />
            <SkeletonBlock width="45%" />
          </Column>
        </Row>
      </Card>
    ))}
  </Skeleton>
);

const useStyles = createStyles(({colors}) => ({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.fill,
  },
}));

import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import type {EventSummary} from '../../../api/schema';
import {Card} from '../../../components/layout/Card';
import {Column, Row} from '../../../components/layout/Stack';
import {Text} from '../../../components/Text';
import {useIsCompactLayout} from '../../../hooks/useIsCompactLayout';
import {createStyles, radii} from '../../../theme';
import {joinDetails} from '../../../utils/format';
import {
  formatEventStart,
  formatStartTime,
  getDistantCity,
  getLocationName,
} from '../eventText';
import {EventCover} from './EventCover';
import {EventStatus} from './EventStatus';

interface EventRowProps {
  event: EventSummary;
  /** For an agenda whose heading already names the event's first day. */
  isDateHidden?: boolean;
}

/** A compact card. The parent supplies the gutter and the gaps. */
export const EventRow = ({event, isDateHidden}: EventRowProps) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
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
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {joinDetails(
              isDateHidden
                ? formatStartTime(event)
                : formatEventStart(event, 'weekdayDayMonthShort'),
              getLocationName(event),
              getDistantCity(event),
            )}
          </Text>
          {isCompact && <EventStatus event={event} />}
        </Column>
        {!isCompact && <EventStatus event={event} />}
      </Row>
    </Card>
  );
};

const useStyles = createStyles(({colors}) => ({
  thumbnail: {
    width: 52,
    height: 52,
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.fill,
  },
}));

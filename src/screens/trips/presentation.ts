import {differenceInCalendarDays, parseISO} from 'date-fns';
import type {ImageSourcePropType} from 'react-native';
import type {OwnTrip} from '../../api/schema';
import firstCover from '../../assets/images/trip-cover-1.jpg';
import secondCover from '../../assets/images/trip-cover-2.jpg';
import thirdCover from '../../assets/images/trip-cover-3.jpg';
import {formatDayRange, type DayRange} from '../../components/calendar/days';
import {i18n} from '../../i18n';
import {formatIsoDay, joinDetails} from '../../utils/format';

const COVERS: unknown[] = [firstCover, secondCover, thirdCover];

const t = i18n.getFixedT(null, 'trips');

/** A city always gets the same illustration. */
export const getTripCover = ({city}: {city: string}): ImageSourcePropType => {
  const checksum = [...city].reduce((sum, char) => sum + char.charCodeAt(0), 0);
  return COVERS[checksum % COVERS.length] as ImageSourcePropType;
};

export const countDays = ({fromDate, toDate}: DayRange): number =>
  differenceInCalendarDays(parseISO(toDate), parseISO(fromDate)) + 1;

export const describeTripDates = (range: DayRange): string =>
  joinDetails(formatDayRange(range), t('dayCount', {count: countDays(range)}));

/** Computed from the dates, so that it stays right for a cached trip. */
export const describeTripStatus = (trip: OwnTrip): string => {
  const today = formatIsoDay(new Date(), trip.timeZone);
  if (today > trip.toDate) {
    return t('status.ended');
  }
  const count = countDays({fromDate: today, toDate: trip.fromDate}) - 1;
  if (count === 1) {
    return t('status.tomorrow');
  }
  return count > 0 ? t('status.upcoming', {count}) : t('status.active');
};

export const describeTripCounts = ({
  eventCount,
  friendCount,
}: OwnTrip): string =>
  joinDetails(
    eventCount > 0 && t('eventCount', {count: eventCount}),
    friendCount > 0 && t('friendCount', {count: friendCount}),
  ) || t('explore');

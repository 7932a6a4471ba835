import {tzOffset} from '@date-fns/tz';
import {differenceInHours, isPast, isThisYear} from 'date-fns';
import type {EventSummary} from '../../api/schema';
import {i18n} from '../../i18n';
import {formatDate} from '../../utils/format';

const LOCAL_DISTANCE_KM = 50;
export const NAMED_FRIEND_COUNT = 2;

type EventTimes = Pick<EventSummary, 'startAt' | 'endAt' | 'timeZone'>;

export const hasEventEnded = ({endAt}: EventTimes): boolean => isPast(endAt);

/** Whether members can still RSVP and managers can still edit or cancel. */
export const isEventOpen = (event: EventSummary): boolean =>
  event.state === 'published' && !hasEventEnded(event);

/** A night that passes midnight still reads as one day. */
const isMultiDay = ({startAt, endAt}: EventTimes): boolean =>
  differenceInHours(endAt, startAt) >= 24;

/** Returns "New York" for `America/New_York`. */
export const getTimeZoneCity = (timeZone: string): string =>
  timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');

/** Names the event's zone after `time` when the device's clock differs from it. */
const labelTimeZone = (time: string, {startAt, timeZone}: EventTimes) => {
  const start = new Date(startAt);
  return tzOffset(timeZone, start) === -start.getTimezoneOffset()
    ? time
    : i18n.t('events:time.inZone', {time, city: getTimeZoneCity(timeZone)});
};

export const formatStartTime = (event: EventTimes): string =>
  labelTimeZone(formatDate(event.startAt, 'time', event.timeZone), event);

export const formatEventHours = (event: EventTimes): string => {
  const formatTime = (time: string) => formatDate(time, 'time', event.timeZone);
  const range = `${formatTime(event.startAt)} – ${formatTime(event.endAt)}`;
  return labelTimeZone(range, event);
};

export const formatEventDays = (event: EventTimes): string => {
  const {startAt, endAt, timeZone} = event;
  const shortPattern = isThisYear(startAt)
    ? 'weekdayDayMonthShort'
    : 'dayMonthYear';
  if (isMultiDay(event)) {
    const formatDay = (day: string) => formatDate(day, shortPattern, timeZone);
    return `${formatDay(startAt)} – ${formatDay(endAt)}`;
  }
  const pattern = isThisYear(startAt) ? 'weekdayDayMonth' : 'dayMonthYear';
  return formatDate(startAt, pattern, timeZone);
};

/** Returns "Sat 22:00", or the range of days of a longer event. */
export const formatEventStart = (
  event: EventTimes,
  dayPattern: 'weekdayShort' | 'weekdayDayMonthShort',
): string =>
  isMultiDay(event)
    ? formatEventDays(event)
    : i18n.t('events:time.dayAndTime', {
        day: formatDate(event.startAt, dayPattern, event.timeZone),
        time: formatStartTime(event),
      });

export const getLocationName = (event: EventSummary): string =>
  event.venue?.name ?? (event.address || event.city);

/** Returns the city of a distant event, unless its location name is the city. */
export const getDistantCity = (event: EventSummary): string | null =>
  event.distanceKm > LOCAL_DISTANCE_KM && getLocationName(event) !== event.city
    ? event.city
    : null;

/** An event that is over or off speaks of guests, not of who is going. */
export const formatGuestCount = (event: EventSummary, count: number): string =>
  i18n.t(isEventOpen(event) ? 'events:guests.going' : 'events:guests.total', {
    count,
  });

/** Names up to two friends and counts the rest of `totalCount`. */
export const formatGuests = (
  event: EventSummary,
  totalCount: number,
): string => {
  const names = event.friendsGoing
    .slice(0, NAMED_FRIEND_COUNT)
    .map(friend => friend.displayName);
  const [first, second] = names;
  const count = totalCount - names.length;
  if (!first) {
    return formatGuestCount(event, count);
  }
  if (count > 0) {
    return second
      ? i18n.t('events:guests.twoFriendsAndOthers', {first, second, count})
      : i18n.t('events:guests.oneFriendAndOthers', {first, count});
  }
  if (!isEventOpen(event)) {
    return names.join(', ');
  }
  return second
    ? i18n.t('events:guests.twoFriends', {first, second})
    : i18n.t('events:guests.oneFriend', {first});
};

import type {
  EventDetail,
  EventInput,
  EventType,
  EventVenue,
  MediaObject,
} from '../../../api/schema';
import type {PickedPlace} from '../../../components/location/place';
import {
  convertToInstant,
  convertToLocalTime,
  type LocalTime,
} from './localTime';

export interface EventLocation extends PickedPlace {
  /** Null for a pin on the map. */
  venue: EventVenue | null;
}

export interface EventFormValues {
  type: EventType;
  title: string;
  description: string;
  dressCode: string;
  cover: MediaObject | null;
  location: EventLocation | null;
  address: string;
  start: LocalTime;
  end: LocalTime;
  clubId: string | null;
  isClubOnly: boolean;
  ticketUrl: string;
  capacity: string;
}

export const EMPTY_VALUES: EventFormValues = {
  type: 'party',
  title: '',
  description: '',
  dressCode: '',
  cover: null,
  location: null,
  address: '',
  start: {date: '', time: '20:00'},
  end: {date: '', time: '23:00'},
  clubId: null,
  isClubOnly: false,
  ticketUrl: '',
  capacity: '',
};

export const buildFormValues = (event: EventDetail): EventFormValues => {
  const {venue = null, city, lat, lng, timeZone} = event;
  return {
    type: event.type,
    title: event.title,
    description: event.description,
    dressCode: event.dressCode,
    cover: event.cover ?? null,
    location: {venue, city, lat, lng, timeZone},
    address: venue ? '' : event.address,
    start: convertToLocalTime(event.startAt, timeZone),
    end: convertToLocalTime(event.endAt, timeZone),
    clubId: event.club?.id ?? null,
    isClubOnly: event.isClubOnly,
    ticketUrl: event.ticketUrl ?? '',
    capacity: String(event.capacity ?? ''),
  };
};

/**
 * An unedited time keeps its stored instant. Converting it again could move it
 * within a repeated hour, and guests would be notified of a change.
 */
const resolveInstant = (
  localTime: LocalTime,
  timeZone: string,
  storedInstant?: string,
): string | undefined => {
  const stored = storedInstant && convertToLocalTime(storedInstant, timeZone);
  return stored &&
    stored.date === localTime.date &&
    stored.time === localTime.time
    ? storedInstant
    : convertToInstant(localTime, timeZone)?.toISOString();
};

const addUrlScheme = (url: string): string =>
  /^https?:/i.test(url) ? url : `https://${url}`;

/** `values` must satisfy `eventFormSchema`. */
export const buildEventInput = (
  {
    location,
    start,
    end,
    cover,
    ticketUrl,
    capacity,
    ...fields
  }: EventFormValues,
  state: EventInput['state'],
  storedEvent?: EventDetail,
): EventInput => {
  const timeZone = location?.timeZone ?? 'UTC';
  const startAt = resolveInstant(start, timeZone, storedEvent?.startAt);
  const endAt = resolveInstant(end, timeZone, storedEvent?.endAt);
  if (!location || !startAt || !endAt) {
    throw new Error(
      'values must have a location and valid start and end times',
    );
  }
  return {
    ...fields,
    state,
    startAt,
    endAt,
    timeZone,
    lat: location.lat,
    lng: location.lng,
    venueId: location.venue?.id,
    coverKey: cover?.key,
    isClubOnly: fields.isClubOnly && fields.clubId !== null,
    ticketUrl: ticketUrl.trim() ? addUrlScheme(ticketUrl.trim()) : null,
    capacity: capacity ? Number(capacity) : null,
  };
};

/** Whether saving `input` changes the time or place of an event that has guests. */
export const wouldNotifyGuests = (
  event: EventDetail,
  input: EventInput,
): boolean => {
  const hasGuests = event.goingCount + event.interestedCount > 0;
  const hasChanged =
    input.startAt !== event.startAt ||
    input.endAt !== event.endAt ||
    input.venueId !== event.venue?.id ||
    input.lat !== event.lat ||
    input.lng !== event.lng ||
    (!event.venue && input.address !== event.address);
  return hasGuests && hasChanged;
};

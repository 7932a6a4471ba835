import {differenceInHours} from 'date-fns';
import type {
  CalendarBirthday,
  CancelledRsvp,
  EventSummary,
  OwnTrip,
  PersonalCalendar,
} from '../../api/schema';
import {
  doRangesOverlap,
  formatDayRange,
  listDays,
  type DayRange,
} from '../../components/calendar/days';
import type {ColorName} from '../../theme';
import {formatDate} from '../../utils/format';

export type AgendaEntry = DayRange & {key: string} & (
    | {kind: 'trip'; trip: OwnTrip}
    | {kind: 'event'; event: EventSummary}
    | {kind: 'cancelledRsvp'; rsvp: CancelledRsvp}
    | {kind: 'birthday'; birthday: CalendarBirthday}
  );

/** Lists the entries that touch `period`, in the order of their first day. */
export const listAgendaEntries = (
  calendar: PersonalCalendar,
  period: DayRange,
): AgendaEntry[] => {
  const entries: AgendaEntry[] = [
    ...calendar.trips.map(trip => ({
      kind: 'trip' as const,
      key: trip.id,
      fromDate: trip.fromDate,
      toDate: trip.toDate,
      trip,
    })),
    ...calendar.events.map(event => ({
      kind: 'event' as const,
      key: event.id,
      fromDate: event.firstDate,
      toDate: event.lastDate,
      event,
    })),
    ...(calendar.cancelledRsvps ?? []).map((rsvp, index) => ({
      kind: 'cancelledRsvp' as const,
      key: `cancelled-${index}`,
      fromDate: rsvp.eventDate,
      toDate: rsvp.eventDate,
      rsvp,
    })),
    ...calendar.birthdays.map(birthday => ({
      kind: 'birthday' as const,
      key: birthday.user.id,
      fromDate: birthday.date,
      toDate: birthday.date,
      birthday,
    })),
  ];
  return entries
    .filter(entry => doRangesOverlap(entry, period))
    .sort(
      (first, second) =>
        Date.parse(first.fromDate) - Date.parse(second.fromDate),
    );
};

const getDotColor = (entry: AgendaEntry): ColorName | null => {
  switch (entry.kind) {
    case 'event':
      return entry.event.state === 'published' ? entry.event.type : 'textMuted';
    case 'cancelledRsvp':
      return 'textMuted';
    case 'birthday':
      return 'brand';
    case 'trip':
      return null;
  }
};

/** Trips have no dot, because the calendar draws them as bands. */
export const buildDotsByDay = (
  entries: AgendaEntry[],
): Record<string, ColorName[]> => {
  const dotsByDay: Record<string, ColorName[]> = {};
  for (const entry of entries) {
    const color = getDotColor(entry);
    if (color) {
      for (const day of listDays(entry)) {
        dotsByDay[day] = [...new Set([...(dotsByDay[day] ?? []), color])];
      }
    }
  }
  return dotsByDay;
};

/** A night out belongs to the day on which it starts. */
const isSingleDay = (entry: AgendaEntry): boolean =>
  entry.kind === 'event'
    ? differenceInHours(entry.event.endAt, entry.event.startAt) < 24
    : entry.fromDate === entry.toDate;

export const groupByHeading = (
  entries: AgendaEntry[],
): [heading: string, entries: AgendaEntry[]][] => {
  const groups = new Map<string, AgendaEntry[]>();
  for (const entry of entries) {
    const heading = isSingleDay(entry)
      ? formatDate(entry.fromDate, 'weekdayDayMonth')
      : formatDayRange(entry);
    groups.set(heading, [...(groups.get(heading) ?? []), entry]);
  }
  return [...groups];
};

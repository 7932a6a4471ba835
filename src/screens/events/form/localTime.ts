import {tz, tzOffset} from '@date-fns/tz';
import {format} from 'date-fns';
import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';

/** A wall-clock reading without a zone: `yyyy-MM-dd` and `HH:mm`. */
export interface LocalTime {
  date: string;
  time: string;
}

/** Reads the wall clock as if it were UTC; NaN when a part is missing. */
const getWallClockMs = ({date, time}: LocalTime): number =>
  Date.parse(`${date}T${time}:00Z`);

export const isComplete = (localTime: LocalTime): boolean =>
  !Number.isNaN(getWallClockMs(localTime));

export const convertToLocalTime = (
  instant: Date | string,
  timeZone: string,
): LocalTime => ({
  date: format(instant, 'yyyy-MM-dd', {in: tz(timeZone)}),
  time: format(instant, 'HH:mm', {in: tz(timeZone)}),
});

/**
 * Returns null for a time that a clock change skips, and the first occurrence
 * of one that it repeats.
 */
export const convertToInstant = (
  localTime: LocalTime,
  timeZone: string,
): Date | null => {
  if (!isComplete(localTime)) {
    return null;
  }
  const wallClockMs = getWallClockMs(localTime);
  const getOffsetMs = (instantMs: number) =>
    tzOffset(timeZone, new Date(instantMs)) * millisecondsInMinute;
  const instantMs = [-millisecondsInDay, millisecondsInDay]
    .map(shiftMs => wallClockMs - getOffsetMs(wallClockMs + shiftMs))
    .find(
      candidateMs => candidateMs + getOffsetMs(candidateMs) === wallClockMs,
    );
  return instantMs === undefined ? null : new Date(instantMs);
};

/** Moves `end` by as much as the start moved, so that the duration stays. */
export const shiftEnd = (
  end: LocalTime,
  oldStart: LocalTime,
  newStart: LocalTime,
): LocalTime => {
  const endMs =
    getWallClockMs(end) + getWallClockMs(newStart) - getWallClockMs(oldStart);
  return Number.isNaN(endMs) ? end : convertToLocalTime(new Date(endMs), 'UTC');
};

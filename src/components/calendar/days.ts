import {
  addMonths,
  eachDayOfInterval,
  lastDayOfMonth,
  parseISO,
  startOfMonth,
} from 'date-fns';
import {i18n} from '../../i18n';
import {formatDate, formatIsoDay} from '../../utils/format';

/** Inclusive `yyyy-MM-dd` days. Strings keep the device's time zone out of it. */
export interface DayRange {
  fromDate: string;
  toDate: string;
}

export const getToday = (): string => formatIsoDay(new Date());

/** Returns the `yyyy-MM` month of a day. */
export const getMonth = (day: string): string => day.slice(0, 7);

export const shiftMonth = (month: string, monthCount: number): string =>
  getMonth(formatIsoDay(addMonths(parseISO(month), monthCount)));

export const getMonthRange = (month: string): DayRange => ({
  fromDate: formatIsoDay(startOfMonth(parseISO(month))),
  toDate: formatIsoDay(lastDayOfMonth(parseISO(month))),
});

export const listDays = ({fromDate, toDate}: DayRange): string[] =>
  eachDayOfInterval({start: parseISO(fromDate), end: parseISO(toDate)}).map(
    date => formatIsoDay(date),
  );

export const doRangesOverlap = (first: DayRange, second: DayRange): boolean =>
  first.fromDate <= second.toDate && second.fromDate <= first.toDate;

/** Formats as "21 Jan – 24 Jan", with the year unless both days are in this one. */
export const formatDayRange = ({fromDate, toDate}: DayRange): string => {
  const year = getToday().slice(0, 4);
  const isThisYear = fromDate.startsWith(year) && toDate.startsWith(year);
  const pattern = isThisYear ? 'dayMonthShort' : 'dayMonthYear';
  const from = formatDate(fromDate, pattern);
  return fromDate === toDate
    ? from
    : i18n.t('dayRange', {
        ns: 'calendar',
        from,
        to: formatDate(toDate, pattern),
      });
};

/** A later day extends a one-day range; any other day starts a new range. */
export const selectRangeDay = (
  range: DayRange | null,
  day: string,
): DayRange =>
  range && range.fromDate === range.toDate && day > range.fromDate
    ? {fromDate: range.fromDate, toDate: day}
    : {fromDate: day, toDate: day};

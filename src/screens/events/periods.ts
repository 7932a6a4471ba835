import {addDays, getISODay, parseISO} from 'date-fns';
import {
  getMonth,
  getMonthRange,
  type DayRange,
} from '../../components/calendar/days';
import {i18n} from '../../i18n';
import {formatDate, formatIsoDay} from '../../utils/format';

export const PERIODS = ['today', 'weekend', 'nextWeek', 'month'] as const;
export type Period = (typeof PERIODS)[number];

const FRIDAY = 5;
const SUNDAY = 7;

export const shiftDay = (day: string, dayCount: number): string =>
  formatIsoDay(addDays(parseISO(day), dayCount));

/** Weeks run from Monday, and a weekend from Friday. No range starts before `today`. */
export const getPeriodRange = (period: Period, today: string): DayRange => {
  const weekday = getISODay(parseISO(today));
  const sunday = shiftDay(today, SUNDAY - weekday);
  switch (period) {
    case 'today':
      return {fromDate: today, toDate: today};
    case 'weekend':
      return {
        fromDate: shiftDay(today, Math.max(FRIDAY - weekday, 0)),
        toDate: sunday,
      };
    case 'nextWeek':
      return {fromDate: shiftDay(sunday, 1), toDate: shiftDay(sunday, 7)};
    case 'month':
      return {fromDate: today, toDate: getMonthRange(getMonth(today)).toDate};
  }
};

/** Returns the list heading for an event that starts on `day`. */
export const formatPeriodHeading = (day: string, today: string): string => {
  const weekend = getPeriodRange('weekend', today);
  if (day <= today) {
    return i18n.t('events:periods.today');
  }
  if (day < weekend.fromDate) {
    return i18n.t('events:periods.week');
  }
  if (day <= weekend.toDate) {
    return i18n.t('events:periods.weekend');
  }
  if (day <= getPeriodRange('nextWeek', today).toDate) {
    return i18n.t('events:periods.nextWeek');
  }
  return getMonth(day) === getMonth(today)
    ? i18n.t('events:periods.laterThisMonth')
    : formatDate(day, 'monthYear');
};

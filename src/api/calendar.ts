import {useQuery} from '@tanstack/react-query';
import {differenceInCalendarMonths, parseISO} from 'date-fns';
import {
  getMonth,
  getMonthRange,
  getToday,
  shiftMonth,
} from '../components/calendar/days';
import {fetchJson} from './client';
import type {PersonalCalendar} from './schema';

const PERIOD_MONTH_COUNT = 12;

/** Period 0 starts with last month, period 1 a year later, and so on. */
const getPeriodIndex = (month: string): number => {
  const monthOffset = differenceInCalendarMonths(parseISO(month), new Date());
  return Math.floor((monthOffset + 1) / PERIOD_MONTH_COUNT);
};

const fetchCalendar = (periodIndex: number): Promise<PersonalCalendar> => {
  const firstMonth = shiftMonth(
    getMonth(getToday()),
    periodIndex * PERIOD_MONTH_COUNT - 1,
  );
  const lastMonth = shiftMonth(firstMonth, PERIOD_MONTH_COUNT - 1);
  return fetchJson('/calendar', {
    fromDate: getMonthRange(firstMonth).fromDate,
    toDate: getMonthRange(lastMonth).toDate,
  });
};

/** Loads the twelve months that include `month`, so that they are readable offline. */
export const usePersonalCalendar = (month: string) => {
  const periodIndex = getPeriodIndex(month);
  return useQuery({
    queryKey: ['calendar', periodIndex],
    queryFn: () => fetchCalendar(periodIndex),
    meta: {isPersisted: true},
  });
};

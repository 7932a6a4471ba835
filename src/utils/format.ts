import {tz} from '@date-fns/tz';
import {differenceInMinutes, format, isThisYear, parseISO} from 'date-fns';
import {getDateLocale, i18n} from '../i18n';
import type {resources} from '../i18n/locales/en';

export type DatePattern = keyof typeof resources.common.datePatterns;

/**
 * Formats in the current language, in `timeZone` or else the device's zone. A
 * `yyyy-MM-dd` string is a calendar day: pass no `timeZone` with it.
 */
export const formatDate = (
  date: Date | string,
  pattern: DatePattern,
  timeZone?: string,
): string =>
  format(
    typeof date === 'string' ? parseISO(date) : date,
    i18n.t(`datePatterns.${pattern}`),
    {
      locale: getDateLocale(),
      in: timeZone ? tz(timeZone) : undefined,
    },
  );

/** Returns the calendar day as `yyyy-MM-dd`. */
export const formatIsoDay = (date: Date | string, timeZone?: string): string =>
  format(date, 'yyyy-MM-dd', {in: timeZone ? tz(timeZone) : undefined});

/** Returns a short age such as "12 min", or the date after a week. */
export const formatElapsedTime = (timestamp: string): string => {
  const minutes = differenceInMinutes(new Date(), timestamp);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) {
    return i18n.t('elapsed.now');
  }
  if (hours < 1) {
    return i18n.t('elapsed.minutes', {minutes});
  }
  if (days < 1) {
    return i18n.t('elapsed.hours', {hours});
  }
  if (days < 7) {
    return i18n.t('elapsed.days', {days});
  }
  return formatDate(
    timestamp,
    isThisYear(timestamp) ? 'dayMonthShort' : 'dayMonthYear',
  );
};

export const formatDistance = (km: number): string =>
  km === 0 ? i18n.t('distance.underOneKm') : i18n.t('distance.km', {km});

/** Returns `m:ss`. */
export const formatDuration = (durationMs: number): string => {
  const seconds = Math.round(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
};

/** Joins the parts that are present with a middle dot. */
export const joinDetails = (
  ...parts: (string | false | null | undefined)[]
): string => parts.filter(Boolean).join(' · ');

import {differenceInCalendarDays, isThisYear} from 'date-fns';
import type {ChatConversation} from '../../api/schema';
import {i18n} from '../../i18n';
import {formatDate} from '../../utils/format';

const DAYS_PER_WEEK = 7;

const countDaysSince = (timestamp: string): number =>
  differenceInCalendarDays(new Date(), timestamp);

export const getPeerName = ({peer, isPeerDeleted}: ChatConversation): string =>
  peer?.displayName ??
  i18n.t(isPeerDeleted ? 'chats:deletedMember' : 'chats:unavailableMember');

export const formatDayLabel = (timestamp: string): string => {
  const dayCount = countDaysSince(timestamp);
  if (dayCount <= 1) {
    return i18n.t(dayCount === 1 ? 'yesterday' : 'today');
  }
  return formatDate(
    timestamp,
    isThisYear(timestamp) ? 'weekdayDayMonth' : 'dayMonthYear',
  );
};

export const formatListTime = (timestamp: string): string => {
  const dayCount = countDaysSince(timestamp);
  if (dayCount < 1) {
    return formatDate(timestamp, 'time');
  }
  if (dayCount === 1) {
    return i18n.t('yesterday');
  }
  if (dayCount < DAYS_PER_WEEK) {
    return formatDate(timestamp, 'weekdayShort');
  }
  return formatDate(
    timestamp,
    isThisYear(timestamp) ? 'dayMonthShort' : 'dayMonthYear',
  );
};

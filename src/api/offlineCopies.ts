import {getMonth, getToday} from '../components/calendar/days';
import {usePersonalCalendar} from './calendar';
import {useOfflineEventCopies} from './events';
import {useOfflineTripCopies} from './trips';

/** Caches the member's calendar, events and trips before their screens open. */
export const useOfflineCopies = (): void => {
  usePersonalCalendar(getMonth(getToday()));
  useOfflineTripCopies();
  useOfflineEventCopies('attending');
  useOfflineEventCopies('managed');
};

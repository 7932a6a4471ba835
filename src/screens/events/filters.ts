import type {EventFilters} from '../../api/events';
import type {EventType} from '../../api/schema';
import type {DayRange} from '../../components/calendar/days';
import type {Place} from '../../components/location/place';
import {getPeriodRange, type Period} from './periods';

/** What the member chose in the filter bar. */
export interface FilterSelection {
  /** Null searches around the home city. */
  origin: Place | null;
  /** Null searches everywhere. */
  radiusKm: number | null;
  dates: Period | DayRange | null;
  types: EventType[];
  hasFriendsGoing: boolean;
}

export interface FilterProps {
  selection: FilterSelection;
  onChange: (changes: Partial<FilterSelection>) => void;
}

export const UNFILTERED_SELECTION: FilterSelection = {
  origin: null,
  radiusKm: null,
  dates: null,
  types: [],
  hasFriendsGoing: false,
};

export const DEFAULT_SELECTION = {...UNFILTERED_SELECTION, radiusKm: 50};

export const isFiltered = (selection: FilterSelection): boolean =>
  selection.radiusKm !== null ||
  selection.dates !== null ||
  selection.types.length > 0 ||
  selection.hasFriendsGoing;

export const buildFilters = (
  {origin, radiusKm, dates, types, hasFriendsGoing}: FilterSelection,
  today: string,
): EventFilters => ({
  lat: origin?.lat,
  lng: origin?.lng,
  radiusKm,
  type: types,
  scope: hasFriendsGoing ? 'friends' : 'all',
  ...(typeof dates === 'string' ? getPeriodRange(dates, today) : dates),
});

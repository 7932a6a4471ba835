import type {ClusterFilters} from '../../api/discover';
import {useMe} from '../../api/me';
import {DEFAULT_FILTERS, type PeopleFilters} from '../../store/discoverSlice';
import {useAppSelector} from '../../store/hooks';

const FREE_KINK_COUNT = 2;

const POPULAR_KINK_IDS = ['leather', 'rubber', 'lycra', 'sportswear', 'rope'];

const removePaidFilters = (filters: PeopleFilters): PeopleFilters => ({
  ...DEFAULT_FILTERS,
  radiusKm: filters.radiusKm,
  kinkIds: filters.kinkIds.slice(0, FREE_KINK_COUNT),
});

/** Counts every kink and every other filter, except the distance. */
export const countFilters = (filters: PeopleFilters): number =>
  filters.kinkIds.length +
  [
    filters.minAge ?? filters.maxAge,
    filters.minVerificationRank,
    filters.isRecentlyActive,
    filters.hasActiveTrip,
  ].filter(Boolean).length;

/** The parameters that the grid and the map have in common. */
export const toClusterFilters = (filters: PeopleFilters): ClusterFilters => ({
  kinkIds: filters.kinkIds,
  minAge: filters.minAge,
  maxAge: filters.maxAge,
  minVerificationRank: filters.minVerificationRank,
  isRecentlyActive: filters.isRecentlyActive,
});

/** The member's own and popular kinks, after any other selected ones. */
export const suggestKinkIds = (
  selectedIds: string[],
  ownIds: string[],
  count: number,
): string[] => {
  const suggestions = [...new Set([...ownIds, ...POPULAR_KINK_IDS])].slice(
    0,
    count,
  );
  const otherIds = selectedIds.filter(id => !suggestions.includes(id));
  return [...otherIds, ...suggestions];
};

export const toggleId = (ids: string[], id: string): string[] =>
  ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id];

/** Saved paid filters outlive a membership and apply again once it is renewed. */
export const usePeopleFilters = () => {
  const {isMember} = useMe();
  const savedFilters = useAppSelector(state => state.discover.filters);
  const filters = isMember ? savedFilters : removePaidFilters(savedFilters);
  return {
    filters,
    hasPausedFilters: countFilters(filters) < countFilters(savedFilters),
    maxKinkCount: isMember ? Infinity : FREE_KINK_COUNT,
  };
};

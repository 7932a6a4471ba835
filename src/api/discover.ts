import {keepPreviousData, useQuery} from '@tanstack/react-query';
import type {Bounds} from '../services/location';
import {fetchJson} from './client';
import {usePagedQuery, type Page} from './paging';
import type {
  EventPin,
  operations,
  PeopleCluster,
  PersonCard,
  VenueSummary,
} from './schema';

type Query<Name extends keyof operations> = NonNullable<
  operations[Name]['parameters']['query']
>;

export type PeopleSearch = Query<'list_discovered_users'>;
export type ClusterFilters = Query<'list_cluster_users'>;

// Fills whole rows of three and of four tiles.
const PAGE_SIZE = 24;
const MAP_CACHE_LIFETIME_MS = 60_000;

export const usePeople = (search: PeopleSearch, isEnabled = true) =>
  usePagedQuery<PersonCard>({
    queryKey: ['discover', 'people', search],
    path: '/discover/users',
    params: {...search, limit: PAGE_SIZE},
    isEnabled,
  });

export const useClusterPeople = (clusterId: string, filters: ClusterFilters) =>
  usePagedQuery<PersonCard>({
    queryKey: ['discover', 'cluster', clusterId, filters],
    path: `/discover/clusters/${clusterId}/users`,
    params: {...filters, limit: PAGE_SIZE},
  });

/** Keeps the previous markers while the map moves. Null bounds disable it. */
const useMapLayer = <Item>(
  path: string,
  bounds: Bounds | null,
  filters?: ClusterFilters,
) =>
  useQuery({
    queryKey: ['discover', path, bounds, filters],
    queryFn: async () =>
      (await fetchJson<Page<Item>>(path, {...bounds, ...filters})).items,
    enabled: bounds !== null,
    placeholderData: bounds ? keepPreviousData : undefined,
    gcTime: MAP_CACHE_LIFETIME_MS,
  });

export const useClusters = (bounds: Bounds | null, filters: ClusterFilters) =>
  useMapLayer<PeopleCluster>('/discover/clusters', bounds, filters);

export const useEventPins = (bounds: Bounds | null) =>
  useMapLayer<EventPin>('/discover/event-pins', bounds);

export const useVenuePins = (bounds: Bounds | null) =>
  useMapLayer<VenueSummary>('/discover/venue-pins', bounds);

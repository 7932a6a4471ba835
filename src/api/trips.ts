import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import {useEffect} from 'react';
import {apiClient, fetchJson} from './client';
import {useSaveRequest} from './saveRequest';
import {OFFLINE_COPY_STALE_MS} from './events';
import {buildPagedOptions, usePagedQuery, type PagedData} from './paging';
import type {
  EventSummary,
  OwnTrip,
  PersonCard,
  SharedTrip,
  TripCreation,
  TripFriend,
  UserSummary,
} from './schema';

interface TripLists {
  events: EventSummary;
  friends: TripFriend;
  travellers: UserSummary;
}

const tripKeys = {
  all: ['trips'],
  own: (isPast: boolean) => ['trips', 'own', {isPast}],
  ofUser: (userId: string) => ['trips', 'user', userId],
  detail: (tripId: string | undefined) => ['trips', 'detail', tripId],
  list: (tripId: string, list: string, params?: object) => [
    'trips',
    'detail',
    tripId,
    list,
    params,
  ],
};

const findUpcomingTrip = (queryClient: QueryClient, tripId?: string) =>
  queryClient
    .getQueryData<PagedData<OwnTrip>>(tripKeys.own(false))
    ?.pages.flatMap(page => page.items)
    .find(trip => trip.id === tripId);

export const useOwnTrips = (isPast: boolean) =>
  usePagedQuery<OwnTrip>({
    queryKey: tripKeys.own(isPast),
    path: '/trips',
    params: {isPast},
    isPersisted: true,
  });

export const useUserTrips = (userId: string) =>
  usePagedQuery<SharedTrip>({
    queryKey: tripKeys.ofUser(userId),
    path: `/users/${userId}/trips`,
  });

export const useTrip = (tripId: string | undefined) => {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: tripKeys.detail(tripId),
    queryFn: () => fetchJson<OwnTrip>(`/trips/${tripId}`),
    enabled: tripId !== undefined,
    // The list's copy lets the page open offline.
    initialData: () => findUpcomingTrip(queryClient, tripId),
    initialDataUpdatedAt: 0,
    meta: {isPersisted: true},
  });
};

const buildTripListRequest = (tripId: string, list: keyof TripLists) => ({
  queryKey: tripKeys.list(tripId, list),
  path: `/trips/${tripId}/${list}`,
  isPersisted: list === 'events',
});

export const useTripList = <List extends keyof TripLists>(
  tripId: string,
  list: List,
) => usePagedQuery<TripLists[List]>(buildTripListRequest(tripId, list));

/** Caches the member's planned trips and the first page of each one's events. */
export const useOfflineTripCopies = (): void => {
  const queryClient = useQueryClient();
  const {data: trips} = useOwnTrips(false);
  useEffect(() => {
    for (const {id} of trips ?? []) {
      queryClient.prefetchInfiniteQuery({
        ...buildPagedOptions(buildTripListRequest(id, 'events')),
        staleTime: OFFLINE_COPY_STALE_MS,
      });
    }
  }, [trips, queryClient]);
};

export const useTripLocals = ({id, lat, lng, radiusKm}: OwnTrip) =>
  usePagedQuery<PersonCard>({
    queryKey: tripKeys.list(id, 'locals', {lat, lng}),
    path: '/discover/users',
    params: {lat, lng, radiusKm, limit: 12},
  });

/** Creates a trip, or edits the one with `tripId`. */
export const useSaveTrip = (tripId: string | undefined) => {
  const queryClient = useQueryClient();
  const saveTrip = useSaveRequest<OwnTrip>('/trips', 'patch', tripId);
  return useMutation({
    mutationFn: (body: TripCreation) => saveTrip(body),
    onSuccess: trip => {
      queryClient.setQueryData(tripKeys.detail(trip.id), trip);
      queryClient.invalidateQueries({queryKey: tripKeys.all});
      queryClient.invalidateQueries({queryKey: ['calendar']});
    },
  });
};

export const useDeleteTrip = (tripId: string) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => apiClient.delete(`/trips/${tripId}`),
    onSuccess: () => {
      // The trip's own queries would answer 404 while its screen closes.
      queryClient.invalidateQueries({
        queryKey: tripKeys.all,
        predicate: ({queryKey}) => !queryKey.includes(tripId),
      });
      queryClient.invalidateQueries({queryKey: ['calendar']});
    },
  });
};

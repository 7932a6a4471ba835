import {
  queryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import {useEffect} from 'react';
import {fetchJson} from './client';
import {useDownloadFile} from './downloads';
import {usePagedQuery} from './paging';
import type {
  AttendeePage,
  EventDetail,
  EventSummary,
  operations,
  PageEventDay,
  RsvpStatus,
} from './schema';

export type EventFilters = Omit<
  NonNullable<operations['list_events']['parameters']['query']>,
  'cursor'
>;

const ATTENDEE_PAGE_SIZE = 50;
export const OFFLINE_COPY_STALE_MS = 60 * 60 * 1000;

export const eventKeys = {
  all: ['events'],
  list: (filters: EventFilters) => ['events', 'list', filters],
  days: (filters: EventFilters) => ['events', 'days', filters],
  detail: (eventId: string) => ['events', 'detail', eventId],
  attendees: (eventId: string, status: RsvpStatus) => [
    'events',
    'attendees',
    eventId,
    status,
  ],
  bans: (eventId: string) => ['events', 'bans', eventId],
  gallery: (eventId: string) => ['events', 'gallery', eventId],
};

/** Reloads everything that shows events or depends on an RSVP. */
export const invalidateEvents = (queryClient: QueryClient): void => {
  for (const domain of ['events', 'calendar', 'trips', 'feed', 'posts']) {
    queryClient.invalidateQueries({queryKey: [domain]});
  }
};

const buildDetailOptions = (eventId: string) =>
  queryOptions({
    queryKey: eventKeys.detail(eventId),
    queryFn: () => fetchJson<EventDetail>(`/events/${eventId}`),
    meta: {isPersisted: true},
  });

/** Always reloads on mount, because others' RSVPs change the cached counts. */
export const useEvent = (eventId: string) =>
  useQuery({...buildDetailOptions(eventId), staleTime: 0});

export const useEvents = (
  filters: EventFilters,
  options: {
    isEnabled?: boolean;
    isPersisted?: boolean;
    keepsPreviousItems?: boolean;
  } = {},
) =>
  usePagedQuery<EventSummary>({
    queryKey: eventKeys.list(filters),
    path: '/events',
    params: filters,
    ...options,
  });

/** The days from `fromDate` to `toDate` that have a matching event. */
export const useEventDays = (filters: EventFilters) =>
  useQuery({
    queryKey: eventKeys.days(filters),
    queryFn: () => fetchJson<PageEventDay>('/events/days', filters),
    select: page => page.items,
    meta: {isPersisted: true},
  });

/** Caches the member's next events, so that their addresses open offline. */
export const useOfflineEventCopies = (scope: 'attending' | 'managed'): void => {
  const queryClient = useQueryClient();
  const {data: events} = useEvents({scope}, {isPersisted: true});
  useEffect(() => {
    for (const {id} of events ?? []) {
      queryClient.prefetchQuery({
        ...buildDetailOptions(id),
        staleTime: OFFLINE_COPY_STALE_MS,
      });
    }
  }, [events, queryClient]);
};

/** `totals` holds the counts that every page repeats. */
export const useAttendees = (eventId: string, status: RsvpStatus) => {
  const queryKey = eventKeys.attendees(eventId, status);
  const options = {
    queryKey,
    queryFn: ({pageParam}: {pageParam: string | null}) =>
      fetchJson<AttendeePage>(`/events/${eventId}/attendees`, {
        status,
        limit: ATTENDEE_PAGE_SIZE,
        cursor: pageParam,
      }),
    initialPageParam: null as string | null,
    getNextPageParam: (page: AttendeePage) => page.nextCursor,
  };
  const query = useInfiniteQuery({
    ...options,
    select: data => data.pages.flatMap(page => page.items),
  });
  const {data: totals} = useInfiniteQuery({
    ...options,
    select: data => data.pages[0],
  });
  return {query, totals};
};

/** With `neutralTitle`, the file holds only that title and the times. */
export const useExportEvent = (eventId: string) => {
  const {mutate} = useDownloadFile();
  return (neutralTitle?: string) => {
    const search = neutralTitle
      ? `?neutralTitle=${encodeURIComponent(neutralTitle)}`
      : '';
    mutate({
      path: `/events/${eventId}/ics${search}`,
      fileName: 'event.ics',
      mimeType: 'text/calendar',
    });
  };
};

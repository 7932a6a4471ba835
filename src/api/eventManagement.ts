import {useMutation, useQueryClient} from '@tanstack/react-query';
import {apiClient} from './client';
import {useSaveRequest} from './saveRequest';
import {eventKeys, invalidateEvents} from './events';
import {usePagedQuery} from './paging';
import type {EventDetail, EventInput, UserSummary} from './schema';

const duplicateEvent = async (eventId: string) =>
  (await apiClient.post<EventDetail>(`/events/${eventId}/duplicate`)).data;

const cancelEvent = async (eventId: string, note: string) => {
  const path = `/events/${eventId}/cancel`;
  return (await apiClient.post<EventDetail>(path, {note}, {isIdempotent: true}))
    .data;
};

/** For requests that answer with the changed or new event. */
const useEventMutation = <Variables = void>(
  mutationFn: (variables: Variables) => Promise<EventDetail>,
) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: event => {
      queryClient.setQueryData(eventKeys.detail(event.id), event);
      invalidateEvents(queryClient);
    },
  });
};

const useInvalidatingMutation = <Variables = void>(
  mutationFn: (variables: Variables) => Promise<unknown>,
) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => invalidateEvents(queryClient),
  });
};

/** Creates an event when `eventId` is undefined. */
export const useSaveEvent = (eventId?: string) => {
  const saveEvent = useSaveRequest<EventDetail>('/events', 'put', eventId);
  return useEventMutation((body: EventInput) => saveEvent(body));
};

export const useDuplicateEvent = (eventId: string) =>
  useEventMutation(() => duplicateEvent(eventId));

export const useCancelEvent = (eventId: string) =>
  useEventMutation((note: string) => cancelEvent(eventId, note));

export const useDeleteDraft = (eventId: string) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => apiClient.delete(`/events/${eventId}`),
    // The draft's own query would answer 404 while its screens close.
    onSuccess: () => {
      queryClient.invalidateQueries({
        queryKey: eventKeys.all,
        predicate: ({queryKey}) => !queryKey.includes(eventId),
      });
    },
  });
};

export const useEventBans = (eventId: string) =>
  usePagedQuery<UserSummary>({
    queryKey: eventKeys.bans(eventId),
    path: `/events/${eventId}/bans`,
  });

export const useBanAttendee = (eventId: string) =>
  useInvalidatingMutation((userId: string) =>
    apiClient.put(`/events/${eventId}/bans/${userId}`),
  );

export const useLiftEventBan = (eventId: string) =>
  useInvalidatingMutation((userId: string) =>
    apiClient.delete(`/events/${eventId}/bans/${userId}`),
  );

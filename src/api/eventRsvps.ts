import {useMutation, useQueryClient} from '@tanstack/react-query';
import {apiClient} from './client';
import {eventKeys, invalidateEvents} from './events';
import type {EventDetail, RsvpInput} from './schema';

/** Null withdraws the RSVP. */
export type RsvpChoice = RsvpInput['status'] | null;

const sendRsvp = async (eventId: string, status: RsvpChoice) => {
  const path = `/events/${eventId}/rsvp`;
  const response = status
    ? await apiClient.put<EventDetail>(path, {status})
    : await apiClient.delete<EventDetail>(path);
  return response.data;
};

export const isEventFull = ({
  capacity,
  goingCount,
}: Pick<EventDetail, 'capacity' | 'goingCount'>): boolean =>
  capacity !== null && goingCount >= capacity;

const predictEvent = (event: EventDetail, choice: RsvpChoice): EventDetail => {
  const otherGuestCount =
    event.goingCount - Number(event.rsvpStatus === 'going');
  const isFull = isEventFull({...event, goingCount: otherGuestCount});
  const rsvpStatus = choice === 'going' && isFull ? 'waitlisted' : choice;
  return {
    ...event,
    rsvpStatus,
    goingCount: otherGuestCount + Number(rsvpStatus === 'going'),
  };
};

export const useSetRsvp = (eventId: string) => {
  const queryClient = useQueryClient();
  const queryKey = eventKeys.detail(eventId);
  const mutationKey = ['rsvp', eventId];
  const isLastPending = () => queryClient.isMutating({mutationKey}) === 1;

  return useMutation({
    mutationKey,
    // Quick taps reach the server in order.
    scope: {id: mutationKey.join(':')},
    mutationFn: (choice: RsvpChoice) => sendRsvp(eventId, choice),
    onMutate: async choice => {
      await queryClient.cancelQueries({queryKey});
      const previousEvent = queryClient.getQueryData<EventDetail>(queryKey);
      queryClient.setQueryData(
        queryKey,
        previousEvent && predictEvent(previousEvent, choice),
      );
      return previousEvent;
    },
    onSettled: (event, _error, _choice, previousEvent) => {
      if (isLastPending()) {
        queryClient.setQueryData(queryKey, event ?? previousEvent);
        invalidateEvents(queryClient);
      }
    },
  });
};

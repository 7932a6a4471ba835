import {addDays, addHours} from 'date-fns';
import type {Member} from './members';

export const NEXT_WEEK = addDays(new Date(), 7);

export const createEvent = (organiser: Member, fields = {}) =>
  organiser.request('POST', '/events', {
    type: 'party',
    title: 'Second Skin',
    startAt: NEXT_WEEK,
    endAt: addHours(NEXT_WEEK, 8),
    timeZone: 'Europe/Berlin',
    lat: 52.52,
    lng: 13.405,
    state: 'published',
    ...fields,
  });

export const sendRsvp = (member: Member, eventId: string) =>
  member.request('PUT', `/events/${eventId}/rsvp`, {status: 'going'});

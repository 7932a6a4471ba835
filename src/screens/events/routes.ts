import type {ScreenRegistry} from '../../navigation/types';

export type GuestPane = 'going' | 'waitlisted' | 'interested' | 'banned';

export type EventRoutes = {
  Event: {eventId: string};
  EventForm: {eventId?: string; clubId?: string} | undefined;
  EventGuests: {eventId: string; pane?: GuestPane};
  EventGallery: {eventId: string};
  EventManagement: {eventId: string};
  EventSearch: undefined;
  HostedEvents: undefined;
};

export const eventScreens: ScreenRegistry<EventRoutes> = {
  Event: {loadScreen: () => import('./EventScreen'), path: 'events/:eventId'},
  EventForm: {
    loadScreen: () => import('./EventFormScreen'),
    path: 'event-form',
    presentation: 'modal',
  },
  EventGuests: {
    loadScreen: () => import('./EventGuestsScreen'),
    path: 'events/:eventId/guests',
  },
  EventGallery: {
    loadScreen: () => import('./EventGalleryScreen'),
    path: 'events/:eventId/gallery',
  },
  EventManagement: {
    loadScreen: () => import('./EventManagementScreen'),
    path: 'events/:eventId/manage',
  },
  EventSearch: {
    loadScreen: () => import('./EventSearchScreen'),
    path: 'event-search',
  },
  HostedEvents: {
    loadScreen: () => import('./HostedEventsScreen'),
    path: 'hosting',
  },
};

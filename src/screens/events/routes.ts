import type {ScreenRegistry} from '../../navigation/types';

export type EventRoutes = {
  Event: {eventId: string};
  EventForm:
    {eventId?: string; duplicateOfId?: string; clubId?: string} | undefined;
};

export const eventScreens: ScreenRegistry<EventRoutes> = {};

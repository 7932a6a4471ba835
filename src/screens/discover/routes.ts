import type {ScreenRegistry} from '../../navigation/types';

export type DiscoverRoutes = {
  Venue: {venueId: string};
};

export const discoverScreens: ScreenRegistry<DiscoverRoutes> = {};

import type {ScreenRegistry} from '../../navigation/types';

export type TripRoutes = {
  Trip: {tripId: string};
  TripForm: {tripId?: string} | undefined;
};

export const tripScreens: ScreenRegistry<TripRoutes> = {};

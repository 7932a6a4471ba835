import type {ScreenRegistry} from '../../navigation/types';

export type TripRoutes = {
  Trip: {tripId: string};
  TripForm: {tripId?: string} | undefined;
};

export const tripScreens: ScreenRegistry<TripRoutes> = {
  Trip: {loadScreen: () => import('./TripScreen'), path: 'trips/:tripId'},
  TripForm: {
    loadScreen: () => import('./TripFormScreen'),
    path: 'trip-form',
    presentation: 'modal',
  },
};

import type {ScreenRegistry} from '../../navigation/types';

export type DiscoverRoutes = {
  Cluster: {clusterId: string};
  Venue: {venueId: string};
  VenueForm: undefined;
};

export const discoverScreens: ScreenRegistry<DiscoverRoutes> = {
  Cluster: {
    loadScreen: () => import('./ClusterScreen'),
    path: 'discover/areas/:clusterId',
  },
  Venue: {loadScreen: () => import('./VenueScreen'), path: 'venues/:venueId'},
  VenueForm: {
    loadScreen: () => import('./VenueFormScreen'),
    path: 'suggest-venue',
    presentation: 'modal',
  },
};

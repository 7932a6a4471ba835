import {lazy, Suspense} from 'react';
import type {
  LocationServices,
  MapViewProps,
} from '../../../src/services/location';
import {POSITION_OPTIONS} from '../../../src/utils/geo';

const LeafletMap = lazy(() => import('./LeafletMap'));

const MapView = (props: MapViewProps) => (
  <Suspense>
    <LeafletMap {...props} />
  </Suspense>
);

export const browserLocation: LocationServices = {
  MapView,
  getPermission: async () => {
    // The Permissions API exists only on secure origins.
    const status = await navigator.permissions?.query({name: 'geolocation'});
    return !status || status.state === 'prompt' ? 'undetermined' : status.state;
  },
  requestPosition: () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
        error =>
          resolve(
            error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable',
          ),
        POSITION_OPTIONS,
      ),
    ),
};

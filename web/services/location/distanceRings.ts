import L from 'leaflet';
import type {Coordinates} from '../../../src/services/location';
import {formatDistance} from '../../../src/utils/format';
import {createTextLayer} from './textLayer';

const RING_RADII_KM = [1, 2, 5, 10, 25, 50];
const MIN_RING_RADIUS_PX = 80;
const MAX_RING_RADIUS_PX = 700;

/** Labelled circles around `origin`, of the radii that are legible at this zoom. */
export const createDistanceRings = (
  map: L.Map,
  origin: Coordinates,
): L.Layer[] =>
  RING_RADII_KM.flatMap(radiusKm => {
    const radius = radiusKm * 1000;
    const northernLat = L.latLng(origin)
      .toBounds(2 * radius)
      .getNorth();
    const top = L.latLng(northernLat, origin.lng);
    const radiusPx = map.project(top).distanceTo(map.project(origin));
    return radiusPx < MIN_RING_RADIUS_PX || radiusPx > MAX_RING_RADIUS_PX
      ? []
      : [
          L.circle(origin, {radius, className: 'map-ring', interactive: false}),
          createTextLayer(formatDistance(radiusKm), top, 'distance'),
        ];
  });

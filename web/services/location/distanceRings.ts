import L from 'leaflet';
import type {Coordinates} from '../../../src/services/location';
import {formatDistance} from '../../../src/utils/format';
import {createTextLayer} from './textLayer';

const RING_RADII_KM = [1, 2, 5, 10, 25, 50];
const MIN_RING_RADIUS_PX = 80;
const MAX_RING_RADIUS_PX = 700;

interface DistanceRing {
  origin: Coordinates;
  radiusKm: number;
  labelPosition: L.LatLng;
}

/** The rings around `origin` whose radii are legible at this zoom. */
export const listDistanceRings = (
  map: L.Map,
  origin: Coordinates,
): DistanceRing[] =>
  RING_RADII_KM.flatMap(radiusKm => {
    const northernLat = L.latLng(origin)
      .toBounds(2 * radiusKm * 1000)
      .getNorth();
    const labelPosition = L.latLng(northernLat, origin.lng);
    const radiusPx = map.project(labelPosition).distanceTo(map.project(origin));
    return radiusPx < MIN_RING_RADIUS_PX || radiusPx > MAX_RING_RADIUS_PX
      ? []
      : {origin, radiusKm, labelPosition};
  });

export const createRingLayers = ({
  origin,
  radiusKm,
  labelPosition,
}: DistanceRing): L.Layer[] => [
  L.circle(origin, {
    radius: radiusKm * 1000,
    className: 'map-ring',
    interactive: false,
  }),
  createTextLayer(formatDistance(radiusKm), labelPosition, 'distance'),
];

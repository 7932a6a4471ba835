import L from 'leaflet';
import type {CityLabel} from '../../../src/api/schema';
import {getRegionDeltas} from '../../../src/utils/geo';
import {URBAN_PANE} from './useLeafletMap';

const INHABITANTS_PER_SQUARE_KM = 7000;
const VERTEX_COUNT = 64;

/** Varies the radius by angle. `seed` keeps a city's contour the same on each render. */
const getRadiusFactor = (angle: number, seed: number): number =>
  1 +
  0.1 * Math.sin(3 * angle + seed) +
  0.07 * Math.sin(7 * angle + 2 * seed) +
  0.04 * Math.sin(13 * angle + 3 * seed);

/** A schematic area that is sized by population. It is not the city's boundary. */
export const createUrbanArea = ({lat, lng, population}: CityLabel): L.Layer => {
  const radiusKm = Math.sqrt(population / INHABITANTS_PER_SQUARE_KM / Math.PI);
  const {latDelta, lngDelta} = getRegionDeltas({lat, lng, spanKm: radiusKm});
  const vertices = Array.from({length: VERTEX_COUNT}, (_, index) => {
    const angle = (2 * Math.PI * index) / VERTEX_COUNT;
    const factor = getRadiusFactor(angle, population);
    return L.latLng(
      lat + factor * latDelta * Math.sin(angle),
      lng + factor * lngDelta * Math.cos(angle),
    );
  });
  return L.polygon(vertices, {
    className: 'map-urban-area',
    pane: URBAN_PANE,
    interactive: false,
  });
};

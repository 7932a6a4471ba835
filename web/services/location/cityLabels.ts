import L from 'leaflet';
import type {CityLabel} from '../../../src/api/schema';
import type {Coordinates, MapMarker} from '../../../src/services/location';
import {createTextLayer} from './textLayer';

const MAJOR_CITY_POPULATION = 400_000;
const LABEL_HEIGHT = 14;
const LABEL_CHARACTER_WIDTH = 7;
const LABEL_SPACING = L.point(16, 24);
const ATTRIBUTION_HEIGHT = 20;
const MARKER_SIZE = L.point(40, 42);
/** In pixels downwards, in order of preference. */
const LABEL_OFFSETS = [0, 10, -10, 20, -20, 30, -30];

/** A marker, or a centred label of another layer. */
type Obstacle = Coordinates & Partial<Pick<MapMarker, 'anchor'>>;

const createBox = (center: L.Point, size: L.Point): L.Bounds =>
  L.bounds(center.subtract(size.divideBy(2)), center.add(size.divideBy(2)));

const getMarkerBox = (map: L.Map, marker: Obstacle): L.Bounds => {
  const offsetY = marker.anchor === 'bottom' ? -MARKER_SIZE.y / 2 : 0;
  const center = map.latLngToContainerPoint(marker).add([0, offsetY]);
  return createBox(center, MARKER_SIZE);
};

/**
 * Labels each city that has room: inside the map, and clear of the markers and
 * of the labels of earlier cities.
 */
export const createCityLabels = (
  map: L.Map,
  cities: CityLabel[],
  markers: Obstacle[],
): L.Layer[] => {
  const mapBox = L.bounds(
    [0, 0],
    map.getSize().subtract([0, ATTRIBUTION_HEIGHT]),
  );
  const markerBoxes = markers.map(marker => getMarkerBox(map, marker));
  const occupiedBoxes = [...markerBoxes];
  const isFree = (box: L.Bounds) =>
    mapBox.contains(box) && !occupiedBoxes.some(other => other.overlaps(box));

  return cities.flatMap(city => {
    const size = L.point(
      city.name.length * LABEL_CHARACTER_WIDTH,
      LABEL_HEIGHT,
    );
    const cityPoint = map.latLngToContainerPoint(city);
    const isUnderMarker = markerBoxes.some(box =>
      box.overlaps(createBox(cityPoint, size)),
    );
    const center = (isUnderMarker ? LABEL_OFFSETS : [0])
      .map(offsetY => cityPoint.add([0, offsetY]))
      .find(point => isFree(createBox(point, size)));
    if (!center) {
      return [];
    }
    occupiedBoxes.push(createBox(center, size.add(LABEL_SPACING)));
    return createTextLayer(
      city.name,
      map.containerPointToLatLng(center),
      city.population >= MAJOR_CITY_POPULATION ? 'major' : 'minor',
    );
  });
};

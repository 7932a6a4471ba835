import L from 'leaflet';
import {useEffect} from 'react';
import {useCitiesInBounds} from '../../../src/api/cities';
import type {CityLabel} from '../../../src/api/schema';
import type {Bounds} from '../../../src/services/location';

const LABEL_HEIGHT = 34;
const LABEL_CHARACTER_WIDTH = 8;
const MAJOR_CITY_POPULATION = 400_000;
const INHABITANTS_PER_SQUARE_KM = 7000;

const createUrbanArea = ({lat, lng, population}: CityLabel): L.Layer =>
  L.circle([lat, lng], {
    radius: 1000 * Math.sqrt(population / INHABITANTS_PER_SQUARE_KM / Math.PI),
    className: 'map-urban-area',
    interactive: false,
  });

const createLabel = ({name, lat, lng, population}: CityLabel): L.Layer => {
  const html = document.createElement('span');
  html.textContent = name;
  html.ariaHidden = 'true';
  const className =
    population >= MAJOR_CITY_POPULATION ? 'map-label major' : 'map-label';
  return L.marker([lat, lng], {
    icon: L.divIcon({html, className, iconSize: [0, 0]}),
    pane: 'shadowPane',
    interactive: false,
    keyboard: false,
  });
};

/** Keeps each city whose label overlaps no label of an earlier city. */
const removeOverlaps = (map: L.Map, cities: CityLabel[]) => {
  const occupiedBoxes: L.Bounds[] = [];
  return cities.filter(({name, lat, lng}) => {
    const center = map.latLngToLayerPoint([lat, lng]);
    const size = L.point(name.length * LABEL_CHARACTER_WIDTH, LABEL_HEIGHT);
    const box = L.bounds(
      center.subtract(size.divideBy(2)),
      center.add(size.divideBy(2)),
    );
    const isFree = !occupiedBoxes.some(other => other.overlaps(box));
    if (isFree) {
      occupiedBoxes.push(box);
    }
    return isFree;
  });
};

/** Orients the member on a map without tiles: towns, districts and their size. */
export const CityLabels = ({map, bounds}: {map: L.Map; bounds: Bounds}) => {
  const {data: cities} = useCitiesInBounds(bounds);

  useEffect(() => {
    const layers = L.layerGroup([
      ...(cities ?? []).map(createUrbanArea),
      ...removeOverlaps(map, cities ?? []).map(createLabel),
    ]).addTo(map);
    return () => {
      layers.remove();
    };
  }, [map, cities, bounds]);

  return null;
};

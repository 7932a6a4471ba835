import L from 'leaflet';
import {useEffect} from 'react';
import {useCitiesInBounds} from '../../../src/api/cities';
import type {
  Bounds,
  Coordinates,
  MapMarker,
} from '../../../src/services/location';
import {createBounds} from '../../../src/utils/geo';
import {createCityLabels} from './cityLabels';
import {createRingLayers, listDistanceRings} from './distanceRings';
import {createUrbanArea} from './urbanArea';
import {GRID_PANE} from './useLeafletMap';

// A city's area reaches into the map although its centre lies outside.
const MIN_CITY_SEARCH_SPAN_DEGREES = 0.4;

const getCitySearchBounds = (map: L.Map): Bounds => {
  const bounds = map.getBounds();
  const latSpan = bounds.getNorth() - bounds.getSouth();
  const lngSpan = bounds.getEast() - bounds.getWest();
  return createBounds(
    bounds.getCenter(),
    Math.max(latSpan, MIN_CITY_SEARCH_SPAN_DEGREES),
    Math.max(lngSpan, MIN_CITY_SEARCH_SPAN_DEGREES),
  );
};

/** Returns the function that removes the layers again. */
const addLayers = (map: L.Map, layers: L.Layer[]): (() => void) => {
  const group = L.layerGroup(layers).addTo(map);
  return () => {
    group.remove();
  };
};

interface SchematicLayersProps {
  map: L.Map;
  /** A new object after each movement, which lays the labels out again. */
  bounds: Bounds;
  markers: MapMarker[];
  /** The centre of the distance rings. */
  origin?: Coordinates;
}

/** Replaces street tiles with built-up areas, place names, a grid and distance rings. */
export const SchematicLayers = ({
  map,
  bounds,
  markers,
  origin,
}: SchematicLayersProps) => {
  const {data: cities} = useCitiesInBounds(getCitySearchBounds(map));

  useEffect(() => addLayers(map, [L.gridLayer({pane: GRID_PANE})]), [map]);
  useEffect(
    () => addLayers(map, cities?.map(createUrbanArea) ?? []),
    [map, cities],
  );
  useEffect(() => {
    const rings = origin ? listDistanceRings(map, origin) : [];
    const ringLabelPositions = rings.map(ring => ring.labelPosition);
    return addLayers(map, [
      ...rings.flatMap(createRingLayers),
      ...createCityLabels(map, cities ?? [], [
        ...markers,
        ...ringLabelPositions,
      ]),
    ]);
  }, [map, origin, cities, markers, bounds]);

  return (
    <svg aria-hidden className="map-filters">
      <filter id="map-merge-shapes" colorInterpolationFilters="sRGB">
        <feGaussianBlur stdDeviation="5" />
        <feComponentTransfer>
          <feFuncA type="linear" slope="24" intercept="-9" />
        </feComponentTransfer>
      </filter>
    </svg>
  );
};

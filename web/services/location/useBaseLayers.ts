import L from 'leaflet';
import {useEffect} from 'react';
import {feature} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';
import outlineUrl from 'world-atlas/countries-50m.json?url';
import {OUTLINE_PANE} from './useLeafletMap';

export const TILE_URL: string | undefined = import.meta.env.VITE_TILE_URL;
const TILE_ATTRIBUTION = import.meta.env.VITE_TILE_ATTRIBUTION;
const OUTLINE_ATTRIBUTION = 'Natural Earth · GeoNames';
const ANTARCTICA_ID = '010';

/** Keeps a ring that crosses the antimeridian from being drawn across the map. */
const toContinuousRing = (ring: number[][]): L.LatLngTuple[] => {
  let previousLng = ring[0]?.[0] ?? 0;
  return ring.map(([lng = 0, lat = 0]) => {
    previousLng = lng + 360 * Math.round((previousLng - lng) / 360);
    return [lat, previousLng];
  });
};

const loadCountryRings = async (): Promise<L.LatLngTuple[][][]> => {
  const topology: Topology<{countries: GeometryCollection}> = await (
    await fetch(outlineUrl)
  ).json();
  return feature(topology, topology.objects.countries)
    .features.filter(({id}) => id !== ANTARCTICA_ID)
    .flatMap(({geometry}) => {
      if (geometry.type === 'MultiPolygon') {
        return geometry.coordinates;
      }
      return geometry.type === 'Polygon' ? [geometry.coordinates] : [];
    })
    .map(polygon => polygon.map(toContinuousRing));
};

/** Draws the bundled country outlines, and over them the tiles if configured. */
export const useBaseLayers = (map: L.Map | undefined): void => {
  useEffect(() => {
    if (!map) {
      return;
    }
    // Tiles cover the outlines and replace the city labels.
    const attribution = TILE_URL ? TILE_ATTRIBUTION : OUTLINE_ATTRIBUTION;
    const layers = L.layerGroup([], {attribution});
    layers.addTo(map);
    if (TILE_URL) {
      layers.addLayer(L.tileLayer(TILE_URL));
    }
    loadCountryRings().then(
      rings =>
        layers.addLayer(
          L.polygon(rings, {
            renderer: L.svg({pane: OUTLINE_PANE, padding: 1}),
            className: 'map-country',
            interactive: false,
          }),
        ),
      // The outline is decoration: offline, the markers show on a plain ground.
      () => {},
    );
    return () => {
      layers.remove();
    };
  }, [map]);
};

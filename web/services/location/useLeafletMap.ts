import L from 'leaflet';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {MapRegion, MapViewport} from '../../../src/services/location';
import {createBounds, wrapLongitude} from '../../../src/utils/geo';

export const OUTLINE_PANE = 'outline';
export const URBAN_PANE = 'urban';
export const GRID_PANE = 'grid';

const WORLD_BOUNDS = L.latLngBounds([-70, -195], [84, 195]);
const STATIC_OPTIONS: L.MapOptions = {
  dragging: false,
  touchZoom: false,
  doubleClickZoom: false,
  scrollWheelZoom: false,
  boxZoom: false,
  keyboard: false,
};

const getViewport = (map: L.Map): MapViewport => {
  const bounds = map.getBounds();
  const {lat, lng} = map.getCenter();
  return {
    center: {lat, lng: wrapLongitude(lng)},
    bounds: createBounds(
      bounds.getCenter(),
      bounds.getNorth() - bounds.getSouth(),
      bounds.getEast() - bounds.getWest(),
    ),
  };
};

const createMap = (container: HTMLElement, isInteractive: boolean): L.Map => {
  const isMotionReduced = matchMedia('(prefers-reduced-motion)').matches;
  const map = L.map(container, {
    minZoom: 2,
    maxZoom: 18,
    zoomSnap: 0.25,
    maxBounds: WORLD_BOUNDS,
    zoomControl: false,
    trackResize: false,
    zoomAnimation: !isMotionReduced,
    inertia: !isMotionReduced,
    ...(isInteractive ? {} : STATIC_OPTIONS),
  });
  [OUTLINE_PANE, URBAN_PANE, GRID_PANE].forEach(name => map.createPane(name));
  map.attributionControl.setPrefix(false);
  L.control.scale({imperial: false}).addTo(map);
  return map;
};

/** Creates a Leaflet map in the returned container and keeps it at `region`. */
export const useLeafletMap = (
  region: MapRegion,
  isInteractive: boolean,
  onViewportChange: (viewport: MapViewport) => void,
) => {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map>();
  const reportViewport = useEffectEvent(onViewportChange);

  useEffect(() => {
    const container = containerRef.current!;
    const newMap = createMap(container, isInteractive);
    newMap.on('moveend', () => reportViewport(getViewport(newMap)));
    const observer = new ResizeObserver(() => {
      // A screen below the visible one has no size, so no zoom can be computed.
      if (container.clientWidth > 0) {
        newMap.invalidateSize();
        setMap(newMap);
      }
    });
    observer.observe(container);
    return () => {
      observer.disconnect();
      newMap.remove();
    };
  }, [isInteractive]);

  useEffect(() => {
    const center = L.latLng(region.lat, region.lng);
    const bounds = center.toBounds(region.spanKm * 1000);
    map?.setView(center, map.getBoundsZoom(bounds), {animate: false});
  }, [map, region]);

  return {map, containerRef};
};

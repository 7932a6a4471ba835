import type {Bounds, Coordinates, MapRegion} from '../services/location';

const KM_PER_LATITUDE_DEGREE = 111;
const GRID_STEP_DEGREES = 0.01;
const GRID_ROW_COUNT = 18_000;

export const POSITION_OPTIONS = {
  enableHighAccuracy: false,
  timeout: 10_000,
  maximumAge: 5 * 60 * 1000,
};

const getLongitudeScale = (lat: number): number =>
  Math.cos((lat * Math.PI) / 180);

const roundCoordinate = (degrees: number): number => Number(degrees.toFixed(6));

export const wrapLongitude = (lng: number): number =>
  roundCoordinate(lng - 360 * Math.floor((lng + 180) / 360));

/** Returns the centre of the point's cell in the server's 1 km grid. */
export const snapToGrid = ({lat, lng}: Coordinates): Coordinates => {
  const rowIndex = Math.min(
    Math.floor((lat + 90) / GRID_STEP_DEGREES),
    GRID_ROW_COUNT - 1,
  );
  const centerLat = (rowIndex + 0.5) * GRID_STEP_DEGREES - 90;
  const columnWidth =
    360 / Math.ceil((360 * getLongitudeScale(centerLat)) / GRID_STEP_DEGREES);
  const columnIndex = Math.floor((lng + 180) / columnWidth);
  return {
    lat: roundCoordinate(centerLat),
    lng: wrapLongitude((columnIndex + 0.5) * columnWidth - 180),
  };
};

export const getRegionDeltas = ({lat, spanKm}: MapRegion) => {
  const latDelta = spanKm / KM_PER_LATITUDE_DEGREE;
  return {latDelta, lngDelta: Math.min(latDelta / getLongitudeScale(lat), 360)};
};

/** Builds bounds within the ranges that the API accepts. */
export const createBounds = (
  center: Coordinates,
  latDelta: number,
  lngDelta: number,
): Bounds => {
  const isFullCircle = lngDelta >= 360;
  return {
    west: isFullCircle ? -180 : wrapLongitude(center.lng - lngDelta / 2),
    south: roundCoordinate(Math.max(center.lat - latDelta / 2, -90)),
    east: isFullCircle ? 180 : wrapLongitude(center.lng + lngDelta / 2),
    north: roundCoordinate(Math.min(center.lat + latDelta / 2, 90)),
  };
};

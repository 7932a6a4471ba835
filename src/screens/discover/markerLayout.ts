import type {Bounds, Coordinates, MapMarker} from '../../services/location';

const MARKER_HEIGHT = 40;
/** In marker sizes northwards and eastwards, in order of preference. */
const CLUSTER_OFFSETS = [
  [0, 0],
  [-0.6, 0],
  [0, 0.7],
  [0, -0.7],
  [-1.1, 0],
  [0, 1.1],
  [0, -1.1],
  [-0.9, 0.9],
  [-0.9, -0.9],
  [0.9, -0.9],
  [0.9, 0.9],
] as const;

export type PinGroup<Pin> = [Pin, ...Pin[]];

/** The degrees of latitude and longitude that one marker covers. */
const getMarkerSize = (
  {south, north}: Bounds,
  mapHeight: number,
): Coordinates => {
  const lat = ((north - south) * MARKER_HEIGHT) / mapHeight;
  return {lat, lng: lat / Math.cos(((south + north) * Math.PI) / 360)};
};

const areOverlapping = (a: Coordinates, b: Coordinates, size: Coordinates) =>
  Math.hypot((a.lat - b.lat) / size.lat, (a.lng - b.lng) / size.lng) < 1;

/** Groups pins that would cover each other. A group lies at its first pin. */
export const groupPins = <Pin extends Coordinates>(
  pins: Pin[],
  bounds: Bounds,
  mapHeight: number,
): PinGroup<Pin>[] => {
  const size = getMarkerSize(bounds, mapHeight);
  const groups: PinGroup<Pin>[] = [];
  for (const pin of pins) {
    const group = groups.find(([first]) => areOverlapping(first, pin, size));
    if (group) {
      group.push(pin);
    } else {
      groups.push([pin]);
    }
  }
  return groups;
};

/** Moves clusters out from under pins. A cluster stands for an area, a pin for a point. */
export const separateClusters = (
  clusters: MapMarker[],
  pins: MapMarker[],
  bounds: Bounds,
  mapHeight: number,
): MapMarker[] => {
  const size = getMarkerSize(bounds, mapHeight);
  const pinCenters = pins.map(({lat, lng, anchor}) => ({
    lat: anchor === 'bottom' ? lat + size.lat * 0.6 : lat,
    lng,
  }));
  return clusters.map(cluster => {
    const obstacles = [
      ...pinCenters,
      ...clusters.filter(other => other !== cluster),
    ];
    const freePosition = CLUSTER_OFFSETS.map(([north, east]) => ({
      lat: cluster.lat + north * size.lat,
      lng: cluster.lng + east * size.lng,
    })).find(position =>
      obstacles.every(other => !areOverlapping(position, other, size)),
    );
    return {...cluster, ...freePosition};
  });
};

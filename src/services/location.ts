import type {ComponentType, ReactElement} from 'react';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** `west` is greater than `east` when the bounds cross the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface MapRegion extends Coordinates {
  /** The approximate distance across the shorter side of the map. */
  spanKm: number;
}

export interface MapViewport {
  center: Coordinates;
  bounds: Bounds;
}

export interface MapMarker extends Coordinates {
  id: string;
  label: string;
  content: ReactElement;
  /** The point of `content` that lies on the coordinates. */
  anchor: 'center' | 'bottom';
  onPress?: () => void;
}

export interface MapViewProps {
  label: string;
  /** The map moves there whenever this is a new object. */
  region: MapRegion;
  /** A map without street tiles draws rings around the centre of `region`. */
  hasDistanceRings?: boolean;
  markers?: MapMarker[];
  isInteractive?: boolean;
  /** Called once the map is ready and after each movement. */
  onViewportChange?: (viewport: MapViewport) => void;
}

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocationServices {
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
  getPermission(): Promise<LocationPermission>;
  /** Asks for permission if needed. Approximate location is enough. */
  requestPosition(): Promise<Coordinates | 'denied' | 'unavailable'>;
}

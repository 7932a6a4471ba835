import type {CityResponse, OwnProfile} from '../../api/schema';
import type {Coordinates} from '../../services/location';

export interface Place extends Coordinates {
  city: string;
}

export interface PickedPlace extends Place {
  timeZone: string;
}

/** Names `coordinates` after `city`. They default to the city's centre. */
export const toPickedPlace = (
  city: CityResponse,
  {lat, lng}: Coordinates = city,
): PickedPlace => ({city: city.name, lat, lng, timeZone: city.timeZone});

/** Null until profile setup is complete. */
export const getHome = ({city, homeLat, homeLng}: OwnProfile): Place | null =>
  homeLat === null || homeLng === null
    ? null
    : {city, lat: homeLat, lng: homeLng};

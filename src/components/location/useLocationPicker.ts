import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {fetchNearestCity} from '../../api/cities';
import type {CityResponse} from '../../api/schema';
import type {Coordinates, MapRegion} from '../../services/location';
import {snapToGrid} from '../../utils/geo';
import {toPickedPlace, type PickedPlace} from './place';
import {isCoordinates, usePositionRequest} from './useDevicePosition';

const EUROPE: MapRegion = {lat: 49, lng: 9, spanKm: 2500};
const CITY_SPAN_KM = 20;
const DISTRICT_SPAN_KM = 5;

export interface LocationPickerOptions {
  /** Ends every choice on the map and keeps its coordinates unsnapped. */
  isExact?: boolean;
  /** Where the map opens. */
  initialCenter?: Coordinates | null;
  onSelect: (place: PickedPlace) => void;
}

/** The state of a search for a city, which can continue on the map. */
export const useLocationPicker = ({
  isExact = false,
  initialCenter,
  onSelect,
}: LocationPickerOptions) => {
  const [query, setQuery] = useState('');
  const [mapRegion, setMapRegion] = useState<MapRegion | null>(null);
  const [pin, setPin] = useState<Coordinates | null>(null);
  const positionRequest = usePositionRequest();
  const naming = useMutation({
    mutationFn: async (point: Coordinates) =>
      toPickedPlace(await fetchNearestCity(point), point),
  });
  const namePoint = (point: Coordinates) =>
    naming.mutate(isExact ? point : snapToGrid(point), {
      onSuccess: place => onSelect(place),
    });

  const openMap = (center = initialCenter) => {
    const spanKm = isExact ? DISTRICT_SPAN_KM : CITY_SPAN_KM;
    const region = center ? {lat: center.lat, lng: center.lng, spanKm} : EUROPE;
    setMapRegion(region);
    setPin(region);
  };

  return {
    query,
    setQuery,
    mapRegion,
    setPin,
    openMap,
    closeMap: () => setMapRegion(null),
    position: positionRequest.data,
    isLocating: positionRequest.isPending || naming.isPending,
    confirmPin: () => pin && namePoint(pin),
    selectCity: (city: CityResponse) =>
      isExact ? openMap(city) : onSelect(toPickedPlace(city)),
    selectPosition: () =>
      positionRequest.mutate(undefined, {
        onSuccess: position => {
          if (isCoordinates(position)) {
            (isExact ? openMap : namePoint)(position);
          }
        },
      }),
    resetPicker: () => {
      setQuery('');
      setMapRegion(null);
      positionRequest.reset();
      naming.reset();
    },
  };
};

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useClusters, useEventPins, useVenuePins} from '../../api/discover';
import type {EventPin, PeopleCluster, VenueSummary} from '../../api/schema';
import {usePlatform} from '../../services/context';
import type {Bounds, MapMarker} from '../../services/location';
import {useAppSelector} from '../../store/hooks';
import {joinDetails} from '../../utils/format';
import {ClusterMarker, EventMarker, VenueMarker} from './components/MapMarkers';
import {toClusterFilters, usePeopleFilters} from './filters';
import {groupPins, separateClusters, type PinGroup} from './markerLayout';

export type Pin = EventPin | VenueSummary;

export const isEventPin = (pin: Pin): pin is EventPin => 'startAt' in pin;

const getPinName = (pin: Pin) => (isEventPin(pin) ? pin.title : pin.name);

/** Loads the enabled layers inside `bounds`. Clusters keep clear of `originMarker`. */
export const useMapMarkers = (
  bounds: Bounds | null,
  mapHeight: number,
  originMarker: MapMarker,
  onSelectPins: (pins: Pin[]) => void,
) => {
  const {t} = useTranslation('discover');
  const navigation = useNavigation();
  const {device} = usePlatform();
  const layers = useAppSelector(state => state.discover.mapLayers);
  const filters = toClusterFilters(usePeopleFilters().filters);
  const clusters = useClusters(layers.people ? bounds : null, filters);
  const events = useEventPins(layers.events ? bounds : null);
  const venues = useVenuePins(layers.venues ? bounds : null);
  const queries = [clusters, events, venues];

  const toClusterMarker = ({
    id,
    lat,
    lng,
    count,
  }: PeopleCluster): MapMarker => ({
    id,
    lat,
    lng,
    label: t('map.cluster', {count}),
    anchor: 'center',
    content: <ClusterMarker count={count} />,
    onPress: () => {
      device.triggerHaptic?.('selection');
      navigation.navigate('Cluster', {clusterId: id});
    },
  });

  const toPinMarker = (group: PinGroup<Pin>): MapMarker => {
    const [pin] = group;
    const eventCount = group.filter(isEventPin).length;
    return {
      id: pin.id,
      lat: pin.lat,
      lng: pin.lng,
      label: joinDetails(...group.slice(0, 3).map(getPinName)),
      anchor: isEventPin(pin) ? 'bottom' : 'center',
      content: isEventPin(pin) ? (
        <EventMarker type={pin.type} count={eventCount} />
      ) : (
        <VenueMarker kind={pin.kind} />
      ),
      onPress: () => {
        device.triggerHaptic?.('selection');
        onSelectPins(group);
      },
    };
  };

  const buildMarkers = (shownBounds: Bounds): MapMarker[] => {
    const pins = [...(events.data ?? []), ...(venues.data ?? [])];
    const pinMarkers = groupPins(pins, shownBounds, mapHeight).map(toPinMarker);
    const clusterMarkers = (clusters.data ?? []).map(toClusterMarker);
    return [
      ...separateClusters(
        clusterMarkers,
        [originMarker, ...pinMarkers],
        shownBounds,
        mapHeight,
      ),
      ...pinMarkers,
    ];
  };

  return {
    markers: bounds ? buildMarkers(bounds) : [],
    isSettled:
      bounds !== null && queries.every(query => query.fetchStatus === 'idle'),
    error: queries.find(query => query.error)?.error,
    retry: () => queries.forEach(query => query.error && query.refetch()),
  };
};

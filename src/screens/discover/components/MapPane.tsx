import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getErrorMessage} from '../../../api/errors';
import {Chip} from '../../../components/buttons/Chip';
import {Notice} from '../../../components/feedback/Notice';
import {MapButton} from '../../../components/map/MapButton';
import {useSheet} from '../../../components/sheets/useSheet';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';
import {usePlatform} from '../../../services/context';
import type {Bounds, MapMarker} from '../../../services/location';
import {toggleMapLayer, type MapLayer} from '../../../store/discoverSlice';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {createStyles, spacing} from '../../../theme';
import {useMapMarkers, type Pin} from '../useMapMarkers';
import {OriginMarker} from './MapMarkers';
import {OriginBar, type OriginProps} from './OriginBar';
import {PinSheet} from './PinSheet';

const LAYERS: MapLayer[] = ['people', 'events', 'venues'];
const INITIAL_SPAN_KM = 16;
const DEFAULT_MAP_HEIGHT = 560;
const BOUNDS_DELAY_MS = 150;

const DiscoverMap = ({origin}: Pick<OriginProps, 'origin'>) => {
  const {lat, lng, city} = origin;
  const {t} = useTranslation(['discover', 'common']);
  const styles = useStyles();
  const {MapView} = usePlatform().location;
  const hasLayers = useAppSelector(state =>
    LAYERS.some(layer => state.discover.mapLayers[layer]),
  );
  const [region, setRegion] = useState({lat, lng, spanKm: INITIAL_SPAN_KM});
  const [bounds, setBounds] = useState<Bounds | null>(null);
  const [mapHeight, setMapHeight] = useState(DEFAULT_MAP_HEIGHT);
  const [selectedPins, setSelectedPins] = useState<Pin[]>([]);
  const [pinSheet, openPinSheet] = useSheet();
  const originMarker: MapMarker = {
    id: 'origin',
    lat,
    lng,
    label: city,
    anchor: 'center',
    content: <OriginMarker />,
  };
  const {markers, isSettled, error, retry} = useMapMarkers(
    useDebouncedValue(bounds, BOUNDS_DELAY_MS),
    mapHeight,
    originMarker,
    pins => {
      setSelectedPins(pins);
      openPinSheet();
    },
  );

  const renderStatus = () => {
    if (error) {
      const action = {label: t('common:actions.retry'), onPress: retry};
      return (
        <Notice tone="danger" body={getErrorMessage(error)} action={action} />
      );
    }
    return isSettled && markers.length === 0 ? (
      <Notice body={t(hasLayers ? 'map.nothingHere' : 'map.noLayers')} />
    ) : (
      <Notice icon={ShieldCheck} body={t('map.privacy')} />
    );
  };

  return (
    <>
      <View
        style={styles.map}
        onLayout={({nativeEvent}) =>
          setMapHeight(nativeEvent.layout.height || DEFAULT_MAP_HEIGHT)
        }>
        <MapView
          label={t('panes.map')}
          region={region}
          hasDistanceRings
          markers={[originMarker, ...markers]}
          onViewportChange={viewport => setBounds(viewport.bounds)}
        />
        <View style={styles.recenter}>
          <MapButton
            icon={LocateFixed}
            label={t('map.recenter')}
            onPress={() => setRegion({...region})}
          />
        </View>
      </View>
      <View style={styles.status}>{renderStatus()}</View>
      <PinSheet {...pinSheet} pins={selectedPins} />
    </>
  );
};

export const MapPane = ({origin, onOpenOrigin}: OriginProps) => {
  const {t} = useTranslation('discover');
  const dispatch = useAppDispatch();
  const layers = useAppSelector(state => state.discover.mapLayers);
  const {lat, lng} = origin;
  return (
    <>
      <OriginBar origin={origin} onOpenOrigin={onOpenOrigin}>
        {LAYERS.map(layer => (
          <Chip
            key={layer}
            kind="toggle"
            label={t(`map.layers.${layer}`)}
            isSelected={layers[layer]}
            onPress={() => dispatch(toggleMapLayer(layer))}
          />
        ))}
      </OriginBar>
      <DiscoverMap key={`${lat},${lng}`} origin={origin} />
    </>
  );
};

const useStyles = createStyles(({colors}) => ({
  map: {flex: 1, backgroundColor: colors.fill},
  recenter: {position: 'absolute', top: spacing.md, right: spacing.md},
  status: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
}));

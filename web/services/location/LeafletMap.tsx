import 'leaflet/dist/leaflet.css';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type CSSProperties} from 'react';
import {useTranslation} from 'react-i18next';
import {MapButton} from '../../../src/components/map/MapButton';
import type {MapViewport, MapViewProps} from '../../../src/services/location';
import {useTheme} from '../../../src/theme';
import {CityLabels} from './CityLabels';
import {LeafletMarker} from './LeafletMarker';
import './map.css';
import {TILE_URL, useBaseLayers} from './useBaseLayers';
import {useLeafletMap} from './useLeafletMap';

const LeafletMap = ({
  label,
  region,
  markers = [],
  isInteractive = true,
  onViewportChange,
}: MapViewProps) => {
  const {t} = useTranslation('location');
  const {colors, scheme} = useTheme();
  const [viewport, setViewport] = useState<MapViewport>();
  const {map, containerRef} = useLeafletMap(region, isInteractive, shown => {
    setViewport(shown);
    onViewportChange?.(shown);
  });
  useBaseLayers(map);

  const themeVariables = {
    '--map-surface': colors.surface,
    '--map-land': colors.fill,
    '--map-water': colors.social,
    '--map-text': colors.text,
    '--map-text-muted': colors.textMuted,
  } as CSSProperties;

  return (
    <div className={`map map-${scheme}`} style={themeVariables}>
      <div ref={containerRef} role="group" aria-label={label} />
      {map && viewport && !TILE_URL && (
        <CityLabels map={map} bounds={viewport.bounds} />
      )}
      {map &&
        markers.map(marker => (
          <LeafletMarker key={marker.id} map={map} marker={marker} />
        ))}
      {map && isInteractive && (
        <div className="map-zoom">
          <MapButton
            icon={Plus}
            label={t('map.zoomIn')}
            onPress={() => map.zoomIn()}
          />
          <MapButton
            icon={Minus}
            label={t('map.zoomOut')}
            onPress={() => map.zoomOut()}
          />
        </div>
      )}
    </div>
  );
};

export default LeafletMap;

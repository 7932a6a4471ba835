import 'leaflet/dist/leaflet.css';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type CSSProperties} from 'react';
import {useTranslation} from 'react-i18next';
import {MapButton} from '../../../src/components/map/MapButton';
import type {MapViewport, MapViewProps} from '../../../src/services/location';
import {useTheme} from '../../../src/theme';
import {LeafletMarker} from './LeafletMarker';
import './map.css';
import {SchematicLayers} from './SchematicLayers';
import {TILE_URL, useBaseLayers} from './useBaseLayers';
import {useLeafletMap} from './useLeafletMap';

const LeafletMap = ({
  label,
  region,
  hasDistanceRings = false,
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
    '--map-green': colors.success,
    '--map-accent': colors.accent,
    '--map-water': colors.social,
    '--map-text': colors.text,
    '--map-text-muted': colors.textMuted,
  } as CSSProperties;

  return (
    <div className={`map map-${scheme}`} style={themeVariables}>
      <div ref={containerRef} role="group" aria-label={label} />
      {map && viewport && !TILE_URL && (
        <SchematicLayers
          map={map}
          bounds={viewport.bounds}
          markers={markers}
          origin={hasDistanceRings ? region : undefined}
        />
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

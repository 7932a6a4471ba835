import {useMemo} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {usePlatform} from '../../services/context';
import type {Coordinates} from '../../services/location';
import {createStyles, radii, type ColorName} from '../../theme';
import type {IconComponent} from '../Icon';
import {MapPin} from './MapPin';

interface MapPreviewProps extends Coordinates {
  /** The name of the location. */
  label: string;
  icon?: IconComponent;
  color?: ColorName;
  spanKm?: number;
  style?: StyleProp<ViewStyle>;
}

/** A still map with one pin. */
export const MapPreview = ({
  lat,
  lng,
  label,
  icon,
  color,
  spanKm = 4,
  style,
}: MapPreviewProps) => {
  const styles = useStyles();
  const {MapView} = usePlatform().location;
  const region = useMemo(() => ({lat, lng, spanKm}), [lat, lng, spanKm]);
  const content = <MapPin icon={icon} color={color} />;
  return (
    <View style={[styles.frame, style]}>
      <MapView
        label={label}
        region={region}
        isInteractive={false}
        markers={[{id: 'pin', lat, lng, label, content, anchor: 'bottom'}]}
      />
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  frame: {
    height: 160,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.fill,
    pointerEvents: 'none',
  },
}));

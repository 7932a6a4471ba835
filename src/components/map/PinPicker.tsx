import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {usePlatform} from '../../services/context';
import type {Coordinates, MapRegion} from '../../services/location';
import {createStyles, radii} from '../../theme';
import {MapPin, PIN_SIZE} from './MapPin';

interface PinPickerProps {
  region: MapRegion;
  onChange: (coordinates: Coordinates) => void;
}

/** A map that moves under a pin at its centre. */
export const PinPicker = ({region, onChange}: PinPickerProps) => {
  const {t} = useTranslation('location');
  const styles = useStyles();
  const {MapView} = usePlatform().location;
  const {height} = useWindowDimensions();
  return (
    <View style={[styles.frame, {height: height * 0.5}]}>
      <MapView
        label={t('map.label')}
        region={region}
        onViewportChange={({center}) => onChange(center)}
      />
      <View style={styles.pin}>
        <MapPin />
      </View>
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
  pin: {
    position: 'absolute',
    bottom: '50%',
    left: '50%',
    marginLeft: -PIN_SIZE.width / 2,
    pointerEvents: 'none',
  },
}));

import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {useTheme, type ColorName} from '../../theme';
import {Icon, type IconComponent} from '../Icon';

export const PIN_SIZE = {width: 44, height: 46};

// A disc of radius 16 around (22, 18) that tapers to a tip at the bottom edge.
const PIN_PATH = 'M22 44C17 37 6 29 6 18a16 16 0 0 1 32 0c0 11-11 19-16 26z';

interface MapPinProps {
  icon?: IconComponent;
  color?: ColorName;
}

export const MapPin = ({icon, color = 'accent'}: MapPinProps) => {
  const {colors} = useTheme();
  return (
    <View style={styles.pin}>
      <Svg {...PIN_SIZE}>
        <Path
          d={PIN_PATH}
          fill={colors[color]}
          stroke={colors.surface}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {!icon && <Circle cx={22} cy={18} r={5.5} fill={colors.surface} />}
      </Svg>
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} size={16} color="surface" />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  pin: PIN_SIZE,
  icon: {position: 'absolute', top: 10, left: 14},
});

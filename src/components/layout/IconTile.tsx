import {StyleSheet, View} from 'react-native';
import {useTheme, type ColorName} from '../../theme';
import {Icon, type IconComponent} from '../Icon';

interface IconTileProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  background?: ColorName;
}

export const IconTile = ({
  icon,
  size = 40,
  color = 'accent',
  background = 'accentTint',
}: IconTileProps) => {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: colors[background],
        },
      ]}>
      <Icon icon={icon} size={size * 0.46} color={color} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});

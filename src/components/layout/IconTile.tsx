import {View} from 'react-native';
import {createStyles, type ColorName} from '../../theme';
import {Icon, type IconComponent} from '../Icon';

interface IconTileProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

export const IconTile = ({
  icon,
  size = 40,
  color = 'accent',
}: IconTileProps) => {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.tile,
        {width: size, height: size, borderRadius: size * 0.3},
      ]}>
      <Icon icon={icon} size={size * 0.46} color={color} />
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
}));

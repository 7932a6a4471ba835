import type {ComponentProps} from 'react';
import {View} from 'react-native';
import {createStyles, radii} from '../../theme';
import {IconButton} from '../buttons/IconButton';

export const MAP_SHADOW = '0 1px 4px rgba(8, 12, 20, 0.28)';

/** A round button that floats over a map. */
export const MapButton = (props: ComponentProps<typeof IconButton>) => {
  const styles = useStyles();
  return (
    <View style={styles.disc}>
      <IconButton size={20} {...props} />
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  disc: {
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
    boxShadow: MAP_SHADOW,
  },
}));

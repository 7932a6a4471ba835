import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';
import {createStyles, radii, sizes} from '../../theme';
import {Touchable} from '../buttons/Touchable';
import {Icon} from '../Icon';

interface RemoveButtonProps {
  label: string;
  onPress: () => void;
}

/** A small cross with a full-size touch target, in its parent's top right corner. */
export const RemoveButton = ({label, onPress}: RemoveButtonProps) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={styles.disc}>
        <Icon icon={X} size={16} color="onMedia" />
      </View>
    </Touchable>
  );
};

const useStyles = createStyles(({colors}) => ({
  target: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: 6,
  },
  disc: {padding: 4, borderRadius: radii.pill, backgroundColor: colors.scrim},
}));

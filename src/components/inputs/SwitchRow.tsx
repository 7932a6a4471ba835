import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {createStyles, radii} from '../../theme';
import {Touchable} from '../buttons/Touchable';
import {ListRow, type ListRowProps} from '../layout/ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so it is one large target with one label. */
export const SwitchRow = ({isOn, onChange, ...rowProps}: SwitchRowProps) => {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {duration: 150})},
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      haptic="selection"
      onPress={() => onChange(!isOn)}>
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, isOn && styles.onTrack]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
};

const useStyles = createStyles(({colors}) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  onTrack: {backgroundColor: colors.accent},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.onMedia,
    boxShadow: '0 1px 3px rgba(8, 12, 20, 0.3)',
  },
}));

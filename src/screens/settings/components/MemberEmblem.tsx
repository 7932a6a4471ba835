import {View} from 'react-native';
import Animated, {ZoomIn} from 'react-native-reanimated';
import {useMe} from '../../../api/me';
import {Avatar} from '../../../components/people/Avatar';
import {MemberBadge} from '../../../components/people/UserName';
import {createStyles, radii} from '../../../theme';

const BADGE_TRANSITION = ZoomIn.delay(150).duration(250);

/** The member's own avatar with the badge that a membership adds. */
export const MemberEmblem = () => {
  const styles = useStyles();
  const {displayName, photos} = useMe();
  return (
    <View>
      <Avatar user={{displayName, photo: photos[0]}} size={96} />
      <Animated.View entering={BADGE_TRANSITION} style={styles.badge}>
        <MemberBadge size={34} />
      </Animated.View>
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -4,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.navy,
  },
}));

import {View} from 'react-native';
import {useMe} from '../../../api/me';
import {Entrance} from '../../../components/feedback/Entrance';
import {Avatar} from '../../../components/people/Avatar';
import {MemberBadge} from '../../../components/people/UserName';
import {createStyles, radii} from '../../../theme';

/** The member's own avatar with the badge that a membership adds. */
export const MemberEmblem = () => {
  const styles = useStyles();
  const {displayName, photos} = useMe();
  return (
    <View>
      <Avatar user={{displayName, photo: photos[0]}} size={96} />
      <Entrance effect="zoom" delayMs={150} style={styles.badge}>
        <MemberBadge size={34} />
      </Entrance>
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

import UserRound from 'lucide-react-native/icons/user-round';
import {View} from 'react-native';
import {splitGraphemes} from 'unicode-segmenter/grapheme';
import type {UserSummary} from '../../api/schema';
import {createStyles, radii} from '../../theme';
import {Icon} from '../Icon';
import {MediaImage} from '../media/MediaImage';
import {Text} from '../Text';

export type AvatarUser = Pick<UserSummary, 'displayName' | 'photo'>;

interface AvatarProps {
  /** Null for a member who is deleted or unavailable. */
  user: AvatarUser | null | undefined;
  size?: number;
}

export const Avatar = ({user, size = 40}: AvatarProps) => {
  const styles = useStyles();
  const dimensions = {width: size, height: size};

  if (user?.photo) {
    return (
      <MediaImage media={user.photo} style={[styles.avatar, dimensions]} />
    );
  }
  const [initial] = splitGraphemes(user?.displayName ?? '');
  return (
    <View aria-hidden style={[styles.avatar, styles.placeholder, dimensions]}>
      {initial ? (
        <Text
          weight="bold"
          color="textMuted"
          allowFontScaling={false}
          style={{fontSize: size * 0.4, lineHeight: size * 0.6}}>
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon icon={UserRound} size={size / 2} color="textMuted" />
      )}
    </View>
  );
};

export const AvatarStack = ({
  users,
  size = 28,
}: {
  users: AvatarUser[];
  size?: number;
}) => {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      {users.map((user, index) => (
        <View
          key={index}
          style={[styles.stacked, index > 0 && {marginLeft: -size * 0.4}]}>
          <Avatar user={user} size={size} />
        </View>
      ))}
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  avatar: {
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
  placeholder: {alignItems: 'center', justifyContent: 'center'},
  stack: {flexDirection: 'row'},
  stacked: {
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));

import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {useMe} from '../../../api/me';
import {useMoments} from '../../../api/moments';
import {Touchable} from '../../../components/buttons/Touchable';
import {SkeletonBlock} from '../../../components/feedback/Skeleton';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/layout/Stack';
import {Avatar, type AvatarUser} from '../../../components/people/Avatar';
import {Text} from '../../../components/Text';
import {createStyles, radii, spacing} from '../../../theme';
import {useFontScale} from '../../../theme/fontScale';
import {groupMoments, type MomentGroup} from '../momentGroups';

const ITEM_WIDTH = 80;
const AVATAR_SIZE = 58;
const MAX_NAME_SCALE = 1.3;
const SKELETON_RING_COUNT = 3;

const useItemWidth = (): number =>
  ITEM_WIDTH * Math.min(useFontScale(), MAX_NAME_SCALE);

const RingsSkeleton = () => {
  const styles = useStyles();
  const width = useItemWidth();
  return (
    <Row aria-hidden style={styles.skeleton}>
      {Array.from({length: SKELETON_RING_COUNT}, (_, index) => (
        <View key={index} style={[styles.item, {width}]}>
          <View style={styles.ring}>
            <SkeletonBlock
              width={AVATAR_SIZE}
              height={AVATAR_SIZE}
              radius={radii.pill}
            />
          </View>
          <SkeletonBlock width={40} height={10} />
        </View>
      ))}
    </Row>
  );
};

interface RingProps {
  user: AvatarUser;
  /** Without it the avatar has no ring. */
  group?: MomentGroup;
  name: string;
  label: string;
  onPress: () => void;
}

const Ring = ({user, group, name, label, onPress}: RingProps) => {
  const styles = useStyles();
  const width = useItemWidth();
  const ringStyle = group?.isViewed ? styles.viewedRing : styles.unviewedRing;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.item, {width}]}>
      <View style={[styles.ring, group && ringStyle]}>
        <Avatar user={user} size={AVATAR_SIZE} />
      </View>
      <Text
        variant="caption"
        color="textMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_NAME_SCALE}
        style={styles.name}>
        {name}
      </Text>
    </Touchable>
  );
};

const OwnRing = ({group}: {group?: MomentGroup}) => {
  const {t} = useTranslation('feed');
  const styles = useStyles();
  const navigation = useNavigation();
  const me = useMe();
  const openComposer = () => navigation.navigate('MomentComposer');
  const openViewer = () => navigation.navigate('Moments', {userId: me.id});
  return (
    <View>
      <Ring
        user={{displayName: me.displayName, photo: me.photos[0]}}
        group={group}
        name={t('moments.own')}
        label={t('moments.own')}
        onPress={group ? openViewer : openComposer}
      />
      <Touchable
        aria-label={t('moments.add')}
        hitSlop={spacing.sm}
        onPress={openComposer}
        style={styles.addBadge}>
        <Icon icon={Plus} size={14} color="onAccent" />
      </Touchable>
    </View>
  );
};

export const MomentsRail = () => {
  const {t} = useTranslation('feed');
  const styles = useStyles();
  const navigation = useNavigation();
  const me = useMe();
  const query = useMoments();
  const groups = groupMoments(query.data ?? []);

  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      data={groups.filter(group => group.author.id !== me.id)}
      keyExtractor={group => group.author.id}
      ListHeaderComponent={
        <OwnRing group={groups.find(group => group.author.id === me.id)} />
      }
      renderItem={({item: group}) => (
        <Ring
          user={group.author}
          group={group}
          name={group.author.displayName}
          label={t(group.isViewed ? 'moments.open' : 'moments.openUnseen', {
            name: group.author.displayName,
          })}
          onPress={() =>
            navigation.navigate('Moments', {userId: group.author.id})
          }
        />
      )}
      ListFooterComponent={query.isLoading ? RingsSkeleton : null}
      onEndReached={() =>
        query.hasNextPage && query.fetchNextPage({cancelRefetch: false})
      }
      contentContainerStyle={styles.rail}
    />
  );
};

const useStyles = createStyles(({colors}) => ({
  rail: {paddingHorizontal: spacing.md, paddingVertical: spacing.xs},
  item: {alignItems: 'center', gap: spacing.xs},
  skeleton: {alignItems: 'flex-start'},
  ring: {
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.pill,
  },
  unviewedRing: {borderColor: colors.brand},
  viewedRing: {borderColor: colors.border},
  name: {maxWidth: '100%', fontSize: 12},
  addBadge: {
    position: 'absolute',
    top: 40,
    left: '50%',
    marginLeft: 7,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));

import {useNavigation} from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {FriendsOverview, MemberProfile} from '../../../api/schema';
import {Button} from '../../../components/buttons/Button';
import {Touchable} from '../../../components/buttons/Touchable';
import {Notice} from '../../../components/feedback/Notice';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/layout/Stack';
import {AvatarStack} from '../../../components/people/Avatar';
import {Text} from '../../../components/Text';
import {sizes, spacing} from '../../../theme';
import {useRelationshipActions} from '../hooks/useRelationshipActions';

interface FriendsLinkProps {
  userId: string;
  friends: FriendsOverview;
}

const FriendsLink = ({userId, friends}: FriendsLinkProps) => {
  const {t} = useTranslation('profile');
  const navigation = useNavigation();
  const hasMutualFriends = friends.mutualCount > 0;
  const openFriends = () =>
    navigation.navigate('MemberFriends', {
      userId,
      pane: hasMutualFriends ? 'mutual' : 'all',
    });

  return (
    <Touchable onPress={openFriends} style={styles.link}>
      {hasMutualFriends ? (
        <AvatarStack users={friends.mutualFriends} />
      ) : (
        <Icon icon={UsersRound} size={17} color="textMuted" />
      )}
      <Text variant="caption" color="textMuted" style={styles.linkLabel}>
        {hasMutualFriends
          ? t('member.mutualFriends', {count: friends.mutualCount})
          : t('member.seeFriends')}
      </Text>
    </Touchable>
  );
};

/** What connects the viewer and the member. */
export const RelationshipSection = ({profile}: {profile: MemberProfile}) => {
  const {t} = useTranslation('profile');
  const buildAction = useRelationshipActions(profile);
  const {displayName: name, friends, hasVouched} = profile;
  const isVouchOffered = profile.canVouch && !hasVouched;

  return (
    <>
      {(friends || isVouchOffered) && (
        <Row gap="sm" style={styles.connections}>
          {friends && <FriendsLink userId={profile.id} friends={friends} />}
          {isVouchOffered && (
            <Button
              {...buildAction('giveVouch')}
              icon={ShieldCheck}
              variant="tinted"
              isCompact
            />
          )}
        </Row>
      )}
      {profile.friendship === 'incoming' && (
        <Notice
          icon={UserPlus}
          body={t('member.incomingRequest', {name})}
          action={buildAction('declineRequest')}
        />
      )}
      {hasVouched && (
        <Notice icon={ShieldCheck} body={t('member.vouched', {name})} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  connections: {flexWrap: 'wrap'},
  link: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  linkLabel: {flexShrink: 1},
});

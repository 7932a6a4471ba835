import type {MemberProfile} from '../../../api/schema';
import {Button} from '../../../components/buttons/Button';
import {useRelationshipActions} from '../hooks/useRelationshipActions';

export const FollowButton = ({profile}: {profile: MemberProfile}) => {
  const buildAction = useRelationshipActions(profile);
  const {friendship, isFollowing} = profile;

  // A friend's posts reach the feed without a follow.
  if (friendship === 'friends' && !isFollowing) {
    return null;
  }
  return (
    <Button
      {...buildAction(isFollowing ? 'unfollow' : 'follow')}
      variant={isFollowing ? 'secondary' : 'tinted'}
      haptic="selection"
      isCompact
    />
  );
};

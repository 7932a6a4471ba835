import Heart from 'lucide-react-native/icons/heart';
import {useTranslation} from 'react-i18next';
import {useToggleLike} from '../../../api/posts';
import type {PostDetail} from '../../../api/schema';
import type {ColorName} from '../../../theme';
import {CountButton} from './CountButton';

interface LikeButtonProps {
  post: PostDetail;
  color?: ColorName;
}

export const LikeButton = ({post, color}: LikeButtonProps) => {
  const {t} = useTranslation('feed');
  const toggleLike = useToggleLike();
  return (
    <CountButton
      icon={Heart}
      label={t(post.isLiked ? 'post.unlike' : 'post.like', {
        total: post.likeCount,
      })}
      count={post.likeCount}
      isActive={post.isLiked}
      color={color}
      onPress={() => toggleLike(post)}
    />
  );
};

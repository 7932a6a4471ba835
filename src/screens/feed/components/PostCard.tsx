import {useNavigation} from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {PostDetail} from '../../../api/schema';
import {Touchable} from '../../../components/buttons/Touchable';
import {Column, Row} from '../../../components/layout/Stack';
import {PhotoGrid} from '../../../components/media/PhotoGrid';
import {Text} from '../../../components/Text';
import {createStyles, spacing} from '../../../theme';
import {AuthorLink} from './AuthorLink';
import {CountButton} from './CountButton';
import {LikeButton} from './LikeButton';
import {ModerationNotice} from './ModerationNotice';
import {PostMenu} from './PostMenu';
import {PostVideo} from './PostVideo';

const MAX_PREVIEW_LENGTH = 400;
const MAX_PREVIEW_LINE_COUNT = 7;

const TextPreview = ({text, onPress}: {text: string; onPress: () => void}) => {
  const {t} = useTranslation('feed');
  const isLong =
    text.length > MAX_PREVIEW_LENGTH ||
    text.split('\n').length > MAX_PREVIEW_LINE_COUNT;
  return (
    <Touchable onPress={onPress}>
      <Text numberOfLines={isLong ? MAX_PREVIEW_LINE_COUNT : undefined}>
        {text}
      </Text>
      {isLong && (
        <Text weight="bold" color="accent">
          {t('post.readMore')}
        </Text>
      )}
    </Touchable>
  );
};

interface PostCardProps {
  post: PostDetail;
  isVideoActive?: boolean;
  /** Given on the post's own screen, where the card shows its whole text. */
  detail?: {onCommentPress: () => void; onDeleted: () => void};
}

export const PostCard = memo(
  ({post, isVideoActive = false, detail}: PostCardProps) => {
    const {t} = useTranslation('feed');
    const navigation = useNavigation();
    const isRemoved = post.state === 'removed';
    const media = isRemoved ? [] : post.media;
    const openPost = () => navigation.navigate('Post', {postId: post.id});

    // The keys reset menu and player state when the list recycles this card.
    return (
      <View role="article" style={styles.card}>
        <Column gap="sm">
          <Row style={styles.header}>
            <AuthorLink post={post} />
            <PostMenu key={post.id} post={post} onDeleted={detail?.onDeleted} />
          </Row>
          <ModerationNotice content={post} />
          {post.text !== '' &&
            (detail ? (
              <Text selectable>{post.text}</Text>
            ) : (
              <TextPreview text={post.text} onPress={openPost} />
            ))}
          {media[0]?.kind === 'video' ? (
            <PostVideo
              key={post.id}
              media={media[0]}
              isActive={isVideoActive}
            />
          ) : (
            <PhotoGrid items={media} />
          )}
        </Column>
        <Row gap="lg" style={styles.actions}>
          {!isRemoved && (
            <>
              <LikeButton post={post} />
              <CountButton
                icon={MessageCircle}
                label={t('post.comments', {total: post.commentCount})}
                count={post.commentCount}
                onPress={detail?.onCommentPress ?? openPost}
              />
            </>
          )}
        </Row>
      </View>
    );
  },
);

export const PostSeparator = () => <View style={useStyles().separator} />;

const styles = StyleSheet.create({
  card: {paddingHorizontal: spacing.lg, paddingTop: spacing.md},
  header: {marginRight: -spacing.md},
  actions: {minHeight: spacing.lg},
});

const useStyles = createStyles(({colors}) => ({
  separator: {height: spacing.sm, backgroundColor: colors.canvas},
}));

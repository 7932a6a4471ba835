import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextInput} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useComments} from '../../api/comments';
import {usePost} from '../../api/posts';
import type {CommentDetail} from '../../api/schema';
import {EmptyState} from '../../components/feedback/EmptyState';
import {QueryBoundary} from '../../components/feedback/QueryBoundary';
import {PagedList} from '../../components/layout/PagedList';
import {Screen} from '../../components/layout/Screen';
import {useGoBack} from '../../hooks/useGoBack';
import type {ScreenProps} from '../../navigation/types';
import {spacing} from '../../theme';
import {CommentForm} from './components/CommentForm';
import {CommentRow} from './components/CommentRow';
import {PostCard, PostSeparator} from './components/PostCard';
import {PostsSkeleton} from './components/PostsSkeleton';

const PostScreen = ({route}: ScreenProps<'Post'>) => {
  const {postId} = route.params;
  const {t} = useTranslation('feed');
  const goBack = useGoBack();
  const isMotionReduced = useReducedMotion();
  const postQuery = usePost(postId);
  const commentsQuery = useComments(postId);
  const inputRef = useRef<TextInput>(null);
  const listRef = useRef<FlashListRef<CommentDetail>>(null);
  const focusInput = () => inputRef.current?.focus();
  const [sentCommentId, setSentCommentId] = useState<string>();
  const sentComment = commentsQuery.data?.find(({id}) => id === sentCommentId);

  useEffect(() => {
    if (sentComment) {
      listRef.current?.scrollToItem({
        item: sentComment,
        viewPosition: 0.5,
        animated: !isMotionReduced,
      });
      setSentCommentId(undefined);
    }
  }, [sentComment, isMotionReduced]);

  return (
    <Screen
      title={t('post.title')}
      layout="fixed"
      footer={
        postQuery.data?.state === 'visible' && (
          <CommentForm
            key={postId}
            postId={postId}
            inputRef={inputRef}
            onSent={setSentCommentId}
          />
        )
      }>
      <QueryBoundary
        query={postQuery}
        skeleton={<PostsSkeleton postCount={1} />}>
        {post => (
          <PagedList
            ref={listRef}
            query={commentsQuery}
            keyExtractor={comment => comment.id}
            renderItem={({item}) => (
              <CommentRow comment={item} postAuthorId={post.author.id} />
            )}
            ListHeaderComponent={
              <View style={styles.header}>
                <PostCard
                  post={post}
                  isVideoActive
                  detail={{onCommentPress: focusInput, onDeleted: goBack}}
                />
                <PostSeparator />
              </View>
            }
            emptyState={
              post.state === 'removed' ? (
                <View />
              ) : (
                <EmptyState
                  title={t('comments.emptyTitle')}
                  body={t('comments.emptyBody')}
                />
              )
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
};

const styles = StyleSheet.create({header: {paddingBottom: spacing.sm}});

export default PostScreen;

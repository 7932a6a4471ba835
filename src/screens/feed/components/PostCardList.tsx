import type {ViewToken} from '@shopify/flash-list';
import {useCallback, useState} from 'react';
import type {PostDetail} from '../../../api/schema';
import {
  PagedList,
  type PagedListProps,
} from '../../../components/layout/PagedList';
import {PostCard, PostSeparator} from './PostCard';
import {PostsSkeleton} from './PostsSkeleton';

const VIEWABILITY_CONFIG = {
  itemVisiblePercentThreshold: 60,
  minimumViewTime: 200,
};

const getPostId = (post: PostDetail): string => post.id;

const getMediaKind = (post: PostDetail): string =>
  post.media[0]?.kind ?? 'text';

/** A list of post cards in which only the first visible video plays. */
export const PostCardList = (
  listProps: Omit<PagedListProps<PostDetail>, 'renderItem'>,
) => {
  const [activeVideoPostId, setActiveVideoPostId] = useState<string>();

  const activateFirstVideo = useCallback(
    ({viewableItems}: {viewableItems: ViewToken<PostDetail>[]}) =>
      setActiveVideoPostId(
        viewableItems.find(({item}) => item && getMediaKind(item) === 'video')
          ?.item.id,
      ),
    [],
  );

  const renderPost = useCallback(
    ({item}: {item: PostDetail}) => (
      <PostCard post={item} isVideoActive={item.id === activeVideoPostId} />
    ),
    [activeVideoPostId],
  );

  return (
    <PagedList
      renderItem={renderPost}
      keyExtractor={getPostId}
      getItemType={getMediaKind}
      ItemSeparatorComponent={PostSeparator}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={activateFirstVideo}
      skeleton={<PostsSkeleton />}
      {...listProps}
    />
  );
};

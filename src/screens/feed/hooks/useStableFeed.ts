import {useIsFocused} from '@react-navigation/native';
import {isAfter} from 'date-fns';
import {useMemo, useState} from 'react';
import {useFeed, useNewestFeedPost, useReloadFeed} from '../../../api/feed';
import type {PagedQuery} from '../../../api/paging';
import type {FeedFilter, PostDetail} from '../../../api/schema';

const omitNewerPosts = (posts?: PostDetail[], pinnedTime?: string) => {
  const olderPosts = pinnedTime
    ? posts?.filter(post => !isAfter(post.createdAt, pinnedTime))
    : posts;
  // After a long absence every loaded post can be new.
  return olderPosts?.length ? olderPosts : posts;
};

/**
 * The feed as the reader sees it. Once they scroll, posts that a background
 * refetch adds are withheld until `showNewPosts`, so the list never moves.
 */
export const useStableFeed = (filter: FeedFilter) => {
  const feed = useFeed(filter);
  const reloadFeed = useReloadFeed(filter);
  const isFocused = useIsFocused();
  const polledPost = useNewestFeedPost(filter, isFocused).data;
  const [pinnedTime, setPinnedTime] = useState<string>();
  const [pinnedFilter, setPinnedFilter] = useState(filter);

  if (filter !== pinnedFilter) {
    setPinnedFilter(filter);
    setPinnedTime(undefined);
  }

  const posts = useMemo(
    () => omitNewerPosts(feed.data, pinnedTime),
    [feed.data, pinnedTime],
  );
  const firstPostTime = posts?.[0]?.createdAt;
  const isWithholding = posts?.length !== feed.data?.length;
  const isOutdated = Boolean(
    posts &&
    polledPost &&
    !feed.isFetching &&
    isAfter(polledPost.createdAt, firstPostTime ?? 0),
  );

  const trackScrollOffset = (offset: number) => {
    if (offset > 0 || !isWithholding) {
      setPinnedTime(offset > 0 ? firstPostTime : undefined);
    }
  };

  const showNewPosts = () => {
    setPinnedTime(undefined);
    return reloadFeed();
  };

  const refetch = () => showNewPosts().then(() => feed);

  return {
    query: {...feed, data: posts, refetch} as PagedQuery<PostDetail>,
    hasNewPosts: isWithholding || isOutdated,
    trackScrollOffset,
    showNewPosts,
  };
};

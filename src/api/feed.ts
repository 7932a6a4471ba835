import {useQuery, useQueryClient} from '@tanstack/react-query';
import {fetchJson} from './client';
import {usePagedQuery, type PagedData} from './paging';
import {postKeys} from './postCache';
import type {FeedFilter, PagePostDetail, PostDetail} from './schema';

const POLL_INTERVAL_MS = 30_000;

const fetchNewestPost = async (
  filter: FeedFilter,
): Promise<PostDetail | null> =>
  (await fetchJson<PagePostDetail>('/feed', {filter, limit: 1})).items[0] ??
  null;

export const useFeed = (filter: FeedFilter) =>
  usePagedQuery<PostDetail>({
    queryKey: postKeys.feed(filter),
    path: '/feed',
    params: {filter},
    isPersisted: true,
  });

/** Polls for the newest post without changing the loaded feed. */
export const useNewestFeedPost = (filter: FeedFilter, isEnabled: boolean) =>
  useQuery({
    queryKey: postKeys.newestInFeed(filter),
    queryFn: () => fetchNewestPost(filter),
    refetchInterval: POLL_INTERVAL_MS,
    enabled: isEnabled,
  });

/** Returns a function that reloads the moments and only the feed's first page. */
export const useReloadFeed = (filter: FeedFilter) => {
  const queryClient = useQueryClient();
  return async (): Promise<void> => {
    queryClient.setQueryData<PagedData<PostDetail>>(
      postKeys.feed(filter),
      data =>
        data && {
          pages: data.pages.slice(0, 1),
          pageParams: data.pageParams.slice(0, 1),
        },
    );
    await Promise.all([
      queryClient.invalidateQueries({queryKey: ['feed']}),
      queryClient.invalidateQueries({queryKey: postKeys.moments}),
    ]);
  };
};

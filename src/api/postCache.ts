import type {QueryClient} from '@tanstack/react-query';
import {updatePagedItems, type PagedData} from './paging';
import type {FeedFilter, PostDetail} from './schema';

export interface PostSource {
  type: 'user' | 'club' | 'event';
  id: string;
}

export const postKeys = {
  feed: (filter: FeedFilter) => ['feed', 'list', filter],
  newestInFeed: (filter: FeedFilter) => ['feed', 'newest', filter],
  timeline: ({type, id}: PostSource) => ['posts', 'list', type, id],
  moments: ['posts', 'list', 'moments'],
  detail: (postId: string) => ['posts', 'detail', postId],
  comments: (postId: string) => ['posts', 'comments', postId],
  audiences: ['posts', 'audiences'],
};

const LIST_KEY_PREFIXES = [
  ['feed', 'list'],
  ['posts', 'list'],
];

const updateLists = (
  queryClient: QueryClient,
  updatePosts: (posts: PostDetail[]) => PostDetail[],
): void => {
  for (const queryKey of LIST_KEY_PREFIXES) {
    queryClient.setQueriesData<PagedData<PostDetail>>(
      {queryKey},
      updatePagedItems(updatePosts),
    );
  }
};

/** Other posts keep their identity, so only this post's rows render again. */
export const updateCachedPost = (
  queryClient: QueryClient,
  postId: string,
  updatePost: (post: PostDetail) => PostDetail,
): void => {
  updateLists(queryClient, posts =>
    posts.map(post => (post.id === postId ? updatePost(post) : post)),
  );
  queryClient.setQueryData<PostDetail>(
    postKeys.detail(postId),
    post => post && updatePost(post),
  );
};

export const removeCachedPost = (
  queryClient: QueryClient,
  postId: string,
): void =>
  updateLists(queryClient, posts => posts.filter(post => post.id !== postId));

export const findCachedPost = (
  queryClient: QueryClient,
  postId: string,
): PostDetail | undefined =>
  LIST_KEY_PREFIXES.flatMap(queryKey =>
    queryClient.getQueriesData<PagedData<PostDetail>>({queryKey}),
  )
    .flatMap(([, data]) => data?.pages.flatMap(page => page.items) ?? [])
    .find(post => post.id === postId);

/** Stops responses in flight from overwriting an optimistic update. */
export const cancelPostRefetches = (
  queryClient: QueryClient,
  postId: string,
): Promise<unknown> =>
  Promise.all(
    [...LIST_KEY_PREFIXES, postKeys.detail(postId)].map(queryKey =>
      queryClient.cancelQueries({
        queryKey,
        predicate: query => query.state.data !== undefined,
      }),
    ),
  );

export const invalidatePostLists = (queryClient: QueryClient): void => {
  queryClient.invalidateQueries({queryKey: ['feed']});
  queryClient.invalidateQueries({queryKey: ['posts', 'list']});
};

import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {apiClient, fetchJson} from './client';
import {getErrorCode} from './errors';
import {usePagedQuery} from './paging';
import {
  cancelPostRefetches,
  findCachedPost,
  invalidatePostLists,
  postKeys,
  removeCachedPost,
  updateCachedPost,
  type PostSource,
} from './postCache';
import type {PostAudienceOptions, PostCreation, PostDetail} from './schema';

interface LikeChange {
  postId: string;
  isLiked: boolean;
}

const createPost = async (body: PostCreation): Promise<PostDetail> =>
  (await apiClient.post<PostDetail>('/posts', body, {isIdempotent: true})).data;

const deletePost = async (postId: string): Promise<void> => {
  await apiClient.delete(`/posts/${postId}`);
};

const sendLike = async ({postId, isLiked}: LikeChange): Promise<void> => {
  await apiClient.request({
    method: isLiked ? 'put' : 'delete',
    url: `/posts/${postId}/like`,
  });
};

const applyLike = (post: PostDetail, isLiked: boolean): PostDetail => ({
  ...post,
  isLiked,
  likeCount: post.likeCount + Number(isLiked) - Number(post.isLiked),
});

export const usePosts = (source: PostSource) =>
  usePagedQuery<PostDetail>({
    queryKey: postKeys.timeline(source),
    path: `/${source.type}s/${source.id}/posts`,
  });

/** Starts from a list's copy of the post, so that it opens at once and offline. */
export const usePost = (postId: string) => {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: postKeys.detail(postId),
    queryFn: () =>
      fetchJson<PostDetail>(`/posts/${postId}`).catch(error => {
        if (getErrorCode(error) === 'not_found') {
          removeCachedPost(queryClient, postId);
        }
        throw error;
      }),
    initialData: () => findCachedPost(queryClient, postId),
    initialDataUpdatedAt: 0,
    staleTime: 0,
  });
};

export const usePostAudiences = () =>
  useQuery({
    queryKey: postKeys.audiences,
    queryFn: () => fetchJson<PostAudienceOptions>('/me/post-audiences'),
    staleTime: 0,
  });

export const useCreatePost = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: createPost,
    onSuccess: () => invalidatePostLists(queryClient),
    meta: {isErrorShownInline: true},
  });
};

export const useDeletePost = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deletePost,
    onSuccess: (_, postId) => {
      removeCachedPost(queryClient, postId);
      invalidatePostLists(queryClient);
    },
  });
};

export const useToggleLike = () => {
  const queryClient = useQueryClient();
  const setCachedLike = ({postId, isLiked}: LikeChange) =>
    updateCachedPost(queryClient, postId, post => applyLike(post, isLiked));

  const {mutate} = useMutation({
    mutationFn: sendLike,
    // Sends quick toggles in order.
    scope: {id: 'likes'},
    onMutate: async change => {
      await cancelPostRefetches(queryClient, change.postId);
      setCachedLike(change);
    },
    onError: (_, change) =>
      setCachedLike({...change, isLiked: !change.isLiked}),
  });
  return (post: PostDetail): void =>
    mutate({postId: post.id, isLiked: !post.isLiked});
};

import {
  useMutation,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import {apiClient} from './client';
import {usePagedQuery} from './paging';
import {postKeys, updateCachedPost} from './postCache';
import type {CommentCreation, CommentDetail} from './schema';

const createComment = async (
  postId: string,
  body: CommentCreation,
): Promise<void> => {
  await apiClient.post(`/posts/${postId}/comments`, body, {isIdempotent: true});
};

const deleteComment = async (comment: CommentDetail): Promise<void> => {
  await apiClient.delete(`/comments/${comment.id}`);
};

const reloadComments = (
  queryClient: QueryClient,
  postId: string,
  countChange: number,
): Promise<void> => {
  updateCachedPost(queryClient, postId, post => ({
    ...post,
    commentCount: post.commentCount + countChange,
  }));
  return queryClient.invalidateQueries({queryKey: postKeys.comments(postId)});
};

export const useComments = (postId: string) =>
  usePagedQuery<CommentDetail>({
    queryKey: postKeys.comments(postId),
    path: `/posts/${postId}/comments`,
    params: {limit: 50},
  });

export const useCreateComment = (postId: string) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: CommentCreation) => createComment(postId, body),
    onSuccess: () => reloadComments(queryClient, postId, 1),
  });
};

export const useDeleteComment = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteComment,
    onSuccess: (_, comment) => reloadComments(queryClient, comment.postId, -1),
  });
};

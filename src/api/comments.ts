import {
  useMutation,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import {apiClient} from './client';
import {
  updatePagedItems,
  usePagedQuery,
  type PagedData,
  type PagedQuery,
} from './paging';
import {postKeys, updateCachedPost} from './postCache';
import type {CommentCreation, CommentDetail} from './schema';

type CommentPages = PagedData<CommentDetail>;

const createComment = async (
  postId: string,
  body: CommentCreation,
): Promise<CommentDetail> =>
  (
    await apiClient.post<CommentDetail>(`/posts/${postId}/comments`, body, {
      isIdempotent: true,
    })
  ).data;

const deleteComment = async (comment: CommentDetail): Promise<void> => {
  await apiClient.delete(`/comments/${comment.id}`);
};

/**
 * Comments are listed oldest first. While later pages are not loaded, `comment`
 * goes to the top, where loading them does not push it off screen.
 */
const insertComment = (
  data: CommentPages,
  comment: CommentDetail,
): CommentPages => {
  const pages = data.pages.map(page => ({...page, items: [...page.items]}));
  const lastPage = pages.at(-1);
  if (lastPage?.nextCursor === null) {
    lastPage.items.push(comment);
  } else {
    pages[0]?.items.unshift(comment);
  }
  return {...data, pages};
};

/** An inserted comment arrives a second time with its own page. */
const omitDuplicates = (comments: CommentDetail[]): CommentDetail[] => [
  ...new Map(comments.map(comment => [comment.id, comment])).values(),
];

const updateCachedComments = async (
  queryClient: QueryClient,
  postId: string,
  countChange: number,
  updatePages: (data: CommentPages) => CommentPages | undefined,
): Promise<void> => {
  const queryKey = postKeys.comments(postId);
  updateCachedPost(queryClient, postId, post => ({
    ...post,
    commentCount: post.commentCount + countChange,
  }));
  // A response in flight would overwrite the update.
  await queryClient.cancelQueries({queryKey});
  const data = queryClient.getQueryData<CommentPages>(queryKey);
  if (data) {
    queryClient.setQueryData(queryKey, updatePages(data));
  } else {
    await queryClient.invalidateQueries({queryKey});
  }
};

export const useComments = (postId: string) => {
  const query = usePagedQuery<CommentDetail>({
    queryKey: postKeys.comments(postId),
    path: `/posts/${postId}/comments`,
    params: {limit: 50},
  });
  const data = useMemo(
    () => query.data && omitDuplicates(query.data),
    [query.data],
  );
  return {...query, data} as PagedQuery<CommentDetail>;
};

export const useCreateComment = (postId: string) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: CommentCreation) => createComment(postId, body),
    onSuccess: comment =>
      updateCachedComments(queryClient, postId, 1, data =>
        insertComment(data, comment),
      ),
  });
};

export const useDeleteComment = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteComment,
    onSuccess: (_, {id, postId}) =>
      updateCachedComments(
        queryClient,
        postId,
        -1,
        updatePagedItems(comments => comments.filter(item => item.id !== id)),
      ),
  });
};

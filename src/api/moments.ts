import {useMutation, useQueryClient} from '@tanstack/react-query';
import {apiClient} from './client';
import {usePagedQuery} from './paging';
import {postKeys, updateCachedPost} from './postCache';
import type {Moment} from './schema';

const markMomentViewed = async (momentId: string): Promise<void> => {
  await apiClient.put(`/moments/${momentId}/view`);
};

/** Newest first. Not persisted, because a moment must not outlive its 24 hours. */
export const useMoments = () =>
  usePagedQuery<Moment>({
    queryKey: postKeys.moments,
    path: '/moments',
    params: {limit: 100},
  });

export const useMarkMomentViewed = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: markMomentViewed,
    onMutate: momentId =>
      updateCachedPost(queryClient, momentId, moment => ({
        ...moment,
        isViewed: true,
      })),
    // A failure only leaves the ring unread, which does not warrant a toast.
    meta: {isErrorShownInline: true},
  });
};

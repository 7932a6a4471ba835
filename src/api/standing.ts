import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {apiClient, fetchJson} from './client';
import type {AccountStanding, AppealCreation} from './schema';

const standingKey = ['moderation', 'standing'];

// A suspended member has no socket that could announce a decision.
const POLL_INTERVAL_MS = 30_000;

export const useStanding = () =>
  useQuery({
    queryKey: standingKey,
    queryFn: () => fetchJson<AccountStanding>('/me/standing'),
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });

export const useCreateAppeal = (noticeId: string) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: AppealCreation) =>
      apiClient.post(`/me/notices/${noticeId}/appeal`, body),
    onSettled: () => {
      queryClient.invalidateQueries({queryKey: standingKey});
    },
  });
};

import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {apiClient, fetchJson} from './client';
import {ownProfileKey} from './queryClient';
import type {AgeCheckHandOff, AgeCheckResult, OwnProfile} from './schema';

const POLL_INTERVAL_MS = 3000;

const startAgeCheck = async (): Promise<AgeCheckHandOff> =>
  (await apiClient.post<AgeCheckHandOff>('/age-check')).data;

const fetchAgeStatus = (): Promise<AgeCheckResult> => fetchJson('/age-check');

export const useStartAgeCheck = () => useMutation({mutationFn: startAgeCheck});

/** Polls the result into the own profile, from which the navigator moves on. */
export const useAgeStatusPolling = (isEnabled: boolean) => {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['ageCheck'],
    queryFn: async () => {
      const {status} = await fetchAgeStatus();
      queryClient.setQueryData<OwnProfile>(
        ownProfileKey,
        profile => profile && {...profile, ageStatus: status},
      );
      return status;
    },
    enabled: isEnabled,
    refetchInterval: POLL_INTERVAL_MS,
  });
};

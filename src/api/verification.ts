import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {apiClient, fetchJson} from './client';
import type {PoseAssignment, VerificationStatus} from './schema';
import {userKeys} from './users';

const STATUS_KEY = [...userKeys.own, 'verification'];

const fetchStatus = (): Promise<VerificationStatus> =>
  fetchJson('/me/verification');

const assignPose = async (): Promise<PoseAssignment> =>
  (await apiClient.put<PoseAssignment>('/me/verification/pose')).data;

const submitSelfie = async (mediaKey: string): Promise<VerificationStatus> =>
  (
    await apiClient.post<VerificationStatus>('/me/verification/selfie', {
      mediaKey,
    })
  ).data;

export const useVerificationStatus = () =>
  useQuery({
    queryKey: STATUS_KEY,
    queryFn: fetchStatus,
    staleTime: 0,
    meta: {isPersisted: true},
  });

/** The server repeats one pose until a selfie is submitted. */
export const useSelfiePose = () =>
  useQuery({
    queryKey: [...userKeys.all, 'pose'],
    queryFn: assignPose,
    gcTime: 0,
  });

/** `uploadSelfie` resolves to the media key of the uploaded picture. */
export const useSubmitSelfie = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (uploadSelfie: () => Promise<string>) =>
      submitSelfie(await uploadSelfie()),
    onSuccess: status => queryClient.setQueryData(STATUS_KEY, status),
    meta: {isErrorShownInline: true},
  });
};

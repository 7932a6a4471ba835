import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {createContext, useContext} from 'react';
import {apiClient, fetchJson} from './client';
import {ownProfileKey} from './queryClient';
import type {OwnProfile, ProfileCreation, ProfileUpdate} from './schema';

const fetchOwnProfile = (): Promise<OwnProfile> => fetchJson('/me');

const completeProfile = async (body: ProfileCreation): Promise<OwnProfile> =>
  (await apiClient.post<OwnProfile>('/me/profile', body)).data;

const updateProfile = async (body: ProfileUpdate): Promise<OwnProfile> =>
  (await apiClient.patch<OwnProfile>('/me', body, {isIdempotent: true})).data;

export const useOwnProfileQuery = (isEnabled: boolean) =>
  useQuery({
    queryKey: ownProfileKey,
    queryFn: fetchOwnProfile,
    enabled: isEnabled,
    meta: {isPersisted: true},
  });

export const OwnProfileContext = createContext<OwnProfile | null>(null);

/** The signed-in member. The navigator loads it before any screen that needs it. */
export const useMe = (): OwnProfile => {
  const profile = useContext(OwnProfileContext);
  if (!profile) {
    throw new Error('useMe must be called in a screen that requires sign-in');
  }
  return profile;
};

const useProfileMutation = <Body>(
  mutationFn: (body: Body) => Promise<OwnProfile>,
) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: profile => {
      queryClient.setQueryData(ownProfileKey, profile);
      // The name, photo and home appear in most other responses.
      queryClient.invalidateQueries();
    },
  });
};

export const useCompleteProfile = () => useProfileMutation(completeProfile);

export const useUpdateProfile = () => useProfileMutation(updateProfile);

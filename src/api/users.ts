import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useCallback} from 'react';
import {apiClient, fetchJson} from './client';
import {useMe} from './me';
import {ownProfileKey} from './queryClient';
import type {
  MemberProfile,
  OwnCounts,
  OwnProfile,
  PreviewAudience,
  ProfilePreview,
  ProfileUpdate,
} from './schema';

type PrivacyChange = Pick<ProfileUpdate, 'visibility' | 'messagePolicy'>;
type PrivacySettings = Pick<OwnProfile, 'visibility' | 'messagePolicy'>;

export const userKeys = {
  all: ['users'] as const,
  profile: (userId: string) => ['users', 'profile', userId] as const,
  previews: ['users', 'preview'] as const,
  own: ['users', 'own'] as const,
};

const PRIVACY_MUTATION_KEY = ['users', 'privacy'];

const fetchMemberProfile = (userId: string): Promise<MemberProfile> =>
  fetchJson(`/users/${userId}`);

const fetchPreview = (audience: PreviewAudience): Promise<ProfilePreview> =>
  fetchJson('/me/preview', {audience});

const fetchOwnCounts = (): Promise<OwnCounts> => fetchJson('/me/counts');

const updatePrivacy = async (change: PrivacyChange): Promise<OwnProfile> =>
  (await apiClient.patch<OwnProfile>('/me', change, {isIdempotent: true})).data;

export const useMemberProfile = (userId: string) =>
  useQuery({
    queryKey: userKeys.profile(userId),
    queryFn: () => fetchMemberProfile(userId),
    // The other member can answer a request or change a rule at any time.
    staleTime: 0,
  });

export const useProfilePreview = (audience: PreviewAudience) =>
  useQuery({
    queryKey: [...userKeys.previews, audience],
    queryFn: () => fetchPreview(audience),
  });

export const useOwnCounts = () =>
  useQuery({
    queryKey: [...userKeys.own, 'counts'],
    queryFn: fetchOwnCounts,
    meta: {isPersisted: true},
  });

/** Returns a function that reloads the viewer's counts and verification status. */
export const useRefreshOwnSummary = () => {
  const queryClient = useQueryClient();
  return useCallback(() => {
    queryClient.invalidateQueries(
      {queryKey: userKeys.own},
      {cancelRefetch: false},
    );
  }, [queryClient]);
};

const applyPrivacyChange = (
  settings: PrivacySettings,
  change: PrivacyChange,
): PrivacySettings => ({
  visibility: {...settings.visibility, ...change.visibility},
  messagePolicy: change.messagePolicy ?? settings.messagePolicy,
});

/** `settings` includes the changes in flight, so a failed change reverts itself. */
export const usePrivacySettings = () => {
  const me = useMe();
  const queryClient = useQueryClient();
  const {mutate: changePrivacy} = useMutation({
    mutationKey: PRIVACY_MUTATION_KEY,
    mutationFn: updatePrivacy,
    // Sends changes one at a time, so that the last choice wins.
    scope: {id: 'privacy'},
    onSuccess: profile => {
      queryClient.setQueryData(ownProfileKey, profile);
      queryClient.resetQueries({queryKey: userKeys.previews});
    },
  });
  const pendingChanges = useMutationState({
    filters: {mutationKey: PRIVACY_MUTATION_KEY, status: 'pending'},
    select: mutation => mutation.state.variables as PrivacyChange,
  });
  return {
    settings: pendingChanges.reduce<PrivacySettings>(applyPrivacyChange, me),
    changePrivacy,
  };
};

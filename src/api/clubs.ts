import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import {apiClient, fetchJson} from './client';
import {useSaveRequest} from './saveRequest';
import {usePagedQuery} from './paging';
import type {
  ClubCreation,
  ClubDetail,
  ClubMemberEntry,
  ClubSummary,
  operations,
  UserSummary,
} from './schema';

export type ClubSearch = NonNullable<
  operations['search_clubs']['parameters']['query']
>;

const clubKeys = {
  all: ['clubs'],
  search: (search: ClubSearch) => ['clubs', 'search', search],
  ofUser: (userId: string) => ['clubs', 'user', userId],
  detail: (clubId: string | undefined) => ['clubs', 'detail', clubId],
  people: (clubId: string, list: string, query = '') => [
    'clubs',
    list,
    clubId,
    query,
  ],
};

const MEMBER_REQUESTS = {
  approve: (path: string, userId: string) =>
    apiClient.post(`${path}/requests/${userId}/approve`),
  decline: (path: string, userId: string) =>
    apiClient.delete(`${path}/requests/${userId}`),
  promote: (path: string, userId: string) =>
    apiClient.patch(`${path}/members/${userId}`, {role: 'admin'}),
  demote: (path: string, userId: string) =>
    apiClient.patch(`${path}/members/${userId}`, {role: 'member'}),
  transfer: (path: string, userId: string) =>
    apiClient.put(`${path}/owner`, {userId}),
  remove: (path: string, userId: string) =>
    apiClient.delete(`${path}/members/${userId}`),
  ban: (path: string, userId: string) =>
    apiClient.put(`${path}/bans/${userId}`),
  unban: (path: string, userId: string) =>
    apiClient.delete(`${path}/bans/${userId}`),
};

export type ClubMemberAction = keyof typeof MEMBER_REQUESTS;

/** A club's name and membership also decide which posts and events are shown. */
const invalidateClubData = (queryClient: QueryClient): Promise<void> => {
  for (const domain of ['feed', 'posts', 'events', 'calendar']) {
    queryClient.invalidateQueries({queryKey: [domain]});
  }
  return queryClient.invalidateQueries({queryKey: clubKeys.all});
};

export const useClubs = (search: ClubSearch) =>
  usePagedQuery<ClubSummary>({
    queryKey: clubKeys.search(search),
    path: '/clubs',
    params: search,
    keepsPreviousItems: true,
  });

export const useUserClubs = (userId: string) =>
  usePagedQuery<ClubSummary>({
    queryKey: clubKeys.ofUser(userId),
    path: `/users/${userId}/clubs`,
  });

export const useClub = (clubId: string | undefined) =>
  useQuery({
    queryKey: clubKeys.detail(clubId),
    queryFn: () => fetchJson<ClubDetail>(`/clubs/${clubId}`),
    enabled: clubId !== undefined,
  });

export const useClubMembers = (clubId: string, query = '') =>
  usePagedQuery<ClubMemberEntry>({
    queryKey: clubKeys.people(clubId, 'members', query),
    path: `/clubs/${clubId}/members`,
    params: {query},
    keepsPreviousItems: query !== '',
  });

export const useClubAdminList = (clubId: string, list: 'requests' | 'bans') =>
  usePagedQuery<UserSummary>({
    queryKey: clubKeys.people(clubId, list),
    path: `/clubs/${clubId}/${list}`,
  });

/** Creates a club, or edits the one with `clubId`. */
export const useSaveClub = (clubId: string | undefined) => {
  const queryClient = useQueryClient();
  const saveClub = useSaveRequest<ClubDetail>('/clubs', 'patch', clubId);
  return useMutation({
    mutationFn: (body: ClubCreation) => saveClub(body),
    onSuccess: club => {
      queryClient.setQueryData(clubKeys.detail(club.id), club);
      invalidateClubData(queryClient);
    },
  });
};

/** `mutate(true)` joins or asks to join; `mutate(false)` leaves or withdraws. */
export const useSetClubMembership = (clubId: string) => {
  const queryClient = useQueryClient();
  const path = `/clubs/${clubId}/membership`;
  return useMutation({
    mutationFn: (isJoining: boolean) =>
      isJoining ? apiClient.put(path) : apiClient.delete(path),
    onSuccess: () => invalidateClubData(queryClient),
  });
};

export const useSetClubArchived = (clubId: string) => {
  const queryClient = useQueryClient();
  const path = `/clubs/${clubId}/archive`;
  return useMutation({
    mutationFn: (isArchived: boolean) =>
      isArchived ? apiClient.put(path) : apiClient.delete(path),
    onSuccess: () => invalidateClubData(queryClient),
  });
};

export const useClubMemberAction = (clubId: string, userId: string) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (action: ClubMemberAction) =>
      MEMBER_REQUESTS[action](`/clubs/${clubId}`, userId),
    onSuccess: () => {
      queryClient.invalidateQueries({queryKey: clubKeys.all});
    },
  });
};

export const useBanHiddenMembers = (clubId: string) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => apiClient.post(`/clubs/${clubId}/hidden-members/ban`),
    onSuccess: () => queryClient.invalidateQueries({queryKey: clubKeys.all}),
  });
};

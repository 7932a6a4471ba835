import {useMutation, useQueryClient} from '@tanstack/react-query';
import {apiClient} from './client';
import {updatePagedItems, usePagedQuery, type PagedData} from './paging';
import type {
  BlockedMember,
  FriendshipState,
  MemberProfile,
  UserSummary,
} from './schema';
import {userKeys} from './users';

export type ConnectionList =
  | 'friends'
  | 'incoming-requests'
  | 'outgoing-requests'
  | 'followers'
  | 'following';

interface ChangeDefinition {
  method: 'put' | 'delete';
  getPath: (userId: string) => string;
  /** The optimistic update of the member's profile. */
  profileUpdate: Partial<MemberProfile>;
  /** The list that the member leaves. */
  sourceList?: ConnectionList;
}

const defineFriendshipChange = (
  friendship: FriendshipState,
  sourceList?: ConnectionList,
): ChangeDefinition => ({
  method: friendship === 'none' ? 'delete' : 'put',
  getPath: userId => `/users/${userId}/friendship`,
  profileUpdate: {friendship},
  sourceList,
});

const CHANGES = {
  requestFriendship: defineFriendshipChange('outgoing'),
  acceptRequest: defineFriendshipChange('friends', 'incoming-requests'),
  declineRequest: defineFriendshipChange('none', 'incoming-requests'),
  cancelRequest: defineFriendshipChange('none', 'outgoing-requests'),
  removeFriend: defineFriendshipChange('none', 'friends'),
  follow: {
    method: 'put',
    getPath: userId => `/users/${userId}/follow`,
    profileUpdate: {isFollowing: true},
  },
  unfollow: {
    method: 'delete',
    getPath: userId => `/users/${userId}/follow`,
    profileUpdate: {isFollowing: false},
    sourceList: 'following',
  },
  removeFollower: {
    method: 'delete',
    getPath: userId => `/me/followers/${userId}`,
    profileUpdate: {isFollower: false},
    sourceList: 'followers',
  },
  giveVouch: {
    method: 'put',
    getPath: userId => `/users/${userId}/vouch`,
    profileUpdate: {hasVouched: true},
  },
  withdrawVouch: {
    method: 'delete',
    getPath: userId => `/users/${userId}/vouch`,
    profileUpdate: {hasVouched: false},
  },
} satisfies Record<string, ChangeDefinition>;

export type RelationshipChange = keyof typeof CHANGES;

interface ChangeRequest {
  userId: string;
  change: RelationshipChange;
}

const CHANGE_MUTATION_KEY = ['users', 'relationship'];

const getListKey = (list: ConnectionList) => [...userKeys.all, 'list', list];

const sendChange = async ({userId, change}: ChangeRequest): Promise<void> => {
  const {method, getPath} = CHANGES[change];
  await apiClient[method](getPath(userId));
};

const blockUser = async (userId: string): Promise<void> => {
  await apiClient.put(`/users/${userId}/block`);
};

const unblockUser = async (userId: string): Promise<void> => {
  await apiClient.delete(`/users/${userId}/block`);
};

export const useConnections = (list: ConnectionList, query: string) =>
  usePagedQuery<UserSummary>({
    queryKey: [...getListKey(list), query],
    path: `/me/${list}`,
    params: {query},
  });

export const useMemberFriends = (
  userId: string,
  params: {query: string; isMutual: boolean},
) =>
  usePagedQuery<UserSummary>({
    queryKey: [...userKeys.all, 'memberFriends', userId, params],
    path: `/users/${userId}/friends`,
    params,
  });

export const useBlockedMembers = () =>
  usePagedQuery<BlockedMember>({
    queryKey: [...userKeys.all, 'blocks'],
    path: '/me/blocks',
  });

export const useChangeRelationship = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: CHANGE_MUTATION_KEY,
    mutationFn: sendChange,
    scope: {id: 'relationship'},
    onMutate: async ({userId, change}) => {
      const {profileUpdate, sourceList}: ChangeDefinition = CHANGES[change];
      await queryClient.cancelQueries({queryKey: userKeys.all});
      const snapshot = queryClient.getQueriesData({queryKey: userKeys.all});
      queryClient.setQueryData<MemberProfile>(
        userKeys.profile(userId),
        profile => profile && {...profile, ...profileUpdate},
      );
      if (sourceList) {
        queryClient.setQueriesData<PagedData<UserSummary>>(
          {queryKey: getListKey(sourceList)},
          updatePagedItems(users => users.filter(user => user.id !== userId)),
        );
      }
      return snapshot;
    },
    onError: (_error, _request, snapshot) =>
      snapshot?.forEach(([key, data]) => queryClient.setQueryData(key, data)),
    onSettled: () => {
      // An earlier refetch would undo the optimistic updates of queued changes.
      if (queryClient.isMutating({mutationKey: CHANGE_MUTATION_KEY}) === 1) {
        // A relationship decides what most other responses contain.
        queryClient.invalidateQueries();
      }
    },
  });
};

const useBlockMutation = (mutationFn: (userId: string) => Promise<void>) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => {
      queryClient.invalidateQueries();
    },
  });
};

export const useBlockUser = () => useBlockMutation(blockUser);

export const useUnblockUser = () => useBlockMutation(unblockUser);

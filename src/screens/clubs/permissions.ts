import type {ClubMemberAction} from '../../api/clubs';
import type {ClubRole, ClubSummary} from '../../api/schema';

export type RoleAction = Exclude<
  ClubMemberAction,
  'approve' | 'decline' | 'unban'
>;

export const isClubAdmin = ({viewerRole}: ClubSummary): boolean =>
  viewerRole === 'owner' || viewerRole === 'admin';

/** Mirrors the server: admins manage members, and the owner also manages admins. */
export const listRoleActions = (
  viewerRole: ClubRole | null,
  memberRole: ClubRole,
): RoleAction[] => {
  if (viewerRole === 'owner' && memberRole !== 'owner') {
    const roleChange = memberRole === 'admin' ? 'demote' : 'promote';
    return [roleChange, 'transfer', 'remove', 'ban'];
  }
  return viewerRole === 'admin' && memberRole === 'member'
    ? ['remove', 'ban']
    : [];
};

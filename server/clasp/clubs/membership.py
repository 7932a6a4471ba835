"""Joining and leaving a club, and its admins' decisions about members.

Every `access` argument holds the club's row lock.
"""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from clasp.clubs.access import ClubAccess
from clasp.clubs.models import ClubBan, ClubJoinRequest, ClubMember, ClubRole, ClubState
from clasp.errors import ConflictError, ForbiddenError, NotFoundError
from clasp.events.rsvps import withdraw_club_only_rsvps
from clasp.notifications.models import NotificationKind
from clasp.notifications.service import create_notifications, delete_notifications
from clasp.users.models import User
from clasp.users.summaries import get_visible_user
from clasp.visibility.users import can_see_user_id


def get_visible_member(session: Session, access: ClubAccess, user_id: UUID) -> ClubMember:
    get_visible_user(session, access.viewer_id, user_id)
    member = session.get(ClubMember, (access.club.id, user_id))
    if member is None:
        raise NotFoundError("Club member")
    return member


def discard_join_requests(session: Session, club_id: UUID, user_id: UUID | None = None) -> None:
    """Delete the request of `user_id`, or every request, with the admins' notifications."""
    statement = delete(ClubJoinRequest).filter_by(club_id=club_id)
    session.execute(statement.filter_by(user_id=user_id) if user_id else statement)
    delete_notifications(
        session, target_id=club_id, kind=NotificationKind.CLUB_JOIN_REQUESTED, actor_id=user_id
    )


def admit_member(session: Session, club_id: UUID, user_id: UUID) -> None:
    discard_join_requests(session, club_id, user_id)
    session.add(ClubMember(club_id=club_id, user_id=user_id))


def end_membership(session: Session, member: ClubMember) -> None:
    session.delete(member)
    withdraw_club_only_rsvps(session, member.club_id, member.user_id)
    delete_notifications(session, target_id=member.club_id, recipient_id=member.user_id)


def create_join_request(session: Session, access: ClubAccess) -> None:
    club = access.club
    session.add(ClubJoinRequest(club_id=club.id, user_id=access.viewer_id))
    admin_ids = session.scalars(
        select(ClubMember.user_id).where(
            ClubMember.club_id == club.id, ClubMember.role.in_([ClubRole.OWNER, ClubRole.ADMIN])
        )
    ).all()
    create_notifications(
        session,
        recipient_ids=admin_ids,
        kind=NotificationKind.CLUB_JOIN_REQUESTED,
        target_id=club.id,
        actor_id=access.viewer_id,
        subject=club.name,
    )


def join_club(session: Session, access: ClubAccess) -> None:
    """Join an open club, or ask to join one that requires approval."""
    if access.viewer_role is not None:
        return
    access.require_active_club()
    key = (access.club.id, access.viewer_id)
    if session.get(ClubBan, key):
        raise ForbiddenError("club_banned", "The club's admins have banned this user.")
    if not access.club.requires_approval:
        admit_member(session, *key)
    elif session.get(ClubJoinRequest, key) is None:
        create_join_request(session, access)


def leave_club(session: Session, access: ClubAccess) -> None:
    """Leave, or withdraw a join request. An owner can leave only a club that is not active."""
    club = access.club
    member = session.get(ClubMember, (club.id, access.viewer_id))
    if member is None:
        discard_join_requests(session, club.id, access.viewer_id)
        return
    if member.role is ClubRole.OWNER:
        if club.state is ClubState.ACTIVE:
            raise ConflictError("club_transfer_required", "Transfer the ownership first.")
        club.owner_id = None
    end_membership(session, member)


def notify_member(
    session: Session, access: ClubAccess, user_id: UUID, kind: NotificationKind
) -> None:
    # No actor: naming the admin would reveal a membership that they may have hidden.
    club = access.club
    create_notifications(
        session, recipient_ids=[user_id], kind=kind, target_id=club.id, subject=club.name
    )


def approve_join_request(session: Session, access: ClubAccess, user_id: UUID) -> None:
    access.require_admin()
    access.require_active_club()
    get_visible_user(session, access.viewer_id, user_id)
    if session.get(ClubJoinRequest, (access.club.id, user_id)) is None:
        raise NotFoundError("Join request")
    admit_member(session, access.club.id, user_id)
    notify_member(session, access, user_id, NotificationKind.CLUB_JOIN_APPROVED)


def decline_join_request(session: Session, access: ClubAccess, user_id: UUID) -> None:
    access.require_admin()
    discard_join_requests(session, access.club.id, user_id)


def change_role(session: Session, access: ClubAccess, user_id: UUID, role: ClubRole) -> None:
    access.require_owner()
    member = get_visible_member(session, access, user_id)
    access.require_authority_over(member)
    if member.role is role:
        return
    member.role = role
    # Earlier notifications describe the previous role, or name applicants to a former admin.
    delete_notifications(session, target_id=access.club.id, recipient_id=user_id)
    notify_member(session, access, user_id, NotificationKind.CLUB_ROLE_CHANGED)


def remove_member(session: Session, access: ClubAccess, user_id: UUID) -> None:
    """Works across a block, so that blocking the admins does not prevent removal."""
    access.require_admin()
    if member := session.get(ClubMember, (access.club.id, user_id)):
        access.require_authority_over(member)
        end_membership(session, member)


def ban_user(session: Session, access: ClubAccess, user_id: UUID) -> None:
    """Answers alike for a member, a non-member and an unknown `user_id`."""
    remove_member(session, access, user_id)
    discard_join_requests(session, access.club.id, user_id)
    if session.get(User, user_id):
        ban = insert(ClubBan).values(club_id=access.club.id, user_id=user_id)
        session.execute(ban.on_conflict_do_nothing())


def ban_hidden_members(session: Session, access: ClubAccess) -> None:
    """Ban all members who are hidden from the owner, because choosing one would identify them."""
    access.require_owner()
    hidden_ids = select(ClubMember.user_id).where(
        ClubMember.club_id == access.club.id, ~can_see_user_id(access.viewer_id, ClubMember.user_id)
    )
    for user_id in session.scalars(hidden_ids.order_by(ClubMember.user_id)).all():
        ban_user(session, access, user_id)


def lift_ban(session: Session, access: ClubAccess, user_id: UUID) -> None:
    access.require_admin()
    session.execute(delete(ClubBan).filter_by(club_id=access.club.id, user_id=user_id))

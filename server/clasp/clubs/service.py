"""Creating, editing and archiving clubs, and transferring their ownership."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from clasp.clubs.access import ClubAccess
from clasp.clubs.membership import discard_join_requests, get_visible_member
from clasp.clubs.models import Club, ClubJoinRequest, ClubMember, ClubRole, ClubScope, ClubState
from clasp.clubs.schemas import ClubCreation, ClubUpdate
from clasp.errors import ConflictError, InvalidInputError
from clasp.media.service import replace_images
from clasp.notifications.models import NotificationKind
from clasp.notifications.service import create_notifications
from clasp.rate_limits.service import RateLimit, consume_rate_limit
from clasp.reports.targets import track_content_change
from clasp.users.models import User
from clasp.users.retries import find_created_row
from clasp.visibility.users import is_active_user

CLUB_CREATION_LIMIT = RateLimit("club_creation", max_count=50, window=timedelta(days=1))


def normalize_location(club: Club) -> None:
    if club.scope is ClubScope.INTERNATIONAL:
        club.city = club.lat = club.lng = None
    elif None in (club.city, club.lat, club.lng):
        raise InvalidInputError("club_location_required", "A local club needs city, lat and lng.")


def create_club(session: Session, owner_id: UUID, creation: ClubCreation) -> Club:
    own_clubs = select(Club).filter_by(owner_id=owner_id)
    if club := find_created_row(session, own_clubs, owner_id, creation.client_id):
        return club
    consume_rate_limit(session, CLUB_CREATION_LIMIT, owner_id)
    club = Club(owner_id=owner_id, **dict(creation))
    normalize_location(club)
    replace_images(session, uploader_id=owner_id, old_keys=[], new_keys=[club.cover_key])
    session.add(club)
    session.flush()
    session.add(ClubMember(club_id=club.id, user_id=owner_id, role=ClubRole.OWNER))
    return club


def apply_changes(session: Session, access: ClubAccess, changes: ClubUpdate) -> None:
    club = access.club
    if "cover_key" in changes.model_fields_set:
        replace_images(
            session,
            uploader_id=access.viewer_id,
            old_keys=[club.cover_key],
            new_keys=[changes.cover_key],
        )
        club.cover_key = changes.cover_key
    for name, value in changes:
        if value is not None:
            setattr(club, name, value)
    normalize_location(club)


def update_club(session: Session, access: ClubAccess, changes: ClubUpdate) -> None:
    access.require_admin()
    access.require_active_club()
    with track_content_change(access.club):
        apply_changes(session, access, changes)


def set_club_archived(session: Session, access: ClubAccess, *, is_archived: bool) -> None:
    access.require_owner()
    if access.club.state is ClubState.REMOVED:
        raise ConflictError("club_inactive", "A moderator removed the club.")
    access.club.state = ClubState.ARCHIVED if is_archived else ClubState.ACTIVE
    if is_archived:
        discard_join_requests(session, access.club.id)


def assign_owner(session: Session, club: Club, successor: ClubMember) -> None:
    session.execute(
        update(ClubMember)
        .where(ClubMember.club_id == club.id, ClubMember.role == ClubRole.OWNER)
        .values(role=ClubRole.ADMIN)
    )
    successor.role = ClubRole.OWNER
    club.owner_id, club.client_id = successor.user_id, None
    create_notifications(
        session,
        recipient_ids=[successor.user_id],
        kind=NotificationKind.CLUB_ROLE_CHANGED,
        target_id=club.id,
        subject=club.name,
    )


def transfer_club(session: Session, access: ClubAccess, successor_id: UUID) -> None:
    """Make another member the owner; the previous owner becomes an admin."""
    access.require_owner()
    if successor_id != access.viewer_id:
        assign_owner(session, access.club, get_visible_member(session, access, successor_id))


def find_longest_standing_admin(session: Session, club_id: UUID) -> ClubMember | None:
    return session.scalar(
        select(ClubMember)
        .join(User, User.id == ClubMember.user_id)
        .where(ClubMember.club_id == club_id, ClubMember.role == ClubRole.ADMIN, is_active_user())
        .order_by(ClubMember.created_at, ClubMember.user_id)
        .limit(1)
    )


def release_user_clubs(session: Session, user_id: UUID) -> None:
    """Take a deleted account out of every club.

    A club that it owns passes to the longest-standing admin, or is archived if it has none.
    """
    owned_clubs = select(Club).where(Club.owner_id == user_id).order_by(Club.id)
    for club in session.scalars(owned_clubs.with_for_update(key_share=True)).all():
        if successor := find_longest_standing_admin(session, club.id):
            assign_owner(session, club, successor)
        else:
            club.owner_id = None
            if club.state is ClubState.ACTIVE:
                club.state = ClubState.ARCHIVED
            discard_join_requests(session, club.id)
    session.execute(delete(ClubMember).where(ClubMember.user_id == user_id))
    session.execute(delete(ClubJoinRequest).where(ClubJoinRequest.user_id == user_id))

"""Loads a club together with the viewer's role, and checks what that role permits."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from clasp.clubs.models import Club, ClubMember, ClubRole, ClubState
from clasp.clubs.policy import can_see_club
from clasp.errors import ConflictError, ForbiddenError, NotFoundError
from clasp.visibility import VIEWER_ID

SELECT_VISIBLE_CLUB = select(Club).where(Club.id == bindparam("club_id"), can_see_club(VIEWER_ID))
LOCK_VISIBLE_CLUB = SELECT_VISIBLE_CLUB.with_for_update(of=Club, key_share=True)


@dataclass(frozen=True)
class ClubAccess:
    club: Club
    viewer_id: UUID
    viewer_role: ClubRole | None

    def require_admin(self) -> None:
        if self.viewer_role not in (ClubRole.OWNER, ClubRole.ADMIN):
            raise ForbiddenError("club_admin_required", "This action requires the admin role.")

    def require_owner(self) -> None:
        if self.viewer_role is not ClubRole.OWNER:
            raise ForbiddenError("club_owner_required", "This action requires the owner role.")

    def require_active_club(self) -> None:
        if self.club.state is not ClubState.ACTIVE:
            raise ConflictError("club_inactive", f"The club's state is {self.club.state}.")

    def require_authority_over(self, member: ClubMember) -> None:
        """Admins manage members, the owner manages admins, and nobody manages the owner."""
        if member.role is ClubRole.OWNER:
            raise ConflictError("club_transfer_required", "Transfer the ownership first.")
        if member.role is ClubRole.ADMIN:
            self.require_owner()


def get_club_access(
    session: Session, viewer_id: UUID, club_id: UUID, *, for_update: bool = False
) -> ClubAccess:
    """`for_update` locks the club row, which serializes all changes to its membership."""
    statement = LOCK_VISIBLE_CLUB if for_update else SELECT_VISIBLE_CLUB
    club = session.scalar(statement, {"viewer_id": viewer_id, "club_id": club_id})
    if club is None:
        raise NotFoundError("Club")
    # A separate statement sees a role change that committed while this one waited for the lock.
    member = session.get(ClubMember, (club_id, viewer_id))
    return ClubAccess(club, viewer_id, member.role if member else None)

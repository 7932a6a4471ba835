from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from clasp.database import Base, CreationTime, UserReference, UuidPrimaryKey


class ClubScope(StrEnum):
    LOCAL = "local"
    INTERNATIONAL = "international"


class ClubState(StrEnum):
    ACTIVE = "active"
    ARCHIVED = "archived"
    REMOVED = "removed"


class ClubRole(StrEnum):
    OWNER = "owner"
    ADMIN = "admin"
    MEMBER = "member"


class Club(Base):
    __tablename__ = "clubs"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    scope: Mapped[ClubScope]
    city: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    # NULL for an archived club whose owner deleted their account.
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    cover_key: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.key", ondelete="SET NULL"), index=True
    )
    requires_approval: Mapped[bool] = mapped_column(default=False)
    state: Mapped[ClubState] = mapped_column(default=ClubState.ACTIVE)
    created_at: Mapped[CreationTime]


class ClubMember(Base):
    """A current member. Join requests and bans have their own tables."""

    __tablename__ = "club_members"

    club_id: Mapped[UUID] = mapped_column(
        ForeignKey("clubs.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    role: Mapped[ClubRole] = mapped_column(default=ClubRole.MEMBER)
    created_at: Mapped[CreationTime]

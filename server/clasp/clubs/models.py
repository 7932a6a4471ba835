from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, func, text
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
    """Member lists sort by this declaration order."""

    OWNER = "owner"
    ADMIN = "admin"
    MEMBER = "member"


class Club(Base):
    __tablename__ = "clubs"
    __table_args__ = (
        CheckConstraint(
            "scope <> 'local' OR (city IS NOT NULL AND lat IS NOT NULL AND lng IS NOT NULL)",
            name="local_club_location",
        ),
        UniqueConstraint("owner_id", "client_id"),
    )

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    scope: Mapped[ClubScope]
    city: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    # NULL for an archived club whose owner left it or deleted their account.
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    # Unique among one owner's clubs, so a transfer clears it.
    client_id: Mapped[str | None]
    cover_key: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.key", ondelete="SET NULL"), index=True
    )
    requires_approval: Mapped[bool] = mapped_column(default=False)
    state: Mapped[ClubState] = mapped_column(default=ClubState.ACTIVE)
    created_at: Mapped[CreationTime]
    # When the text or an image last changed; moderators review the latest changes.
    content_changed_at: Mapped[CreationTime] = mapped_column(server_default=func.now())


class ClubMember(Base):
    """A current member. Join requests and bans have their own tables."""

    __tablename__ = "club_members"
    __table_args__ = (
        Index(None, "club_id", "role", "created_at", "user_id"),
        Index(
            "ix_club_members_single_owner",
            "club_id",
            unique=True,
            postgresql_where=text("role = 'owner'"),
        ),
    )

    club_id: Mapped[UUID] = mapped_column(
        ForeignKey("clubs.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    role: Mapped[ClubRole] = mapped_column(default=ClubRole.MEMBER)
    created_at: Mapped[CreationTime]


class ClubJoinRequest(Base):
    __tablename__ = "club_join_requests"

    club_id: Mapped[UUID] = mapped_column(
        ForeignKey("clubs.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreationTime]


class ClubBan(Base):
    __tablename__ = "club_bans"

    club_id: Mapped[UUID] = mapped_column(
        ForeignKey("clubs.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreationTime]

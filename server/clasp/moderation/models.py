from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from clasp.clubs.models import Club
from clasp.database import Base, CreationTime, UuidPrimaryKey
from clasp.events.models import Event
from clasp.galleries.models import GalleryItem
from clasp.posts.models import Comment
from clasp.reports.models import ReportReason, TargetType
from clasp.users.models import User


class ActionKind(StrEnum):
    HIDE = "hide"
    DISMISS = "dismiss"
    REMOVE = "remove"
    WARN = "warn"
    SUSPEND = "suspend"
    UNSUSPEND = "unsuspend"
    APPEAL_GRANTED = "appeal_granted"
    APPEAL_REJECTED = "appeal_rejected"
    VERIFICATION_APPROVED = "verification_approved"
    VERIFICATION_REJECTED = "verification_rejected"
    VENUE_LISTED = "venue_listed"
    VENUE_EDITED = "venue_edited"
    # Read from existing entries only. A venue's removal is recorded as REMOVE.
    VENUE_REMOVED = "venue_removed"


# The actions that their subject is told about and can appeal.
SANCTION_KINDS = (ActionKind.HIDE, ActionKind.REMOVE, ActionKind.WARN, ActionKind.SUSPEND)


class AppealStatus(StrEnum):
    PENDING = "pending"
    GRANTED = "granted"
    REJECTED = "rejected"


class ModerationAction(Base):
    """An entry of the audit log."""

    __tablename__ = "moderation_actions"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "subject_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    kind: Mapped[ActionKind]
    # NULL for an automatic hide.
    moderator_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    subject_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    case_id: Mapped[UUID | None] = mapped_column(ForeignKey("moderation_cases.id"), index=True)
    target_type: Mapped[TargetType]
    target_id: Mapped[UUID] = mapped_column(index=True)
    reason: Mapped[ReportReason | None]
    # The subject reads the note of a sanction.
    note: Mapped[str] = mapped_column(default="")
    # The target's column values before this action removed it; NULL if it removed nothing.
    removed_values: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    created_at: Mapped[CreationTime]
    # When the sanction stopped applying.
    ended_at: Mapped[datetime | None]


class Appeal(Base):
    __tablename__ = "appeals"
    __table_args__ = (
        Index(None, "created_at", "action_id", postgresql_where=text("status = 'pending'")),
    )

    action_id: Mapped[UUID] = mapped_column(ForeignKey("moderation_actions.id"), primary_key=True)
    text: Mapped[str]
    status: Mapped[AppealStatus] = mapped_column(default=AppealStatus.PENDING)
    response: Mapped[str] = mapped_column(default="")
    created_at: Mapped[CreationTime]


class ContentReview(Base):
    """Marks content as seen by a moderator, in the version that it had at `created_at`."""

    __tablename__ = "content_reviews"

    target_id: Mapped[UUID] = mapped_column(primary_key=True)
    created_at: Mapped[CreationTime]


# Content review pages through these large tables by age, across all authors.
Index(None, Comment.created_at, Comment.id)
Index(None, GalleryItem.created_at, GalleryItem.id)
Index(None, Club.content_changed_at, Club.id)
Index(None, Event.content_changed_at, Event.id)
Index(None, User.content_changed_at, User.id)
# Member look-up lists the newest accounts first.
Index(None, User.created_at, User.id)
Index("ix_users_suspended", User.created_at, User.id, postgresql_where=text("status = 'suspended'"))

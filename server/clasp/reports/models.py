from datetime import datetime
from enum import IntEnum, StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, SmallInteger, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from clasp.database import Base, CreationTime, UserReference, UuidPrimaryKey

IS_CASE_OPEN = text("closed_at IS NULL")


class TargetType(StrEnum):
    POST = "post"
    COMMENT = "comment"
    MESSAGE = "message"
    EVENT = "event"
    CLUB = "club"
    USER = "user"
    VENUE = "venue"
    GALLERY = "gallery"


class ReportReason(StrEnum):
    EXPLICIT = "explicit"
    HARASSMENT = "harassment"
    UNDERAGE = "underage"
    SPAM = "spam"
    OTHER = "other"


class ReportStatus(StrEnum):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class CasePriority(IntEnum):
    """The queue lists lower values first."""

    UNDERAGE = 0
    HIDDEN = 1
    NORMAL = 2


class ModerationCase(Base):
    """The reports on one target that one decision settles."""

    __tablename__ = "moderation_cases"
    __table_args__ = (
        Index(None, "target_type", "target_id", unique=True, postgresql_where=IS_CASE_OPEN),
        Index(None, "priority", "created_at", "id", postgresql_where=IS_CASE_OPEN),
    )

    id: Mapped[UuidPrimaryKey]
    target_type: Mapped[TargetType]
    target_id: Mapped[UUID] = mapped_column(index=True)
    # The member who is responsible for the target. NULL for a club or venue without one.
    subject_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    priority: Mapped[int] = mapped_column(SmallInteger, default=CasePriority.NORMAL)
    is_hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
    closed_at: Mapped[datetime | None]


class CaseSnapshot(Base):
    """One version of a case's target. It outlives edits, deletion and the author's account."""

    __tablename__ = "case_snapshots"

    id: Mapped[UuidPrimaryKey]
    case_id: Mapped[UUID] = mapped_column(
        ForeignKey("moderation_cases.id", ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    text: Mapped[str]
    original_media_keys: Mapped[list[UUID]]
    # The moderators' copies of original_media_keys.
    media_keys: Mapped[list[UUID]]
    is_disappearing: Mapped[bool]
    # Serialised ContextMessage objects, oldest first.
    preceding_messages: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    created_at: Mapped[CreationTime]


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("reporter_id", "target_type", "target_id"),
        Index(None, "target_type", "target_id", postgresql_where=text("status = 'open'")),
    )

    id: Mapped[UuidPrimaryKey]
    reporter_id: Mapped[UserReference]
    target_type: Mapped[TargetType]
    target_id: Mapped[UUID]
    reason: Mapped[ReportReason]
    note: Mapped[str] = mapped_column(default="")
    # The reporter said "This is me" about a gallery photo.
    is_reporter_pictured: Mapped[bool] = mapped_column(default=False)
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    created_at: Mapped[CreationTime]

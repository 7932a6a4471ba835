from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from clasp.database import Base, CreationTime, UserReference, UuidPrimaryKey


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
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    created_at: Mapped[CreationTime]

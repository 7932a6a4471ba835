from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from clasp.database import Base, CreationTime, UserReference, UuidPrimaryKey


class GalleryItemState(StrEnum):
    VISIBLE = "visible"
    # A member said "This is me"; the photo awaits a moderator's decision.
    HIDDEN = "hidden"
    REMOVED = "removed"


class GalleryItem(Base):
    __tablename__ = "gallery_items"
    __table_args__ = (Index(None, "event_id", "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"))
    uploader_id: Mapped[UserReference] = mapped_column(index=True)
    media_key: Mapped[UUID] = mapped_column(
        ForeignKey("media.key", ondelete="CASCADE"), unique=True
    )
    state: Mapped[GalleryItemState] = mapped_column(default=GalleryItemState.VISIBLE)
    created_at: Mapped[CreationTime]

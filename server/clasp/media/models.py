from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from clasp.database import Base, CreationTime, UserReference


class MediaKind(StrEnum):
    IMAGE = "image"
    ANIMATION = "animation"
    VIDEO = "video"
    AUDIO = "audio"


class MediaState(StrEnum):
    PROCESSING = "processing"
    READY = "ready"
    FAILED = "failed"


class Media(Base):
    __tablename__ = "media"

    key: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    uploader_id: Mapped[UserReference] = mapped_column(index=True)
    kind: Mapped[MediaKind]
    state: Mapped[MediaState]
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_ms: Mapped[int | None]
    # False for removed content and disappearing media: signed paths then answer 404.
    is_served: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreationTime]
    attached_at: Mapped[datetime | None]

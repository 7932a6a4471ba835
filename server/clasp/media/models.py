from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, SmallInteger, text
from sqlalchemy.dialects.postgresql import ARRAY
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


class MediaFailure(StrEnum):
    """Why a file was refused. Each value is also the `code` of the matching error response."""

    UNSUPPORTED_MEDIA = "unsupported_media"
    IMAGE_TOO_LARGE = "image_too_large"
    ANIMATION_TOO_LONG = "animation_too_long"
    VIDEO_TOO_LARGE = "video_too_large"
    VIDEO_TOO_LONG = "video_too_long"
    RESOLUTION_TOO_HIGH = "resolution_too_high"
    AUDIO_TOO_LONG = "audio_too_long"
    PROCESSING_FAILED = "processing_failed"


class Media(Base):
    __tablename__ = "media"
    __table_args__ = (
        Index("ix_media_unattached", "created_at", postgresql_where=text("attached_at IS NULL")),
        Index(
            "ix_media_lease_expires_at",
            "lease_expires_at",
            postgresql_where=text("lease_expires_at IS NOT NULL"),
        ),
    )

    key: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    uploader_id: Mapped[UserReference] = mapped_column(index=True)
    kind: Mapped[MediaKind]
    state: Mapped[MediaState]
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_ms: Mapped[int | None]
    # Audio only: peak amplitudes from 0 to 100, evenly spaced over the duration.
    waveform: Mapped[list[int] | None] = mapped_column(ARRAY(SmallInteger))
    # Hexadecimal digest of the display variant, set once the media is ready.
    sha256: Mapped[str | None]
    failure_code: Mapped[MediaFailure | None]
    # Set while a video awaits or undergoes transcoding; past this time it is enqueued again.
    lease_expires_at: Mapped[datetime | None]
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    # False for removed content and disappearing media: signed paths then answer 404.
    is_served: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreationTime]
    attached_at: Mapped[datetime | None]

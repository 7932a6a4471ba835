from dataclasses import dataclass
from uuid import UUID

from clasp.media.models import MediaFailure, MediaKind, MediaState
from clasp.schemas import ApiModel, Omittable


@dataclass(frozen=True)
class MediaProperties:
    """What a converter measured in the files that it wrote."""

    kind: MediaKind
    width: int | None = None
    height: int | None = None
    duration_ms: int | None = None
    waveform: list[int] | None = None


class MediaObject(ApiModel):
    """`url` and `thumbnail_url` are signed paths, relative to the API's address."""

    key: UUID
    kind: MediaKind
    state: MediaState
    url: str | None
    thumbnail_url: str | None
    width: int | None
    height: int | None
    duration_ms: int | None
    waveform: Omittable[list[int]] = None


class UploadedMedia(MediaObject):
    media_key: UUID
    failure_code: MediaFailure | None

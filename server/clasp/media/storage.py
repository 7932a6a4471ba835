"""File locations and signed paths."""

import hashlib
from enum import StrEnum
from pathlib import Path
from uuid import UUID

from clasp.clock import get_current_time
from clasp.media.models import MediaKind
from clasp.settings import Settings
from clasp.signing import compute_keyed_hash

# Expiry is rounded to this interval, so that a path stays the same long enough to be cached.
SIGNATURE_INTERVAL_SECONDS = 900

DISPLAY_CONTENT_TYPES = {
    MediaKind.IMAGE: "image/webp",
    MediaKind.ANIMATION: "image/webp",
    MediaKind.VIDEO: "video/mp4",
    MediaKind.AUDIO: "audio/mp4",
}


class MediaVariant(StrEnum):
    DISPLAY = "display"
    THUMBNAIL = "thumbnail"


def get_media_directory(settings: Settings, key: UUID) -> Path:
    return settings.media_directory / key.hex[:2] / key.hex


def get_media_path(settings: Settings, key: UUID, variant: MediaVariant) -> Path:
    return get_media_directory(settings, key) / variant


def get_content_type(kind: MediaKind, variant: MediaVariant) -> str:
    if variant is MediaVariant.THUMBNAIL:
        return "image/webp"
    return DISPLAY_CONTENT_TYPES[kind]


def compute_file_digest(path: Path) -> str:
    with path.open("rb") as file:
        return hashlib.file_digest(file, "sha256").hexdigest()


def compute_signature(settings: Settings, key: UUID, variant: MediaVariant, expires: int) -> str:
    return compute_keyed_hash(settings, "media", f"{key}/{variant}/{expires}")[:32]


def build_signed_path(settings: Settings, key: UUID, variant: MediaVariant) -> str:
    interval_index = int(get_current_time().timestamp()) // SIGNATURE_INTERVAL_SECONDS
    expires = (interval_index + 2) * SIGNATURE_INTERVAL_SECONDS
    signature = compute_signature(settings, key, variant, expires)
    return f"/files/{key}/{variant}?expires={expires}&signature={signature}"

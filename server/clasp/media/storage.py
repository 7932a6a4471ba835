"""File locations and signed paths."""

import hashlib
import hmac
import os
import shutil
from enum import StrEnum
from pathlib import Path
from uuid import UUID

from clasp.clock import get_current_time
from clasp.media.models import MediaKind
from clasp.settings import Settings
from clasp.signing import compute_keyed_hash

# Expiry is rounded to this interval, so that a path stays the same long enough to be cached.
SIGNATURE_INTERVAL_SECONDS = 900
STAGING_DIRECTORY_NAME = "staging"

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


def get_staging_directory(settings: Settings, key: UUID) -> Path:
    """Holds an original video and unfinished output. No route serves from it."""
    return settings.media_directory / STAGING_DIRECTORY_NAME / key.hex


def get_source_path(settings: Settings, key: UUID) -> Path:
    return get_staging_directory(settings, key) / "source"


def flush_files(directory: Path) -> None:
    """Force the files of `directory` to the disk, before a committed row refers to them."""
    for path in directory.iterdir():
        with path.open("rb") as file:
            os.fsync(file.fileno())


def remove_media_files(settings: Settings, key: UUID) -> None:
    shutil.rmtree(get_media_directory(settings, key), ignore_errors=True)
    shutil.rmtree(get_staging_directory(settings, key), ignore_errors=True)


def get_content_type(kind: MediaKind, variant: MediaVariant) -> str:
    if variant is MediaVariant.THUMBNAIL:
        return "image/webp"
    return DISPLAY_CONTENT_TYPES[kind]


def compute_file_digest(path: Path) -> str:
    with path.open("rb") as file:
        return hashlib.file_digest(file, "sha256").hexdigest()


def compute_signature(settings: Settings, key: str, variant: MediaVariant, expires: int) -> str:
    return compute_keyed_hash(settings, "media", f"{key}/{variant}/{expires}")[:32]


def is_valid_signature(
    settings: Settings, key: UUID, variant: MediaVariant, expires: int, signature: str
) -> bool:
    expected_signature = compute_signature(settings, str(key), variant, expires)
    return hmac.compare_digest(expected_signature.encode(), signature.encode())


def build_signed_path(settings: Settings, key: str, variant: MediaVariant) -> str:
    interval_index = int(get_current_time().timestamp()) // SIGNATURE_INTERVAL_SECONDS
    expires = (interval_index + 2) * SIGNATURE_INTERVAL_SECONDS
    signature = compute_signature(settings, key, variant, expires)
    return f"/files/{key}/{variant}?expires={expires}&signature={signature}"

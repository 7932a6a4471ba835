"""The entry of the pipeline: identifies an upload by its content and writes its files."""

import os
import shutil
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

from clasp.clock import get_current_time
from clasp.media.containers import find_video_stream, open_input_container
from clasp.media.images import convert_image, open_image
from clasp.media.limits import (
    MAX_IMAGE_BYTES,
    MAX_VIDEO_BYTES,
    FileTooLargeError,
    reject_undecodable_file,
)
from clasp.media.models import Media, MediaFailure, MediaKind, MediaState
from clasp.media.schemas import MediaProperties
from clasp.media.storage import (
    MediaVariant,
    compute_file_digest,
    flush_files,
    get_media_directory,
    get_source_path,
    remove_media_files,
)
from clasp.media.videos import check_video_header
from clasp.media.voice import convert_voice
from clasp.settings import Settings


def convert_upload(source: BinaryIO, output_directory: Path) -> MediaProperties:
    """Convert an image, animation or voice note. A video only has its header checked."""
    byte_count = source.seek(0, os.SEEK_END)
    if byte_count > MAX_VIDEO_BYTES:
        raise FileTooLargeError(MediaFailure.VIDEO_TOO_LARGE)
    # Images come first, because FFmpeg opens HEIC and AVIF as video.
    if image := open_image(source):
        if byte_count > MAX_IMAGE_BYTES:
            raise FileTooLargeError(MediaFailure.IMAGE_TOO_LARGE)
        return convert_image(image, output_directory)
    with open_input_container(source) as container:
        video_stream = find_video_stream(container)
        if video_stream is None:
            return convert_voice(container, output_directory)
        check_video_header(container, video_stream)
    return MediaProperties(MediaKind.VIDEO)


def mark_ready(media: Media, properties: MediaProperties, directory: Path) -> None:
    """Record the measurements of the variants in `directory`, once they are on the disk."""
    flush_files(directory)
    media.state = MediaState.READY
    media.width = properties.width
    media.height = properties.height
    media.duration_ms = properties.duration_ms
    media.waveform = properties.waveform
    media.sha256 = compute_file_digest(directory / MediaVariant.DISPLAY)
    media.lease_expires_at = None


def stage_video(media: Media, source: BinaryIO, source_path: Path) -> None:
    source_path.parent.mkdir(parents=True)
    source.seek(0)
    with source_path.open("wb") as staged_file:
        shutil.copyfileobj(source, staged_file)
    flush_files(source_path.parent)
    media.state = MediaState.PROCESSING
    media.lease_expires_at = get_current_time()


def store_upload(settings: Settings, uploader_id: UUID, source: BinaryIO) -> Media:
    """Write the files of an upload and return its row, which the caller adds to a session."""
    media = Media(key=uuid4(), uploader_id=uploader_id, is_served=True)
    output_directory = get_media_directory(settings, media.key)
    try:
        output_directory.mkdir(parents=True)
        with reject_undecodable_file():
            properties = convert_upload(source, output_directory)
        media.kind = properties.kind
        if media.kind is MediaKind.VIDEO:
            stage_video(media, source, get_source_path(settings, media.key))
        else:
            mark_ready(media, properties, output_directory)
    except BaseException:
        remove_media_files(settings, media.key)
        raise
    return media

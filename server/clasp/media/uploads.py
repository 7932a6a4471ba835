from typing import BinaryIO
from uuid import UUID, uuid4

from clasp.media.images import convert_image
from clasp.media.models import Media, MediaKind, MediaState
from clasp.media.storage import MediaVariant, compute_file_digest, get_media_directory
from clasp.settings import Settings


def store_upload(settings: Settings, uploader_id: UUID, source: BinaryIO) -> Media:
    """Write the files of an upload and return its row, which the caller adds to a session."""
    key = uuid4()
    output_directory = get_media_directory(settings, key)
    output_directory.mkdir(parents=True)
    width, height = convert_image(source, output_directory)
    return Media(
        key=key,
        uploader_id=uploader_id,
        kind=MediaKind.IMAGE,
        state=MediaState.READY,
        width=width,
        height=height,
        sha256=compute_file_digest(output_directory / MediaVariant.DISPLAY),
        is_served=True,
    )

"""Upload limits, and the errors that refuse a file."""

import errno
from collections.abc import Iterator
from contextlib import contextmanager

from clasp.errors import ApiError, InvalidInputError, PayloadTooLargeError, UnavailableError
from clasp.media.models import MediaFailure

MAX_IMAGE_BYTES = 20_000_000
MAX_IMAGE_PIXELS = 120_000_000
MAX_ANIMATION_FRAME_COUNT = 1000
MAX_VIDEO_BYTES = 100_000_000
MAX_VIDEO_PIXELS = 4096 * 4096
MAX_VIDEO_SECONDS = 60
MAX_VIDEO_FRAME_RATE = 240
MAX_VOICE_SECONDS = 120
# A recorder that is stopped at the limit runs slightly past it.
DURATION_TOLERANCE_SECONDS = 0.5

FAILURE_MESSAGES = {
    MediaFailure.UNSUPPORTED_MEDIA: "The file is not a readable image, video or audio recording.",
    MediaFailure.IMAGE_TOO_LARGE: "An image is limited to 20 MB.",
    MediaFailure.VIDEO_TOO_LARGE: "A video is limited to 100 MB.",
    MediaFailure.RESOLUTION_TOO_HIGH: "An image is limited to 120 megapixels and a video to 4K.",
    MediaFailure.ANIMATION_TOO_LONG: (
        "An animation is limited to 1,000 frames and 120 megapixels in total."
    ),
    MediaFailure.VIDEO_TOO_LONG: "A video is limited to 60 s at up to 240 frames per second.",
    MediaFailure.AUDIO_TOO_LONG: "A voice note is limited to 120 s.",
}
# Decoders also raise OSError, for a malformed file. These values point to the disk instead.
STORAGE_ERRNOS = {errno.ENOSPC, errno.EDQUOT, errno.EFBIG, errno.EROFS, errno.EACCES}


class MediaRejectedError(InvalidInputError):
    def __init__(self, failure: MediaFailure) -> None:
        super().__init__(failure, FAILURE_MESSAGES[failure])
        self.failure = failure


class FileTooLargeError(PayloadTooLargeError):
    def __init__(self, failure: MediaFailure) -> None:
        super().__init__(failure, FAILURE_MESSAGES[failure])


class StorageUnavailableError(UnavailableError):
    def __init__(self) -> None:
        super().__init__("storage_unavailable", "The file could not be stored; retry later.")


def check_duration(seconds: float, max_seconds: int, failure: MediaFailure) -> None:
    if seconds > max_seconds + DURATION_TOLERANCE_SECONDS:
        raise MediaRejectedError(failure)


@contextmanager
def reject_undecodable_file() -> Iterator[None]:
    """Turn a decoder's exception, whose type depends on the format, into `unsupported_media`."""
    try:
        yield
    except (ApiError, MemoryError):
        raise
    except Exception as error:
        if isinstance(error, OSError) and error.errno in STORAGE_ERRNOS:
            raise
        raise MediaRejectedError(MediaFailure.UNSUPPORTED_MEDIA) from error

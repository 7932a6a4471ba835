"""Opens video and audio containers with FFmpeg."""

from pathlib import Path
from typing import BinaryIO

import av
from av.container import InputContainer, OutputContainer
from av.stream import Disposition
from av.video.stream import VideoStream

AUDIO_SAMPLE_RATE = 48_000
# Without these, a playlist uploaded as a video makes FFmpeg read other files on the server.
INPUT_OPTIONS = {"format_whitelist": "mov,matroska,ogg", "protocol_whitelist": "none"}
# An unlimited interleave delta lets the muxer hold a whole audio track until its video arrives.
OUTPUT_OPTIONS = {"movflags": "+faststart", "max_interleave_delta": "0"}


def open_input_container(source: BinaryIO) -> InputContainer:
    source.seek(0)
    return av.open(source, "r", container_options=INPUT_OPTIONS)


def open_mp4_output(path: Path) -> OutputContainer:
    """Open an MP4 file whose index comes first, so that playback starts during the download."""
    return av.open(path, "w", format="mp4", container_options=OUTPUT_OPTIONS)


def find_video_stream(container: InputContainer) -> VideoStream | None:
    """Return the first video stream that is not the cover picture of an audio file."""
    streams = container.streams.video
    return next(
        (stream for stream in streams if Disposition.attached_pic not in stream.disposition), None
    )


def get_declared_seconds(container: InputContainer) -> float:
    """Return the duration in the header, which browser recordings omit (0) and may be false."""
    return (container.duration or 0) / av.time_base

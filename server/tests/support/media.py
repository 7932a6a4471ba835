"""Generates media files, and uploads them for tests of any domain."""

import math
from array import array
from fractions import Fraction
from io import BytesIO

import av
from PIL import ExifTags, Image

from clasp.media.transcoding import transcode_video

RED, GREEN, BLUE, WHITE = (255, 0, 0), (0, 255, 0), (0, 0, 255), (255, 255, 255)
# Top left, top right, bottom left, bottom right.
QUADRANT_COLORS = [RED, GREEN, BLUE, WHITE]
SAMPLE_RATE = 48_000
LOCATION_TAG = b"Kreuzberg"


def draw_quadrants(width=96, height=64):
    image = Image.new("RGB", (2, 2))
    image.putdata(QUADRANT_COLORS)
    return image.resize((width, height), Image.Resampling.NEAREST)


def read_quadrants(image):
    """Return the color of each quadrant, with every channel rounded to 0 or 255."""
    pixels = image.convert("RGB")
    centers = [(image.width * x // 4, image.height * y // 4) for y in (1, 3) for x in (1, 3)]
    return [
        tuple(255 * (channel > 127) for channel in pixels.getpixel(center)) for center in centers
    ]


def encode_image(image, image_format="JPEG", **options):
    content = BytesIO()
    image.save(content, image_format, **options)
    return content.getvalue()


def encode_located_image(image_format="JPEG"):
    """An image with LOCATION_TAG in its GPS data, its XMP and its comment."""
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSAreaInformation] = LOCATION_TAG
    options = {"exif": exif.tobytes(), "xmp": b"<x>%b</x>" % LOCATION_TAG, "comment": LOCATION_TAG}
    return encode_image(draw_quadrants(), image_format, **options)


def encode_animation(image_format="GIF", durations=(100, 200, 300)):
    first_frame, *other_frames = (
        Image.new("RGB", (48, 32), QUADRANT_COLORS[index % 4]) for index in range(len(durations))
    )
    return encode_image(
        first_frame, image_format, save_all=True, append_images=other_frames, duration=durations
    )


def write_tone(container, stream, seconds, silent_seconds=0):
    """Write a 400 Hz tone whose first `silent_seconds` are silent, in frames of 0.1 s."""
    sample_count = SAMPLE_RATE // 10
    tone = array("h", (int(9000 * math.sin(math.tau * i / 120)) for i in range(sample_count)))
    for index in range(round(seconds * 10)):
        frame = av.AudioFrame("s16", "mono", sample_count)
        frame.planes[0].update(tone if index >= silent_seconds * 10 else bytes(2 * sample_count))
        frame.sample_rate, frame.pts = SAMPLE_RATE, index * sample_count
        container.mux(stream.encode(frame))
    container.mux(stream.encode())


def open_output(content, container_format):
    # A live WebM has no duration header, like the output of a browser's MediaRecorder.
    options = {"live": "1"} if container_format == "webm" else {}
    return av.open(content, "w", container_format, container_options=options)


def encode_voice(seconds=2, container_format="webm", codec="libopus", silent_seconds=0):
    content = BytesIO()
    with open_output(content, container_format) as container:
        stream = container.add_stream(codec, SAMPLE_RATE, layout="mono")
        write_tone(container, stream, seconds, silent_seconds)
    return content.getvalue()


def encode_video(
    seconds=1,
    *,
    image=None,
    container_format="mp4",
    codec="libx264",
    frame_times=None,
    rotation=0,
    is_mirrored=False,
    metadata=None,
    has_audio=False,
    **encoder_attributes,
):
    """`frame_times` are in seconds. `rotation` is in degrees, counterclockwise."""
    image = image or draw_quadrants()
    content = BytesIO()
    with open_output(content, container_format) as container:
        container.metadata.update(metadata or {})
        stream = container.add_stream(codec, 10)
        attributes = {"width": image.width, "height": image.height, "time_base": Fraction(1, 1000)}
        for name, value in (attributes | {"pix_fmt": "yuv420p"} | encoder_attributes).items():
            setattr(stream.cctx, name, value)
        stream.set_display_rotation(rotation, hflip=is_mirrored)
        if has_audio:
            write_tone(container, container.add_stream("aac", SAMPLE_RATE, layout="mono"), seconds)
        frame = av.VideoFrame.from_image(image)
        for time in frame_times or [index / 10 for index in range(round(seconds * 10))]:
            frame.pts, frame.time_base = round(time * 1000), Fraction(1, 1000)
            container.mux(stream.encode(frame))
        container.mux(stream.encode())
    return content.getvalue()


def post_file(member, content, name="upload", content_type="application/octet-stream"):
    return member.post("/media", files={"file": (name, content, content_type)})


def upload_file(member, content):
    """Upload `content`, transcode it if it is a video, and return its media object."""
    key = post_file(member, content).raise_for_status().json()["mediaKey"]
    with member.runtime.open_transaction() as session:
        transcode_video(session, key)
    return member.get(f"/media/{key}").json()


def download_file(member, path):
    return BytesIO(member.client.get(path).raise_for_status().content)


def upload_ready_video(member, seconds=1):
    return upload_file(member, encode_video(seconds))["mediaKey"]


def upload_voice(member):
    return upload_file(member, encode_voice())["mediaKey"]


def upload_animation(member):
    return upload_file(member, encode_animation())["mediaKey"]

from io import BytesIO
from uuid import UUID

import av
from PIL import Image
from sqlalchemy.orm import Session

from clasp.clock import get_current_time
from clasp.media.transcoding import enqueue_transcoding
from clasp.media.uploads import store_upload
from clasp.runtime import get_runtime
from dev.seed.images import IMAGE_DIRECTORY

FRAME_RATE = 12
FRAME_COUNT = 48
FRAME_SIZE = (480, 360)
# The share of each edge that the last frame crops away.
FINAL_INSET = 0.12


def encode_zoom(image: Image.Image) -> BytesIO:
    content = BytesIO()
    with av.open(content, "w", "mp4") as container:
        stream = container.add_stream("libx264", FRAME_RATE, {"preset": "ultrafast"})
        stream.width, stream.height = FRAME_SIZE
        for index in range(FRAME_COUNT):
            left, top = (edge * FINAL_INSET * index / FRAME_COUNT for edge in image.size)
            box = (left, top, image.width - left, image.height - top)
            container.mux(
                stream.encode(av.VideoFrame.from_image(image.resize(FRAME_SIZE, box=box)))
            )
        container.mux(stream.encode())
    content.seek(0)
    return content


def store_demo_video(session: Session, uploader_id: UUID, name: str) -> UUID:
    """As `store_demo_image`, for a video that zooms into `<name>.jpg`. The worker converts it."""
    with Image.open(IMAGE_DIRECTORY / f"{name}.jpg") as image:
        media = store_upload(get_runtime(session).settings, uploader_id, encode_zoom(image))
    media.attached_at = get_current_time()
    session.add(media)
    session.flush()
    enqueue_transcoding(session, media.key)
    return media.key

from pathlib import Path
from uuid import UUID

from sqlalchemy.orm import Session

from clasp.clock import get_current_time
from clasp.media.uploads import store_upload
from clasp.runtime import get_runtime

IMAGE_DIRECTORY = Path(__file__).with_name("demo_media")


def store_demo_image(session: Session, uploader_id: UUID, name: str) -> UUID:
    """Pass `<name>.jpg` through the upload pipeline and return its key, marked as attached."""
    with (IMAGE_DIRECTORY / f"{name}.jpg").open("rb") as source:
        media = store_upload(get_runtime(session).settings, uploader_id, source)
    media.attached_at = get_current_time()
    session.add(media)
    session.flush()
    return media.key

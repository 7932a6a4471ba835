"""Video transcoding, and deletion of unused media and of files without a row."""

import shutil
from contextlib import suppress
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from clasp.clock import get_current_time
from clasp.jobs import Job
from clasp.media.models import Media, MediaState
from clasp.media.service import delete_media
from clasp.media.storage import STAGING_DIRECTORY_NAME
from clasp.media.transcoding import TRANSCODE_JOB, enqueue_unclaimed_videos, transcode_video
from clasp.runtime import get_runtime

UNATTACHED_LIFETIME = timedelta(hours=24)
DELETION_BATCH_SIZE = 5000
# Files are written before their row is committed, so a recent directory may still get one.
ORPHAN_MIN_AGE = timedelta(hours=1)
HEX_DIGIT_GLOB = "[0-9a-f]"


def delete_unattached_media(session: Session) -> None:
    keys = session.scalars(
        select(Media.key)
        .where(
            Media.attached_at.is_(None),
            Media.created_at <= get_current_time() - UNATTACHED_LIFETIME,
        )
        .limit(DELETION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    delete_media(session, keys.all())


def remove_orphan_directories(
    session: Session, parent_directory: Path, *row_conditions: ColumnElement[bool]
) -> None:
    """Remove each old subdirectory whose key has no row that meets `row_conditions`."""
    directories = {UUID(path.name): path for path in parent_directory.glob(HEX_DIGIT_GLOB * 32)}
    is_listed = Media.key == any_(literal(list(directories), ARRAY(Uuid)))
    used_keys = set(session.scalars(select(Media.key).where(is_listed, *row_conditions)))
    cutoff_timestamp = (get_current_time() - ORPHAN_MIN_AGE).timestamp()
    for key, directory in directories.items():
        with suppress(FileNotFoundError):
            if key not in used_keys and directory.stat().st_mtime < cutoff_timestamp:
                shutil.rmtree(directory)


def remove_orphan_files(session: Session) -> None:
    """Remove what a crash, a rollback or a cascading deletion left on the disk."""
    media_directory = get_runtime(session).settings.media_directory
    for shard_directory in media_directory.glob(HEX_DIGIT_GLOB * 2):
        remove_orphan_directories(session, shard_directory)
    remove_orphan_directories(
        session, media_directory / STAGING_DIRECTORY_NAME, Media.state == MediaState.PROCESSING
    )


JOBS = [
    Job(TRANSCODE_JOB, transcode_video),
    Job("media.enqueue_unclaimed_videos", enqueue_unclaimed_videos, timedelta(seconds=15)),
    Job("media.delete_unattached_media", delete_unattached_media, timedelta(minutes=10)),
    Job("media.remove_orphan_files", remove_orphan_files, timedelta(hours=6)),
]

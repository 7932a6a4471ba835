"""Runs video transcoding under a lease, so that a killed worker's video is taken over."""

import shutil
from datetime import timedelta
from functools import partial
from pathlib import Path
from uuid import UUID

import structlog
from sqlalchemy import select, update
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Session

from clasp.broker import VIDEO_QUEUE
from clasp.clock import get_current_time
from clasp.database import run_after_commit
from clasp.jobs import enqueue_job
from clasp.media.limits import MediaRejectedError, reject_undecodable_file
from clasp.media.models import Media, MediaFailure, MediaState
from clasp.media.storage import (
    MediaVariant,
    get_media_directory,
    get_source_path,
    get_staging_directory,
)
from clasp.media.uploads import mark_ready
from clasp.media.videos import convert_video
from clasp.runtime import Runtime, get_runtime

TRANSCODE_JOB = "media.transcode_video"
LEASE_DURATION = timedelta(seconds=45)
LEASE_RENEWAL_INTERVAL = LEASE_DURATION / 3
# Bounds the retries of a file that crashes the decoder.
MAX_ATTEMPT_COUNT = 3

logger = structlog.get_logger()


class Lease:
    """One attempt's claim on a video. A later attempt raises `attempt_count` and so voids it."""

    def __init__(self, runtime: Runtime, key: UUID, attempt_count: int) -> None:
        self.runtime = runtime
        self.attempt_count = attempt_count
        self.renewed_at = get_current_time()
        self.is_held = (
            (Media.key == key)
            & (Media.attempt_count == attempt_count)
            & (Media.state == MediaState.PROCESSING)
        )

    def renew_if_due(self) -> None:
        now = get_current_time()
        if now - self.renewed_at < LEASE_RENEWAL_INTERVAL:
            return
        self.renewed_at = now
        renewal = update(Media).where(self.is_held).values(lease_expires_at=now + LEASE_DURATION)
        try:
            with self.runtime.open_transaction() as session:
                session.execute(renewal)
        except SQLAlchemyError:
            # Transcoding goes on: `lock_media` decides whether its result is still needed.
            logger.warning("lease_renewal_failed")

    def lock_media(self, session: Session) -> Media | None:
        """Return None if the video was deleted or taken over in the meantime."""
        return session.scalar(select(Media).where(self.is_held).with_for_update())


def acquire_lease(runtime: Runtime, key: UUID) -> Lease | None:
    """Commit a claim on the video, unless it is finished or another worker holds it."""
    now = get_current_time()
    with runtime.open_transaction() as session:
        attempt_count = session.scalar(
            update(Media)
            .where(Media.key == key, Media.lease_expires_at <= now)
            .values(lease_expires_at=now + LEASE_DURATION, attempt_count=Media.attempt_count + 1)
            .returning(Media.attempt_count)
        )
    return None if attempt_count is None else Lease(runtime, key, attempt_count)


def enqueue_transcoding(session: Session, key: UUID) -> None:
    enqueue_job(session, TRANSCODE_JOB, str(key), queue=VIDEO_QUEUE)


def remove_staging_after_commit(session: Session, key: UUID) -> None:
    directory = get_staging_directory(get_runtime(session).settings, key)
    run_after_commit(session, partial(shutil.rmtree, directory, ignore_errors=True))


def record_failure(session: Session, lease: Lease, failure: MediaFailure) -> None:
    if media := lease.lock_media(session):
        media.state = MediaState.FAILED
        media.failure_code = failure
        media.lease_expires_at = None
        remove_staging_after_commit(session, media.key)


def move_variants(source_directory: Path, output_directory: Path) -> None:
    for variant in MediaVariant:
        (source_directory / variant).replace(output_directory / variant)


def run_attempt(session: Session, lease: Lease, key: UUID) -> None:
    settings = get_runtime(session).settings
    attempt_directory = get_staging_directory(settings, key) / f"attempt-{lease.attempt_count}"
    attempt_directory.mkdir()
    with reject_undecodable_file():
        source_path = get_source_path(settings, key)
        properties = convert_video(source_path, attempt_directory, lease.renew_if_due)
    if media := lease.lock_media(session):
        mark_ready(media, properties, attempt_directory)
        move_variants(attempt_directory, get_media_directory(settings, key))
        remove_staging_after_commit(session, key)


def transcode_video(session: Session, media_key: str) -> None:
    """Make a staged video ready or failed. A storage error leaves it to the next attempt."""
    key = UUID(media_key)
    lease = acquire_lease(get_runtime(session), key)
    if lease is None:
        return
    if lease.attempt_count > MAX_ATTEMPT_COUNT:
        record_failure(session, lease, MediaFailure.PROCESSING_FAILED)
        return
    try:
        run_attempt(session, lease, key)
    except MediaRejectedError as error:
        record_failure(session, lease, error.failure)


def enqueue_unclaimed_videos(session: Session) -> None:
    """Recover videos whose job message was lost or whose worker died."""
    for key in session.scalars(
        select(Media.key).where(Media.lease_expires_at <= get_current_time())
    ):
        enqueue_transcoding(session, key)

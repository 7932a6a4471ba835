"""Evidence that only the reporter's device still has: disappearing media that is on screen."""

import hashlib
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from clasp.chat.models import Message
from clasp.clock import get_current_time
from clasp.errors import InvalidInputError, NotFoundError
from clasp.media.models import Media, MediaState
from clasp.media.storage import remove_media_files
from clasp.media.transcoding import enqueue_transcoding
from clasp.media.uploads import store_upload
from clasp.reports.models import CaseSnapshot, ModerationCase, Report, ReportStatus, TargetType
from clasp.runtime import get_runtime
from clasp.settings import Settings

READ_CHUNK_BYTES = 1 << 20


def get_reported_message(session: Session, reporter_id: UUID, report_id: UUID) -> Message:
    """Return the disappearing message of the reporter's open report."""
    message = session.scalar(
        select(Message)
        .join(Report, Report.target_id == Message.id)
        .where(
            Report.id == report_id,
            Report.reporter_id == reporter_id,
            Report.target_type == TargetType.MESSAGE,
            Report.status == ReportStatus.OPEN,
            Message.disappearing,
        )
    )
    if message is None:
        raise NotFoundError("Report")
    return message


def store_evidence(settings: Settings, message: Message, source: BinaryIO) -> Media:
    digest = hashlib.sha256()
    while chunk := source.read(READ_CHUNK_BYTES):
        digest.update(chunk)
    if digest.hexdigest() != message.media_sha256:
        raise InvalidInputError("evidence_mismatch", "file differs from the media that was sent.")
    source.seek(0)
    return store_upload(settings, message.sender_id, source)


def attach_evidence(session: Session, message_id: UUID, media: Media) -> None:
    """Discard `media` if the case already has a copy or was decided during the upload."""
    snapshot = session.scalar(
        select(CaseSnapshot)
        .join(ModerationCase)
        .where(ModerationCase.target_id == message_id, ModerationCase.closed_at.is_(None))
        .with_for_update()
    )
    if snapshot is None or snapshot.media_keys:
        remove_media_files(get_runtime(session).settings, media.key)
        return
    media.attached_at = get_current_time()
    session.add(media)
    snapshot.media_keys = [media.key]
    if media.state is MediaState.PROCESSING:
        enqueue_transcoding(session, media.key)

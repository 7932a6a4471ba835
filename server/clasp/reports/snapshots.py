"""The moderators' copies of reported content."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session

from clasp.chat.models import Message
from clasp.chat.service import list_preceding_messages
from clasp.media.models import Media, MediaState
from clasp.media.service import copy_media, delete_media
from clasp.reports.models import CaseSnapshot, ModerationCase
from clasp.reports.schemas import ContextMessage
from clasp.reports.targets import Target, extract_content

PRECEDING_MESSAGE_COUNT = 5


def load_preceding_messages(session: Session, message: Message) -> list[dict[str, Any]]:
    return [
        ContextMessage(
            is_from_subject=preceding.sender_id == message.sender_id,
            kind=preceding.kind,
            body=preceding.body or "",
            created_at=preceding.created_at,
        ).model_dump(mode="json")
        for preceding in list_preceding_messages(session, message, PRECEDING_MESSAGE_COUNT)
    ]


def copy_evidence(session: Session, keys: Sequence[UUID]) -> list[UUID]:
    """Copy the media that still exists. The lock holds off a parallel deletion."""
    originals = session.scalars(
        select(Media)
        .where(Media.key.in_(keys), Media.state == MediaState.READY)
        .with_for_update(read=True)
    )
    return [
        copy_media(session, original.key, owner_id=original.uploader_id).key
        for original in sorted(originals, key=lambda media: keys.index(media.key))
    ]


def store_snapshot(session: Session, case: ModerationCase, target: Target) -> None:
    """Copy `target` into `case`, unless the case already holds this version."""
    content = extract_content(target)
    version = {
        "case_id": case.id,
        "title": content.title,
        "text": content.text,
        "original_media_keys": list(content.media_keys),
    }
    if session.scalar(select(CaseSnapshot.id).filter_by(**version).limit(1)):
        return
    session.add(
        CaseSnapshot(
            **version,
            media_keys=copy_evidence(session, content.media_keys),
            is_disappearing=isinstance(target, Message) and target.disappearing,
            preceding_messages=(
                load_preceding_messages(session, target) if isinstance(target, Message) else []
            ),
        )
    )


def delete_snapshots(session: Session, condition: ColumnElement[bool]) -> None:
    key_lists = session.scalars(
        delete(CaseSnapshot).where(condition).returning(CaseSnapshot.media_keys)
    )
    delete_media(session, [key for keys in key_lists for key in keys])


def delete_disappearing_evidence(session: Session, case_id: UUID) -> None:
    statement = select(CaseSnapshot).filter_by(case_id=case_id, is_disappearing=True)
    for snapshot in session.scalars(statement).all():
        delete_media(session, snapshot.media_keys)
        snapshot.media_keys = []

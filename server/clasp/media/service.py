"""Media operations for other domains: attach, copy, withhold and delete."""

import shutil
from collections.abc import Collection, Sequence
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, update
from sqlalchemy.orm import Session

from clasp.clock import get_current_time
from clasp.database import run_after_commit
from clasp.errors import InvalidInputError
from clasp.media.models import Media, MediaKind, MediaState
from clasp.media.storage import (
    get_media_directory,
    remove_media_files,
)
from clasp.runtime import get_runtime
from clasp.users.models import User, UserStatus


def attach_media(
    session: Session, *, uploader_id: UUID, keys: Sequence[UUID], kinds: Collection[MediaKind]
) -> list[Media]:
    """Claim ready, unattached uploads of `uploader_id` and return them in the order of `keys`."""
    claimed_media = {
        media.key: media
        for media in session.scalars(
            update(Media)
            .where(
                Media.key.in_(keys),
                Media.uploader_id == uploader_id,
                Media.kind.in_(kinds),
                Media.state == MediaState.READY,
                Media.attached_at.is_(None),
            )
            .values(attached_at=get_current_time())
            .returning(Media)
        )
    }
    if len(claimed_media) != len(keys):
        raise InvalidInputError(
            "invalid_media",
            f"Each media key must be an own, ready, unused upload of kind {', '.join(kinds)}.",
        )
    return [claimed_media[key] for key in keys]


def detach_media(session: Session, keys: Collection[UUID]) -> None:
    """Let `attach_media` claim `keys` again, to move them to another row."""
    session.execute(update(Media).where(Media.key.in_(keys)).values(attached_at=None))


def replace_images(
    session: Session,
    *,
    uploader_id: UUID,
    old_keys: Sequence[UUID | None],
    new_keys: Sequence[UUID | None],
) -> None:
    """Attach the added images and delete the dropped ones, as for a photo list or a cover."""
    added_keys = [key for key in new_keys if key and key not in old_keys]
    attach_media(session, uploader_id=uploader_id, keys=added_keys, kinds=[MediaKind.IMAGE])
    delete_media(session, [key for key in old_keys if key and key not in new_keys])


def copy_media(session: Session, key: UUID, *, owner_id: UUID) -> Media:
    """Return an attached, served duplicate of ready media that outlives the original.

    The duplicate is deleted by `delete_media`, or with the account `owner_id`.
    """
    settings = get_runtime(session).settings
    original = session.get_one(Media, key, with_for_update={"read": True})
    duplicate = Media(
        key=uuid4(),
        uploader_id=owner_id,
        kind=original.kind,
        state=original.state,
        width=original.width,
        height=original.height,
        duration_ms=original.duration_ms,
        waveform=original.waveform,
        sha256=original.sha256,
        attached_at=get_current_time(),
    )
    shutil.copytree(
        get_media_directory(settings, key),
        get_media_directory(settings, duplicate.key),
        copy_function=shutil.copyfile,
    )
    session.add(duplicate)
    session.flush()
    return duplicate


def set_media_served(session: Session, keys: Collection[UUID], *, is_served: bool) -> None:
    """Switch the signed paths of `keys` off or on again, keeping the files.

    The media of a deleted account stays off.
    """
    statement = update(Media).where(Media.key.in_(keys)).values(is_served=is_served)
    if is_served:
        statement = statement.where(
            exists().where(User.id == Media.uploader_id, User.status != UserStatus.DELETED)
        )
    session.execute(statement)


def delete_media(session: Session, keys: Collection[UUID]) -> None:
    """Delete the rows now and the files after the commit."""
    settings = get_runtime(session).settings
    for key in session.scalars(delete(Media).where(Media.key.in_(keys)).returning(Media.key)):
        run_after_commit(session, partial(remove_media_files, settings, key))

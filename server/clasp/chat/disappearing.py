"""Media that opens once."""

from dataclasses import dataclass
from datetime import timedelta
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from clasp.chat import policy
from clasp.chat.models import Conversation, Message, MessageState
from clasp.chat.schemas import MessageReference, MessageViewing, ServerEvent
from clasp.clock import get_current_time
from clasp.database import inline_constant
from clasp.errors import ApiError, NotFoundError
from clasp.media.models import Media
from clasp.media.service import delete_media
from clasp.media.storage import MediaVariant, get_content_type, get_media_path
from clasp.realtime.publisher import publish_event
from clasp.runtime import get_runtime
from clasp.users.models import User
from clasp.visibility.relationships import has_blocked
from clasp.visibility.users import is_active_user

UNOPENED_LIFETIME = timedelta(days=14)
EXPIRY_BATCH_SIZE = 1000


class MediaExpiredError(ApiError):
    status_code = 410

    def __init__(self) -> None:
        super().__init__("message_expired", "The disappearing media has expired.")


@dataclass(frozen=True)
class ClaimedMedia:
    file: BinaryIO
    content_type: str


def expire_message(session: Session, message: Message) -> None:
    message.state = MessageState.EXPIRED
    delete_media(session, [message.media_key] if message.media_key else [])
    member_ids = session.get_one(Conversation, message.conversation_id).member_ids
    reference = MessageReference(conversation_id=message.conversation_id, message_id=message.id)
    if message.viewed_at is not None:
        viewing = MessageViewing(**dict(reference), viewed_at=message.viewed_at)
        publish_event(session, ServerEvent.MESSAGE_VIEWED, member_ids, viewing)
    publish_event(session, ServerEvent.MESSAGE_EXPIRED, member_ids, reference)


def claim_disappearing_media(session: Session, viewer_id: UUID, message_id: UUID) -> ClaimedMedia:
    """Open the media for its recipient and delete it. Of concurrent calls, exactly one succeeds."""
    message = session.scalar(
        select(Message)
        .where(
            Message.id == message_id,
            Message.disappearing,
            policy.is_received_message(viewer_id),
            ~has_blocked(Message.sender_id, viewer_id),
            exists().where(User.id == Message.sender_id, is_active_user()),
        )
        .with_for_update()
    )
    if message is None:
        raise NotFoundError("Message")
    now = get_current_time()
    media = session.get(Media, message.media_key) if message.media_key else None
    if media is None or now - message.created_at >= UNOPENED_LIFETIME:
        raise MediaExpiredError

    # The open handle stays readable after the commit has unlinked the file.
    path = get_media_path(get_runtime(session).settings, media.key, MediaVariant.DISPLAY)
    claimed = ClaimedMedia(path.open("rb"), get_content_type(media.kind, MediaVariant.DISPLAY))
    message.viewed_at = now
    expire_message(session, message)
    return claimed


def expire_unopened_media(session: Session) -> None:
    messages = session.scalars(
        select(Message)
        .where(
            Message.disappearing,
            Message.state == inline_constant(MessageState.SENT),
            Message.created_at <= get_current_time() - UNOPENED_LIFETIME,
        )
        .limit(EXPIRY_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    for message in messages.all():
        expire_message(session, message)

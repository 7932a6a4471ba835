"""Reading messages."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from clasp.chat.models import Message, MessageState, Participant
from clasp.chat.policy import can_see_message
from clasp.chat.schemas import ChatMessage, SequenceNumber
from clasp.errors import NotFoundError
from clasp.media.models import Media
from clasp.media.service import build_media_object
from clasp.moderation.audit import load_removal_reasons
from clasp.pagination import CursorCodec, Page, PageRequest
from clasp.reports.models import TargetType
from clasp.runtime import get_runtime
from clasp.visibility import VIEWER_ID

SEQUENCE_CURSOR: CursorCodec[int] = CursorCodec(SequenceNumber)

SELECT_MESSAGES = select(Message, Media).outerjoin(Media, Media.key == Message.media_key)
SELECT_MESSAGES_BY_ID = SELECT_MESSAGES.where(
    Message.id == any_(bindparam("message_ids", type_=ARRAY(Uuid)))
)
SELECT_THREAD = (
    SELECT_MESSAGES.join(Participant, can_see_message())
    .where(
        Participant.conversation_id == bindparam("conversation_id"),
        Participant.user_id == VIEWER_ID,
    )
    .limit(bindparam("row_limit"))
)
SELECT_OLDER = SELECT_THREAD.where(Message.sequence_number < bindparam("boundary")).order_by(
    Message.sequence_number.desc()
)
SELECT_NEWER = SELECT_THREAD.where(Message.sequence_number > bindparam("boundary")).order_by(
    Message.sequence_number
)


def get_participant(session: Session, viewer_id: UUID, conversation_id: UUID) -> Participant:
    participant = session.get(Participant, (conversation_id, viewer_id))
    if participant is None:
        raise NotFoundError("Conversation")
    return participant


def build_message(session: Session, message: Message, media: Media | None) -> ChatMessage:
    has_content = message.state is MessageState.SENT
    visible_media = media if has_content and not message.disappearing else None
    settings = get_runtime(session).settings
    return ChatMessage(
        id=message.id,
        conversation_id=message.conversation_id,
        sender_id=message.sender_id,
        client_id=message.client_id,
        sequence_number=message.sequence_number,
        kind=message.kind,
        body=message.body if has_content else None,
        media_key=visible_media.key if visible_media else None,
        media=build_media_object(settings, visible_media) if visible_media else None,
        disappearing=message.disappearing,
        viewed_at=message.viewed_at,
        created_at=message.created_at,
        state=message.state,
    )


def build_messages(session: Session, rows: Sequence[tuple[Message, Media]]) -> list[ChatMessage]:
    messages = [build_message(session, message, media) for message, media in rows]
    removed_messages = [message for message in messages if message.state is MessageState.REMOVED]
    removed_ids = [message.id for message in removed_messages]
    removal_reasons = load_removal_reasons(session, TargetType.MESSAGE, removed_ids)
    for message in removed_messages:
        message.removal_reason = removal_reasons.get(message.id)
    return messages


def load_messages(session: Session, message_ids: Collection[UUID]) -> dict[UUID, ChatMessage]:
    """The caller has checked that the viewer may see the messages."""
    if not message_ids:
        return {}
    rows = session.execute(SELECT_MESSAGES_BY_ID, {"message_ids": list(message_ids)}).all()
    return {message.id: message for message in build_messages(session, rows)}


def list_messages(
    session: Session,
    *,
    viewer_id: UUID,
    conversation_id: UUID,
    since: int | None,
    before: int,
    page: PageRequest,
) -> Page[ChatMessage]:
    """List oldest first from after `since`, or else newest first from before `before`."""
    statement, boundary = (SELECT_OLDER, before) if since is None else (SELECT_NEWER, since)
    parameters = {
        "viewer_id": viewer_id,
        "conversation_id": conversation_id,
        "boundary": SEQUENCE_CURSOR.decode_cursor(page.cursor) if page.cursor else boundary,
        "row_limit": page.limit + 1,
    }
    rows = session.execute(statement, parameters).all()
    if not rows:
        # Distinguishes an empty page from a conversation of other members.
        get_participant(session, viewer_id, conversation_id)
    page_rows, next_cursor = SEQUENCE_CURSOR.split_page(
        rows, page.limit, lambda row: row.Message.sequence_number
    )
    return Page(items=build_messages(session, page_rows), next_cursor=next_cursor)

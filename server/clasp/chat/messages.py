"""Reading messages."""

from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, select
from sqlalchemy.orm import Session

from clasp.chat.models import Message, MessageState, Participant
from clasp.chat.policy import can_see_message
from clasp.chat.schemas import ChatMessage, SequenceNumber
from clasp.database import is_in_parameter
from clasp.errors import NotFoundError
from clasp.media.objects import decode_media_object, select_media_json
from clasp.moderation.audit import load_removal_reasons
from clasp.pagination import CursorCodec, Page, PageRequest
from clasp.reports.models import TargetType
from clasp.runtime import get_runtime
from clasp.visibility import VIEWER_ID

SEQUENCE_CURSOR: CursorCodec[int] = CursorCodec(SequenceNumber)

# A row of SELECT_MESSAGES.
MessageRow = Row[*tuple[Any, ...]]

SELECT_MESSAGES = select(
    *Message.__table__.columns, select_media_json(Message.media_key).label("media")
)
SELECT_MESSAGES_BY_ID = SELECT_MESSAGES.where(is_in_parameter(Message.id, "message_ids"))
SELECT_THREAD = (
    SELECT_MESSAGES.join_from(Message, Participant, can_see_message())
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


def build_message(session: Session, row: MessageRow) -> ChatMessage:
    has_content = row.state is MessageState.SENT
    has_media = has_content and row.media is not None and not row.disappearing
    settings = get_runtime(session).settings
    return ChatMessage.model_validate(
        row._asdict()
        | {
            "body": row.body if has_content else None,
            "media_key": row.media_key if has_media else None,
            "media": decode_media_object(settings, row.media) if has_media else None,
        }
    )


def build_messages(session: Session, rows: Sequence[MessageRow]) -> list[ChatMessage]:
    messages = [build_message(session, row) for row in rows]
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
        rows, page.limit, lambda row: row.sequence_number
    )
    return Page(items=build_messages(session, page_rows), next_cursor=next_cursor)

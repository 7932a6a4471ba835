"""The thread list, and one member's settings for a conversation."""

from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import DateTime, Row, Text, Uuid, bindparam, case, func, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, aliased

from clasp.chat import policy
from clasp.chat.messages import get_participant, load_messages
from clasp.chat.models import Conversation, Message, Participant
from clasp.chat.schemas import ChatConversation
from clasp.chat.service import publish_conversation_change
from clasp.errors import InvalidInputError, NotFoundError
from clasp.notifications.service import delete_notifications
from clasp.pagination import TIME_CURSOR, Page, PageRequest
from clasp.search import contains_normalized_text
from clasp.users.models import User, UserStatus
from clasp.users.summaries import get_visible_user, load_user_summaries
from clasp.visibility import VIEWER_ID
from clasp.visibility.fields import get_visible_activity
from clasp.visibility.relationships import is_blocked_between
from clasp.visibility.users import can_see_user

# Counting stops here: an exact count of a long unread thread is slow.
MAX_UNREAD_COUNT = 100
FIRST_PAGE_KEY = (datetime.max.replace(tzinfo=UTC), UUID(int=0))

Peer = aliased(User)
PeerParticipant = aliased(Participant)

UNREAD_MESSAGES = select(Message.id).where(
    policy.can_see_message(),
    Message.sequence_number > Participant.last_read_sequence_number,
    Message.sender_id == Participant.peer_id,
    ~is_blocked_between(Participant.user_id, Participant.peer_id),
)
UNREAD_COUNT = (
    select(func.count())
    .select_from(UNREAD_MESSAGES.correlate(Participant).limit(MAX_UNREAD_COUNT).subquery())
    .scalar_subquery()
)
LAST_MESSAGE_ID = (
    select(Message.id)
    .where(policy.can_see_message())
    .order_by(Message.sequence_number.desc())
    .limit(1)
    .correlate(Participant)
    .scalar_subquery()
)
PEER_READ_SEQUENCE_NUMBER = (
    select(PeerParticipant.last_read_sequence_number)
    .where(
        PeerParticipant.conversation_id == Conversation.id,
        PeerParticipant.user_id == Peer.id,
        policy.can_see_chat_activity(VIEWER_ID, Peer),
    )
    .correlate(Conversation, Peer)
    .scalar_subquery()
)
ACCEPTS_REPLY = (
    select(policy.can_message_user(Participant.peer_id))
    .where(User.id == VIEWER_ID)
    .correlate(Participant)
    .scalar_subquery()
)
# PostgreSQL evaluates these subqueries after the sort and the limit, so only for the page's rows.
SELECT_CONVERSATIONS = (
    select(
        Conversation.id,
        Conversation.member_ids,
        Conversation.last_message_at,
        Participant.peer_id,
        Participant.is_muted,
        LAST_MESSAGE_ID.label("last_message_id"),
        UNREAD_COUNT.label("unread_count"),
        PEER_READ_SEQUENCE_NUMBER.label("peer_read_sequence_number"),
        ACCEPTS_REPLY.label("accepts_reply"),
        (Peer.status == UserStatus.DELETED).label("is_peer_deleted"),
        policy.get_send_refusal(VIEWER_ID, Peer).label("send_refusal"),
        case((can_see_user(VIEWER_ID, Peer), get_visible_activity(VIEWER_ID, Peer))).label(
            "peer_activity"
        ),
    )
    .select_from(Participant)
    .join(Conversation, Conversation.id == Participant.conversation_id)
    .join(Peer, Peer.id == Participant.peer_id)
    .where(Participant.user_id == VIEWER_ID)
)
SELECT_CONVERSATION = SELECT_CONVERSATIONS.where(Conversation.id == bindparam("conversation_id"))
SELECT_PAGE = (
    SELECT_CONVERSATIONS.where(
        policy.is_listed_conversation(),
        tuple_(Conversation.last_message_at, Conversation.id)
        < tuple_(
            bindparam("cursor_time", type_=DateTime(timezone=True)),
            bindparam("cursor_id", type_=Uuid),
        ),
    )
    .order_by(Conversation.last_message_at.desc(), Conversation.id.desc())
    .limit(bindparam("row_limit"))
)
SELECT_MATCHING_PAGE = SELECT_PAGE.where(
    can_see_user(VIEWER_ID, Peer),
    contains_normalized_text(Peer.normalized_name, bindparam("query", type_=Text)),
)
COUNT_UNREAD_MESSAGES = select(func.coalesce(func.sum(UNREAD_COUNT), 0)).where(
    Participant.user_id == VIEWER_ID, ~Participant.is_muted
)


def build_conversations(
    session: Session, viewer_id: UUID, rows: Sequence[Row[*tuple[Any, ...]]]
) -> list[ChatConversation]:
    peers = load_user_summaries(session, viewer_id, (row.peer_id for row in rows))
    messages = load_messages(session, [row.last_message_id for row in rows if row.last_message_id])
    return [
        ChatConversation.model_validate(
            row._asdict()
            | {"peer": peers.get(row.peer_id), "last_message": messages.get(row.last_message_id)}
        )
        for row in rows
    ]


def list_conversations(
    session: Session, *, viewer_id: UUID, query: str, page: PageRequest
) -> Page[ChatConversation]:
    cursor_time, cursor_id = (
        TIME_CURSOR.decode_cursor(page.cursor) if page.cursor else FIRST_PAGE_KEY
    )
    parameters = {
        "viewer_id": viewer_id,
        "query": query,
        "cursor_time": cursor_time,
        "cursor_id": cursor_id,
        "row_limit": page.limit + 1,
    }
    rows, next_cursor = TIME_CURSOR.split_page(
        session.execute(SELECT_MATCHING_PAGE if query else SELECT_PAGE, parameters).all(),
        page.limit,
        lambda row: (row.last_message_at, row.id),
    )
    return Page(items=build_conversations(session, viewer_id, rows), next_cursor=next_cursor)


def get_conversation(session: Session, viewer_id: UUID, conversation_id: UUID) -> ChatConversation:
    parameters = {"viewer_id": viewer_id, "conversation_id": conversation_id}
    rows = session.execute(SELECT_CONVERSATION, parameters).all()
    if not rows:
        raise NotFoundError("Conversation")
    return build_conversations(session, viewer_id, rows)[0]


def count_unread_messages(session: Session, viewer_id: UUID) -> int:
    return int(session.execute(COUNT_UNREAD_MESSAGES, {"viewer_id": viewer_id}).scalar_one())


def open_conversation(session: Session, viewer_id: UUID, peer_id: UUID) -> UUID:
    """Return the pair's conversation, creating it if needed. It is unlisted while it is empty."""
    if peer_id == viewer_id:
        raise InvalidInputError("invalid_request", "userId must differ from the signed-in user.")
    get_visible_user(session, viewer_id, peer_id)
    member_ids = sorted([viewer_id, peer_id])
    conversation_id = session.scalar(
        insert(Conversation)
        .values(member_ids=member_ids)
        .on_conflict_do_nothing()
        .returning(Conversation.id)
    )
    if conversation_id is None:
        return session.scalars(
            select(Conversation.id).where(Conversation.member_ids == member_ids)
        ).one()
    session.add_all(
        Participant(conversation_id=conversation_id, user_id=user_id, peer_id=other_id)
        for user_id, other_id in ((viewer_id, peer_id), (peer_id, viewer_id))
    )
    session.flush()
    return conversation_id


def set_conversation_muted(
    session: Session, viewer_id: UUID, conversation_id: UUID, *, is_muted: bool
) -> None:
    get_participant(session, viewer_id, conversation_id).is_muted = is_muted
    session.flush()
    publish_conversation_change(session, conversation_id, [viewer_id])


def clear_conversation(session: Session, viewer_id: UUID, conversation_id: UUID) -> None:
    """Delete the messages so far for the viewer only. A new message lists the thread again."""
    participant = get_participant(session, viewer_id, conversation_id)
    conversation = session.get_one(Conversation, conversation_id)
    participant.cleared_sequence_number = conversation.last_sequence_number
    delete_notifications(session, target_id=conversation_id, recipient_id=viewer_id)
    publish_conversation_change(session, conversation_id, [viewer_id])

"""Storing a message. In an answered thread, text that notifies nobody takes five statements."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, exists, func, insert, or_, select, update
from sqlalchemy.orm import Session

from clasp.chat import policy
from clasp.chat.messages import SELECT_MESSAGES, build_message
from clasp.chat.models import Conversation, Message, MessageKind, Participant
from clasp.chat.schemas import ChatMessage, MessageCreation, MessageReference, ServerEvent
from clasp.clock import CURRENT_TIME, get_current_time
from clasp.errors import ForbiddenError, NotFoundError
from clasp.media.models import Media, MediaKind
from clasp.media.objects import select_media_json
from clasp.media.service import attach_media
from clasp.notifications.models import Notification, NotificationKind
from clasp.notifications.service import create_notifications
from clasp.rate_limits.service import RateLimit, consume_rate_limit
from clasp.realtime.publisher import publish_event
from clasp.users.models import User
from clasp.visibility import VIEWER_ID
from clasp.visibility.relationships import are_friends

FIRST_MESSAGE_LIMIT = RateLimit("first_message", max_count=50, window=timedelta(hours=1))
UNANSWERED_MESSAGE_LIMIT = RateLimit("unanswered_message", max_count=200, window=timedelta(hours=1))
# Messages within this time of an unread notification do not notify again.
NOTIFICATION_INTERVAL = timedelta(minutes=1)
# Only the server learns whether a GIF or WebP file is animated.
MEDIA_KINDS = {
    MessageKind.IMAGE: [MediaKind.IMAGE, MediaKind.ANIMATION],
    MessageKind.VIDEO: [MediaKind.VIDEO],
    MessageKind.GIF: [MediaKind.ANIMATION, MediaKind.IMAGE],
    MessageKind.VOICE: [MediaKind.AUDIO],
}

HAS_RECENT_NOTIFICATION = exists().where(
    Notification.target_id == Conversation.id,
    Notification.recipient_id == Participant.user_id,
    Notification.read_at.is_(None),
    CURRENT_TIME - Notification.created_at < NOTIFICATION_INTERVAL,
)
IS_NOTIFICATION_SUPPRESSED = or_(
    Participant.is_muted,
    func.coalesce(Participant.focused_until > CURRENT_TIME, False),
    HAS_RECENT_NOTIFICATION,
)
HAS_RECIPIENT_WRITTEN = exists().where(
    Message.conversation_id == Conversation.id, Message.sender_id == User.id
)
# Participant and User are the recipient's. The row lock serialises a conversation's messages.
LOCK_CONVERSATION = (
    select(
        Conversation.last_sequence_number,
        User.id.label("recipient_id"),
        policy.get_send_refusal(VIEWER_ID).label("refusal"),
        (~are_friends(VIEWER_ID, User.id) & ~HAS_RECIPIENT_WRITTEN).label("is_unsolicited"),
        IS_NOTIFICATION_SUPPRESSED.label("is_notification_suppressed"),
    )
    .join(Participant, Participant.conversation_id == Conversation.id)
    .join(User, User.id == Participant.user_id)
    .where(Conversation.id == bindparam("conversation_id"), Participant.peer_id == VIEWER_ID)
    .with_for_update(of=Conversation, key_share=True)
)
SELECT_DUPLICATE = SELECT_MESSAGES.where(
    Message.sender_id == VIEWER_ID,
    Message.conversation_id == bindparam("conversation_id"),
    Message.client_id == bindparam("client_id"),
)
# Executed on the connection, because an ORM flush costs more than the two statements themselves.
UPDATE_CONVERSATION = update(Conversation).where(Conversation.id == bindparam("conversation_id"))
INSERT_MESSAGE = insert(Message).returning(
    *Message.__table__.columns, select_media_json(bindparam("attached_key")).label("media")
)


def claim_media(session: Session, sender_id: UUID, creation: MessageCreation) -> Media | None:
    if creation.media_key is None:
        return None
    [media] = attach_media(
        session, uploader_id=sender_id, keys=[creation.media_key], kinds=MEDIA_KINDS[creation.kind]
    )
    media.is_served = not creation.disappearing
    session.flush()
    return media


def append_message(
    session: Session, sender_id: UUID, creation: MessageCreation, sequence_number: int
) -> ChatMessage:
    """The caller holds the lock on the conversation."""
    media = claim_media(session, sender_id, creation)
    created_at = get_current_time()
    connection = session.connection()
    connection.execute(
        UPDATE_CONVERSATION,
        {
            "conversation_id": creation.conversation_id,
            "last_sequence_number": sequence_number,
            "last_message_at": created_at,
        },
    )
    result = connection.execute(
        INSERT_MESSAGE,
        {
            "conversation_id": creation.conversation_id,
            "sender_id": sender_id,
            "client_id": creation.client_id,
            "sequence_number": sequence_number,
            "kind": creation.kind,
            "body": creation.body or None,
            "media_key": creation.media_key,
            "attached_key": creation.media_key,
            "media_sha256": media.sha256 if media else None,
            "disappearing": creation.disappearing,
            "created_at": created_at,
        },
    )
    return build_message(session, result.one())


def notify_recipient(session: Session, message: ChatMessage, recipient_id: UUID) -> None:
    create_notifications(
        session,
        recipient_ids=[recipient_id],
        kind=NotificationKind.MESSAGE,
        target_id=message.conversation_id,
        actor_id=message.sender_id,
    )


def send_message(session: Session, sender_id: UUID, creation: MessageCreation) -> ChatMessage:
    """Store the message, or return the one that `creation.client_id` already stored."""
    parameters = {
        "viewer_id": sender_id,
        "conversation_id": creation.conversation_id,
        "client_id": creation.client_id,
    }
    context = session.execute(LOCK_CONVERSATION, parameters).first()
    if context is None:
        raise NotFoundError("Conversation")
    # Before the policy: a stored message stays sent even if the recipient has blocked since.
    if duplicate := session.execute(SELECT_DUPLICATE, parameters).first():
        return build_message(session, duplicate)
    if context.refusal is not None:
        raise ForbiddenError(context.refusal, policy.REFUSAL_MESSAGES[context.refusal])
    if context.is_unsolicited:
        is_first = context.last_sequence_number == 0
        limit = FIRST_MESSAGE_LIMIT if is_first else UNANSWERED_MESSAGE_LIMIT
        consume_rate_limit(session, limit, sender_id)

    message = append_message(session, sender_id, creation, context.last_sequence_number + 1)
    reference = MessageReference(conversation_id=message.conversation_id, message_id=message.id)
    publish_event(session, ServerEvent.MESSAGE_NEW, [sender_id, context.recipient_id], reference)
    if not context.is_notification_suppressed:
        notify_recipient(session, message, context.recipient_id)
    return message

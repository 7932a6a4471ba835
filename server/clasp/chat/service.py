"""Chat operations for other domains: blocking, moderation and account deletion."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from clasp.chat.models import Conversation, Message, MessageState, Participant
from clasp.chat.schemas import ConversationReference, ServerEvent
from clasp.clock import get_current_time
from clasp.media.service import delete_media, set_media_served
from clasp.notifications.service import delete_notifications
from clasp.realtime.publisher import publish_event
from clasp.users.models import User, UserStatus


def publish_conversation_change(
    session: Session, conversation_id: UUID, user_ids: Sequence[UUID]
) -> None:
    """Make the users' apps fetch the conversation and its messages again."""
    reference = ConversationReference(conversation_id=conversation_id)
    publish_event(session, ServerEvent.CONVERSATION_CHANGED, user_ids, reference)


def refresh_conversation_between(session: Session, first_id: UUID, second_id: UUID) -> None:
    """Call after a block or an unblock, so that an open thread changes at once."""
    conversation = session.scalar(
        select(Conversation).where(Conversation.member_ids == sorted([first_id, second_id]))
    )
    if conversation is not None and conversation.last_message_at is not None:
        publish_conversation_change(session, conversation.id, conversation.member_ids)


def refresh_focused_conversations(session: Session, peer_id: UUID) -> None:
    """Call after the status of `peer_id` changes, so that threads on screen change at once."""
    participants = session.scalars(
        select(Participant).where(
            Participant.peer_id == peer_id, Participant.focused_until > get_current_time()
        )
    ).all()
    for participant in participants:
        publish_conversation_change(session, participant.conversation_id, [participant.user_id])


def set_message_removed(session: Session, message_id: UUID, *, is_removed: bool) -> None:
    """Apply or reverse a moderator's removal. Removed disappearing media does not come back."""
    message = session.get(Message, message_id, with_for_update=True)
    if message is None:
        return
    restored_state = MessageState.EXPIRED if message.disappearing else MessageState.SENT
    message.state = MessageState.REMOVED if is_removed else restored_state
    media_keys = [message.media_key] if message.media_key else []
    if message.disappearing:
        delete_media(session, media_keys)
    else:
        set_media_served(session, media_keys, is_served=not is_removed)
    conversation = session.get_one(Conversation, message.conversation_id)
    publish_conversation_change(session, conversation.id, conversation.member_ids)


def list_preceding_messages(session: Session, message: Message, count: int) -> list[Message]:
    """Return up to `count` messages before `message`, oldest first, as context for a report."""
    messages = session.scalars(
        select(Message)
        .where(
            Message.conversation_id == message.conversation_id,
            Message.sequence_number < message.sequence_number,
        )
        .order_by(Message.sequence_number.desc())
        .limit(count)
    )
    return list(reversed(messages.all()))


def delete_abandoned_conversations(session: Session, deleted_user_id: UUID) -> None:
    """Delete the user's conversations that no remaining member can read."""
    conversation_ids = session.scalars(
        select(Conversation.id)
        .join(Participant, Participant.conversation_id == Conversation.id)
        .join(User, User.id == Participant.user_id)
        .where(
            Participant.peer_id == deleted_user_id,
            (User.status == UserStatus.DELETED)
            | (Participant.cleared_sequence_number == Conversation.last_sequence_number),
        )
    ).all()
    media_keys = session.scalars(
        select(Message.media_key).where(Message.conversation_id.in_(conversation_ids))
    )
    delete_media(session, [key for key in media_keys if key is not None])
    for conversation_id in conversation_ids:
        delete_notifications(session, target_id=conversation_id)
    session.execute(delete(Conversation).where(Conversation.id.in_(conversation_ids)))

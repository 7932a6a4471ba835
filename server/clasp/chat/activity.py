"""Read markers, typing and the focus lease."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, aliased

from clasp.chat import policy
from clasp.chat.messages import get_participant
from clasp.chat.models import Conversation, Participant
from clasp.chat.schemas import ConversationReference, ReadReceipt, ServerEvent
from clasp.clock import get_current_time
from clasp.errors import NotFoundError
from clasp.notifications.service import delete_notifications
from clasp.realtime.publisher import publish_event
from clasp.users.models import User
from clasp.visibility import VIEWER_ID

# Twice the interval at which the app renews it.
FOCUS_LEASE = timedelta(seconds=40)

Peer = aliased(User)

SELECT_ACTIVITY_CONTEXT = (
    select(
        Participant,
        Conversation.last_sequence_number,
        policy.can_see_chat_activity(Participant.peer_id).label("is_activity_shared"),
        policy.can_message_user(VIEWER_ID, Peer).label("can_message"),
    )
    .join(Conversation, Conversation.id == Participant.conversation_id)
    .join(User, User.id == Participant.user_id)
    .join(Peer, Peer.id == Participant.peer_id)
    .where(
        Participant.conversation_id == bindparam("conversation_id"),
        Participant.user_id == VIEWER_ID,
    )
)
# The lock keeps two devices from moving the marker backwards.
LOCK_ACTIVITY_CONTEXT = SELECT_ACTIVITY_CONTEXT.with_for_update(of=Participant, key_share=True)


def mark_conversation_read(
    session: Session, viewer_id: UUID, conversation_id: UUID, sequence_number: int
) -> None:
    parameters = {"viewer_id": viewer_id, "conversation_id": conversation_id}
    context = session.execute(LOCK_ACTIVITY_CONTEXT, parameters).first()
    if context is None:
        raise NotFoundError("Conversation")
    participant: Participant = context.Participant
    read_sequence_number = min(sequence_number, context.last_sequence_number)
    if read_sequence_number <= participant.last_read_sequence_number:
        return
    participant.last_read_sequence_number = read_sequence_number
    delete_notifications(session, target_id=conversation_id, recipient_id=viewer_id)
    receipt = ReadReceipt(
        conversation_id=conversation_id, user_id=viewer_id, sequence_number=read_sequence_number
    )
    user_ids = [viewer_id, participant.peer_id] if context.is_activity_shared else [viewer_id]
    publish_event(session, ServerEvent.CONVERSATION_READ, user_ids, receipt)


def publish_typing(session: Session, viewer_id: UUID, conversation_id: UUID) -> None:
    """Publish nothing before the first message, which would reveal an opened, unsent chat."""
    parameters = {"viewer_id": viewer_id, "conversation_id": conversation_id}
    context = session.execute(SELECT_ACTIVITY_CONTEXT, parameters).first()
    if context is None:
        raise NotFoundError("Conversation")
    if context.is_activity_shared and context.can_message and context.last_sequence_number > 0:
        reference = ConversationReference(conversation_id=conversation_id)
        peer_ids = [context.Participant.peer_id]
        publish_event(session, ServerEvent.CONVERSATION_TYPING, peer_ids, reference)


def set_conversation_focused(
    session: Session, viewer_id: UUID, conversation_id: UUID, *, is_focused: bool
) -> None:
    participant = get_participant(session, viewer_id, conversation_id)
    participant.focused_until = get_current_time() + FOCUS_LEASE if is_focused else None

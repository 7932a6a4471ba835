"""Who may write to whom, and who may see a conversation or a message."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, and_, case, exists, or_, select
from sqlalchemy.orm import aliased

from clasp.chat.models import Conversation, Message, MessageState, Participant
from clasp.database import inline_constant
from clasp.users.models import PHOTO_VERIFIED_RANK, MessagePolicy, ProfileField, User
from clasp.visibility import IdExpression
from clasp.visibility.relationships import are_friends, has_blocked
from clasp.visibility.users import can_see_field, can_see_user


class SendRefusal(StrEnum):
    """Why a message is refused. The values are error codes."""

    MEMBER_UNAVAILABLE = "member_unavailable"
    FRIENDS_ONLY = "messages_friends_only"
    VERIFIED_ONLY = "messages_verified_only"
    DISABLED = "messages_disabled"


REFUSAL_MESSAGES = {
    SendRefusal.MEMBER_UNAVAILABLE: "This member is unavailable.",
    SendRefusal.FRIENDS_ONLY: "This member only accepts messages from friends.",
    SendRefusal.VERIFIED_ONLY: "This member only accepts messages from verified members.",
    SendRefusal.DISABLED: "This member does not accept messages.",
}


def has_policy(user: type[User], policy: MessagePolicy) -> ColumnElement[bool]:
    return user.message_policy == inline_constant(policy)


def is_verified(user_id: IdExpression) -> ColumnElement[bool]:
    user = aliased(User)
    return (
        exists()
        .where(user.id == user_id, user.earned_rank >= PHOTO_VERIFIED_RANK)
        .correlate_except(user)
    )


def can_message_user(sender_id: IdExpression, recipient: type[User] = User) -> ColumnElement[bool]:
    return and_(
        recipient.id != sender_id,
        can_see_user(sender_id, recipient),
        or_(
            has_policy(recipient, MessagePolicy.EVERYONE),
            has_policy(recipient, MessagePolicy.FRIENDS) & are_friends(sender_id, recipient.id),
            has_policy(recipient, MessagePolicy.VERIFIED) & is_verified(sender_id),
        ),
    )


def get_send_refusal(sender_id: IdExpression, recipient: type[User] = User) -> ColumnElement[str]:
    """The SendRefusal value for a message to `recipient`, or NULL if the message is allowed."""
    return case(
        (can_message_user(sender_id, recipient), None),
        (~can_see_user(sender_id, recipient), inline_constant(SendRefusal.MEMBER_UNAVAILABLE)),
        (has_policy(recipient, MessagePolicy.FRIENDS), inline_constant(SendRefusal.FRIENDS_ONLY)),
        (has_policy(recipient, MessagePolicy.VERIFIED), inline_constant(SendRefusal.VERIFIED_ONLY)),
        else_=inline_constant(SendRefusal.DISABLED),
    )


def can_see_chat_activity(viewer_id: IdExpression, user: type[User] = User) -> ColumnElement[bool]:
    """Whether the user's read ticks and typing reach the viewer."""
    return can_see_user(viewer_id, user) & can_see_field(viewer_id, ProfileField.LAST_ACTIVE, user)


def is_listed_conversation() -> ColumnElement[bool]:
    """Whether the enclosing Conversation is in the thread list of the enclosing Participant."""
    return and_(
        Conversation.last_sequence_number > Participant.cleared_sequence_number,
        ~has_blocked(Participant.user_id, Participant.peer_id),
    )


def can_see_message(
    participant: type[Participant] = Participant, message: type[Message] = Message
) -> ColumnElement[bool]:
    """A removed message remains, without its content, for its sender only."""
    return and_(
        message.conversation_id == participant.conversation_id,
        message.sequence_number > participant.cleared_sequence_number,
        or_(
            message.state != inline_constant(MessageState.REMOVED),
            message.sender_id == participant.user_id,
        ),
    )


def is_received_message(
    viewer_id: IdExpression, message: type[Message] = Message
) -> ColumnElement[bool]:
    """Whether the viewer may report the message. A block does not change that."""
    participant = aliased(Participant)
    return and_(
        message.sender_id != viewer_id,
        exists()
        .where(participant.user_id == viewer_id, can_see_message(participant, message))
        .correlate_except(participant),
    )


def select_conversation_id(viewer_id: IdExpression, peer_id: IdExpression) -> ScalarSelect[UUID]:
    """The pair's conversation, or NULL unless it holds messages for the viewer."""
    participant, conversation = aliased(Participant), aliased(Conversation)
    return (
        select(conversation.id)
        .where(
            participant.user_id == viewer_id,
            participant.peer_id == peer_id,
            conversation.id == participant.conversation_id,
            conversation.last_sequence_number > participant.cleared_sequence_number,
        )
        .correlate_except(participant, conversation)
        .scalar_subquery()
    )

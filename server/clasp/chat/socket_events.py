"""The chat's socket handlers, and the declarations of its payloads."""

from sqlalchemy.orm import Session

from clasp.chat import activity, schemas
from clasp.chat.messages import load_messages
from clasp.chat.models import MessageState
from clasp.chat.schemas import ServerEvent
from clasp.chat.sending import send_message
from clasp.realtime.events import Acknowledgement, ClientEvent, PayloadLoader
from clasp.realtime.router import declare_client_event, declare_server_event
from clasp.users.models import User


def handle_send(
    session: Session, user: User, creation: schemas.MessageCreation
) -> schemas.MessageAcknowledgement:
    return schemas.MessageAcknowledgement(message=send_message(session, user.id, creation))


def handle_typing(
    session: Session, user: User, reference: schemas.ConversationReference
) -> Acknowledgement:
    activity.publish_typing(session, user.id, reference.conversation_id)
    return Acknowledgement()


def handle_focus(session: Session, user: User, focus: schemas.ConversationFocus) -> Acknowledgement:
    activity.set_conversation_focused(
        session, user.id, focus.conversation_id, is_focused=focus.is_focused
    )
    return Acknowledgement()


def load_new_message(session: Session, payload: object) -> schemas.ChatMessage | None:
    message_id = schemas.MessageReference.model_validate(payload).message_id
    message = load_messages(session, [message_id]).get(message_id)
    return message if message and message.state is not MessageState.REMOVED else None


CLIENT_EVENTS = [
    ClientEvent(
        "message:send", schemas.MessageCreation, handle_send, schemas.MessageAcknowledgement
    ),
    ClientEvent("typing:send", schemas.ConversationReference, handle_typing),
    ClientEvent("conversation:focus", schemas.ConversationFocus, handle_focus),
]
PAYLOAD_LOADERS: dict[str, PayloadLoader] = {ServerEvent.MESSAGE_NEW: load_new_message}

for event in CLIENT_EVENTS:
    declare_client_event(event.name, event.payload_type, event.acknowledgement_type)
declare_server_event(ServerEvent.MESSAGE_NEW, schemas.ChatMessage)
declare_server_event(ServerEvent.MESSAGE_VIEWED, schemas.MessageViewing)
declare_server_event(ServerEvent.MESSAGE_EXPIRED, schemas.MessageReference)
declare_server_event(ServerEvent.CONVERSATION_READ, schemas.ReadReceipt)
declare_server_event(ServerEvent.CONVERSATION_TYPING, schemas.ConversationReference)
declare_server_event(ServerEvent.CONVERSATION_CHANGED, schemas.ConversationReference)

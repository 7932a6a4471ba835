"""Conversations and messages for tests that need no socket."""

from uuid import uuid4

from clasp.chat.schemas import MessageCreation
from clasp.chat.sending import send_message


def open_conversation(member, peer):
    return member.post("/conversations", json={"userId": peer.id}).raise_for_status().json()["id"]


def store_message(sender, conversation_id, **fields):
    """Send as the socket handler would, and return the message as JSON."""
    defaults = {"conversationId": conversation_id, "clientId": uuid4().hex, "kind": "text"}
    creation = MessageCreation.model_validate(defaults | fields)
    with sender.runtime.open_transaction() as session:
        return send_message(session, sender.uuid, creation).model_dump(mode="json")


def store_disappearing_photo(sender, conversation_id):
    media_key = sender.upload_image()
    return store_message(
        sender, conversation_id, kind="image", mediaKey=media_key, disappearing=True
    )


def list_messages(member, conversation_id, **parameters):
    response = member.get(f"/conversations/{conversation_id}/messages", params=parameters)
    return response.raise_for_status().json()["items"]


def list_conversations(member, **parameters):
    return member.get("/conversations", params=parameters).raise_for_status().json()["items"]


def get_unread_count(member):
    return member.get("/conversations/unread-count").json()["count"]


def mark_read(member, message):
    path = f"/conversations/{message['conversationId']}/read"
    member.put(path, json={"sequenceNumber": message["sequenceNumber"]}).raise_for_status()

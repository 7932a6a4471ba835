from collections.abc import Iterator
from typing import Annotated, BinaryIO
from uuid import UUID

from fastapi import APIRouter, Path, Query
from fastapi.responses import StreamingResponse

from clasp.auth.dependencies import Viewer
from clasp.chat import activity, conversations, messages
from clasp.chat.disappearing import claim_disappearing_media
from clasp.chat.schemas import (
    MAX_SEQUENCE_NUMBER,
    ChatConversation,
    ChatMessage,
    ConversationCreation,
    ConversationUpdate,
    ReadMarker,
    SequenceNumber,
    UnreadMessageCount,
)
from clasp.dependencies import RequestSession
from clasp.pagination import Page, Paging
from clasp.schemas import SearchQuery
from clasp.threads import run_in_one_thread

CHUNK_BYTES = 256 * 1024

ConversationId = Annotated[UUID, Path(alias="conversationId")]

router = APIRouter(tags=["chat"])


@router.post("/conversations", status_code=201)
def open_conversation(
    session: RequestSession, viewer: Viewer, creation: ConversationCreation
) -> ChatConversation:
    conversation_id = conversations.open_conversation(session, viewer.id, creation.user_id)
    return conversations.get_conversation(session, viewer.id, conversation_id)


@router.get("/conversations")
@run_in_one_thread
def list_conversations(
    session: RequestSession, viewer: Viewer, page: Paging, query: SearchQuery = ""
) -> Page[ChatConversation]:
    return conversations.list_conversations(
        session, viewer_id=viewer.id, query=query.strip(), page=page
    )


@router.get("/conversations/unread-count")
def count_unread_messages(session: RequestSession, viewer: Viewer) -> UnreadMessageCount:
    """Count the unread messages of the conversations that are not muted."""
    return UnreadMessageCount(count=conversations.count_unread_messages(session, viewer.id))


@router.get("/conversations/{conversationId}")
def get_conversation(
    session: RequestSession, viewer: Viewer, conversation_id: ConversationId
) -> ChatConversation:
    return conversations.get_conversation(session, viewer.id, conversation_id)


@router.patch("/conversations/{conversationId}")
def update_conversation(
    session: RequestSession,
    viewer: Viewer,
    conversation_id: ConversationId,
    update: ConversationUpdate,
) -> ChatConversation:
    conversations.set_conversation_muted(
        session, viewer.id, conversation_id, is_muted=update.is_muted
    )
    return conversations.get_conversation(session, viewer.id, conversation_id)


@router.delete("/conversations/{conversationId}", status_code=204)
def clear_conversation(
    session: RequestSession, viewer: Viewer, conversation_id: ConversationId
) -> None:
    """Delete the conversation's messages for the signed-in member only."""
    conversations.clear_conversation(session, viewer.id, conversation_id)


@router.put("/conversations/{conversationId}/read", status_code=204)
def mark_conversation_read(
    session: RequestSession, viewer: Viewer, conversation_id: ConversationId, marker: ReadMarker
) -> None:
    activity.mark_conversation_read(session, viewer.id, conversation_id, marker.sequence_number)


@router.get("/conversations/{conversationId}/messages")
@run_in_one_thread
def list_messages(
    session: RequestSession,
    viewer: Viewer,
    conversation_id: ConversationId,
    page: Paging,
    since: Annotated[SequenceNumber | None, Query()] = None,
    before: Annotated[SequenceNumber, Query()] = MAX_SEQUENCE_NUMBER,
) -> Page[ChatMessage]:
    """List oldest first from after the sequence number `since`, or else newest first."""
    return messages.list_messages(
        session,
        viewer_id=viewer.id,
        conversation_id=conversation_id,
        since=since,
        before=before,
        page=page,
    )


def read_chunks(file: BinaryIO) -> Iterator[bytes]:
    with file:
        while chunk := file.read(CHUNK_BYTES):
            yield chunk


@router.post(
    "/messages/{messageId}/view",
    response_class=StreamingResponse,
    responses={200: {"content": {"image/webp": {}, "video/mp4": {}}}},
)
def view_disappearing_media(
    session: RequestSession, viewer: Viewer, message_id: Annotated[UUID, Path(alias="messageId")]
) -> StreamingResponse:
    """Return the media to its recipient once, and 410 afterwards."""
    media = claim_disappearing_media(session, viewer.id, message_id)
    return StreamingResponse(read_chunks(media.file), media_type=media.content_type)

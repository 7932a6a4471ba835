from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from clasp.chat.models import MessageKind, MessageState
from clasp.chat.policy import SendRefusal
from clasp.media.schemas import MediaObject
from clasp.realtime.events import Acknowledgement
from clasp.reports.models import ReportReason
from clasp.schemas import ApiModel, ClientId, Omittable, limit_text_length
from clasp.users.schemas import UserSummary
from clasp.visibility.fields import ActivityStatus

MAX_BODY_LENGTH = 2000
MAX_SEQUENCE_NUMBER = 2**31 - 1

SequenceNumber = Annotated[int, Field(ge=0, le=MAX_SEQUENCE_NUMBER)]


class ServerEvent(StrEnum):
    MESSAGE_NEW = "message:new"
    MESSAGE_VIEWED = "message:viewed"
    MESSAGE_EXPIRED = "message:expired"
    CONVERSATION_READ = "conversation:read"
    CONVERSATION_TYPING = "conversation:typing"
    CONVERSATION_CHANGED = "conversation:changed"


class MessageCreation(ApiModel):
    conversation_id: UUID
    client_id: ClientId
    kind: MessageKind
    body: Annotated[str, limit_text_length(MAX_BODY_LENGTH)] | None = None
    media_key: UUID | None = None
    disappearing: bool = False

    @model_validator(mode="after")
    def check_content(self) -> Self:
        if self.kind is MessageKind.TEXT and (not self.body or self.media_key):
            raise ValueError("kind text requires body and excludes mediaKey")
        if self.kind is not MessageKind.TEXT and self.media_key is None:
            raise ValueError(f"kind {self.kind} requires mediaKey")
        if self.disappearing and self.kind not in (MessageKind.IMAGE, MessageKind.VIDEO):
            raise ValueError("disappearing requires kind image or video")
        return self


class ChatMessage(ApiModel):
    """Disappearing media has neither `media_key` nor `media`. A removed message has no content."""

    id: UUID
    conversation_id: UUID
    sender_id: UUID
    client_id: str
    sequence_number: int
    kind: MessageKind
    body: str | None
    media_key: UUID | None
    media: MediaObject | None
    disappearing: bool
    viewed_at: datetime | None
    created_at: datetime
    state: MessageState
    removal_reason: Omittable[ReportReason] = None


class ChatConversation(ApiModel):
    """A conversation as one member sees it. `peer` is absent if blocked, suspended or deleted."""

    id: UUID
    member_ids: list[UUID]
    last_message_at: datetime | None
    last_message: ChatMessage | None
    peer_id: UUID
    peer: Omittable[UserSummary] = None
    is_peer_deleted: bool
    peer_activity: Omittable[ActivityStatus] = None
    peer_read_sequence_number: Omittable[int] = None
    unread_count: int
    is_muted: bool
    send_refusal: SendRefusal | None
    # False when the viewer's own message policy would refuse the peer's reply.
    accepts_reply: bool


class MessageAcknowledgement(Acknowledgement):
    message: Omittable[ChatMessage] = None


class ConversationReference(ApiModel):
    conversation_id: UUID


class MessageReference(ConversationReference):
    message_id: UUID


class MessageViewing(MessageReference):
    viewed_at: datetime


class ConversationFocus(ConversationReference):
    is_focused: bool


class ReadMarker(ApiModel):
    sequence_number: SequenceNumber


class ReadReceipt(ConversationReference):
    user_id: UUID
    sequence_number: int


class ConversationCreation(ApiModel):
    user_id: UUID


class ConversationUpdate(ApiModel):
    is_muted: bool


class UnreadMessageCount(ApiModel):
    count: int

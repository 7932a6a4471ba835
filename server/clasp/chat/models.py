from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from clasp.database import Base, CreationTime, UserReference, UuidPrimaryKey


class MessageKind(StrEnum):
    TEXT = "text"
    IMAGE = "image"
    VIDEO = "video"
    GIF = "gif"
    VOICE = "voice"


class MessageState(StrEnum):
    SENT = "sent"
    EXPIRED = "expired"
    REMOVED = "removed"


class Conversation(Base):
    __tablename__ = "conversations"
    __table_args__ = (
        CheckConstraint(
            "cardinality(member_ids) = 2 AND member_ids[1] < member_ids[2]", name="ordered_pair"
        ),
    )

    id: Mapped[UuidPrimaryKey]
    member_ids: Mapped[list[UUID]] = mapped_column(unique=True)
    last_sequence_number: Mapped[int] = mapped_column(default=0)
    last_message_at: Mapped[datetime | None]


class Participant(Base):
    """One member's side of a conversation."""

    __tablename__ = "conversation_participants"
    __table_args__ = (UniqueConstraint("user_id", "peer_id"),)

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    peer_id: Mapped[UserReference] = mapped_column(index=True)
    last_read_sequence_number: Mapped[int] = mapped_column(default=0)
    # The member has deleted the messages up to this one for themselves.
    cleared_sequence_number: Mapped[int] = mapped_column(default=0)
    is_muted: Mapped[bool] = mapped_column(default=False)
    # A lease that the app renews while the thread is on screen; it suppresses notifications.
    focused_until: Mapped[datetime | None]


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence_number"),
        UniqueConstraint("sender_id", "conversation_id", "client_id"),
        CheckConstraint("NOT disappearing OR kind IN ('image', 'video')", name="disappearing_kind"),
        Index(None, "media_key", postgresql_where=text("media_key IS NOT NULL")),
        Index(None, "created_at", postgresql_where=text("disappearing AND state = 'sent'")),
    )

    id: Mapped[UuidPrimaryKey]
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    # No cascade: a received message outlives its sender, whose row stays as a tombstone.
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[str]
    # Counts from 1 within the conversation, in commit order.
    sequence_number: Mapped[int]
    kind: Mapped[MessageKind]
    body: Mapped[str | None]
    media_key: Mapped[UUID | None] = mapped_column(ForeignKey("media.key", ondelete="SET NULL"))
    # Outlives disappearing media, to authenticate the copy that a report uploads.
    media_sha256: Mapped[str | None]
    disappearing: Mapped[bool] = mapped_column(default=False)
    viewed_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
    state: Mapped[MessageState] = mapped_column(default=MessageState.SENT)

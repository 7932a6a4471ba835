from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from clasp.database import Base, CreationTime, UserReference, UuidPrimaryKey


class NotificationKind(StrEnum):
    """The comment above each group names what `Notification.target_id` refers to."""

    # The actor.
    FRIEND_REQUEST = "friend_request"
    FRIEND_ACCEPTED = "friend_accepted"
    NEW_FOLLOWER = "new_follower"
    VOUCH_RECEIVED = "vouch_received"
    # A conversation.
    MESSAGE = "message"
    # A post.
    POST_LIKED = "post_liked"
    POST_COMMENTED = "post_commented"
    EVENT_POST = "event_post"
    # An event.
    EVENT_CHANGED = "event_changed"
    EVENT_CANCELLED = "event_cancelled"
    EVENT_REMINDER = "event_reminder"
    WAITLIST_PROMOTED = "waitlist_promoted"
    # A club.
    CLUB_JOIN_REQUESTED = "club_join_requested"
    CLUB_JOIN_APPROVED = "club_join_approved"
    CLUB_ROLE_CHANGED = "club_role_changed"
    # A venue.
    VENUE_LISTED = "venue_listed"
    # The recipient.
    VERIFICATION_APPROVED = "verification_approved"
    VERIFICATION_REJECTED = "verification_rejected"
    # A moderation action concerning the recipient.
    MODERATION_NOTICE = "moderation_notice"
    APPEAL_DECIDED = "appeal_decided"
    # A report by the recipient.
    REPORT_ACTIONED = "report_actioned"
    REPORT_DISMISSED = "report_dismissed"


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "recipient_id", "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    recipient_id: Mapped[UserReference]
    kind: Mapped[NotificationKind]
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    target_id: Mapped[UUID] = mapped_column(index=True)
    # The name of the event, club or venue at the time of the notification.
    subject: Mapped[str] = mapped_column(default="")
    created_at: Mapped[CreationTime]
    read_at: Mapped[datetime | None]

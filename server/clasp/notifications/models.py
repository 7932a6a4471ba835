from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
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


class NotificationCategory(StrEnum):
    """The groups of kinds that a member can mute. Account notices belong to none."""

    MESSAGES = "messages"
    FRIENDS = "friends"
    POSTS = "posts"
    EVENTS = "events"
    CLUBS = "clubs"


KIND_CATEGORIES = {
    NotificationKind.MESSAGE: NotificationCategory.MESSAGES,
    NotificationKind.FRIEND_REQUEST: NotificationCategory.FRIENDS,
    NotificationKind.FRIEND_ACCEPTED: NotificationCategory.FRIENDS,
    NotificationKind.NEW_FOLLOWER: NotificationCategory.FRIENDS,
    NotificationKind.VOUCH_RECEIVED: NotificationCategory.FRIENDS,
    NotificationKind.POST_LIKED: NotificationCategory.POSTS,
    NotificationKind.POST_COMMENTED: NotificationCategory.POSTS,
    NotificationKind.EVENT_POST: NotificationCategory.EVENTS,
    NotificationKind.EVENT_CHANGED: NotificationCategory.EVENTS,
    NotificationKind.EVENT_CANCELLED: NotificationCategory.EVENTS,
    NotificationKind.EVENT_REMINDER: NotificationCategory.EVENTS,
    NotificationKind.WAITLIST_PROMOTED: NotificationCategory.EVENTS,
    NotificationKind.CLUB_JOIN_REQUESTED: NotificationCategory.CLUBS,
    NotificationKind.CLUB_JOIN_APPROVED: NotificationCategory.CLUBS,
    NotificationKind.CLUB_ROLE_CHANGED: NotificationCategory.CLUBS,
    NotificationKind.VENUE_LISTED: NotificationCategory.CLUBS,
}

IS_MESSAGE = text("kind = 'message'")


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "recipient_id", "created_at", "id"),
        Index(None, "recipient_id", postgresql_where=text("read_at IS NULL")),
        Index(None, "created_at", postgresql_where=text("is_push_pending")),
        # A conversation has one notification, which each new message renews.
        Index(None, "recipient_id", "target_id", unique=True, postgresql_where=IS_MESSAGE),
    )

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
    is_push_pending: Mapped[bool] = mapped_column(default=False)


class NotificationPreferences(Base):
    """A member without a row has discreet text and nothing muted."""

    __tablename__ = "notification_preferences"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    shows_previews: Mapped[bool]
    muted_categories: Mapped[list[str]]


class PushDevice(Base):
    """Deleted with its auth session, so a signed-out device receives nothing."""

    __tablename__ = "push_devices"

    token: Mapped[str] = mapped_column(primary_key=True)
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), unique=True
    )
    user_id: Mapped[UserReference] = mapped_column(index=True)

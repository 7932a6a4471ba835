from datetime import date, datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, UniqueConstraint, func, text
from sqlalchemy.orm import Mapped, mapped_column

from clasp.database import Base, CreationTime, UserReference, UuidPrimaryKey
from clasp.notifications.models import NotificationKind

# Lets a query for running events put a lower bound on the indexed start_at.
MAX_EVENT_DURATION = timedelta(days=31)


class EventType(StrEnum):
    PARTY = "party"
    SOCIAL = "social"
    WORKSHOP = "workshop"
    FESTIVAL = "festival"


class EventState(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    CANCELLED = "cancelled"
    REMOVED = "removed"


class RsvpStatus(StrEnum):
    GOING = "going"
    INTERESTED = "interested"
    NOT = "not"
    WAITLISTED = "waitlisted"


class Event(Base):
    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint("start_at < end_at", name="positive_duration"),
        CheckConstraint("club_id IS NOT NULL OR NOT is_club_only", name="club_only_has_club"),
        # end_at lets a scan for upcoming events skip the finished ones without reading their rows.
        Index(None, "start_at", "id", "end_at"),
        UniqueConstraint("organiser_id", "client_id"),
    )

    id: Mapped[UuidPrimaryKey]
    organiser_id: Mapped[UserReference]
    client_id: Mapped[str | None]
    club_id: Mapped[UUID | None] = mapped_column(ForeignKey("clubs.id"), index=True)
    is_club_only: Mapped[bool] = mapped_column(default=False)
    type: Mapped[EventType]
    title: Mapped[str]
    normalized_title: Mapped[str] = mapped_column(
        Computed("normalize_text(title)", persisted=True), deferred=True
    )
    description: Mapped[str] = mapped_column(default="")
    dress_code: Mapped[str] = mapped_column(default="")
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    time_zone: Mapped[str]
    # The days that the event covers in its own time zone; an end at midnight adds no day.
    first_date: Mapped[date] = mapped_column(
        Computed("timezone(time_zone, start_at)::date", persisted=True)
    )
    last_date: Mapped[date] = mapped_column(
        Computed("(timezone(time_zone, end_at) - interval '1 microsecond')::date", persisted=True)
    )
    venue_id: Mapped[UUID | None] = mapped_column(ForeignKey("venues.id"), index=True)
    # Describes the map pin of an event without a venue.
    address: Mapped[str] = mapped_column(server_default="")
    city: Mapped[str] = mapped_column(server_default="")
    normalized_city: Mapped[str] = mapped_column(
        Computed("normalize_text(city)", persisted=True), deferred=True
    )
    lat: Mapped[float]
    lng: Mapped[float]
    cover_key: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.key", ondelete="SET NULL"), index=True
    )
    ticket_url: Mapped[str | None]
    capacity: Mapped[int | None]
    state: Mapped[EventState]
    cancellation_note: Mapped[str] = mapped_column(server_default="")
    reminded_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
    # When the text or an image last changed; moderators review the latest changes.
    content_changed_at: Mapped[CreationTime] = mapped_column(server_default=func.now())


class Rsvp(Base):
    __tablename__ = "rsvps"
    __table_args__ = (
        Index("ix_rsvps_going", "event_id", "user_id", postgresql_where=text("status = 'going'")),
        Index(
            "ix_rsvps_waitlist",
            "event_id",
            "updated_at",
            "user_id",
            postgresql_where=text("status = 'waitlisted'"),
        ),
    )

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    status: Mapped[RsvpStatus]
    # When status last changed; orders the waitlist.
    updated_at: Mapped[CreationTime]


class EventBan(Base):
    __tablename__ = "event_bans"

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreationTime]


class EventAnnouncement(Base):
    """A pending notification of an event's attendees. The worker deletes it on delivery."""

    __tablename__ = "event_announcements"

    id: Mapped[UuidPrimaryKey]
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), index=True)
    kind: Mapped[NotificationKind]
    # The manager who caused the announcement and does not receive it.
    actor_id: Mapped[UUID | None]

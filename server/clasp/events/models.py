from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from clasp.database import Base, CreationTime, UserReference, UuidPrimaryKey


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
    __table_args__ = (CheckConstraint("start_at < end_at", name="positive_duration"),)

    id: Mapped[UuidPrimaryKey]
    organiser_id: Mapped[UserReference] = mapped_column(index=True)
    club_id: Mapped[UUID | None] = mapped_column(ForeignKey("clubs.id"), index=True)
    is_club_only: Mapped[bool] = mapped_column(default=False)
    type: Mapped[EventType]
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    dress_code: Mapped[str] = mapped_column(default="")
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    time_zone: Mapped[str]
    venue_id: Mapped[UUID | None] = mapped_column(ForeignKey("venues.id"), index=True)
    lat: Mapped[float]
    lng: Mapped[float]
    cover_key: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.key", ondelete="SET NULL"), index=True
    )
    ticket_url: Mapped[str | None]
    capacity: Mapped[int | None]
    state: Mapped[EventState]
    created_at: Mapped[CreationTime]


class Rsvp(Base):
    __tablename__ = "rsvps"

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    status: Mapped[RsvpStatus]
    updated_at: Mapped[CreationTime]

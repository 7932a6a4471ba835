from datetime import date

from sqlalchemy.orm import Mapped, mapped_column

from clasp.database import Base, UserReference, UuidPrimaryKey
from clasp.events.models import EventType, RsvpStatus


class ArchivedRsvp(Base):
    """An RSVP to a cancelled event that was purged. No column identifies the organiser."""

    __tablename__ = "archived_rsvps"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    event_date: Mapped[date]
    event_type: Mapped[EventType]
    status: Mapped[RsvpStatus]

from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from clasp.database import Base, CreationTime, UuidPrimaryKey


class VenueKind(StrEnum):
    SHOP = "shop"
    BAR = "bar"
    VENUE = "venue"


class VenueState(StrEnum):
    SUGGESTED = "suggested"
    LISTED = "listed"
    REMOVED = "removed"


class Venue(Base):
    __tablename__ = "venues"

    id: Mapped[UuidPrimaryKey]
    kind: Mapped[VenueKind]
    name: Mapped[str]
    normalized_name: Mapped[str] = mapped_column(
        Computed("normalize_text(name)", persisted=True), deferred=True
    )
    description: Mapped[str] = mapped_column(default="")
    address: Mapped[str] = mapped_column(default="")
    opening_hours: Mapped[str] = mapped_column(default="")
    website_url: Mapped[str | None]
    # The name and the time zone of the nearest city.
    city: Mapped[str] = mapped_column(default="")
    time_zone: Mapped[str] = mapped_column(default="UTC")
    normalized_city: Mapped[str] = mapped_column(
        Computed("normalize_text(city)", persisted=True), deferred=True
    )
    lat: Mapped[float]
    lng: Mapped[float]
    state: Mapped[VenueState]
    suggester_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[CreationTime]

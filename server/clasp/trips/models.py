from datetime import date

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped

from clasp.database import Base, UserReference, UuidPrimaryKey


class Trip(Base):
    __tablename__ = "trips"
    __table_args__ = (
        CheckConstraint("from_date <= to_date", name="ordered_dates"),
        UniqueConstraint("user_id", "client_id"),
        Index(None, "to_date"),
        Index(None, "lat", "to_date"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserReference]
    client_id: Mapped[str | None]
    city: Mapped[str]
    # The centre of a grid cell; see clasp.geo.snap_to_grid.
    lat: Mapped[float]
    lng: Mapped[float]
    time_zone: Mapped[str]
    from_date: Mapped[date]
    to_date: Mapped[date]

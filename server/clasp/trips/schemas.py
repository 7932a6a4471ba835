from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from clasp.schemas import (
    ApiModel,
    CityName,
    ClientId,
    Latitude,
    Longitude,
    Omittable,
    OptionalCoordinates,
)
from clasp.users.schemas import UserSummary

CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2100, 12, 31))]


class TripUpdate(OptionalCoordinates):
    """Absent and null fields stay unchanged."""

    city: CityName | None = None
    from_date: CalendarDate | None = None
    to_date: CalendarDate | None = None


class TripCreation(TripUpdate):
    """Both dates are inclusive and local to the destination."""

    client_id: ClientId | None = None
    city: CityName
    lat: Latitude
    lng: Longitude
    from_date: CalendarDate
    to_date: CalendarDate


class OwnTrip(ApiModel):
    """A trip of the signed-in user. No other member receives this schema."""

    id: UUID
    city: str
    lat: float
    lng: float
    radius_km: int
    time_zone: str
    from_date: date
    to_date: date
    is_active: bool
    has_ended: bool
    event_count: int
    friend_count: int


class SharedTrip(ApiModel):
    """A trip on a profile. Only friends receive the dates."""

    id: UUID
    city: str
    is_active: bool
    is_overlapping: bool
    from_date: Omittable[date] = None
    to_date: Omittable[date] = None


class TripFriend(ApiModel):
    """A friend at the destination: a traveller if the dates are present, otherwise a local."""

    user: UserSummary
    from_date: Omittable[date] = None
    to_date: Omittable[date] = None

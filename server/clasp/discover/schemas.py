from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import BeforeValidator, Field, model_validator

from clasp.discover.origin import OriginSearch
from clasp.events.models import EventType
from clasp.kinks.schemas import KinkIds
from clasp.schemas import ApiModel, Latitude, Longitude, Omittable, SearchQuery
from clasp.users.schemas import UserSummary
from clasp.visibility.fields import ActivityStatus

Age = Annotated[int, Field(ge=18, le=130)]


def split_commas(values: list[str]) -> list[str]:
    """Accept `kinkIds=a,b` as well as `kinkIds=a&kinkIds=b`."""
    return [item for value in values for item in value.split(",") if item]


class PeopleFilters(ApiModel):
    """A member matches `kinkIds` with any one of the kinks."""

    kink_ids: Annotated[KinkIds, BeforeValidator(split_commas)] = Field(default_factory=list)
    min_age: Age | None = None
    max_age: Age | None = None
    min_verification_rank: Annotated[int, Field(ge=0, le=3)] = 0
    is_recently_active: bool = False


class PeopleSearch(OriginSearch, PeopleFilters):
    has_active_trip: bool = False
    query: SearchQuery = ""


class PersonCard(UserSummary):
    """With `hasActiveTrip`, `distanceKm` is measured to the trip's destination."""

    age: Omittable[int] = None
    last_active: Omittable[ActivityStatus] = None
    distance_km: Omittable[int] = None


class MapBounds(ApiModel):
    """`west` is greater than `east` when the bounds cross the antimeridian."""

    west: Longitude
    south: Latitude
    east: Longitude
    north: Latitude

    @model_validator(mode="after")
    def require_ordered_latitudes(self) -> Self:
        if self.south > self.north:
            raise ValueError("south must not be greater than north")
        return self

    @property
    def lng_span(self) -> float:
        return self.east - self.west + (360 if self.west > self.east else 0)


class ClusterSearch(MapBounds, PeopleFilters):
    pass


class PeopleCluster(ApiModel):
    """`lat` and `lng` are the centre of a map cell, independent of who is in it."""

    id: str
    lat: float
    lng: float
    count: int


class EventPin(ApiModel):
    id: UUID
    type: EventType
    title: str
    start_at: datetime
    time_zone: str
    lat: float
    lng: float


class CityLabel(ApiModel):
    name: str
    population: int
    lat: float
    lng: float

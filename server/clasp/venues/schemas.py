from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AnyUrl, UrlConstraints

from clasp.discover.origin import OriginSearch
from clasp.schemas import ApiModel, Latitude, Longitude, SearchQuery, limit_text_length
from clasp.users.schemas import UserSummary
from clasp.venues.models import VenueKind, VenueState

WebsiteUrl = Annotated[AnyUrl, UrlConstraints(max_length=500, allowed_schemes=["http", "https"])]


class VenueSummary(ApiModel):
    id: UUID
    kind: VenueKind
    name: str
    address: str
    city: str
    lat: float
    lng: float


class NearbyVenue(VenueSummary):
    description: str
    distance_km: int


class VenueDetail(VenueSummary):
    description: str
    opening_hours: str
    website_url: str | None
    time_zone: str
    state: VenueState


class ModeratedVenue(VenueDetail):
    suggester: UserSummary | None
    created_at: datetime


class VenueSearch(OriginSearch):
    kind: VenueKind | None = None
    query: SearchQuery = ""


class VenueInput(ApiModel):
    kind: VenueKind
    name: Annotated[str, limit_text_length(80, min_length=2)]
    lat: Latitude
    lng: Longitude
    description: Annotated[str, limit_text_length(1000)] = ""
    address: Annotated[str, limit_text_length(200)] = ""
    opening_hours: Annotated[str, limit_text_length(200)] = ""
    website_url: WebsiteUrl | None = None


class VenueStateChange(ApiModel):
    state: Literal[VenueState.LISTED, VenueState.REMOVED]

from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AnyUrl, UrlConstraints, model_validator

from clasp.discover.origin import OriginSearch
from clasp.reports.models import ReportReason
from clasp.reports.schemas import Note
from clasp.schemas import ApiModel, Latitude, Longitude, Omittable, SearchQuery, limit_text_length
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
    # Only the suggester can load a removed venue.
    removal_reason: Omittable[ReportReason] = None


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
    """The suggester reads `reason` and `note` of a removal."""

    state: Literal[VenueState.LISTED, VenueState.REMOVED]
    reason: ReportReason | None = None
    note: Note = ""

    @model_validator(mode="after")
    def check_removal_reason(self) -> Self:
        if self.state is VenueState.REMOVED and self.reason is None:
            raise ValueError("reason is required for state removed")
        return self

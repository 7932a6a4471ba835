from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from clasp.auth.dependencies import Moderator, Viewer
from clasp.dependencies import RequestSession
from clasp.pagination import Page, Paging
from clasp.schemas import SearchQuery
from clasp.venues import curation, service
from clasp.venues.models import VenueState
from clasp.venues.schemas import (
    ModeratedVenue,
    NearbyVenue,
    VenueDetail,
    VenueInput,
    VenueSearch,
    VenueStateChange,
)

router = APIRouter(prefix="/venues", tags=["venues"])
moderator_router = APIRouter(prefix="/venues", tags=["venues"])

VenueId = Annotated[UUID, Path(alias="venueId")]


@router.get("")
def list_venues(
    session: RequestSession, viewer: Viewer, search: Annotated[VenueSearch, Query()], paging: Paging
) -> Page[NearbyVenue]:
    return service.list_venues(session, viewer, search, paging)


@router.post("", status_code=201)
def suggest_venue(session: RequestSession, viewer: Viewer, body: VenueInput) -> VenueDetail:
    return VenueDetail.model_validate(service.suggest_venue(session, viewer.id, body))


@router.get("/{venueId}")
def get_venue(session: RequestSession, viewer: Viewer, venue_id: VenueId) -> VenueDetail:
    return service.load_venue_detail(session, viewer.id, venue_id)


@moderator_router.get("")
def list_moderated_venues(
    session: RequestSession,
    moderator: Moderator,
    paging: Paging,
    state: VenueState = VenueState.SUGGESTED,
    query: SearchQuery = "",
) -> Page[ModeratedVenue]:
    return curation.list_venues_in_state(session, moderator.id, state, query, paging)


@moderator_router.put("/{venueId}")
def edit_venue(
    session: RequestSession, moderator: Moderator, venue_id: VenueId, body: VenueInput
) -> VenueDetail:
    return VenueDetail.model_validate(curation.edit_venue(session, moderator.id, venue_id, body))


@moderator_router.put("/{venueId}/state")
def change_venue_state(
    session: RequestSession, moderator: Moderator, venue_id: VenueId, body: VenueStateChange
) -> VenueDetail:
    venue = curation.change_venue_state(session, moderator.id, venue_id, body)
    return VenueDetail.model_validate(venue)

from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Path, Query

from clasp.auth.dependencies import Viewer
from clasp.dependencies import RequestSession
from clasp.discover import clusters, pins, service
from clasp.discover.map_grid import CELL_ID_PATTERN, MapCell
from clasp.discover.schemas import (
    CityLabel,
    ClusterSearch,
    EventPin,
    MapBounds,
    PeopleCluster,
    PeopleFilters,
    PeopleSearch,
    PersonCard,
)
from clasp.pagination import Page, Paging
from clasp.rate_limits.service import RateLimit, consume_rate_limit
from clasp.threads import run_in_one_thread
from clasp.venues.schemas import VenueSummary

router = APIRouter(prefix="/discover", tags=["discover"])
adult_router = APIRouter(prefix="/discover", tags=["discover"])

# Slows down harvesting of the member directory.
DISCOVER_LIMIT = RateLimit("discover", max_count=240, window=timedelta(minutes=1))


@router.get("/users")
@run_in_one_thread
def list_discovered_users(
    session: RequestSession,
    viewer: Viewer,
    search: Annotated[PeopleSearch, Query()],
    paging: Paging,
) -> Page[PersonCard]:
    consume_rate_limit(session, DISCOVER_LIMIT, viewer.id)
    return service.list_people(session, viewer, search, paging)


@router.get("/clusters")
@run_in_one_thread
def list_people_clusters(
    session: RequestSession, viewer: Viewer, search: Annotated[ClusterSearch, Query()]
) -> Page[PeopleCluster]:
    consume_rate_limit(session, DISCOVER_LIMIT, viewer.id)
    return Page(items=clusters.list_clusters(session, viewer, search), next_cursor=None)


@router.get("/clusters/{clusterId}/users")
def list_cluster_users(
    session: RequestSession,
    viewer: Viewer,
    cluster_id: Annotated[str, Path(alias="clusterId", pattern=CELL_ID_PATTERN)],
    filters: Annotated[PeopleFilters, Query()],
    paging: Paging,
) -> Page[PersonCard]:
    consume_rate_limit(session, DISCOVER_LIMIT, viewer.id)
    cell = MapCell.parse_id(cluster_id)
    return service.list_cluster_people(session, viewer, cell, filters, paging)


@router.get("/event-pins")
def list_event_pins(
    session: RequestSession, viewer: Viewer, bounds: Annotated[MapBounds, Query()]
) -> Page[EventPin]:
    return Page(items=pins.list_event_pins(session, viewer.id, bounds), next_cursor=None)


@router.get("/venue-pins")
def list_venue_pins(
    session: RequestSession, bounds: Annotated[MapBounds, Query()]
) -> Page[VenueSummary]:
    return Page(items=pins.list_venue_pins(session, bounds), next_cursor=None)


@adult_router.get("/city-labels")
def list_city_labels(
    session: RequestSession, bounds: Annotated[MapBounds, Query()]
) -> Page[CityLabel]:
    """The largest cities in the bounds, for a map without tiles."""
    return Page(items=pins.list_city_labels(session, bounds), next_cursor=None)

"""Searches for people by distance."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row
from sqlalchemy.orm import Session

from clasp.discover import statements
from clasp.discover.cards import load_person_cards
from clasp.discover.filters import FilterNames, check_filters_allowed, get_filter_parameters
from clasp.discover.map_grid import MapCell
from clasp.discover.origin import DISTANCE_CURSOR, MAX_RADIUS_KM
from clasp.discover.planner import plan_for_filter_values
from clasp.discover.schemas import PeopleFilters, PeopleSearch, PersonCard
from clasp.discover.statements import FIRST_PAGE_KEY, HIDDEN_DISTANCE_KM
from clasp.geo import snap_to_grid
from clasp.pagination import Page, PageRequest
from clasp.trips.policy import DESTINATION_RADIUS_KM
from clasp.users.models import User

# How many rows the cell scan may read for each row of the page before the filters' indexes take
# over. The name index is the cheapest to use, and few members match a long name query.
LONG_NAME_QUERY_LENGTH = 4
LONG_NAME_SCAN_FACTOR = 10
SHORT_NAME_SCAN_FACTOR = 30
FILTER_SCAN_FACTOR = 100
# Without a filter, the alternative sorts every member within the radius.
UNFILTERED_SCAN_FACTOR = 1000

PeopleRows = Sequence[Row[UUID, float]]


def get_page_parameters(viewer: User, paging: PageRequest) -> dict[str, Any]:
    cursor_km, cursor_id = (
        DISTANCE_CURSOR.decode_cursor(paging.cursor) if paging.cursor else FIRST_PAGE_KEY
    )
    return {
        "viewer_id": viewer.id,
        "cursor_km": cursor_km,
        "cursor_id": cursor_id,
        "row_limit": paging.limit + 1,
    }


def get_scan_factor(filter_names: FilterNames, query: str, is_in_cluster: bool) -> int:
    if len(query) >= LONG_NAME_QUERY_LENGTH:
        return LONG_NAME_SCAN_FACTOR
    if query:
        return SHORT_NAME_SCAN_FACTOR
    return FILTER_SCAN_FACTOR if filter_names or is_in_cluster else UNFILTERED_SCAN_FACTOR


def find_residents(
    session: Session, filter_names: FilterNames, parameters: dict[str, Any], *, is_in_cluster: bool
) -> PeopleRows:
    """Scan the nearest cells; if that leaves the page incomplete, start from the filters."""
    row_limit = parameters["row_limit"]
    scan_factor = get_scan_factor(filter_names, parameters.get("query", ""), is_in_cluster)
    rows = session.execute(
        statements.select_by_cell_scan(filter_names, is_in_cluster=is_in_cluster),
        parameters | {"scan_limit": row_limit * scan_factor},
    ).all()
    matches = [row for row in rows if row.id is not None]
    has_reached_radius = len(matches) < len(rows)
    if has_reached_radius or len(matches) == row_limit:
        return matches
    statement = statements.select_by_filters(filter_names, is_in_cluster=is_in_cluster)
    with plan_for_filter_values(session):
        return session.execute(statement, parameters).all()


def load_people_page(
    session: Session, viewer: User, rows: PeopleRows, paging: PageRequest
) -> Page[PersonCard]:
    page_rows, next_cursor = DISTANCE_CURSOR.split_page(
        rows, paging.limit, lambda row: (row.distance_km, row.id)
    )
    distances_km = {
        user_id: None if distance_km == HIDDEN_DISTANCE_KM else distance_km
        for user_id, distance_km in page_rows
    }
    return Page(items=load_person_cards(session, viewer.id, distances_km), next_cursor=next_cursor)


def list_people(
    session: Session, viewer: User, search: PeopleSearch, paging: PageRequest
) -> Page[PersonCard]:
    check_filters_allowed(viewer, search)
    parameters = get_filter_parameters(search)
    filter_names = frozenset(parameters)
    default_radius_km = DESTINATION_RADIUS_KM if search.has_active_trip else MAX_RADIUS_KM
    lat, lng = snap_to_grid(*search.get_origin(viewer))
    parameters.update(
        get_page_parameters(viewer, paging),
        origin_lat=lat,
        origin_lng=lng,
        radius_km=search.radius_km or default_radius_km,
    )
    if search.has_active_trip:
        rows = session.execute(statements.select_travellers(filter_names), parameters).all()
    else:
        rows = find_residents(session, filter_names, parameters, is_in_cluster=False)
    return load_people_page(session, viewer, rows, paging)


def list_cluster_people(
    session: Session, viewer: User, cell: MapCell, filters: PeopleFilters, paging: PageRequest
) -> Page[PersonCard]:
    """List from the cell's centre outwards. Distances from that point are left out."""
    check_filters_allowed(viewer, filters)
    parameters = get_filter_parameters(filters)
    filter_names = frozenset(parameters)
    parameters.update(
        get_page_parameters(viewer, paging) | cell.get_parameters(),
        origin_lat=cell.center_lat,
        origin_lng=cell.center_lng,
        radius_km=cell.enclosing_radius_km,
    )
    rows = find_residents(session, filter_names, parameters, is_in_cluster=True)
    page = load_people_page(session, viewer, rows, paging)
    for card in page.items:
        card.distance_km = None
    return page

"""Searches for people by distance."""

from typing import Any

from sqlalchemy.orm import Session

from clasp.discover import statements
from clasp.discover.cards import load_person_cards
from clasp.discover.filters import check_filters_allowed, get_filter_parameters
from clasp.discover.map_grid import MapCell
from clasp.discover.origin import DISTANCE_CURSOR, MAX_RADIUS_KM
from clasp.discover.schemas import PeopleFilters, PeopleSearch, PersonCard
from clasp.discover.statements import FIRST_PAGE_KEY, HIDDEN_DISTANCE_KM, PeopleStatement
from clasp.geo import snap_to_grid
from clasp.pagination import Page, PageRequest
from clasp.trips.policy import DESTINATION_RADIUS_KM
from clasp.users.models import User


def load_people_page(
    session: Session,
    viewer: User,
    statement: PeopleStatement,
    parameters: dict[str, Any],
    paging: PageRequest,
) -> Page[PersonCard]:
    cursor_km, cursor_id = (
        DISTANCE_CURSOR.decode_cursor(paging.cursor) if paging.cursor else FIRST_PAGE_KEY
    )
    page_parameters = {
        "viewer_id": viewer.id,
        "cursor_km": cursor_km,
        "cursor_id": cursor_id,
        "row_limit": paging.limit + 1,
    }
    rows, next_cursor = DISTANCE_CURSOR.split_page(
        session.execute(statement, parameters | page_parameters).all(),
        paging.limit,
        lambda row: (row.distance_km, row.id),
    )
    distances_km = {
        user_id: None if distance_km == HIDDEN_DISTANCE_KM else distance_km
        for user_id, distance_km in rows
    }
    return Page(items=load_person_cards(session, viewer.id, distances_km), next_cursor=next_cursor)


def list_people(
    session: Session, viewer: User, search: PeopleSearch, paging: PageRequest
) -> Page[PersonCard]:
    check_filters_allowed(viewer, search)
    parameters = get_filter_parameters(search)
    filter_names = frozenset(parameters)
    if search.has_active_trip:
        statement = statements.select_travellers(filter_names)
    elif search.query:
        statement = statements.select_name_matches(filter_names)
    else:
        statement = statements.select_residents(filter_names, is_in_cluster=False)
    default_radius_km = DESTINATION_RADIUS_KM if search.has_active_trip else MAX_RADIUS_KM
    lat, lng = snap_to_grid(*search.get_origin(viewer))
    parameters.update(
        origin_lat=lat, origin_lng=lng, radius_km=search.radius_km or default_radius_km
    )
    return load_people_page(session, viewer, statement, parameters, paging)


def list_cluster_people(
    session: Session, viewer: User, cell: MapCell, filters: PeopleFilters, paging: PageRequest
) -> Page[PersonCard]:
    """List from the cell's centre outwards. Distances from that point are left out."""
    check_filters_allowed(viewer, filters)
    parameters = get_filter_parameters(filters)
    statement = statements.select_residents(frozenset(parameters), is_in_cluster=True)
    parameters.update(
        cell.get_parameters(),
        origin_lat=cell.center_lat,
        origin_lng=cell.center_lng,
        radius_km=cell.enclosing_radius_km,
    )
    page = load_people_page(session, viewer, statement, parameters, paging)
    for card in page.items:
        card.distance_km = None
    return page

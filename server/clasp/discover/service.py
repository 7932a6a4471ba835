"""Searches for people by distance."""

from typing import Any

from sqlalchemy.orm import Session

from clasp.discover import statements
from clasp.discover.cards import load_person_cards
from clasp.discover.filters import check_filters_allowed, get_filter_parameters
from clasp.discover.map_grid import MapCell
from clasp.discover.origin import DISTANCE_CURSOR, MAX_RADIUS_KM
from clasp.discover.schemas import PeopleNearbySearch, PeopleSearch, PersonCard
from clasp.discover.statements import FIRST_PAGE_KEY, HIDDEN_DISTANCE_KM, PeopleStatement
from clasp.geo import snap_to_grid
from clasp.pagination import Page, PageRequest
from clasp.users.models import User

# What "travelling here" means when the search gives no radius.
DEFAULT_TRIP_RADIUS_KM = 50


def build_search_parameters(viewer: User, search: PeopleNearbySearch) -> dict[str, Any]:
    origin_lat, origin_lng = snap_to_grid(*search.get_origin(viewer))
    return {
        **get_filter_parameters(search),
        "origin_lat": origin_lat,
        "origin_lng": origin_lng,
        "radius_km": search.radius_km or MAX_RADIUS_KM,
    }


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
    filter_names = frozenset(get_filter_parameters(search))
    parameters = build_search_parameters(viewer, search)
    if search.has_active_trip:
        statement = statements.select_travellers(filter_names)
        parameters["radius_km"] = search.radius_km or DEFAULT_TRIP_RADIUS_KM
    elif search.query:
        statement = statements.select_name_matches(filter_names)
    else:
        statement = statements.select_residents(filter_names, is_in_cluster=False)
    return load_people_page(session, viewer, statement, parameters, paging)


def list_cluster_people(
    session: Session, viewer: User, cell: MapCell, search: PeopleNearbySearch, paging: PageRequest
) -> Page[PersonCard]:
    check_filters_allowed(viewer, search)
    filter_names = frozenset(get_filter_parameters(search))
    statement = statements.select_residents(filter_names, is_in_cluster=True)
    parameters = build_search_parameters(viewer, search) | cell.get_parameters()
    return load_people_page(session, viewer, statement, parameters, paging)

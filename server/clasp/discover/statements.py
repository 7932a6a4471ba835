"""Statements that select `(id, distance_km)` of matching members, ordered by distance, then id.

Each is built once per combination of filters. The first page passes `FIRST_PAGE_KEY` as its cursor.
"""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    Double,
    Integer,
    Select,
    Subquery,
    Uuid,
    and_,
    bindparam,
    case,
    cast,
    func,
    literal_column,
    select,
    true,
    tuple_,
    union,
)

from clasp.clock import CURRENT_TIME
from clasp.discover.filters import QUERY, FilterNames, build_filter_conditions, is_field_visible
from clasp.discover.map_grid import (
    KM_PER_LATITUDE_DEGREE,
    MAX_LEVEL,
    get_row_height,
    is_in_map_cell,
)
from clasp.discover.models import CELL_VECTOR, HomeCell, compute_unit_vector
from clasp.discover.origin import MAX_RADIUS_KM
from clasp.geo import compute_distance_km
from clasp.search import contains_ngrams
from clasp.trips.models import Trip
from clasp.trips.policy import is_trip_active
from clasp.users.models import ProfileField, User
from clasp.visibility import VIEWER_ID
from clasp.visibility.users import can_discover_user, is_active_user

PeopleStatement = Select[UUID, float]

FIRST_PAGE_KEY = (0.0, UUID(int=0))
# The sort key of a member whose distance is hidden: after everyone else, wherever they live.
HIDDEN_DISTANCE_KM = MAX_RADIUS_KM
# Chord order and haversine order can disagree only between distances closer than this.
ROUNDING_ERROR_KM = 0.0001
# Equidistant cells are mirror images about the origin: usually 2, and 8 on the equator.
MAX_EQUIDISTANT_CELL_COUNT = 16

ORIGIN = bindparam("origin_lat", type_=Double), bindparam("origin_lng", type_=Double)
RADIUS_KM = bindparam("radius_km", type_=Double)
CURSOR_KM = bindparam("cursor_km", type_=Double)
CURSOR_ID = bindparam("cursor_id", type_=Uuid)
# Inline, because PostgreSQL replans a statement on every execution if its LIMIT is a parameter.
ROW_LIMIT = bindparam("row_limit", type_=Integer, literal_execute=True)
SCAN_LIMIT = bindparam("scan_limit", type_=Integer, literal_execute=True)

CELL_CHORD_LENGTH = CELL_VECTOR.op("<->")(compute_unit_vector(*ORIGIN)).label("chord_length")
CELL_DISTANCE_KM = compute_distance_km(HomeCell.lat, HomeCell.lng, *ORIGIN).label("distance_km")
SELECT_CELLS = select(HomeCell.lat, HomeCell.lng, CELL_DISTANCE_KM, CELL_CHORD_LENGTH).order_by(
    CELL_CHORD_LENGTH
)


def select_cell_residents(cells: Subquery) -> Select[UUID]:
    """Select the members after the cursor in one of `cells`, by id, for a lateral join."""
    is_cursor_cell = cells.c.distance_km == CURSOR_KM
    last_id = case((is_cursor_cell, CURSOR_ID), else_=literal_column(f"'{FIRST_PAGE_KEY[1]}'"))
    return (
        select(User.id)
        .where(User.home_lat == cells.c.lat, User.home_lng == cells.c.lng, User.id > last_id)
        .where(cells.c.distance_km.between(CURSOR_KM, RADIUS_KM))
        .order_by(User.id)
        .correlate(cells)
    )


def select_nearest_matches(is_match: ColumnElement[bool]) -> PeopleStatement:
    """Select the first page of matches among the first `SCAN_LIMIT` rows, nearest cell first.

    A cell that is empty, before the cursor or beyond the radius yields one row whose id is NULL.
    """
    cells = SELECT_CELLS.limit(SCAN_LIMIT).subquery()
    residents = select_cell_residents(cells).add_columns(is_match.label("is_match"))
    lateral = residents.limit(SCAN_LIMIT).lateral()
    scanned = (
        select(lateral, cells.c.distance_km, cells.c.chord_length)
        .outerjoin_from(cells, lateral, true())
        .order_by(cells.c.chord_length)
        .limit(SCAN_LIMIT)
        .subquery()
    )
    # The NULL rows of cells beyond the radius fill the limit and so end the scan. With the radius
    # as a condition on cells, the planner expects few of them and reads all before sorting.
    return (
        select(scanned.c.id, scanned.c.distance_km)
        .where(scanned.c.is_match | (scanned.c.distance_km > RADIUS_KM))
        .order_by(scanned.c.chord_length)
        .limit(ROW_LIMIT)
    )


def select_matches_at(
    distance_km: ColumnElement[Any], is_match: ColumnElement[bool]
) -> PeopleStatement:
    """Select one page of matches from each cell at `distance_km`, or nothing if that is NULL."""
    cells = (
        SELECT_CELLS.where(distance_km - ROUNDING_ERROR_KM <= CELL_DISTANCE_KM)
        .limit(literal_column(str(MAX_EQUIDISTANT_CELL_COUNT)))
        .subquery()
    )
    matches = select_cell_residents(cells).where(is_match).limit(ROW_LIMIT).lateral()
    return (
        select(matches.c.id, cells.c.distance_km)
        .join_from(cells, matches, true())
        .where(distance_km.is_not(None), cells.c.distance_km <= distance_km)
    )


def build_conditions(filter_names: FilterNames, is_in_cluster: bool) -> list[ColumnElement[bool]]:
    scope = [is_in_map_cell(User.map_lat, User.map_lng)] if is_in_cluster else []
    return [*scope, *build_filter_conditions(filter_names), User.id != VIEWER_ID]


@cache
def select_by_cell_scan(filter_names: FilterNames, *, is_in_cluster: bool) -> PeopleStatement:
    """Visit home cells nearest first. Fast when matches are frequent near the origin.

    The result is complete only if it has `ROW_LIMIT` rows or reaches the radius, which rows with a
    NULL id indicate. Otherwise the scan has stopped at `SCAN_LIMIT` or at the last cell.
    """
    is_match = and_(
        *build_conditions(filter_names, is_in_cluster),
        is_field_visible(ProfileField.DISTANCE),
        can_discover_user(VIEWER_ID),
    )
    nearest = select_nearest_matches(is_match).cte("nearest")
    # The index yields equidistant cells in no defined order, so those at the end of a full page
    # are read again and merged by id.
    last_km = (
        select(func.max(nearest.c.distance_km))
        .having(func.count(nearest.c.id) == ROW_LIMIT)
        .scalar_subquery()
    )
    merged = union(select(nearest), select_matches_at(last_km, is_match)).subquery()
    return select(merged).order_by(merged.c.distance_km, merged.c.id).limit(ROW_LIMIT)


def select_page(candidates: PeopleStatement) -> PeopleStatement:
    """Sort first, so that block and report checks run only until the page is full."""
    # The offset keeps the planner from computing the distance again for each condition on it.
    unsorted = candidates.offset(literal_column("0")).subquery()
    ordered = (
        select(unsorted)
        .where(unsorted.c.distance_km <= RADIUS_KM)
        .where(tuple_(unsorted.c.distance_km, unsorted.c.id) > tuple_(CURSOR_KM, CURSOR_ID))
        .order_by(unsorted.c.distance_km, unsorted.c.id)
        .subquery()
    )
    is_discoverable = (
        select(can_discover_user(VIEWER_ID)).where(User.id == ordered.c.id).scalar_subquery()
    )
    return (
        select(ordered)
        .where(is_discoverable)
        .order_by(ordered.c.distance_km, ordered.c.id)
        .limit(ROW_LIMIT)
    )


@cache
def select_by_filters(filter_names: FilterNames, *, is_in_cluster: bool) -> PeopleStatement:
    """Find every match through the filters' indexes, then sort. Fast when matches are rare."""
    # The margin covers the offset of map_lat from home_lat.
    radius_degrees = RADIUS_KM / KM_PER_LATITUDE_DEGREE + get_row_height(MAX_LEVEL)
    is_distance_visible = is_field_visible(ProfileField.DISTANCE)
    home_distance_km = compute_distance_km(User.home_lat, User.home_lng, *ORIGIN)
    sort_key = case((is_distance_visible, home_distance_km), else_=HIDDEN_DISTANCE_KM)
    return select_page(
        select(User.id, sort_key.label("distance_km")).where(
            *build_conditions(filter_names, is_in_cluster),
            is_active_user(),
            User.map_lat.between(ORIGIN[0] - radius_degrees, ORIGIN[0] + radius_degrees),
            # Only a name search lists members whose distance is hidden.
            contains_ngrams(User.normalized_name, QUERY)
            if "query" in filter_names
            else is_distance_visible,
        )
    )


@cache
def select_travellers(filter_names: FilterNames) -> PeopleStatement:
    """Locate members, the viewer included, at the nearest of their trips that are under way."""
    trip_distance_km = compute_distance_km(Trip.lat, Trip.lng, *ORIGIN)
    utc_date = cast(CURRENT_TIME, Date)
    radius_degrees = RADIUS_KM / KM_PER_LATITUDE_DEGREE
    return select_page(
        select(User.id, func.min(trip_distance_km).label("distance_km"))
        .join(Trip, Trip.user_id == User.id)
        .where(Trip.lat.between(ORIGIN[0] - radius_degrees, ORIGIN[0] + radius_degrees))
        # Implied by is_trip_active in every time zone, but usable by an index.
        .where(Trip.to_date >= utc_date - 1, Trip.from_date <= utc_date + 1)
        .where(is_trip_active(), *build_filter_conditions(filter_names))
        .where(is_field_visible(ProfileField.TRIPS), is_field_visible(ProfileField.DISTANCE))
        .group_by(User.id)
    )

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
from clasp.discover.filters import FilterNames, build_filter_conditions, is_field_visible
from clasp.discover.map_grid import KM_PER_LATITUDE_DEGREE, is_in_map_cell
from clasp.discover.models import CELL_VECTOR, HomeCell, compute_unit_vector
from clasp.discover.origin import MAX_RADIUS_KM
from clasp.geo import compute_distance_km
from clasp.trips.models import Trip
from clasp.trips.policy import is_trip_active
from clasp.users.models import ProfileField, User
from clasp.visibility import VIEWER_ID
from clasp.visibility.users import can_discover_user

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

CELL_CHORD_LENGTH = CELL_VECTOR.op("<->")(compute_unit_vector(*ORIGIN))
CELL_DISTANCE_KM = compute_distance_km(HomeCell.lat, HomeCell.lng, *ORIGIN)


def select_cell_residents(conditions: list[ColumnElement[bool]]) -> PeopleStatement:
    """Select at most one page of members from each cell, so that a dense cell costs no more.

    A cell without a match yields one row whose id is NULL.
    """
    is_cursor_cell = CELL_DISTANCE_KM == CURSOR_KM
    last_id = case((is_cursor_cell, CURSOR_ID), else_=literal_column(f"'{FIRST_PAGE_KEY[1]}'"))
    residents = (
        select(User.id)
        .where(User.home_lat == HomeCell.lat, User.home_lng == HomeCell.lng, User.id > last_id)
        .where(*conditions, CELL_DISTANCE_KM <= RADIUS_KM, User.id != VIEWER_ID)
        .where(is_field_visible(ProfileField.DISTANCE), can_discover_user(VIEWER_ID))
        .order_by(User.id)
        .limit(ROW_LIMIT)
        .correlate(HomeCell)
        .lateral()
    )
    return (
        select(residents.c.id, CELL_DISTANCE_KM.label("distance_km"))
        .select_from(HomeCell)
        .outerjoin(residents, true())
        .where(CELL_DISTANCE_KM >= CURSOR_KM)
    )


def is_cell_at_distance(distance_km: ColumnElement[Any]) -> ColumnElement[bool]:
    next_cells = (
        select(HomeCell.lat, HomeCell.lng)
        .where(distance_km - ROUNDING_ERROR_KM <= CELL_DISTANCE_KM)
        .order_by(CELL_CHORD_LENGTH)
        .limit(literal_column(str(MAX_EQUIDISTANT_CELL_COUNT)))
        .correlate(None)
    )
    return and_(
        distance_km.is_not(None),
        tuple_(HomeCell.lat, HomeCell.lng).in_(next_cells),
        distance_km >= CELL_DISTANCE_KM,
    )


@cache
def select_residents(filter_names: FilterNames, *, is_in_cluster: bool) -> PeopleStatement:
    """Visit home cells nearest first and stop at a full page."""
    scope = [is_in_map_cell(HomeCell.lat, HomeCell.lng)] if is_in_cluster else []
    residents = select_cell_residents([*build_filter_conditions(filter_names), *scope])
    # The NULL rows of cells beyond the radius fill the limit and so end the scan. With the radius
    # as a condition on cells, the planner expects few of them and reads all before sorting.
    nearest = (
        residents.where(residents.selected_columns.id.is_not(None) | (CELL_DISTANCE_KM > RADIUS_KM))
        .order_by(CELL_CHORD_LENGTH)
        .limit(ROW_LIMIT)
        .cte("nearest")
    )
    # The index yields equidistant cells in no defined order, so those at the end of a full page
    # are read again and merged by id.
    last_km = (
        select(func.max(nearest.c.distance_km))
        .having(func.count(nearest.c.id) == ROW_LIMIT)
        .scalar_subquery()
    )
    merged = union(select(nearest), residents.where(is_cell_at_distance(last_km))).subquery()
    return (
        select(merged)
        .where(merged.c.id.is_not(None))
        .order_by(merged.c.distance_km, merged.c.id)
        .limit(ROW_LIMIT)
    )


def select_page(candidates: PeopleStatement) -> PeopleStatement:
    """Sort first, so that block and report checks run only until the page is full."""
    unsorted = candidates.subquery()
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
def select_name_matches(filter_names: FilterNames) -> PeopleStatement:
    home_distance_km = compute_distance_km(User.home_lat, User.home_lng, *ORIGIN)
    sort_key = case(
        (is_field_visible(ProfileField.DISTANCE), home_distance_km), else_=HIDDEN_DISTANCE_KM
    )
    return select_page(
        select(User.id, sort_key.label("distance_km")).where(
            *build_filter_conditions(filter_names), User.id != VIEWER_ID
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

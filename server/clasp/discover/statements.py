"""Statements that select `(id, distance_km)` of matching members, ordered by distance, then id.

Each is built once per combination of filters. The first page passes `FIRST_PAGE_KEY` as its cursor.
"""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Double,
    Integer,
    Select,
    Uuid,
    bindparam,
    case,
    func,
    literal_column,
    select,
    true,
    tuple_,
    union,
)

from clasp.discover.filters import FilterNames, build_filter_conditions, is_field_visible
from clasp.discover.map_grid import is_in_map_cell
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
EARTH_RADIUS_KM = 6371
# Chord order and haversine order can disagree only between distances closer than this.
ROUNDING_ERROR_KM = 0.001
KM_PER_LATITUDE_DEGREE = 111

ORIGIN = bindparam("origin_lat", type_=Double), bindparam("origin_lng", type_=Double)
RADIUS_KM = bindparam("radius_km", type_=Double)
CURSOR_KM = bindparam("cursor_km", type_=Double)
CURSOR_ID = bindparam("cursor_id", type_=Uuid)
# Inline, because PostgreSQL replans a statement on every execution if its LIMIT is a parameter.
ROW_LIMIT = bindparam("row_limit", type_=Integer, literal_execute=True)

ORIGIN_VECTOR = compute_unit_vector(*ORIGIN)
CELL_DISTANCE_KM = compute_distance_km(HomeCell.lat, HomeCell.lng, *ORIGIN)


def is_cell_within(radius_km: ColumnElement[Any]) -> ColumnElement[bool]:
    """The bounding cube lets the GiST index prune; an arc is never shorter than its chord."""
    bounding_cube = func.cube_enlarge(ORIGIN_VECTOR, radius_km / EARTH_RADIUS_KM + 1e-9, 3)
    return CELL_VECTOR.bool_op("<@")(bounding_cube) & (radius_km >= CELL_DISTANCE_KM)


def select_cell_residents(
    filter_names: FilterNames, *cell_conditions: ColumnElement[bool]
) -> PeopleStatement:
    """Select at most one page of members from each matching cell, so dense cells cost no more."""
    is_cursor_cell = CELL_DISTANCE_KM == CURSOR_KM
    last_id = case((is_cursor_cell, CURSOR_ID), else_=literal_column(f"'{FIRST_PAGE_KEY[1]}'"))
    residents = (
        select(User.id)
        .where(User.home_lat == HomeCell.lat, User.home_lng == HomeCell.lng, User.id > last_id)
        .where(*build_filter_conditions(filter_names), User.id != VIEWER_ID)
        .where(is_field_visible(ProfileField.DISTANCE), can_discover_user(VIEWER_ID))
        .order_by(User.id)
        .limit(ROW_LIMIT)
        .correlate(HomeCell)
        .lateral()
    )
    return (
        select(residents.c.id, CELL_DISTANCE_KM.label("distance_km"))
        .select_from(HomeCell)
        .join(residents, true())
        .where(CELL_DISTANCE_KM >= CURSOR_KM, *cell_conditions)
    )


@cache
def select_residents(filter_names: FilterNames, *, is_in_cluster: bool) -> PeopleStatement:
    """Visit home cells nearest first and stop at a full page.

    The index yields equidistant cells in no defined order, so the cells at the distance where the
    page ends are read again in full and merged in.
    """
    scope = [is_in_map_cell(HomeCell.lat, HomeCell.lng)] if is_in_cluster else []
    nearest = (
        select_cell_residents(filter_names, is_cell_within(RADIUS_KM), *scope)
        .order_by(CELL_VECTOR.op("<->")(ORIGIN_VECTOR))
        .limit(ROW_LIMIT)
        .cte("nearest")
    )
    last_km = select(func.max(nearest.c.distance_km)).scalar_subquery()
    tied = select_cell_residents(
        filter_names,
        is_cell_within(last_km),
        last_km - ROUNDING_ERROR_KM <= CELL_DISTANCE_KM,
        *scope,
    )
    merged = union(select(nearest), tied).subquery()
    return select(merged).order_by(merged.c.distance_km, merged.c.id).limit(ROW_LIMIT)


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
    radius_degrees = RADIUS_KM / KM_PER_LATITUDE_DEGREE
    return select_page(
        select(User.id, func.min(trip_distance_km).label("distance_km"))
        .join(Trip, Trip.user_id == User.id)
        .where(Trip.lat.between(ORIGIN[0] - radius_degrees, ORIGIN[0] + radius_degrees))
        .where(is_trip_active(), *build_filter_conditions(filter_names))
        .where(is_field_visible(ProfileField.TRIPS), is_field_visible(ProfileField.DISTANCE))
        .group_by(User.id)
    )

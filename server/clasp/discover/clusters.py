"""Counts the members whom a viewer may see in each cell of the map."""

from contextlib import nullcontext
from functools import cache
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Integer,
    Select,
    and_,
    any_,
    case,
    cast,
    false,
    func,
    select,
    true,
    union_all,
)
from sqlalchemy.orm import Session

from clasp.database import inline_constant
from clasp.discover import map_grid
from clasp.discover.filters import (
    FilterNames,
    build_filter_conditions,
    check_filters_allowed,
    get_filter_parameters,
    is_field_visible,
)
from clasp.discover.map_grid import MapCell
from clasp.discover.planner import plan_for_filter_values
from clasp.discover.schemas import ClusterSearch, PeopleCluster
from clasp.relationships.models import Block
from clasp.reports.models import Report, ReportStatus, TargetType
from clasp.users.models import ProfileField, User
from clasp.visibility import VIEWER_ID
from clasp.visibility.relationships import select_friend_ids
from clasp.visibility.reports import is_hidden_by_reports
from clasp.visibility.users import can_discover_user, is_active_user, is_field_shared


def is_field_public(field: ProfileField) -> ColumnElement[bool]:
    return is_field_shared(field, is_friend=false())


def select_exception_ids() -> CompoundSelect[UUID]:
    """Select everyone whose visibility to the viewer can differ from that to a stranger."""
    return union_all(
        select(VIEWER_ID),
        select_friend_ids(VIEWER_ID),
        select(Block.blocked_id).where(Block.blocker_id == VIEWER_ID),
        select(Block.blocker_id).where(Block.blocked_id == VIEWER_ID),
        select(Report.target_id).where(
            Report.target_type == inline_constant(TargetType.USER),
            Report.status == inline_constant(ReportStatus.OPEN),
            is_hidden_by_reports(TargetType.USER, Report.target_id),
        ),
    )


@cache
def select_cell_counts(filter_names: FilterNames) -> Select[float, float, int]:
    """Count what a stranger would see, from an index, then correct for the few exceptions.

    Checking blocks, friendship and reports for every member on the map is many times slower.
    """
    is_on_map = map_grid.is_in_bounds(User.map_lat, User.map_lng)
    is_public = and_(
        is_active_user(),
        is_field_public(ProfileField.DISTANCE),
        *build_filter_conditions(filter_names, is_field_public),
    )
    is_visible = and_(
        User.id != VIEWER_ID,
        can_discover_user(VIEWER_ID),
        is_field_visible(ProfileField.DISTANCE),
        *build_filter_conditions(filter_names),
    )
    correction = case((is_visible, 1), else_=0) - case((is_public, 1), else_=0)
    is_exception = User.id == any_(func.array(select_exception_ids().scalar_subquery()))
    cells = union_all(
        select(User.map_lat, User.map_lng, func.count().label("user_count"))
        .where(is_on_map, is_public)
        .group_by(User.map_lat, User.map_lng),
        # `is_(true())` keeps the planner from scanning a map index for these few rows.
        select(User.map_lat, User.map_lng, correction).where(is_on_map.is_(true()), is_exception),
    ).subquery()
    row_index = map_grid.compute_row_index(cells.c.map_lat).label("row_index")
    column_index = map_grid.compute_column_index(cells.c.map_lat, cells.c.map_lng).label("column")
    user_count = cast(func.sum(cells.c.user_count), Integer)
    return (
        select(row_index, column_index, user_count)
        .group_by(row_index, column_index)
        .having(user_count > 0)
        .order_by(row_index, column_index)
    )


def list_clusters(session: Session, viewer: User, search: ClusterSearch) -> list[PeopleCluster]:
    check_filters_allowed(viewer, search)
    level = map_grid.choose_level(search)
    filter_parameters = get_filter_parameters(search)
    parameters = {
        **filter_parameters,
        **dict(map_grid.expand_to_whole_cells(search, level)),
        "viewer_id": viewer.id,
        "row_height": map_grid.get_row_height(level),
    }
    with plan_for_filter_values(session) if filter_parameters else nullcontext():
        rows = session.execute(select_cell_counts(frozenset(filter_parameters)), parameters).all()
    counts = {MapCell(level, int(row), int(column)): count for row, column, count in rows}
    return [
        PeopleCluster(id=cell.id, lat=cell.center_lat, lng=cell.center_lng, count=count)
        for cell, count in counts.items()
        if cell.overlaps_longitudes(search)
    ]

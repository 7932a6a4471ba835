"""Filtered event lists, and the days on which the matching events take place."""

from datetime import UTC, date, datetime, time, timedelta
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    Double,
    Integer,
    Select,
    Text,
    Uuid,
    any_,
    bindparam,
    func,
    or_,
    select,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from clasp.clock import get_current_time
from clasp.errors import InvalidInputError
from clasp.events.models import MAX_EVENT_DURATION, Event, EventState, EventType
from clasp.events.policy import ATTENDING_STATUSES, can_manage_event, can_see_event, has_rsvp
from clasp.events.schemas import EventDay, EventFilters, EventScope, EventSummary
from clasp.events.summaries import FRIEND_IDS_GOING, load_event_summaries
from clasp.geo import compute_distance_km
from clasp.pagination import TIME_CURSOR, Page, PageRequest
from clasp.search import contains_normalized_text
from clasp.users.models import User
from clasp.venues.models import Venue
from clasp.venues.policy import is_venue_listed
from clasp.visibility import VIEWER_ID

MAX_DAY_RANGE = timedelta(days=62)
# No time zone is further than this from UTC.
MAX_UTC_OFFSET = timedelta(days=1)

QUERY = bindparam("query", type_=Text)
SORT_KEY = tuple_(Event.start_at, Event.id)
CURSOR_KEY = tuple_(
    bindparam("cursor_time", type_=DateTime(timezone=True)), bindparam("cursor_id", type_=Uuid)
)
DISTANCE_KM = compute_distance_km(
    Event.lat, Event.lng, bindparam("lat", type_=Double), bindparam("lng", type_=Double)
)
IS_PUBLISHED = Event.state == EventState.PUBLISHED
IS_DRAFT = Event.state == EventState.DRAFT

SCOPE_CONDITIONS: dict[EventScope, ColumnElement[bool]] = {
    EventScope.ALL: IS_PUBLISHED,
    EventScope.ATTENDING: has_rsvp(VIEWER_ID, Event.id, ATTENDING_STATUSES),
    EventScope.FRIENDS: IS_PUBLISHED & FRIEND_IDS_GOING.is_not(None),
    EventScope.MANAGED: ~IS_DRAFT & can_manage_event(VIEWER_ID),
    EventScope.DRAFTS: IS_DRAFT & can_manage_event(VIEWER_ID),
}
# Each condition applies when the parameter of the same name has a value.
FILTER_CONDITIONS: dict[str, ColumnElement[bool]] = {
    "radius_km": bindparam("radius_km", type_=Double) >= DISTANCE_KM,
    "from_date": Event.last_date >= bindparam("from_date", type_=Date),
    "to_date": Event.first_date <= bindparam("to_date", type_=Date),
    "min_start_at": Event.start_at >= bindparam("min_start_at"),
    "max_start_at": Event.start_at <= bindparam("max_start_at"),
    "min_end_at": Event.end_at > bindparam("min_end_at"),
    "max_end_at": Event.end_at <= bindparam("max_end_at"),
    "type": Event.type.cast(Text) == any_(bindparam("type", type_=ARRAY(Text))),
    "club_id": Event.club_id == bindparam("club_id"),
    "venue_id": Event.venue_id == bindparam("venue_id"),
    "query": or_(
        contains_normalized_text(Event.normalized_title, QUERY),
        contains_normalized_text(Event.normalized_city, QUERY),
        Event.venue_id.in_(
            select(Venue.id).where(
                contains_normalized_text(Venue.normalized_name, QUERY), is_venue_listed()
            )
        ),
    ),
}


def convert_to_midnight(day: date) -> datetime:
    return datetime.combine(day, time.min, UTC)


def build_time_bounds(filters: EventFilters) -> dict[str, datetime]:
    """Translate the period into bounds, with a range of start_at for the index."""
    now = get_current_time()
    bounds = {}
    if filters.from_date:
        earliest_end_at = convert_to_midnight(filters.from_date) - MAX_UTC_OFFSET
        bounds["min_start_at"] = earliest_end_at - MAX_EVENT_DURATION
    elif not filters.is_past and filters.scope is not EventScope.DRAFTS:
        bounds |= {"min_end_at": now, "min_start_at": now - MAX_EVENT_DURATION}
    if filters.is_past:
        bounds |= {"max_end_at": now, "max_start_at": now}
    elif filters.to_date:
        next_day = filters.to_date + timedelta(days=1)
        bounds["max_start_at"] = convert_to_midnight(next_day) + MAX_UTC_OFFSET
    return bounds


def build_parameters(viewer: User, filters: EventFilters) -> dict[str, Any]:
    defaults = {"viewer_id": viewer.id, "lat": viewer.home_lat, "lng": viewer.home_lng}
    given_filters = filters.model_dump(by_alias=False, exclude_defaults=True)
    return defaults | given_filters | build_time_bounds(filters)


def get_filter_names(parameters: dict[str, Any]) -> tuple[str, ...]:
    return tuple(name for name in FILTER_CONDITIONS if name in parameters)


def build_conditions(scope: EventScope, filter_names: tuple[str, ...]) -> list[ColumnElement[bool]]:
    filter_conditions = [FILTER_CONDITIONS[name] for name in filter_names]
    return [*filter_conditions, SCOPE_CONDITIONS[scope], can_see_event(VIEWER_ID)]


@cache
def build_page_statement(
    scope: EventScope, filter_names: tuple[str, ...], *, is_descending: bool, has_cursor: bool
) -> Select[datetime, UUID]:
    statement = (
        select(Event.start_at, Event.id)
        .where(*build_conditions(scope, filter_names))
        .limit(bindparam("row_limit", type_=Integer))
    )
    if has_cursor:
        is_after_cursor = SORT_KEY < CURSOR_KEY if is_descending else SORT_KEY > CURSOR_KEY
        statement = statement.where(is_after_cursor)
    if is_descending:
        return statement.order_by(Event.start_at.desc(), Event.id.desc())
    return statement.order_by(Event.start_at, Event.id)


@cache
def build_spans_statement(
    scope: EventScope, filter_names: tuple[str, ...]
) -> Select[date, date, EventType]:
    return (
        select(
            func.greatest(Event.first_date, bindparam("from_date", type_=Date), type_=Date),
            func.least(Event.last_date, bindparam("to_date", type_=Date), type_=Date),
            Event.type,
        )
        .where(*build_conditions(scope, filter_names))
        .distinct()
    )


def list_events(
    session: Session, viewer: User, filters: EventFilters, page: PageRequest
) -> Page[EventSummary]:
    parameters = build_parameters(viewer, filters) | {"row_limit": page.limit + 1}
    if page.cursor:
        parameters["cursor_time"], parameters["cursor_id"] = TIME_CURSOR.decode_cursor(page.cursor)
    statement = build_page_statement(
        filters.scope,
        get_filter_names(parameters),
        is_descending=filters.is_past,
        has_cursor=bool(page.cursor),
    )
    rows, next_cursor = TIME_CURSOR.split_page(
        session.execute(statement, parameters).all(), page.limit, lambda row: (row.start_at, row.id)
    )
    summaries = load_event_summaries(
        session, viewer.id, [row.id for row in rows], origin_lat=filters.lat, origin_lng=filters.lng
    )
    return Page(items=list(summaries.values()), next_cursor=next_cursor)


def list_event_days(session: Session, viewer: User, filters: EventFilters) -> list[EventDay]:
    from_date, to_date = filters.from_date, filters.to_date
    if from_date is None or to_date is None or to_date - from_date > MAX_DAY_RANGE:
        raise InvalidInputError(
            "invalid_request",
            f"fromDate and toDate are required, at most {MAX_DAY_RANGE.days} days apart.",
        )
    parameters = build_parameters(viewer, filters)
    statement = build_spans_statement(filters.scope, get_filter_names(parameters))
    types_by_date: dict[date, set[EventType]] = {}
    for first_date, last_date, event_type in session.execute(statement, parameters):
        for day_offset in range((last_date - first_date).days + 1):
            types_by_date.setdefault(first_date + timedelta(day_offset), set()).add(event_type)
    return [EventDay(date=day, types=sorted(types)) for day, types in sorted(types_by_date.items())]

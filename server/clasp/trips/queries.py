"""Reads the viewer's own trips, with counts of the events and friends at each destination."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import Date, Integer, Uuid, bindparam, func, literal, select, tuple_
from sqlalchemy.orm import Session

from clasp.events.listing import IS_PUBLISHED, MAX_UTC_OFFSET, list_events
from clasp.events.models import MAX_EVENT_DURATION, Event
from clasp.events.policy import can_see_event
from clasp.events.schemas import EventFilters, EventSummary
from clasp.pagination import CursorCodec, Page, PageRequest
from clasp.trips.models import Trip
from clasp.trips.people import IS_FRIEND_AT_DESTINATION
from clasp.trips.policy import (
    DESTINATION_RADIUS_KM,
    has_trip_ended,
    is_at_destination,
    is_trip_active,
)
from clasp.trips.schemas import OwnTrip
from clasp.users.models import User
from clasp.visibility import VIEWER_ID

TRIP_CURSOR = CursorCodec(tuple[date, UUID])

EVENT_COUNT = (
    select(func.count(Event.id))
    .where(
        # The range of start_at follows from the dates below and lets its index apply.
        Event.start_at >= Trip.from_date - (MAX_EVENT_DURATION + MAX_UTC_OFFSET),
        Event.start_at <= Trip.to_date + (timedelta(days=1) + MAX_UTC_OFFSET),
        Event.last_date >= Trip.from_date,
        Event.first_date <= Trip.to_date,
        is_at_destination(Trip, Event.lat, Event.lng),
        IS_PUBLISHED,
        can_see_event(VIEWER_ID),
    )
    .correlate(Trip)
)
FRIEND_COUNT = select(func.count(User.id)).where(IS_FRIEND_AT_DESTINATION).correlate(Trip)

SELECT_OWN_TRIPS = select(
    *Trip.__table__.columns,
    literal(DESTINATION_RADIUS_KM).label("radius_km"),
    is_trip_active().label("is_active"),
    has_trip_ended().label("has_ended"),
    EVENT_COUNT.label("event_count"),
    FRIEND_COUNT.label("friend_count"),
).where(Trip.user_id == VIEWER_ID)
SELECT_OWN_TRIP = SELECT_OWN_TRIPS.where(Trip.id == bindparam("trip_id"))
SELECT_TRIPS_IN_PERIOD = SELECT_OWN_TRIPS.where(
    Trip.to_date >= bindparam("from_date"), Trip.from_date <= bindparam("to_date")
).order_by(Trip.from_date, Trip.id)

SORT_KEY = tuple_(Trip.from_date, Trip.id)
CURSOR_KEY = tuple_(bindparam("cursor_date", type_=Date), bindparam("cursor_id", type_=Uuid))
SELECT_TRIP_PAGE = SELECT_OWN_TRIPS.limit(bindparam("row_limit", type_=Integer))
SELECT_UPCOMING_TRIPS = SELECT_TRIP_PAGE.where(~has_trip_ended(), SORT_KEY > CURSOR_KEY).order_by(
    Trip.from_date, Trip.id
)
SELECT_PAST_TRIPS = SELECT_TRIP_PAGE.where(has_trip_ended(), SORT_KEY < CURSOR_KEY).order_by(
    Trip.from_date.desc(), Trip.id.desc()
)


def describe_trip(session: Session, trip: Trip) -> OwnTrip:
    parameters = {"viewer_id": trip.user_id, "trip_id": trip.id}
    return OwnTrip.model_validate(session.execute(SELECT_OWN_TRIP, parameters).one())


def list_own_trips(
    session: Session, viewer_id: UUID, page: PageRequest, *, is_past: bool
) -> Page[OwnTrip]:
    first_page_key = (date.max if is_past else date.min, UUID(int=0))
    cursor_date, cursor_id = (
        TRIP_CURSOR.decode_cursor(page.cursor) if page.cursor else first_page_key
    )
    parameters = {
        "viewer_id": viewer_id,
        "cursor_date": cursor_date,
        "cursor_id": cursor_id,
        "row_limit": page.limit + 1,
    }
    statement = SELECT_PAST_TRIPS if is_past else SELECT_UPCOMING_TRIPS
    rows, next_cursor = TRIP_CURSOR.split_page(
        session.execute(statement, parameters).all(),
        page.limit,
        lambda row: (row.from_date, row.id),
    )
    return Page(items=[OwnTrip.model_validate(row) for row in rows], next_cursor=next_cursor)


def list_trips_in_period(
    session: Session, viewer_id: UUID, from_date: date, to_date: date
) -> list[OwnTrip]:
    parameters = {"viewer_id": viewer_id, "from_date": from_date, "to_date": to_date}
    rows = session.execute(SELECT_TRIPS_IN_PERIOD, parameters)
    return [OwnTrip.model_validate(row) for row in rows]


def list_trip_events(
    session: Session, viewer: User, trip: Trip, page: PageRequest
) -> Page[EventSummary]:
    filters = EventFilters(
        lat=trip.lat,
        lng=trip.lng,
        radius_km=DESTINATION_RADIUS_KM,
        from_date=trip.from_date,
        to_date=trip.to_date,
    )
    return list_events(session, viewer, filters, page)

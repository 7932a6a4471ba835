"""Other members' trips: at the viewer's destination, and on their profiles."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Integer,
    Row,
    Select,
    Uuid,
    and_,
    any_,
    bindparam,
    case,
    exists,
    func,
    or_,
    select,
    true,
)
from sqlalchemy.orm import Session, aliased

from clasp.pagination import CursorCodec, Page, PageRequest
from clasp.trips.models import Trip
from clasp.trips.policy import (
    can_see_trips,
    does_trip_overlap,
    has_trip_ended,
    is_at_destination,
    is_trip_active,
)
from clasp.trips.schemas import SharedTrip, TripFriend
from clasp.users.models import ProfileField, User
from clasp.users.schemas import UserSummary
from clasp.users.summaries import get_visible_user, load_summary_page, load_user_summaries
from clasp.visibility import VIEWER_ID
from clasp.visibility.relationships import are_friends, select_friend_ids
from clasp.visibility.users import can_discover_user, can_see_field, can_see_user

# People sort by id, because an order by date would reveal dates.
USER_CURSOR = CursorCodec(UUID)
CURSOR_ID = bindparam("cursor_id", type_=Uuid)
ROW_LIMIT = bindparam("row_limit", type_=Integer)

# `Trip` is the viewer's trip throughout this module.
other_trip = aliased(Trip, name="other_trip")

SELECT_OVERLAPPING_DATES = (
    select(other_trip.from_date, other_trip.to_date)
    .where(
        other_trip.user_id == User.id,
        can_see_trips(VIEWER_ID),
        does_trip_overlap(Trip, other_trip),
    )
    .correlate_except(other_trip)
)
IS_LOCAL = and_(
    is_at_destination(Trip, User.home_lat, User.home_lng),
    can_see_field(VIEWER_ID, ProfileField.DISTANCE),
    can_see_user(VIEWER_ID),
)
IS_FRIEND_AT_DESTINATION = and_(
    User.id == any_(func.array(select_friend_ids(VIEWER_ID).scalar_subquery())),
    or_(IS_LOCAL, SELECT_OVERLAPPING_DATES.exists()),
)

FIRST_OVERLAP = SELECT_OVERLAPPING_DATES.order_by(other_trip.from_date).limit(1).lateral()
SELECT_FRIENDS = (
    select(User.id, FIRST_OVERLAP.c.from_date, FIRST_OVERLAP.c.to_date)
    .join_from(Trip, User, IS_FRIEND_AT_DESTINATION)
    .outerjoin(FIRST_OVERLAP, true())
    .where(Trip.id == bindparam("trip_id"), User.id > CURSOR_ID)
    .order_by(User.id)
    .limit(ROW_LIMIT)
)
SELECT_TRAVELLERS = (
    select(User.id)
    .distinct()
    .join_from(Trip, other_trip, does_trip_overlap(Trip, other_trip))
    .join(User, User.id == other_trip.user_id)
    .where(
        Trip.id == bindparam("trip_id"),
        User.id > CURSOR_ID,
        ~are_friends(VIEWER_ID, User.id),
        can_see_trips(VIEWER_ID),
        can_discover_user(VIEWER_ID),
    )
    .order_by(User.id)
    .limit(ROW_LIMIT)
)

CAN_SEE_DATES = or_(User.id == VIEWER_ID, are_friends(VIEWER_ID, User.id))
IS_OVERLAPPING = (
    exists()
    .where(Trip.user_id == VIEWER_ID, does_trip_overlap(Trip, other_trip))
    .correlate_except(Trip)
)
VISIBLE_FROM_DATE = case((CAN_SEE_DATES, other_trip.from_date)).label("from_date")
SELECT_SHARED_TRIPS = (
    select(
        other_trip.id,
        other_trip.city,
        is_trip_active(other_trip).label("is_active"),
        IS_OVERLAPPING.label("is_overlapping"),
        VISIBLE_FROM_DATE,
        case((CAN_SEE_DATES, other_trip.to_date)).label("to_date"),
    )
    .join_from(other_trip, User, User.id == other_trip.user_id)
    .where(
        User.id == bindparam("user_id"),
        can_see_trips(VIEWER_ID),
        ~has_trip_ended(other_trip),
        or_(CAN_SEE_DATES, is_trip_active(other_trip), IS_OVERLAPPING),
    )
    .order_by(VISIBLE_FROM_DATE, other_trip.id)
)


def load_people_rows(
    session: Session, statement: Select[*tuple[Any, ...]], trip: Trip, page: PageRequest
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    parameters = {
        "viewer_id": trip.user_id,
        "trip_id": trip.id,
        "cursor_id": USER_CURSOR.decode_cursor(page.cursor) if page.cursor else UUID(int=0),
        "row_limit": page.limit + 1,
    }
    rows = session.execute(statement, parameters).all()
    return USER_CURSOR.split_page(rows, page.limit, lambda row: row.id)


def list_friends(session: Session, trip: Trip, page: PageRequest) -> Page[TripFriend]:
    rows, next_cursor = load_people_rows(session, SELECT_FRIENDS, trip, page)
    users = load_user_summaries(session, trip.user_id, [row.id for row in rows])
    items = [
        TripFriend(user=users[row.id], from_date=row.from_date, to_date=row.to_date)
        for row in rows
        if row.id in users
    ]
    return Page(items=items, next_cursor=next_cursor)


def list_travellers(session: Session, trip: Trip, page: PageRequest) -> Page[UserSummary]:
    rows, next_cursor = load_people_rows(session, SELECT_TRAVELLERS, trip, page)
    return load_summary_page(session, trip.user_id, [row.id for row in rows], next_cursor)


def list_shared_trips(session: Session, viewer_id: UUID, user_id: UUID) -> Page[SharedTrip]:
    """Return a single page, which `MAX_UPCOMING_TRIP_COUNT` bounds."""
    get_visible_user(session, viewer_id, user_id)
    rows = session.execute(SELECT_SHARED_TRIPS, {"viewer_id": viewer_id, "user_id": user_id})
    return Page(items=[SharedTrip.model_validate(row) for row in rows], next_cursor=None)

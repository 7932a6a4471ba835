from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from clasp.cities.service import find_nearest_city
from clasp.errors import ConflictError, InvalidInputError, NotFoundError
from clasp.geo import snap_to_grid
from clasp.rate_limits.service import RateLimit, consume_rate_limit
from clasp.trips.models import Trip
from clasp.trips.policy import has_trip_ended
from clasp.trips.schemas import TripCreation, TripUpdate
from clasp.users.retries import find_created_row

MAX_TRIP_DAY_COUNT = 366
MAX_UPCOMING_TRIP_COUNT = 50
# Slows down a search for other members' trips by moving an own trip around.
TRIP_WRITE_LIMIT = RateLimit("trip_write", max_count=60, window=timedelta(days=1))


def get_own_trip(
    session: Session, viewer_id: UUID, trip_id: UUID, *, for_update: bool = False
) -> Trip:
    statement = select(Trip).filter_by(id=trip_id, user_id=viewer_id)
    trip = session.scalar(statement.with_for_update() if for_update else statement)
    if trip is None:
        raise NotFoundError("Trip")
    return trip


def apply_changes(session: Session, trip: Trip, changes: TripUpdate) -> None:
    from_date = changes.from_date or trip.from_date
    to_date = changes.to_date or trip.to_date
    if not 0 <= (to_date - from_date).days < MAX_TRIP_DAY_COUNT:
        raise InvalidInputError(
            "invalid_trip_dates", f"fromDate to toDate must span 1 to {MAX_TRIP_DAY_COUNT} days."
        )
    trip.from_date, trip.to_date = from_date, to_date
    trip.city = changes.city or trip.city
    if changes.lat is not None and changes.lng is not None:
        trip.lat, trip.lng = snap_to_grid(changes.lat, changes.lng)
        trip.time_zone = find_nearest_city(session, trip.lat, trip.lng).time_zone


def save_trip(session: Session, trip: Trip, changes: TripUpdate) -> None:
    # The rate limit's row lock also serializes the count below.
    consume_rate_limit(session, TRIP_WRITE_LIMIT, trip.user_id)
    apply_changes(session, trip, changes)
    session.add(trip)
    upcoming_count = session.scalars(
        select(func.count()).where(Trip.user_id == trip.user_id, ~has_trip_ended())
    ).one()
    if upcoming_count > MAX_UPCOMING_TRIP_COUNT:
        raise ConflictError(
            "too_many_trips", f"At most {MAX_UPCOMING_TRIP_COUNT} upcoming trips are allowed."
        )


def create_trip(session: Session, viewer_id: UUID, creation: TripCreation) -> Trip:
    own_trips = select(Trip).filter_by(user_id=viewer_id)
    if trip := find_created_row(session, own_trips, viewer_id, creation.client_id):
        return trip
    trip = Trip(user_id=viewer_id, client_id=creation.client_id)
    save_trip(session, trip, creation)
    return trip

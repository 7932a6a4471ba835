"""When a trip is under way, and whose trips a traveller may learn about."""

from datetime import date

from sqlalchemy import ColumnElement, Date, DateTime, SQLColumnExpression, and_, case, cast, func

from clasp.clock import CURRENT_TIME
from clasp.database import inline_constant
from clasp.geo import compute_distance_km
from clasp.trips.models import Trip
from clasp.users.models import ProfileField, User
from clasp.visibility import IdExpression
from clasp.visibility.relationships import are_friends
from clasp.visibility.users import can_see_field, can_see_user

DESTINATION_RADIUS_KM = 50
# Slightly more than the radius, in degrees of latitude.
DESTINATION_RADIUS_DEGREES = 0.46


def get_destination_date(trip: type[Trip] = Trip) -> ColumnElement[date]:
    """Today's date in the trip's time zone."""
    return cast(func.timezone(trip.time_zone, CURRENT_TIME), Date)


def is_trip_active(trip: type[Trip] = Trip) -> ColumnElement[bool]:
    return get_destination_date(trip).between(trip.from_date, trip.to_date)


def has_trip_ended(trip: type[Trip] = Trip) -> ColumnElement[bool]:
    return trip.to_date < get_destination_date(trip)


def is_at_destination(
    trip: type[Trip], lat: SQLColumnExpression[float | None], lng: SQLColumnExpression[float | None]
) -> ColumnElement[bool]:
    return and_(
        lat >= trip.lat - DESTINATION_RADIUS_DEGREES,
        lat <= trip.lat + DESTINATION_RADIUS_DEGREES,
        compute_distance_km(trip.lat, trip.lng, lat, lng) <= DESTINATION_RADIUS_KM,
    )


def can_see_trips(viewer_id: IdExpression, user: type[User] = User) -> ColumnElement[bool]:
    return and_(can_see_user(viewer_id, user), can_see_field(viewer_id, ProfileField.TRIPS, user))


def get_week_start(day: SQLColumnExpression[date]) -> ColumnElement[date]:
    return cast(func.date_trunc(inline_constant("week"), cast(day, DateTime)), Date)


def does_trip_overlap(own_trip: type[Trip], other_trip: type[Trip]) -> ColumnElement[bool]:
    """Whether the owner of `own_trip` may learn that `other_trip` overlaps it.

    Combine with `can_see_trips`. Between non-friends both trips count in whole weeks, Monday to
    Sunday: with exact days, moving `own_trip` day by day would reveal the other's dates.
    """
    shares_day = and_(
        other_trip.from_date <= own_trip.to_date, other_trip.to_date >= own_trip.from_date
    )
    shares_week = and_(
        get_week_start(other_trip.from_date) <= own_trip.to_date,
        other_trip.to_date >= get_week_start(own_trip.from_date),
    )
    return and_(
        other_trip.user_id != own_trip.user_id,
        is_at_destination(own_trip, other_trip.lat, other_trip.lng),
        ~has_trip_ended(own_trip),
        ~has_trip_ended(other_trip),
        shares_week,
        case((are_friends(own_trip.user_id, other_trip.user_id), shares_day), else_=True),
    )

from datetime import date

from sqlalchemy import ColumnElement, Date, cast, func

from clasp.clock import CURRENT_TIME
from clasp.trips.models import Trip


def get_destination_date(trip: type[Trip] = Trip) -> ColumnElement[date]:
    """Today's date in the trip's time zone."""
    return cast(func.timezone(trip.time_zone, CURRENT_TIME), Date)


def is_trip_active(trip: type[Trip] = Trip) -> ColumnElement[bool]:
    return get_destination_date(trip).between(trip.from_date, trip.to_date)

from datetime import timedelta

from sqlalchemy.orm import Session

from clasp.clock import get_current_time
from clasp.trips.schemas import TripCreation
from clasp.trips.service import create_trip
from dev.seed.members import CITY_COORDINATES, Members

# Traveller, destination, and the first and last day as offsets from today.
DEMO_TRIPS = [
    ("Robin", "Antwerp", 11, 14),
    ("Robin", "Lisbon", 58, 64),
    ("Robin", "Hamburg", -40, -38),
    ("Amara", "Antwerp", 10, 14),
    ("Amara", "Amsterdam", 33, 36),
    ("Jonas", "Antwerp", 12, 15),
    ("Jonas", "Cologne", 26, 28),
    ("Noor", "Paris", 19, 22),
    ("Nadia", "Antwerp", 11, 13),
    ("Matteo", "Antwerp", 12, 14),
    ("Iker", "Antwerp", 9, 16),
    ("Chloé", "Antwerp", 13, 14),
    ("Bram", "Antwerp", 11, 14),
    ("Imani", "Lisbon", 60, 67),
    ("Duarte", "Berlin", -2, 6),
    ("Łukasz", "Berlin", -1, 8),
    ("Sven", "Berlin", -1, 7),
]


def seed_trips(session: Session, members: Members) -> None:
    today = get_current_time().date()
    for name, city, first_offset, last_offset in DEMO_TRIPS:
        lat, lng = CITY_COORDINATES[city]
        creation = TripCreation(
            city=city,
            lat=lat,
            lng=lng,
            from_date=today + timedelta(days=first_offset),
            to_date=today + timedelta(days=last_offset),
        )
        create_trip(session, members[name].id, creation)

"""Members at given locations, and Discover requests."""

from datetime import timedelta

from clasp.clock import get_current_time
from clasp.geo import snap_to_grid
from clasp.trips.models import Trip
from tests.support.members import insert_rows

ANTWERP = {"lat": 51.22, "lng": 4.40}
HAMBURG = {"lat": 53.551, "lng": 9.993}
POTSDAM = {"lat": 52.399, "lng": 13.066}
BERLIN_BOUNDS = {"west": 13.2, "south": 52.4, "east": 13.6, "north": 52.65}


def build_home(lat, lng):
    """Return the keyword arguments of `create_member` for a home at the point."""
    return dict(zip(("home_lat", "home_lng"), snap_to_grid(lat, lng), strict=True))


def insert_antwerp_trip(member, *, start_offset_days=-1, end_offset_days=1):
    today = get_current_time().date()
    lat, lng = snap_to_grid(**ANTWERP)
    trip = Trip(
        user_id=member.uuid,
        city="Antwerp",
        lat=lat,
        lng=lng,
        time_zone="Europe/Brussels",
        from_date=today + timedelta(days=start_offset_days),
        to_date=today + timedelta(days=end_offset_days),
    )
    insert_rows(member.runtime, trip)


def list_items(viewer, path, **parameters):
    return viewer.get(path, params=parameters).raise_for_status().json()["items"]


def list_people(viewer, **parameters):
    return list_items(viewer, "/discover/users", **parameters)


def list_names(viewer, **parameters):
    return [card["displayName"] for card in list_people(viewer, **parameters)]


def list_clusters(viewer, **parameters):
    return list_items(viewer, "/discover/clusters", **BERLIN_BOUNDS | parameters)


def list_all_ids(viewer, path, **parameters):
    """Follow `nextCursor` to the end and return the ids of every page."""
    ids, cursor = [], {}
    while True:
        page = viewer.get(path, params=parameters | cursor).raise_for_status().json()
        ids += [item["id"] for item in page["items"]]
        if page["nextCursor"] is None:
            return ids
        cursor = {"cursor": page["nextCursor"]}

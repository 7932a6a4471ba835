from datetime import UTC, datetime

import pytest

from clasp.geo import snap_to_grid
from clasp.trips import service
from tests.support.trips import ANTWERP_TRIP, create_trip

LOS_ANGELES = {"city": "Los Angeles", "lat": 34.05, "lng": -118.24}


def list_cities(member, **parameters):
    return [trip["city"] for trip in member.get("/trips", params=parameters).json()["items"]]


def test_coordinates_are_snapped_before_storage(alice):
    trip = create_trip(alice, lat=51.221234, lng=4.401234)

    assert (trip["lat"], trip["lng"]) == snap_to_grid(51.221234, 4.401234)


def test_time_zone_follows_the_destination(alice):
    trip = create_trip(alice)

    moved_trip = alice.patch(f"/trips/{trip['id']}", json=LOS_ANGELES).json()

    assert trip["timeZone"] == "Europe/Brussels"
    assert moved_trip["timeZone"] == "America/Los_Angeles"


def test_today_is_the_date_at_the_destination(alice, clock):
    clock.move_to(datetime(2030, 8, 29, 3, tzinfo=UTC))
    dates = {"fromDate": "2030-08-28", "toDate": "2030-08-28"}

    assert create_trip(alice, **LOS_ANGELES, **dates)["isActive"] is True
    assert create_trip(alice, **dates)["hasEnded"] is True


@pytest.mark.parametrize("to_date", ["2040-09-10", "2041-09-12", "9999-12-31"])
def test_reversed_or_overlong_dates_are_refused(alice, to_date):
    assert alice.post("/trips", json=ANTWERP_TRIP | {"toDate": to_date}).status_code == 422


def test_edit_validates_against_the_stored_dates(alice):
    response = alice.patch(f"/trips/{create_trip(alice)['id']}", json={"fromDate": "2040-09-14"})

    assert response.json()["code"] == "invalid_trip_dates"


def test_upcoming_and_past_trips_are_listed_separately(alice):
    create_trip(alice, city="Later", fromDate="2040-09-12")
    create_trip(alice, city="Sooner")
    create_trip(alice, city="Older", fromDate="2020-01-01", toDate="2020-01-02")
    create_trip(alice, city="Newer", fromDate="2021-01-01", toDate="2021-01-02")

    assert list_cities(alice) == ["Sooner", "Later"]
    assert list_cities(alice, isPast=True) == ["Newer", "Older"]


def test_cursor_continues_the_list(alice):
    create_trip(alice, city="Sooner")
    create_trip(alice, city="Later", fromDate="2040-09-12")

    cursor = alice.get("/trips", params={"limit": 1}).json()["nextCursor"]

    assert list_cities(alice, cursor=cursor) == ["Later"]


def test_deleted_trip_leaves_the_list(alice):
    alice.delete(f"/trips/{create_trip(alice)['id']}").raise_for_status()

    assert list_cities(alice) == []


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("GET", ""),
        ("PATCH", ""),
        ("DELETE", ""),
        ("GET", "/events"),
        ("GET", "/friends"),
        ("GET", "/travellers"),
    ],
)
def test_another_members_trip_is_not_found(alice, bob, method, suffix):
    path = f"/trips/{create_trip(alice)['id']}{suffix}"

    assert bob.request(method, path, json={}).status_code == 404


def test_upcoming_trip_count_is_limited(alice, monkeypatch):
    monkeypatch.setattr(service, "MAX_UPCOMING_TRIP_COUNT", 1)
    create_trip(alice)

    assert alice.post("/trips", json=ANTWERP_TRIP).json()["code"] == "too_many_trips"


def test_edits_are_rate_limited(alice):
    path = f"/trips/{create_trip(alice)['id']}"
    for _ in range(service.TRIP_WRITE_LIMIT.max_count - 1):
        alice.patch(path, json={}).raise_for_status()

    assert alice.patch(path, json={}).status_code == 429

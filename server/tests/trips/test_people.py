from datetime import UTC, datetime

import pytest

from tests.support.members import insert_block, insert_friendship
from tests.support.trips import ANTWERP, create_trip, list_trip_items

ANTWERP_HOME = {"home_lat": ANTWERP["lat"], "home_lng": ANTWERP["lng"]}


def list_profile_trips(viewer, user):
    return viewer.get(f"/users/{user.id}/trips").raise_for_status().json()["items"]


def test_overlapping_traveller_is_listed_once_without_dates(alice, bob):
    create_trip(bob)
    create_trip(bob, fromDate="2040-09-13")

    travellers = list_trip_items(alice, create_trip(alice), "travellers")

    assert [traveller["id"] for traveller in travellers] == [bob.id]
    assert "2040" not in str(travellers)


@pytest.mark.parametrize(
    "fields", [{"fromDate": "2040-09-17", "toDate": "2040-09-20"}, {"lat": 52.37, "lng": 4.89}]
)
def test_traveller_in_another_week_or_city_is_not_listed(alice, bob, fields):
    create_trip(bob, **fields)

    assert list_trip_items(alice, create_trip(alice), "travellers") == []


def test_moving_an_own_trip_reveals_only_the_week(alice, bob):
    create_trip(bob, fromDate="2040-09-12", toDate="2040-09-13")
    probe = create_trip(alice)

    traveller_days, profile_days = [], []
    for day in range(8, 19):
        dates = {"fromDate": f"2040-09-{day:02}", "toDate": f"2040-09-{day:02}"}
        alice.patch(f"/trips/{probe['id']}", json=dates).raise_for_status()
        traveller_days += [day for _ in list_trip_items(alice, probe, "travellers")]
        profile_days += [day for _ in list_profile_trips(alice, bob)]

    assert traveller_days == profile_days == [10, 11, 12, 13, 14, 15, 16]


def test_past_trips_cannot_be_probed(alice, bob):
    dates = {"fromDate": "2020-01-01", "toDate": "2020-01-05"}
    create_trip(bob, **dates)

    assert list_trip_items(alice, create_trip(alice, **dates), "travellers") == []


def test_hidden_trip_never_matches(alice, create_member):
    member = create_member(visibility={"trips": "friends"})
    create_trip(member)

    assert list_trip_items(alice, create_trip(alice), "travellers") == []
    assert list_profile_trips(alice, member) == []


def test_blocked_traveller_is_not_listed(alice, bob):
    create_trip(bob)
    insert_block(bob, alice)

    assert list_trip_items(alice, create_trip(alice), "travellers") == []
    assert alice.get(f"/users/{bob.id}/trips").status_code == 404


def test_travelling_friend_is_listed_with_dates(alice, bob):
    insert_friendship(alice, bob)
    create_trip(bob, fromDate="2040-09-13", toDate="2040-09-20")
    trip = create_trip(alice)

    [friend] = list_trip_items(alice, trip, "friends")

    assert (friend["fromDate"], friend["toDate"]) == ("2040-09-13", "2040-09-20")
    assert trip["friendCount"] == 1
    assert list_trip_items(alice, trip, "travellers") == []


def test_friend_must_share_a_day(alice, bob):
    insert_friendship(alice, bob)
    create_trip(bob, fromDate="2040-09-14", toDate="2040-09-15")

    assert list_trip_items(alice, create_trip(alice), "friends") == []


def test_local_friend_is_listed_without_dates(alice, create_member):
    local = create_member(**ANTWERP_HOME)
    insert_friendship(alice, local)

    [friend] = list_trip_items(alice, create_trip(alice), "friends")

    assert friend["user"]["id"] == local.id
    assert "fromDate" not in friend


def test_friend_who_hides_distance_and_trips_is_neither_listed_nor_counted(alice, create_member):
    friend = create_member(**ANTWERP_HOME, visibility={"distance": "nobody", "trips": "nobody"})
    insert_friendship(alice, friend)
    create_trip(friend)

    trip = create_trip(alice)

    assert trip["friendCount"] == 0
    assert list_trip_items(alice, trip, "friends") == []


def test_profile_shows_upcoming_trips_to_friends_only(alice, bob, carol):
    insert_friendship(alice, bob)
    create_trip(alice)

    assert list_profile_trips(bob, alice)[0]["fromDate"] == "2040-09-11"
    assert list_profile_trips(carol, alice) == []


def test_profile_shows_a_non_friend_an_active_trip_without_dates(alice, bob, clock):
    clock.move_to(datetime(2030, 8, 28, 12, tzinfo=UTC))
    trip = create_trip(alice, fromDate="2030-08-27", toDate="2030-08-30")

    assert list_profile_trips(bob, alice) == [
        {"id": trip["id"], "city": "Antwerp", "isActive": True, "isOverlapping": False}
    ]

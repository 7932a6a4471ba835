from datetime import date

import pytest

from tests.support.events import add_guests, create_event
from tests.support.members import insert_block, insert_friendship
from tests.support.trips import create_trip

PARTY_TIMES = {"startAt": "2040-09-10T22:00:00+02:00", "endAt": "2040-09-12T06:00:00+02:00"}


def get_calendar(viewer, from_date="2040-01-01", to_date="2040-12-31"):
    response = viewer.get("/calendar", params={"fromDate": from_date, "toDate": to_date})
    return response.raise_for_status().json()


def list_birthday_dates(viewer, *period):
    return [birthday["date"] for birthday in get_calendar(viewer, *period)["birthdays"]]


@pytest.mark.parametrize(
    ("status", "expected_statuses"),
    [("going", ["going"]), ("interested", ["interested"]), ("not", [])],
)
def test_event_appears_by_rsvp(alice, bob, status, expected_statuses):
    add_guests(create_event(bob, **PARTY_TIMES), alice, status=status)

    assert [event["rsvpStatus"] for event in get_calendar(alice)["events"]] == expected_statuses


def test_cancelled_event_stays_as_history(alice, bob):
    event_id = create_event(bob, **PARTY_TIMES)
    add_guests(event_id, alice)

    bob.post(f"/events/{event_id}/cancel", json={}).raise_for_status()

    assert [event["state"] for event in get_calendar(alice)["events"]] == ["cancelled"]


@pytest.mark.parametrize(("day", "expected_count"), [("2040-09-12", 1), ("2040-09-14", 0)])
def test_period_includes_entries_that_began_before_it(alice, bob, day, expected_count):
    add_guests(create_event(bob, **PARTY_TIMES), alice)
    create_trip(alice, fromDate="2040-09-11", toDate="2040-09-13")

    calendar = get_calendar(alice, day, day)

    assert len(calendar["events"]) == len(calendar["trips"]) == expected_count


def test_birthday_never_carries_the_year_of_birth(alice, create_member):
    insert_friendship(alice, create_member(birthday=date(1987, 8, 28)))

    assert list_birthday_dates(alice) == ["2040-08-28"]
    assert "1987-" not in str(get_calendar(alice))


def test_leap_day_birthday_appears_once_a_year(alice, create_member):
    insert_friendship(alice, create_member(birthday=date(1992, 2, 29)))

    assert list_birthday_dates(alice, "2027-01-01", "2028-12-31") == ["2027-02-28", "2028-02-29"]


def test_hidden_birthday_is_absent(alice, create_member):
    insert_friendship(alice, create_member(visibility={"birthday": "nobody"}))

    assert list_birthday_dates(alice) == []


def test_public_birthday_of_a_non_friend_is_absent(alice, create_member):
    create_member(visibility={"birthday": "everyone"})

    assert list_birthday_dates(alice) == []


def test_birthday_of_a_blocker_is_absent(alice, bob):
    insert_friendship(alice, bob)
    insert_block(bob, alice)

    assert list_birthday_dates(alice) == []


@pytest.mark.parametrize("to_date", ["2039-12-31", "2043-01-01"])
def test_reversed_or_overlong_period_is_refused(alice, to_date):
    response = alice.get("/calendar", params={"fromDate": "2040-01-01", "toDate": to_date})

    assert response.status_code == 422


def test_full_calendar_takes_at_most_eight_statements(alice, bob, carol, count_statements):
    for friend in (bob, carol):
        insert_friendship(alice, friend)
        add_guests(create_event(friend, **PARTY_TIMES), alice, friend)
        create_trip(alice)

    assert count_statements(lambda: get_calendar(alice)) <= 8

from datetime import UTC, datetime, timedelta

import pytest

from tests.support.clubs import create_club
from tests.support.events import add_guests, build_event_body, create_event, list_event_titles
from tests.support.members import insert_friendship

HAMBURG = {"lat": 53.551, "lng": 9.993}


@pytest.fixture
def festival(alice, clock):
    clock.move_to(datetime(2027, 9, 1, tzinfo=UTC))
    return create_event(
        alice,
        type="festival",
        title="Festival",
        startAt="2027-09-10T16:00:00+02:00",
        endAt="2027-09-12T22:00:00+02:00",
    )


@pytest.mark.parametrize(
    ("day", "expected_titles"),
    [("09", []), ("10", ["Festival"]), ("11", ["Festival"]), ("12", ["Festival"]), ("13", [])],
)
def test_festival_is_listed_on_each_of_its_days(festival, bob, day, expected_titles):
    filters = {"fromDate": f"2027-09-{day}", "toDate": f"2027-09-{day}"}

    assert list_event_titles(bob, **filters) == expected_titles


def test_festival_is_marked_on_all_three_days(festival, bob):
    response = bob.get("/events/days", params={"fromDate": "2027-09-01", "toDate": "2027-09-30"})

    assert response.json()["items"] == [
        {"date": f"2027-09-{day}", "types": ["festival"]} for day in (10, 11, 12)
    ]


def test_days_require_a_bounded_range(bob):
    assert bob.get("/events/days", params={"fromDate": "2027-09-01"}).status_code == 422


def test_dates_are_local_to_the_event(alice, clock):
    clock.move_to(datetime(2027, 9, 1, tzinfo=UTC))
    create_event(alice, startAt="2027-09-11T00:30:00+02:00", endAt="2027-09-11T01:30:00+02:00")

    assert list_event_titles(alice, fromDate="2027-09-11", toDate="2027-09-11") == ["Second Skin"]


def test_running_event_is_still_upcoming(festival, bob, clock):
    clock.move_to(datetime(2027, 9, 12, tzinfo=UTC))

    assert list_event_titles(bob) == ["Festival"]


def test_ended_event_moves_to_the_past_list(alice, clock):
    create_event(alice)
    clock.shift(timedelta(days=8))

    assert (list_event_titles(alice), list_event_titles(alice, isPast=True)) == (
        [],
        ["Second Skin"],
    )


def test_type_filter_accepts_several_types(alice):
    for event_type in ("party", "social", "workshop"):
        create_event(alice, type=event_type, title=event_type)

    assert list_event_titles(alice, type=["party", "workshop"]) == ["party", "workshop"]


def test_radius_is_measured_from_the_given_point(alice):
    create_event(alice, title="Berlin")
    create_event(alice, title="Hamburg", **HAMBURG)

    assert list_event_titles(alice, radiusKm=50, **HAMBURG) == ["Hamburg"]


def test_distance_is_measured_from_home_without_a_point(alice):
    create_event(alice, **HAMBURG)

    assert alice.get("/events").json()["items"][0]["distanceKm"] == 255


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [("soiree", ["Soirée"]), ("100%", ["100% rubber"]), ("_", []), ("hamburg", ["Soirée"])],
)
def test_search_ignores_accents_and_wildcards(alice, query, expected_titles):
    create_event(alice, title="Soirée", **HAMBURG)
    create_event(alice, title="100% rubber")

    assert list_event_titles(alice, query=query) == expected_titles


def test_club_filter(alice):
    club_id = create_club(alice)
    create_event(alice, title="Club night", clubId=club_id)
    create_event(alice)

    assert list_event_titles(alice, clubId=club_id) == ["Club night"]


def test_friends_scope_skips_a_friend_who_hides_attendance(alice, bob, carol, create_member):
    private_friend = create_member(visibility={"attendance": "nobody"})
    insert_friendship(bob, carol)
    insert_friendship(bob, private_friend)
    add_guests(create_event(alice, title="Open"), carol)
    add_guests(create_event(alice, title="Private"), private_friend)

    assert list_event_titles(bob, scope="friends") == ["Open"]


def test_pages_hold_each_simultaneous_event_once(alice):
    body = build_event_body()
    expected_ids = sorted(create_event(alice, **body) for _ in range(3))

    first_page = alice.get("/events", params={"limit": 2}).json()
    second_page = alice.get("/events", params={"cursor": first_page["nextCursor"]}).json()

    assert [event["id"] for event in first_page["items"] + second_page["items"]] == expected_ids


def test_list_runs_at_most_eight_statements(alice, bob, count_statements):
    insert_friendship(alice, bob)
    for _ in range(10):
        add_guests(create_event(alice), bob)

    assert count_statements(lambda: alice.get("/events")) <= 8

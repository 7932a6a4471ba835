from datetime import date, timedelta

import pytest

from clasp.clock import get_current_time
from clasp.discover import router
from clasp.rate_limits.service import RateLimit
from clasp.reports.models import TargetType
from clasp.users.models import UserStatus
from tests.support.discover import HAMBURG, POTSDAM, build_home, list_names, list_people
from tests.support.members import insert_block, insert_three_reports


def test_people_are_ordered_by_distance_from_home(alice, create_member):
    create_member("Far", **build_home(**HAMBURG))
    create_member("Near", **build_home(**POTSDAM))

    assert list_names(alice) == ["Near", "Far"]


def test_given_origin_replaces_home(alice, create_member):
    create_member("Hamburger", **build_home(**HAMBURG))
    create_member("Berliner")

    assert list_names(alice, **HAMBURG) == ["Hamburger", "Berliner"]


def test_distance_is_rounded_to_whole_kilometres(alice, bob, create_member):
    create_member("Far", **build_home(**HAMBURG))

    assert [card["distanceKm"] for card in list_people(alice)] == [0, 256]


def test_radius_excludes_members_beyond_it(alice, bob, create_member):
    create_member("Outside", **build_home(**POTSDAM))

    assert list_names(alice, radiusKm=25) == ["Bob"]


def test_member_who_moved_is_found_at_the_new_home(alice, bob):
    bob.patch("/me", json={"homeLat": HAMBURG["lat"], "homeLng": HAMBURG["lng"]})

    assert list_names(alice, **HAMBURG, radiusKm=1) == ["Bob"]


def test_card_has_age_and_activity(alice, create_member):
    create_member(birthday=date(get_current_time().year - 30, 1, 1))

    [card] = list_people(alice)

    assert (card["age"], card["lastActive"]) == (30, "online")


def test_block_hides_both_members_from_each_other(alice, bob):
    insert_block(alice, bob)

    assert list_names(alice) == list_names(bob) == list_names(bob, query="alice") == []


def test_suspended_member_is_absent(alice, create_member):
    create_member(status=UserStatus.SUSPENDED)

    assert list_names(alice) == []


@pytest.mark.parametrize("parameters", [{}, {"query": "bob"}])
def test_member_with_three_open_reports_is_absent(alice, bob, create_member, parameters):
    insert_three_reports(create_member, TargetType.USER, bob.uuid)

    assert "Bob" not in list_names(alice, **parameters)


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("laszlo", "László"),
        ("lukasz", "Łukasz"),
        ("strasse", "Straße"),
        ("100%", "100% Latex"),
        ("_", "pup_rex"),
    ],
)
def test_name_search_ignores_accents_and_has_no_wildcards(
    alice, create_member, query, expected_name
):
    for name in ("László", "Łukasz", "Straße", "100% Latex", "1000 Boots", "pup_rex"):
        create_member(name)

    assert list_names(alice, query=query) == [expected_name]


@pytest.mark.parametrize("query", ["z", "zo", "e 🐻", "🐻", "zoe 🐻 rex"])
def test_name_search_matches_a_part_of_any_length(alice, bob, create_member, query):
    create_member("Zoë 🐻 Rex")

    assert list_names(alice, query=query) == ["Zoë 🐻 Rex"]


def test_name_search_needs_the_whole_query_in_one_piece(alice, create_member):
    create_member("Ann Nna")

    assert list_names(alice, query="anna") == []


@pytest.mark.parametrize(
    "parameters",
    [{"lat": 10}, {"radiusKm": 0}, {"kinkIds": "unknown"}, {"cursor": "x"}, {"query": "\x00"}],
)
def test_invalid_parameters_are_refused(alice, parameters):
    assert alice.get("/discover/users", params=parameters).status_code == 422


def test_statement_count_is_independent_of_page_size(alice, create_member, count_statements):
    for _ in range(30):
        create_member()

    assert count_statements(lambda: list_people(alice, limit=30)) <= 8


def test_searches_are_rate_limited(alice, monkeypatch):
    monkeypatch.setattr(router, "DISCOVER_LIMIT", RateLimit("discover", 1, timedelta(minutes=1)))
    list_people(alice)

    assert alice.get("/discover/users").status_code == 429

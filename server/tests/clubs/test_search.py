import pytest

from clasp.reports.models import TargetType
from tests.support.clubs import create_club
from tests.support.members import insert_block, insert_friendship, insert_three_reports


def list_club_names(viewer, path="/clubs", **parameters):
    page = viewer.get(path, params=parameters).raise_for_status().json()
    return [club["name"] for club in page["items"]]


def test_clubs_sort_by_distance_with_international_clubs_last(alice):
    create_club(alice, name="Alliance", scope="international")
    create_club(alice, name="Berlin")
    create_club(alice, name="Paris", lat=48.85, lng=2.35)

    assert list_club_names(alice, lat=48.9, lng=2.3) == ["Paris", "Berlin", "Alliance"]


def test_distance_is_in_whole_kilometres(alice):
    create_club(alice)

    page = alice.get("/clubs", params={"lat": 52.62, "lng": 13.405}).json()

    assert page["items"][0]["distanceKm"] == 11


def test_scope_filters_clubs(alice):
    create_club(alice, name="Local")
    create_club(alice, name="Alliance", scope="international")

    assert list_club_names(alice, scope="international") == ["Alliance"]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [("strasse", ["Straße"]), ("%", ["100% Rubber"]), ("_", []), ("koln", ["Straße"])],
)
def test_query_matches_name_or_city_literally_without_accents(alice, query, expected_names):
    create_club(alice, name="Straße", city="Köln")
    create_club(alice, name="100% Rubber")

    assert list_club_names(alice, query=query) == expected_names


def test_is_joined_separates_own_clubs_from_others(alice, bob):
    create_club(alice, bob, name="Joined")
    create_club(alice, name="Other")

    assert list_club_names(bob, isJoined=True) == ["Joined"]
    assert list_club_names(bob, isJoined=False) == ["Other"]


def test_pages_return_each_club_once_in_name_order(alice):
    for name in ["bb", "AA", "cc", "bb", "Dd"]:
        create_club(alice, name=name)

    names, parameters = [], {"limit": 2}
    for _ in range(3):
        page = alice.get("/clubs", params=parameters).json()
        names += [club["name"] for club in page["items"]]
        parameters["cursor"] = page["nextCursor"]

    assert names == ["AA", "bb", "bb", "cc", "Dd"]
    assert page["nextCursor"] is None


def test_archived_club_is_listed_only_among_own_clubs(alice, bob):
    club_id = create_club(alice, bob)
    alice.put(f"/clubs/{club_id}/archive")

    assert list_club_names(bob) == []
    assert list_club_names(bob, isJoined=True) == ["Boot Club"]


def test_three_reports_hide_a_club_from_all_but_its_owner(alice, bob, create_member):
    club_id = create_club(alice)
    insert_three_reports(create_member, TargetType.CLUB, club_id)

    assert list_club_names(bob) == []
    assert bob.get(f"/clubs/{club_id}").status_code == 404
    assert alice.get(f"/clubs/{club_id}").status_code == 200


def test_profile_clubs_follow_the_clubs_visibility(alice, bob, create_member):
    member = create_member(visibility={"clubs": "friends"})
    insert_friendship(member, bob)
    create_club(alice, member)

    assert list_club_names(bob, f"/users/{member.id}/clubs") == ["Boot Club"]
    assert list_club_names(alice, f"/users/{member.id}/clubs") == []


def test_profile_clubs_of_a_blocker_are_not_found(alice, bob):
    insert_block(alice, bob)

    assert bob.get(f"/users/{alice.id}/clubs").status_code == 404


def test_search_runs_one_statement_after_authentication(alice, count_statements):
    for _ in range(3):
        create_club(alice, coverKey=alice.upload_image())

    assert count_statements(lambda: alice.get("/clubs")) <= 3

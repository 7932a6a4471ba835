import pytest

from tests.support.discover import (
    ANTWERP,
    BERLIN_BOUNDS,
    HAMBURG,
    build_home,
    insert_antwerp_trip,
    list_clusters,
    list_names,
    list_people,
)
from tests.support.members import BERLIN_LAT, BERLIN_LNG, insert_friendship

PROFILE_FILTERS = [
    ("kinks", {"kinkIds": "leather"}),
    ("age", {"minAge": 18}),
    ("age", {"maxAge": 99}),
    ("lastActive", {"isRecentlyActive": True}),
    ("distance", {}),
]
TRIP_FILTER = {**ANTWERP, "hasActiveTrip": True}
ALL_FILTERS = [*PROFILE_FILTERS, ("trips", TRIP_FILTER), ("distance", TRIP_FILTER)]


@pytest.fixture
def viewer(create_member):
    return create_member("Viewer", is_member=True)


@pytest.fixture
def create_target(create_member):
    """Create a member who matches every filter."""

    def create_matching_member(visibility):
        member = create_member("Target", kink_ids=["leather"], visibility=visibility)
        insert_antwerp_trip(member)
        return member

    return create_matching_member


@pytest.mark.parametrize("level", ["friends", "nobody"])
@pytest.mark.parametrize(("field", "filters"), ALL_FILTERS)
def test_hidden_field_never_matches(viewer, create_target, field, filters, level):
    create_target({field: level})

    assert list_names(viewer, **filters) == []


@pytest.mark.parametrize(("field", "filters"), ALL_FILTERS)
def test_friends_only_field_matches_for_a_friend(viewer, create_target, field, filters):
    insert_friendship(viewer, create_target({field: "friends"}))

    assert list_names(viewer, **filters) == ["Target"]


@pytest.mark.parametrize(("field", "filters"), PROFILE_FILTERS)
def test_hidden_field_is_never_counted_on_the_map(viewer, create_target, field, filters):
    create_target({field: "friends"})

    assert list_clusters(viewer, **filters) == []


@pytest.mark.parametrize(("field", "filters"), PROFILE_FILTERS)
def test_friends_only_field_is_counted_for_a_friend(viewer, create_target, field, filters):
    insert_friendship(viewer, create_target({field: "friends"}))

    assert [cluster["count"] for cluster in list_clusters(viewer, **filters)] == [1]


def test_name_search_returns_no_hidden_value(viewer, create_target):
    create_target(dict.fromkeys(("distance", "age", "lastActive"), "nobody"))

    [card] = list_people(viewer, query="target")

    assert set(card) == {"id", "displayName", "isMember", "verificationRank"}


def test_hidden_distance_affects_neither_order_nor_cursor(viewer, create_member):
    create_member("Sam Open", **build_home(**HAMBURG))
    hidden_members = [create_member("Sam", visibility={"distance": "nobody"}) for _ in range(2)]
    parameters = {"query": "sam", "limit": 2}
    response_before = viewer.get("/discover/users", params=parameters).json()

    for member in hidden_members:
        member.update_columns(**build_home(**ANTWERP))

    assert viewer.get("/discover/users", params=parameters).json() == response_before


def test_hidden_distance_never_matches_a_radius_in_name_search(viewer, create_target):
    create_target({"distance": "nobody"})

    assert list_names(viewer, query="target", radiusKm=500) == []


def test_moving_200_metres_inside_a_cell_changes_no_response(alice, bob, carol):
    def fetch_responses():
        return [
            alice.get("/discover/users", params={**HAMBURG, "limit": 1}).text,
            alice.get("/discover/users", params={"query": "bob"}).text,
            alice.get("/discover/clusters", params=BERLIN_BOUNDS).text,
            alice.get(f"/users/{bob.id}").text,
        ]

    bob.patch("/me", json={"homeLat": BERLIN_LAT - 0.0009, "homeLng": BERLIN_LNG})
    responses_before = fetch_responses()

    bob.patch("/me", json={"homeLat": BERLIN_LAT + 0.0009, "homeLng": BERLIN_LNG})

    assert fetch_responses() == responses_before


def test_card_has_no_coordinates_email_or_birthday(alice, bob):
    [card] = list_people(alice)

    assert set(card) == {
        "id",
        "displayName",
        "isMember",
        "verificationRank",
        "age",
        "lastActive",
        "distanceKm",
    }

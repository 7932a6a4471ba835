from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

import pytest

from clasp.clock import get_current_time
from clasp.users.models import MessagePolicy, ProfileField, UserStatus
from tests.support.members import BERLIN_LAT, insert_block, insert_friendship
from tests.support.verification import add_photo

RESPONSE_KEYS = {
    "bio": "bio",
    "city": "city",
    "photos": "photos",
    "kinks": "kinkIds",
    "age": "age",
    "birthday": "birthday",
    "distance": "distanceKm",
    "lastActive": "lastActive",
    "friends": "friends",
}


def get_profile(viewer, subject):
    return viewer.get(f"/users/{subject.id}").raise_for_status().json()


@pytest.mark.parametrize("field", RESPONSE_KEYS)
@pytest.mark.parametrize(
    ("level", "expected_presence"),
    [("everyone", [True, True]), ("friends", [False, True]), ("nobody", [False, False])],
)
def test_field_follows_its_visibility(alice, bob, create_member, field, level, expected_presence):
    subject = create_member(visibility={field: level})
    insert_friendship(bob, subject)

    presence = [RESPONSE_KEYS[field] in get_profile(viewer, subject) for viewer in (alice, bob)]

    assert presence == expected_presence


def test_pending_request_reveals_no_friends_only_field(alice, bob):
    alice.put(f"/users/{bob.id}/friendship")

    assert "birthday" not in get_profile(alice, bob)


def test_birthday_has_no_year(alice, bob):
    insert_friendship(alice, bob)

    assert get_profile(alice, bob)["birthday"] == {"month": 6, "day": 15}


@pytest.mark.parametrize(("day", "expected_age"), [(9, 29), (10, 30)])
def test_age_changes_on_the_birthday(alice, create_member, clock, day, expected_age):
    subject = create_member(birthday=date(1997, 3, 10))
    clock.move_to(datetime(2027, 3, day, 12, tzinfo=UTC))

    assert get_profile(alice, subject)["age"] == expected_age


def test_distance_is_in_whole_kilometres(alice, create_member):
    # One degree of latitude is 111.2 km.
    subject = create_member(home_lat=BERLIN_LAT + 1)

    assert get_profile(alice, subject)["distanceKm"] == 111


@pytest.mark.parametrize(
    ("idle_minutes", "expected_status"), [(4, "online"), (6, "recent"), (24 * 60 + 1, None)]
)
def test_activity_is_coarse(alice, create_member, idle_minutes, expected_status):
    subject = create_member(last_active_at=get_current_time() - timedelta(minutes=idle_minutes))

    assert get_profile(alice, subject).get("lastActive") == expected_status


def test_unavailable_profiles_get_the_response_of_an_absent_one(alice, bob, carol, create_member):
    insert_block(alice, bob)
    insert_block(carol, alice)
    unavailable_members = [
        bob,
        carol,
        create_member(status=UserStatus.SUSPENDED),
        create_member(status=UserStatus.DELETED),
        create_member(profile_completed_at=None),
    ]
    expected = alice.get(f"/users/{uuid4()}")

    for member in unavailable_members:
        response = alice.get(f"/users/{member.id}")
        assert (response.status_code, response.json()) == (404, expected.json())


def test_message_permission_follows_the_policy(alice, bob, create_member):
    subject = create_member(message_policy=MessagePolicy.FRIENDS)
    insert_friendship(bob, subject)

    assert [get_profile(viewer, subject)["canMessage"] for viewer in (alice, bob)] == [False, True]


def test_mutual_friends_are_counted_beyond_the_sample(alice, bob, create_member):
    insert_friendship(alice, bob)
    for friend in [create_member() for _ in range(4)]:
        insert_friendship(alice, friend)
        insert_friendship(bob, friend)

    friends = get_profile(alice, bob)["friends"]

    assert (friends["mutualCount"], len(friends["mutualFriends"])) == (4, 3)


def test_mutual_friend_who_hides_their_friends_is_not_counted(alice, bob, create_member):
    discreet_friend = create_member(visibility={"friends": "nobody"})
    insert_friendship(alice, bob)
    insert_friendship(alice, discreet_friend)
    insert_friendship(bob, discreet_friend)

    assert get_profile(alice, bob)["friends"]["mutualCount"] == 0


def test_full_profile_runs_at_most_eight_statements(alice, bob, carol, count_statements):
    add_photo(bob)
    for pair in ((alice, bob), (alice, carol), (bob, carol)):
        insert_friendship(*pair)

    assert count_statements(lambda: get_profile(alice, bob)) <= 8


@pytest.mark.parametrize("audience", ["stranger", "friend"])
def test_preview_equals_what_the_audience_receives(alice, create_member, clock, audience):
    subject = create_member(visibility={"kinks": "friends", "age": "nobody"}, kink_ids=["rope"])
    if audience == "friend":
        insert_friendship(alice, subject)

    preview = subject.get("/me/preview", params={"audience": audience}).json()

    profile = get_profile(alice, subject)
    compared_keys = set(RESPONSE_KEYS.values()) - {"distanceKm", "friends"}
    assert all(preview.get(key) == profile.get(key) for key in compared_keys)


def test_preview_names_the_shared_fields(create_member):
    levels = dict.fromkeys(ProfileField, "friends") | {"trips": "everyone"}
    subject = create_member(visibility=levels)

    preview = subject.get("/me/preview", params={"audience": "stranger"}).json()

    assert preview["sharedFields"] == ["trips"]

import pytest

from clasp.users.models import UserStatus
from tests.support.members import insert_follow, insert_friendship


def list_names(member, path, **parameters):
    """Read every page of `path`, two rows at a time."""
    page = member.get(path, params={"limit": 2, **parameters}).raise_for_status().json()
    names = [user["displayName"] for user in page["items"]]
    if page["nextCursor"]:
        names += list_names(member, path, **parameters | {"cursor": page["nextCursor"]})
    return names


def test_friends_are_paged_by_name(alice, create_member):
    for name in ["Zoe", "Émile", "ben", "Sam", "Sam"]:
        insert_friendship(alice, create_member(name))

    assert list_names(alice, "/me/friends") == ["ben", "Émile", "Sam", "Sam", "Zoe"]


def test_followers_are_paged_newest_first(alice, create_member):
    for name in ["First", "Second", "Third"]:
        insert_follow(create_member(name), alice)

    assert list_names(alice, "/me/followers") == ["Third", "Second", "First"]


@pytest.mark.parametrize("path", ["/me/friends", "/me/following"])
@pytest.mark.parametrize(("query", "expected_names"), [("laszlo", ["László"]), ("%", [])])
def test_search_ignores_accents_and_wildcards(alice, create_member, path, query, expected_names):
    for member in (create_member("László"), create_member("Bob")):
        insert_friendship(alice, member)
        insert_follow(alice, member)

    assert list_names(alice, path, query=query) == expected_names


def test_requests_are_listed_by_direction(alice, bob, carol):
    bob.put(f"/users/{alice.id}/friendship")
    alice.put(f"/users/{carol.id}/friendship")

    assert list_names(alice, "/me/incoming-requests") == ["Bob"]
    assert list_names(alice, "/me/outgoing-requests") == ["Carol"]


def test_counts_match_the_lists(alice, bob, carol):
    insert_friendship(alice, bob)
    insert_follow(bob, alice)
    insert_follow(carol, alice)
    carol.put(f"/users/{alice.id}/friendship")

    assert alice.get("/me/counts").json() == {
        "friendCount": 1,
        "requestCount": 1,
        "followerCount": 2,
        "followingCount": 0,
        "clubCount": 0,
    }


def test_suspended_friend_is_neither_listed_nor_counted(alice, bob):
    insert_friendship(alice, bob)

    bob.update_columns(status=UserStatus.SUSPENDED)

    assert list_names(alice, "/me/friends") == []
    assert alice.get("/me/counts").json()["friendCount"] == 0


def test_hidden_friend_list_is_not_found(alice, bob):
    assert alice.get(f"/users/{bob.id}/friends").status_code == 404


def test_friend_list_omits_members_who_hide_their_friends(alice, bob, create_member):
    insert_friendship(alice, bob)
    insert_friendship(bob, create_member("Open", visibility={"friends": "everyone"}))
    insert_friendship(bob, create_member("Discreet", visibility={"friends": "friends"}))

    assert list_names(alice, f"/users/{bob.id}/friends") == ["Open"]


def test_mutual_filter_keeps_the_viewers_friends(alice, bob, carol, create_member):
    insert_friendship(alice, bob)
    insert_friendship(alice, carol)
    insert_friendship(bob, carol)
    insert_friendship(bob, create_member("Open", visibility={"friends": "everyone"}))

    assert list_names(alice, f"/users/{bob.id}/friends", isMutual=True) == ["Carol"]

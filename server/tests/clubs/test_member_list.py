import pytest

from tests.support.clubs import appoint_admin, create_club, get_club, list_member_names
from tests.support.members import insert_block, insert_friendship


@pytest.fixture
def discreet_member(create_member):
    return create_member("Discreet", visibility={"clubs": "friends"})


def test_pages_list_the_owner_then_admins_then_members(alice, bob, carol):
    club_id = create_club(alice, bob, carol)
    appoint_admin(alice, club_id, carol)

    cursor = bob.get(f"/clubs/{club_id}/members", params={"limit": 2}).json()["nextCursor"]

    assert list_member_names(bob, club_id, limit=2) == ["Alice", "Carol"]
    assert list_member_names(bob, club_id, cursor=cursor) == ["Bob"]


def test_hidden_member_is_counted_but_not_named(alice, bob, discreet_member):
    club_id = create_club(alice, bob, discreet_member)

    assert list_member_names(bob, club_id) == ["Alice", "Bob"]
    assert get_club(bob, club_id)["memberCount"] == 3


def test_hidden_member_never_matches_a_query(alice, bob, discreet_member):
    club_id = create_club(alice, discreet_member)

    assert list_member_names(bob, club_id, query="discreet") == []


def test_hidden_member_causes_no_further_page(alice, bob, discreet_member):
    club_id = create_club(alice, discreet_member)

    assert bob.get(f"/clubs/{club_id}/members", params={"limit": 1}).json()["nextCursor"] is None


def test_friend_sees_a_member_whose_clubs_are_for_friends(alice, bob, discreet_member):
    insert_friendship(bob, discreet_member)

    assert "Discreet" in list_member_names(bob, create_club(alice, discreet_member))


def test_admin_sees_hidden_members(alice, discreet_member):
    assert "Discreet" in list_member_names(alice, create_club(alice, discreet_member))


def test_blocked_member_is_counted_but_not_named(alice, bob, carol):
    club_id = create_club(alice, bob, carol)
    insert_block(bob, carol)

    assert list_member_names(carol, club_id) == ["Alice", "Carol"]
    assert get_club(carol, club_id)["memberCount"] == 3


def test_detail_omits_an_owner_who_hides_their_clubs(bob, discreet_member):
    response = bob.get(f"/clubs/{create_club(discreet_member)}")

    assert discreet_member.id not in response.text

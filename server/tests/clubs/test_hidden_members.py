import pytest

from clasp.users.models import UserStatus
from tests.support.clubs import appoint_admin, create_club, get_club
from tests.support.members import insert_block


@pytest.fixture
def club_id(alice, bob, carol):
    """Alice owns the club, and its member Bob has blocked her."""
    club_id = create_club(alice, bob, carol)
    insert_block(bob, alice)
    return club_id


def ban_hidden_members(viewer, club_id):
    return viewer.post(f"/clubs/{club_id}/hidden-members/ban")


def test_owner_gets_the_count_of_hidden_members(alice, club_id):
    assert get_club(alice, club_id)["hiddenMemberCount"] == 1


def test_count_does_not_distinguish_a_block_from_a_suspension(alice, carol, club_id):
    carol.update_columns(status=UserStatus.SUSPENDED)

    assert get_club(alice, club_id)["hiddenMemberCount"] == 2


def test_admin_does_not_get_the_count(alice, carol, club_id):
    appoint_admin(alice, club_id, carol)

    assert "hiddenMemberCount" not in get_club(carol, club_id)


def test_ban_applies_to_hidden_members_only(alice, bob, carol, club_id):
    ban_hidden_members(alice, club_id)

    statuses = [get_club(member, club_id)["viewerStatus"] for member in (alice, bob, carol)]
    assert statuses == ["joined", "banned", "joined"]


def test_ban_list_does_not_name_a_hidden_member(alice, club_id):
    ban_hidden_members(alice, club_id)

    assert alice.get(f"/clubs/{club_id}/bans").json()["items"] == []


def test_admin_cannot_ban_hidden_members(alice, carol, club_id):
    appoint_admin(alice, club_id, carol)

    assert ban_hidden_members(carol, club_id).status_code == 403

from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.clubs import appoint_admin, create_club, get_club
from tests.support.events import add_guests, create_event, get_event
from tests.support.members import insert_block


def test_parallel_joins_create_one_membership(alice, bob):
    club_id = create_club(alice)

    with ThreadPoolExecutor(5) as pool:
        responses = list(pool.map(bob.put, [f"/clubs/{club_id}/membership"] * 5))

    assert {response.status_code for response in responses} == {200}
    assert get_club(bob, club_id)["memberCount"] == 2


def test_repeated_request_notifies_the_admins_once(alice, bob):
    club_id = create_club(alice, bob, bob, requiresApproval=True)

    assert get_club(bob, club_id)["viewerStatus"] == "requested"
    assert alice.list_notification_kinds() == ["club_join_requested"]


def test_only_admins_see_join_requests(alice, bob):
    club_id = create_club(alice, bob, requiresApproval=True)

    assert alice.get(f"/clubs/{club_id}/requests").json()["items"][0]["id"] == bob.id
    assert get_club(alice, club_id)["joinRequestCount"] == 1
    assert bob.get(f"/clubs/{club_id}/requests").status_code == 403
    assert "joinRequestCount" not in get_club(bob, club_id)


def test_approval_admits_and_notifies_the_applicant(alice, bob):
    club_id = create_club(alice, bob, requiresApproval=True)

    alice.post(f"/clubs/{club_id}/requests/{bob.id}/approve").raise_for_status()

    assert get_club(bob, club_id)["viewerStatus"] == "joined"
    assert bob.list_notification_kinds() == ["club_join_approved"]


def test_admin_cannot_admit_a_user_who_did_not_ask(alice, bob):
    club_id = create_club(alice, requiresApproval=True)

    assert alice.post(f"/clubs/{club_id}/requests/{bob.id}/approve").status_code == 404


def test_applicant_cannot_approve_their_own_request(alice, bob):
    club_id = create_club(alice, bob, requiresApproval=True)

    assert bob.post(f"/clubs/{club_id}/requests/{bob.id}/approve").status_code == 403


def test_declined_applicant_stays_outside(alice, bob):
    club_id = create_club(alice, bob, requiresApproval=True)

    alice.delete(f"/clubs/{club_id}/requests/{bob.id}")

    assert get_club(bob, club_id)["viewerStatus"] == "none"


def test_withdrawing_a_request_withdraws_its_notification(alice, bob):
    club_id = create_club(alice, bob, requiresApproval=True)

    bob.delete(f"/clubs/{club_id}/membership")

    assert alice.list_notification_kinds() == []


def test_member_leaves(alice, bob):
    club_id = create_club(alice, bob)

    bob.delete(f"/clubs/{club_id}/membership")

    assert get_club(bob, club_id)["viewerStatus"] == "none"


def test_leaving_frees_the_place_at_a_club_only_event(alice, bob):
    club_id = create_club(alice, bob)
    event_id = create_event(alice, clubId=club_id, isClubOnly=True)
    add_guests(event_id, bob)
    going_count = get_event(alice, event_id)["goingCount"]

    bob.delete(f"/clubs/{club_id}/membership")

    assert get_event(alice, event_id)["goingCount"] == going_count - 1


def test_owner_cannot_leave_an_active_club(alice):
    response = alice.delete(f"/clubs/{create_club(alice)}/membership")

    assert response.json()["code"] == "club_transfer_required"


def test_owner_leaves_an_archived_club(alice):
    club_id = create_club(alice)
    alice.put(f"/clubs/{club_id}/archive")

    assert alice.delete(f"/clubs/{club_id}/membership").status_code == 204


def test_removed_member_can_join_again(alice, bob):
    club_id = create_club(alice, bob)

    alice.delete(f"/clubs/{club_id}/members/{bob.id}")

    assert get_club(bob, club_id)["viewerStatus"] == "none"
    assert bob.put(f"/clubs/{club_id}/membership").status_code == 200


def test_banned_member_joins_only_after_the_ban_is_lifted(alice, bob):
    club_id = create_club(alice, bob)

    alice.put(f"/clubs/{club_id}/bans/{bob.id}")
    assert alice.get(f"/clubs/{club_id}/bans").json()["items"][0]["id"] == bob.id
    assert bob.put(f"/clubs/{club_id}/membership").json()["code"] == "club_banned"

    alice.delete(f"/clubs/{club_id}/bans/{bob.id}")
    assert bob.put(f"/clubs/{club_id}/membership").status_code == 200


def test_blocking_the_owner_does_not_prevent_a_ban(alice, bob):
    club_id = create_club(alice, bob)
    insert_block(bob, alice)

    alice.put(f"/clubs/{club_id}/bans/{bob.id}")

    assert get_club(bob, club_id)["viewerStatus"] == "banned"


@pytest.mark.parametrize(("method", "resource"), [("DELETE", "members"), ("PUT", "bans")])
def test_admin_cannot_expel_another_admin_or_the_owner(alice, bob, carol, method, resource):
    club_id = create_club(alice, bob, carol)
    appoint_admin(alice, club_id, bob)
    appoint_admin(alice, club_id, carol)

    assert bob.request(method, f"/clubs/{club_id}/{resource}/{carol.id}").status_code == 403
    assert bob.request(method, f"/clubs/{club_id}/{resource}/{alice.id}").status_code == 409


@pytest.mark.parametrize(("method", "resource"), [("DELETE", "members"), ("PUT", "bans")])
def test_member_cannot_expel_anyone(alice, bob, carol, method, resource):
    club_id = create_club(alice, bob, carol)

    assert bob.request(method, f"/clubs/{club_id}/{resource}/{carol.id}").status_code == 403


def test_only_the_owner_changes_roles(alice, bob, carol):
    club_id = create_club(alice, bob, carol)
    appoint_admin(alice, club_id, bob)

    response = bob.patch(f"/clubs/{club_id}/members/{carol.id}", json={"role": "admin"})

    assert response.json()["code"] == "club_owner_required"

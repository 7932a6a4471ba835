from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.support.clubs import create_club
from tests.support.events import add_guests, create_event, get_event, send_rsvp, update_event


@pytest.fixture
def full_event_id(alice, bob, carol):
    """Bob has the only place and Carol is waitlisted."""
    event_id = create_event(alice, capacity=1)
    add_guests(event_id, bob, carol)
    return event_id


@pytest.mark.parametrize(("status", "going_count"), [("going", 1), ("interested", 0), ("not", 0)])
def test_only_going_is_counted(alice, bob, status, going_count):
    event = send_rsvp(bob, create_event(alice), status).json()

    assert (event["rsvpStatus"], event["goingCount"]) == (status, going_count)


def test_rsvp_can_be_cleared(full_event_id, bob):
    assert bob.delete(f"/events/{full_event_id}/rsvp").json()["rsvpStatus"] is None


def test_twenty_parallel_rsvps_for_the_last_place_seat_one(alice, create_member):
    event_id = create_event(alice, capacity=1)
    members = [create_member() for _ in range(20)]

    with ThreadPoolExecutor(20) as executor:
        responses = list(executor.map(lambda member: send_rsvp(member, event_id), members))

    statuses = Counter(response.json()["rsvpStatus"] for response in responses)
    assert statuses == {"going": 1, "waitlisted": 19}


def test_repeated_going_keeps_the_place(full_event_id, bob):
    assert send_rsvp(bob, full_event_id).json()["rsvpStatus"] == "going"


def test_repeated_going_keeps_the_waitlist_position(full_event_id, carol, create_member):
    add_guests(full_event_id, create_member())

    assert send_rsvp(carol, full_event_id).json()["waitlistPosition"] == 1


def test_free_place_goes_to_the_first_on_the_waitlist(full_event_id, bob, carol, create_member):
    latecomer = create_member()
    add_guests(full_event_id, latecomer)

    send_rsvp(bob, full_event_id, "not")

    statuses = [get_event(member, full_event_id)["rsvpStatus"] for member in (carol, latecomer)]
    assert statuses == ["going", "waitlisted"]


def test_promotion_notifies(full_event_id, bob, carol):
    send_rsvp(bob, full_event_id, "not")

    assert carol.list_notification_kinds() == ["waitlist_promoted"]


@pytest.mark.parametrize("capacity", [2, None])
def test_more_capacity_promotes_the_waitlist(full_event_id, alice, capacity):
    assert update_event(alice, full_event_id, capacity=capacity).json()["goingCount"] == 2


def test_capacity_cannot_fall_below_the_going_count(alice, bob, carol):
    event_id = create_event(alice)
    add_guests(event_id, bob, carol)

    assert update_event(alice, event_id, capacity=1).json()["code"] == "event_capacity_too_low"


def test_ended_event_refuses_rsvps(alice, bob, clock):
    event_id = create_event(alice)
    clock.shift(timedelta(days=8))

    assert send_rsvp(bob, event_id).json()["code"] == "event_closed"


def test_cancelled_event_refuses_rsvps(full_event_id, alice, bob):
    alice.post(f"/events/{full_event_id}/cancel", json={})

    assert send_rsvp(bob, full_event_id, "not").json()["code"] == "event_closed"


def test_cancellation_keeps_the_rsvp_as_history(full_event_id, alice, bob):
    alice.post(f"/events/{full_event_id}/cancel", json={})

    event = get_event(bob, full_event_id)
    assert (event["state"], event["rsvpStatus"]) == ("cancelled", "going")


def test_ban_frees_the_place(full_event_id, alice, bob, carol):
    alice.put(f"/events/{full_event_id}/bans/{bob.id}")

    assert get_event(carol, full_event_id)["rsvpStatus"] == "going"


def test_banned_member_cannot_rsvp(full_event_id, alice, bob):
    alice.put(f"/events/{full_event_id}/bans/{bob.id}")

    assert send_rsvp(bob, full_event_id).json()["code"] == "event_banned"


def test_ban_is_listed_for_the_organiser(full_event_id, alice, bob):
    alice.put(f"/events/{full_event_id}/bans/{bob.id}")

    bans = alice.get(f"/events/{full_event_id}/bans").json()["items"]
    assert [user["id"] for user in bans] == [bob.id]


def test_lifted_ban_allows_an_rsvp(full_event_id, alice, bob):
    alice.put(f"/events/{full_event_id}/bans/{bob.id}")
    alice.delete(f"/events/{full_event_id}/bans/{bob.id}")

    assert send_rsvp(bob, full_event_id).status_code == 200


def test_guest_cannot_ban(full_event_id, bob, carol):
    assert carol.put(f"/events/{full_event_id}/bans/{bob.id}").status_code == 403


def test_blocking_the_organiser_frees_the_place(full_event_id, alice, bob, carol):
    bob.put(f"/users/{alice.id}/block").raise_for_status()

    assert get_event(carol, full_event_id)["rsvpStatus"] == "going"


def test_removal_from_the_club_frees_the_place_at_a_club_only_event(alice, bob):
    club_id = create_club(alice, bob)
    event_id = create_event(alice, clubId=club_id, isClubOnly=True)
    add_guests(event_id, bob)

    alice.delete(f"/clubs/{club_id}/members/{bob.id}").raise_for_status()

    assert get_event(alice, event_id)["goingCount"] == 0

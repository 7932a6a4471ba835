from concurrent.futures import ThreadPoolExecutor

import pytest

from clasp.rate_limits.service import consume_rate_limit
from clasp.relationships.service import FRIEND_REQUEST_LIMIT
from tests.support.members import insert_friendship


def put_friendship(member, other):
    return member.put(f"/users/{other.id}/friendship")


def get_friendship(member, other):
    return member.get(f"/users/{other.id}").json()["friendship"]


def test_request_waits_for_acceptance(alice, bob):
    put_friendship(alice, bob)

    assert (get_friendship(alice, bob), get_friendship(bob, alice)) == ("outgoing", "incoming")


def test_requester_cannot_accept_their_own_request(alice, bob):
    put_friendship(alice, bob)

    assert put_friendship(alice, bob).json() == {"friendship": "outgoing"}


def test_repeated_request_notifies_once(alice, bob):
    put_friendship(alice, bob)
    put_friendship(alice, bob)

    assert bob.list_notification_kinds() == ["friend_request"]


def test_acceptance_replaces_the_request_notification(alice, bob):
    put_friendship(alice, bob)
    put_friendship(bob, alice)

    assert alice.list_notification_kinds() == ["friend_accepted"]
    assert bob.list_notification_kinds() == []


def test_parallel_crossing_requests_become_a_friendship(alice, bob):
    with ThreadPoolExecutor() as executor:
        list(executor.map(put_friendship, [alice, bob], [bob, alice]))

    assert get_friendship(alice, bob) == "friends"


def test_cancelled_request_withdraws_its_notification(alice, bob):
    put_friendship(alice, bob)

    alice.delete(f"/users/{bob.id}/friendship")

    assert bob.list_notification_kinds() == []


def test_declined_request_is_removed_silently(alice, bob):
    put_friendship(alice, bob)

    bob.delete(f"/users/{alice.id}/friendship")

    assert (get_friendship(alice, bob), alice.list_notification_kinds()) == ("none", [])


def test_either_member_can_end_a_friendship(alice, bob):
    insert_friendship(alice, bob)

    bob.delete(f"/users/{alice.id}/friendship")

    assert get_friendship(alice, bob) == "none"


@pytest.mark.parametrize("resource", ["friendship", "follow", "block"])
def test_own_profile_is_refused(alice, resource):
    assert alice.put(f"/users/{alice.id}/{resource}").json()["code"] == "own_profile"


@pytest.fixture
def exhausted_request_limit(runtime, alice):
    with runtime.open_transaction() as session:
        for _ in range(FRIEND_REQUEST_LIMIT.max_count):
            consume_rate_limit(session, FRIEND_REQUEST_LIMIT, alice.uuid)


def test_requests_are_rate_limited(alice, bob, exhausted_request_limit):
    assert put_friendship(alice, bob).status_code == 429


def test_acceptance_is_not_rate_limited(alice, bob, exhausted_request_limit):
    put_friendship(bob, alice)

    assert put_friendship(alice, bob).json() == {"friendship": "friends"}

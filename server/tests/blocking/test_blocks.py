from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.support.chat import get_unread_count, open_conversation, store_message
from tests.support.events import add_guests, create_event, get_event
from tests.support.members import insert_follow, insert_friendship


def block_member(blocker, blocked):
    blocker.put(f"/users/{blocked.id}/block").raise_for_status()


def unblock_member(blocker, blocked):
    blocker.delete(f"/users/{blocked.id}/block").raise_for_status()


def list_blocks(member):
    return member.get("/me/blocks").json()["items"]


def test_unblocking_restores_no_relationship(alice, bob):
    for member in (alice, bob):
        member.update_columns(earned_rank=1)
    insert_friendship(alice, bob)
    for member, other in ((alice, bob), (bob, alice)):
        insert_follow(member, other)
        member.put(f"/users/{other.id}/vouch").raise_for_status()

    block_member(alice, bob)
    unblock_member(alice, bob)

    for member, other in ((alice, bob), (bob, alice)):
        profile = member.get(f"/users/{other.id}").json()
        assert profile["friendship"] == "none"
        assert not profile["isFollowing"]
        assert not profile["hasVouched"]


def test_block_leaves_no_notification_or_badge(alice, bob):
    bob.put(f"/users/{alice.id}/friendship")
    alice.put(f"/users/{bob.id}/follow")
    store_message(bob, open_conversation(bob, alice), body="Hello")

    block_member(alice, bob)

    assert alice.list_notification_kinds() == bob.list_notification_kinds() == []
    assert get_unread_count(alice) == alice.get("/me/counts").json()["requestCount"] == 0


def test_block_withdraws_rsvps_to_each_others_events(alice, bob):
    event_ids = {alice: create_event(alice), bob: create_event(bob)}
    add_guests(event_ids[alice], bob)
    add_guests(event_ids[bob], alice)

    block_member(alice, bob)

    assert [get_event(*pair)["goingCount"] for pair in event_ids.items()] == [0, 0]


@pytest.mark.parametrize("resource", ["friendship", "follow", "vouch"])
def test_blocked_member_cannot_reach_the_blocker(alice, bob, resource):
    block_member(alice, bob)

    assert bob.put(f"/users/{alice.id}/{resource}").status_code == 404


def test_parallel_follow_does_not_survive_a_block(alice, bob):
    with ThreadPoolExecutor() as executor:
        executor.submit(bob.put, f"/users/{alice.id}/follow")
        executor.submit(block_member, alice, bob).result()

    unblock_member(alice, bob)

    assert alice.get("/me/counts").json()["followerCount"] == 0


def test_blocked_member_cannot_lift_the_block(alice, bob):
    block_member(alice, bob)

    unblock_member(bob, alice)

    assert bob.get(f"/users/{alice.id}").status_code == 404


def test_blocked_list_links_the_conversation(alice, bob):
    conversation_id = open_conversation(bob, alice)
    store_message(bob, conversation_id, body="Hello")

    block_member(alice, bob)

    [entry] = list_blocks(alice)
    assert (entry["displayName"], entry["conversationId"]) == ("Bob", conversation_id)


def test_blocking_a_blocker_reveals_no_name(alice, bob):
    block_member(alice, bob)

    block_member(bob, alice)

    [entry] = list_blocks(bob)
    assert "displayName" not in entry


def test_blocked_list_pages_newest_first(alice, bob, carol):
    block_member(alice, bob)
    block_member(alice, carol)

    first_page = alice.get("/me/blocks", params={"limit": 1}).json()
    second_page = alice.get("/me/blocks", params={"cursor": first_page["nextCursor"]}).json()

    entries = first_page["items"] + second_page["items"]
    assert [entry["displayName"] for entry in entries] == ["Carol", "Bob"]


def test_absent_user_cannot_be_blocked(alice):
    assert alice.put(f"/users/{uuid4()}/block").status_code == 404

from datetime import timedelta

from clasp.notifications.models import NotificationKind
from clasp.notifications.service import create_notifications
from clasp.users.models import UserStatus
from tests.support.chat import open_conversation, store_message


def request_friendship(requester, recipient):
    requester.put(f"/users/{recipient.id}/friendship").raise_for_status()


def list_inbox(member):
    return member.get("/notifications").json()["items"]


def get_unread_count(member):
    return member.get("/notifications/status").json()["unreadCount"]


def test_friend_request_reaches_the_inbox(alice, bob):
    request_friendship(bob, alice)

    [item] = list_inbox(alice)
    assert (item["kind"], item["actor"]["displayName"]) == ("friend_request", "Bob")


def test_open_app_is_told_of_a_notification(alice, bob, connect_socket):
    socket = connect_socket(alice)

    request_friendship(bob, alice)

    assert socket.wait_for_event("notification:new") == {"category": "friends"}


def test_reading_leaves_later_notifications_unread(alice, bob, carol):
    request_friendship(bob, alice)
    seen_until = list_inbox(alice)[0]["createdAt"]
    request_friendship(carol, alice)

    alice.put("/notifications/read", json={"until": seen_until})

    assert get_unread_count(alice) == 1


def test_messages_of_one_conversation_share_a_notification(alice, bob):
    conversation_id = open_conversation(bob, alice)
    for body in ("one", "two"):
        store_message(bob, conversation_id, body=body)

    assert get_unread_count(alice) == 1


def test_block_leaves_no_notification_or_badge(alice, bob):
    request_friendship(bob, alice)
    store_message(bob, open_conversation(bob, alice), body="hello")

    alice.put(f"/users/{bob.id}/block")

    assert (list_inbox(alice), get_unread_count(alice)) == ([], 0)


def test_suspended_actor_leaves_the_inbox(alice, bob):
    request_friendship(bob, alice)

    bob.update_columns(status=UserStatus.SUSPENDED)

    assert (list_inbox(alice), get_unread_count(alice)) == ([], 0)


def test_notifications_expire_after_ninety_days(alice, runtime, clock, run_job):
    with runtime.open_transaction() as session:
        kind = NotificationKind.VERIFICATION_APPROVED
        create_notifications(session, recipient_ids=[alice.uuid], kind=kind, target_id=alice.uuid)
    assert len(list_inbox(alice)) == 1
    clock.shift(timedelta(days=91))

    run_job("notifications.delete_old")

    assert list_inbox(alice) == []

import pytest

from clasp.chat.activity import FOCUS_LEASE
from clasp.notifications.models import NotificationKind
from tests.support.chat import get_unread_count, list_conversations, mark_read, store_message
from tests.support.reports import create_post, decide_first_case, send_report


@pytest.fixture
def message(alice, conversation_id):
    return store_message(alice, conversation_id, body="Hello")


def focus_conversation(socket, conversation_id, is_focused=True):
    payload = {"conversationId": conversation_id, "isFocused": is_focused}
    assert socket.call_event("conversation:focus", payload) == {}


def test_sender_receives_the_read_tick(alice, bob, message, connect_socket):
    alice_socket = connect_socket(alice)

    mark_read(bob, message)

    assert alice_socket.wait_for_event("conversation:read")["sequenceNumber"] == 1
    assert list_conversations(alice)[0]["peerReadSequenceNumber"] == 1


def test_hidden_activity_hides_the_read_tick(alice, bob, message, connect_socket):
    bob.update_columns(visibility={"lastActive": "nobody"})
    alice_socket = connect_socket(alice)

    mark_read(bob, message)

    assert alice_socket.list_events("conversation:read") == []
    assert "peerReadSequenceNumber" not in list_conversations(alice)[0]


def test_read_marker_does_not_cover_future_messages(alice, bob, conversation_id, message):
    mark_read(bob, message | {"sequenceNumber": 99})

    store_message(alice, conversation_id, body="Later")

    assert get_unread_count(bob) == 1


@pytest.mark.parametrize(("level", "expected_count"), [("everyone", 1), ("friends", 0)])
def test_typing_follows_activity_visibility(
    alice, bob, conversation_id, message, connect_socket, level, expected_count
):
    bob.update_columns(visibility={"lastActive": level})
    alice_socket = connect_socket(alice)

    connect_socket(bob).call_event("typing:send", {"conversationId": conversation_id})

    assert len(alice_socket.list_events("conversation:typing")) == expected_count


def test_typing_is_private_before_the_first_message(alice, bob, conversation_id, connect_socket):
    bob_socket = connect_socket(bob)

    connect_socket(alice).call_event("typing:send", {"conversationId": conversation_id})

    assert bob_socket.list_events("conversation:typing") == []


def test_several_messages_leave_one_notification(alice, bob, conversation_id, message):
    store_message(alice, conversation_id, body="Again")

    assert bob.list_notification_kinds() == [NotificationKind.MESSAGE]


def test_reading_withdraws_the_notification(bob, message):
    mark_read(bob, message)

    assert bob.list_notification_kinds() == []


def test_muted_conversation_does_not_notify(alice, bob, conversation_id):
    bob.patch(f"/conversations/{conversation_id}", json={"isMuted": True})

    store_message(alice, conversation_id, body="Hello")

    assert bob.list_notification_kinds() == []


def test_focused_conversation_does_not_notify(alice, bob, conversation_id, connect_socket):
    focus_conversation(connect_socket(bob), conversation_id)

    store_message(alice, conversation_id, body="Hello")

    assert bob.list_notification_kinds() == []


def test_conversation_notifies_after_losing_focus(alice, bob, conversation_id, connect_socket):
    bob_socket = connect_socket(bob)
    focus_conversation(bob_socket, conversation_id)
    focus_conversation(bob_socket, conversation_id, is_focused=False)

    store_message(alice, conversation_id, body="Hello")

    assert bob.list_notification_kinds() == [NotificationKind.MESSAGE]


def test_conversation_notifies_after_the_focus_lease_ends(
    alice, bob, conversation_id, connect_socket, clock
):
    focus_conversation(connect_socket(bob), conversation_id)
    clock.shift(FOCUS_LEASE)

    store_message(alice, conversation_id, body="Hello")

    assert bob.list_notification_kinds() == [NotificationKind.MESSAGE]


def test_account_deletion_reaches_the_focused_thread(alice, bob, conversation_id, connect_socket):
    bob_socket = connect_socket(bob)
    focus_conversation(bob_socket, conversation_id)

    alice.delete("/me").raise_for_status()

    assert bob_socket.wait_for_event("conversation:changed") == {"conversationId": conversation_id}


def test_account_deletion_does_not_reveal_an_unsent_chat(
    alice, bob, conversation_id, connect_socket
):
    bob_socket = connect_socket(bob)

    alice.delete("/me").raise_for_status()

    assert bob_socket.list_events("conversation:changed") == []


def test_suspension_reaches_the_focused_thread(
    alice, bob, moderator, conversation_id, connect_socket
):
    bob_socket = connect_socket(bob)
    focus_conversation(bob_socket, conversation_id)
    send_report(bob, create_post(alice))

    decide_first_case(moderator, "suspend")

    assert bob_socket.wait_for_event("conversation:changed") == {"conversationId": conversation_id}

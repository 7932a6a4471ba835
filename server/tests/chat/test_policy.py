import pytest

from clasp.users.models import MessagePolicy, UserStatus
from tests.support.chat import (
    get_unread_count,
    list_conversations,
    list_messages,
    store_disappearing_photo,
    store_message,
)
from tests.support.members import insert_block, insert_friendship


@pytest.mark.parametrize(
    ("policy", "expected_message"),
    [
        (MessagePolicy.FRIENDS, "This member only accepts messages from friends."),
        (MessagePolicy.VERIFIED, "This member only accepts messages from verified members."),
        (MessagePolicy.NOBODY, "This member does not accept messages."),
    ],
)
def test_policy_refuses_a_stranger_in_an_existing_thread(
    alice, bob, conversation_id, connect_socket, policy, expected_message
):
    store_message(alice, conversation_id, body="Hello")
    bob.update_columns(message_policy=policy)

    acknowledgement = connect_socket(alice).send_message(conversation_id, body="Again")

    assert acknowledgement["error"]["message"] == expected_message
    assert len(list_messages(bob, conversation_id)) == 1


def test_friends_policy_accepts_a_friend(alice, bob, conversation_id, connect_socket):
    bob.update_columns(message_policy=MessagePolicy.FRIENDS)
    insert_friendship(alice, bob)

    assert "message" in connect_socket(alice).send_message(conversation_id, body="Hello")


def test_verified_policy_accepts_rank_one(alice, bob, conversation_id, connect_socket):
    bob.update_columns(message_policy=MessagePolicy.VERIFIED)
    alice.update_columns(earned_rank=1)

    assert "message" in connect_socket(alice).send_message(conversation_id, body="Hello")


def test_sender_learns_that_their_own_policy_refuses_the_reply(alice, conversation_id):
    alice.update_columns(message_policy=MessagePolicy.FRIENDS)

    conversation = alice.get(f"/conversations/{conversation_id}").json()

    assert (conversation["sendRefusal"], conversation["acceptsReply"]) == (None, False)


def test_block_stops_messages_in_both_directions(alice, bob, conversation_id, connect_socket):
    insert_block(alice, bob)

    for member in (alice, bob):
        acknowledgement = connect_socket(member).send_message(conversation_id, body="Hello")
        assert acknowledgement["error"]["code"] == "member_unavailable"


def test_block_leaves_no_notification_badge_or_preview(alice, bob, conversation_id, connect_socket):
    connect_socket(bob).send_message(conversation_id, body="Hello")
    bob.put(f"/users/{alice.id}/friendship").raise_for_status()

    alice.put(f"/users/{bob.id}/block").raise_for_status()

    assert alice.list_notification_kinds() == []
    assert get_unread_count(alice) == 0
    assert list_conversations(alice) == []


def test_block_reaches_the_open_thread(alice, bob, conversation_id, connect_socket):
    store_message(bob, conversation_id, body="Hello")
    bob_socket = connect_socket(bob)

    alice.put(f"/users/{bob.id}/block").raise_for_status()

    assert bob_socket.wait_for_event("conversation:changed") == {"conversationId": conversation_id}


def test_blocked_member_keeps_an_anonymous_thread(alice, bob, conversation_id):
    store_message(alice, conversation_id, body="Hello")
    insert_block(alice, bob)

    [conversation] = list_conversations(bob)

    assert conversation["sendRefusal"] == "member_unavailable"
    assert not {"peer", "peerActivity", "peerReadSequenceNumber"} & conversation.keys()


def test_search_does_not_match_the_name_of_a_blocker(alice, bob, conversation_id):
    store_message(alice, conversation_id, body="Hello")
    insert_block(alice, bob)

    assert list_conversations(bob, query="Alice") == []


def test_blocker_can_still_read_the_thread(alice, bob, conversation_id):
    message = store_message(bob, conversation_id, body="Evidence")
    insert_block(alice, bob)

    assert list_messages(alice, conversation_id) == [message]


def test_conversation_with_a_blocker_cannot_be_opened(alice, bob):
    insert_block(alice, bob)

    assert bob.post("/conversations", json={"userId": alice.id}).status_code == 404


def test_suspended_member_is_unavailable(alice, bob, conversation_id, connect_socket):
    bob.update_columns(status=UserStatus.SUSPENDED)

    acknowledgement = connect_socket(alice).send_message(conversation_id, body="Hello")

    assert acknowledgement["error"]["code"] == "member_unavailable"


def test_messages_outlive_the_account_of_their_sender(alice, bob, conversation_id):
    message = store_message(alice, conversation_id, body="Hello")

    alice.delete("/me").raise_for_status()

    [conversation] = list_conversations(bob)
    assert (conversation["isPeerDeleted"], conversation["lastMessage"]) == (True, message)


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "/conversations/{conversationId}", None),
        ("PATCH", "/conversations/{conversationId}", {"isMuted": True}),
        ("DELETE", "/conversations/{conversationId}", None),
        ("PUT", "/conversations/{conversationId}/read", {"sequenceNumber": 1}),
        ("GET", "/conversations/{conversationId}/messages", None),
        ("GET", "/conversations/{conversationId}/messages?since=0", None),
        ("POST", "/messages/{id}/view", None),
    ],
)
def test_third_account_reaches_no_route(alice, carol, conversation_id, method, path, body):
    message = store_disappearing_photo(alice, conversation_id)

    assert carol.request(method, path.format(**message), json=body).status_code == 404


@pytest.mark.parametrize(
    ("event", "fields"),
    [
        ("message:send", {"clientId": "a", "kind": "text", "body": "Hello"}),
        ("typing:send", {}),
        ("conversation:focus", {"isFocused": True}),
    ],
)
def test_third_account_reaches_no_event(carol, conversation_id, connect_socket, event, fields):
    payload = {"conversationId": conversation_id, **fields}

    assert connect_socket(carol).call_event(event, payload)["error"]["code"] == "not_found"


def test_third_account_receives_no_message(alice, carol, conversation_id, connect_socket):
    carol_socket = connect_socket(carol)

    store_message(alice, conversation_id, body="Hello")

    assert carol_socket.list_events("message:new") == []
    assert list_conversations(carol) == []


def test_third_account_cannot_read_attached_media(alice, carol, conversation_id):
    message = store_message(alice, conversation_id, kind="image", mediaKey=alice.upload_image())

    assert carol.get(f"/media/{message['mediaKey']}").status_code == 404


def test_media_of_another_member_cannot_be_attached(alice, carol, conversation_id, connect_socket):
    acknowledgement = connect_socket(alice).send_message(
        conversation_id, kind="image", mediaKey=carol.upload_image()
    )

    assert acknowledgement["error"]["code"] == "invalid_media"

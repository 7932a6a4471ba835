from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import pytest

from clasp.chat import sending
from clasp.chat.sending import FIRST_MESSAGE_LIMIT
from tests.support.chat import list_messages, open_conversation, store_message
from tests.support.media import upload_animation, upload_voice
from tests.support.members import insert_block, insert_friendship


def test_recipient_receives_the_acknowledged_message(alice, bob, conversation_id, connect_socket):
    bob_socket = connect_socket(bob)

    acknowledgement = connect_socket(alice).send_message(conversation_id, body="Hello")

    assert bob_socket.wait_for_event("message:new") == acknowledgement["message"]


def test_other_devices_of_the_sender_receive_the_message(alice, conversation_id, connect_socket):
    socket = connect_socket(alice)

    store_message(alice, conversation_id, body="Hello")

    assert socket.wait_for_event("message:new")["body"] == "Hello"


def test_markup_and_line_breaks_are_stored_as_typed(alice, bob, conversation_id, connect_socket):
    body = '<b>"one"</b>\ntwo'

    connect_socket(alice).send_message(conversation_id, body=body)

    assert list_messages(bob, conversation_id)[0]["body"] == body


def test_resent_client_id_is_stored_and_delivered_once(alice, bob, conversation_id, connect_socket):
    alice_socket, bob_socket = connect_socket(alice), connect_socket(bob)

    first = alice_socket.send_message(conversation_id, body="Hello", clientId="a")
    second = alice_socket.send_message(conversation_id, body="Hello", clientId="a")

    assert first == second
    assert list_messages(bob, conversation_id) == [first["message"]]
    assert bob_socket.list_events("message:new") == [first["message"]]


def test_concurrent_resends_store_one_message(alice, bob, conversation_id, connect_socket):
    sockets = [connect_socket(alice) for _ in range(4)]

    def resend_message(socket):
        return socket.send_message(conversation_id, body="Hello", clientId="a")["message"]["id"]

    with ThreadPoolExecutor(len(sockets)) as executor:
        message_ids = set(executor.map(resend_message, sockets))

    assert message_ids == {message["id"] for message in list_messages(bob, conversation_id)}
    assert len(message_ids) == 1


def test_resend_after_a_block_returns_the_stored_message(
    alice, bob, conversation_id, connect_socket
):
    message = store_message(alice, conversation_id, body="Hello", clientId="a")
    insert_block(bob, alice)

    acknowledgement = connect_socket(alice).send_message(
        conversation_id, body="Hello", clientId="a"
    )

    assert acknowledgement == {"message": message}


def test_burst_keeps_its_order(alice, bob, conversation_id, connect_socket):
    alice_socket, bob_socket = connect_socket(alice), connect_socket(bob)
    bodies = [str(index) for index in range(30)]

    for body in bodies:
        payload = {"conversationId": conversation_id, "kind": "text"}
        alice_socket.emit_event("message:send", payload | {"clientId": body, "body": body})

    assert [bob_socket.wait_for_event("message:new")["body"] for _ in bodies] == bodies


def test_since_pages_through_missed_messages_without_a_gap(
    alice, bob, conversation_id, connect_socket
):
    for index in range(120):
        store_message(alice, conversation_id, body=str(index))
    bob_socket = connect_socket(bob)
    connect_socket(alice).send_message(conversation_id, body="120")
    bob_socket.wait_for_event("message:new")

    messages, parameters = [], {"since": 0, "limit": 50}
    for _ in range(3):
        page = bob.get(f"/conversations/{conversation_id}/messages", params=parameters).json()
        messages += page["items"]
        parameters["cursor"] = page["nextCursor"]

    assert [message["body"] for message in messages] == [str(index) for index in range(121)]
    assert parameters["cursor"] is None


def test_history_pages_from_newest_to_oldest(alice, conversation_id):
    for body in "abc":
        store_message(alice, conversation_id, body=body)

    page = alice.get(f"/conversations/{conversation_id}/messages?limit=2").json()
    older_messages = list_messages(alice, conversation_id, cursor=page["nextCursor"])

    assert [message["body"] for message in page["items"] + older_messages] == ["c", "b", "a"]


def test_history_starts_before_a_sequence_number(alice, conversation_id):
    first = store_message(alice, conversation_id, body="First")
    second = store_message(alice, conversation_id, body="Second")

    assert list_messages(alice, conversation_id, before=second["sequenceNumber"]) == [first]


@pytest.mark.parametrize(
    ("kind", "upload"),
    [
        ("image", lambda member: member.upload_image()),
        ("gif", upload_animation),
        ("voice", upload_voice),
    ],
)
def test_recipient_can_download_attached_media(
    alice, bob, conversation_id, connect_socket, kind, upload
):
    connect_socket(alice).send_message(conversation_id, kind=kind, mediaKey=upload(alice))

    [message] = list_messages(bob, conversation_id)

    assert bob.get(message["media"]["url"]).status_code == 200


@pytest.mark.parametrize(
    "fields",
    [
        {"body": " "},
        {"body": "a" * 2001},
        {"body": "a\x00"},
        {"kind": "image"},
        {"body": "Hello", "disappearing": True},
        {"body": "Hello", "conversationId": "1"},
    ],
)
def test_invalid_payload_is_refused(alice, conversation_id, connect_socket, fields):
    acknowledgement = connect_socket(alice).send_message(conversation_id, **fields)

    assert acknowledgement["error"]["code"] == "invalid_request"


def test_media_of_another_kind_is_refused(alice, conversation_id, connect_socket):
    acknowledgement = connect_socket(alice).send_message(
        conversation_id, kind="voice", mediaKey=alice.upload_image()
    )

    assert acknowledgement["error"]["code"] == "invalid_media"


@pytest.fixture
def rate_limited_alice(alice, create_member):
    for _ in range(FIRST_MESSAGE_LIMIT.max_count):
        store_message(alice, open_conversation(alice, create_member()), body="Hello")
    return alice


def test_first_messages_to_strangers_are_rate_limited(
    rate_limited_alice, conversation_id, connect_socket
):
    acknowledgement = connect_socket(rate_limited_alice).send_message(conversation_id, body="Hi")

    assert acknowledgement["error"]["code"] == "rate_limited"


def test_rate_limit_exempts_friends(rate_limited_alice, bob, conversation_id, connect_socket):
    insert_friendship(rate_limited_alice, bob)

    assert "message" in connect_socket(rate_limited_alice).send_message(conversation_id, body="Hi")


@pytest.fixture
def unanswered_socket(alice, conversation_id, connect_socket, monkeypatch):
    """The socket of Alice, who has used up her follow-up messages to strangers."""
    monkeypatch.setattr(
        sending, "UNANSWERED_MESSAGE_LIMIT", replace(sending.UNANSWERED_MESSAGE_LIMIT, max_count=1)
    )
    for body in ("First", "Second"):
        store_message(alice, conversation_id, body=body)
    return connect_socket(alice)


def test_unanswered_messages_to_strangers_are_rate_limited(unanswered_socket, conversation_id):
    acknowledgement = unanswered_socket.send_message(conversation_id, body="Third")

    assert acknowledgement["error"]["code"] == "rate_limited"


def test_rate_limit_exempts_an_answered_thread(unanswered_socket, bob, conversation_id):
    store_message(bob, conversation_id, body="Reply")

    assert "message" in unanswered_socket.send_message(conversation_id, body="Third")


def test_sending_text_takes_five_statements(alice, bob, conversation_id, count_statements):
    store_message(bob, conversation_id, body="First")
    store_message(alice, conversation_id, body="Notifies Bob")

    assert count_statements(lambda: store_message(alice, conversation_id, body="Third")) == 5

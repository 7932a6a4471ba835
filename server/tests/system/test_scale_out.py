"""Two API processes and two workers on one database. Set BROKER_URL to use another broker."""

import httpx2
import pytest

from dev.processes import run_api_process
from tests.support.chat import open_conversation
from tests.support.events import create_event, send_rsvp


@pytest.fixture(scope="module")
def urls(settings):
    with run_api_process(settings) as first, run_api_process(settings) as second:
        yield first.url, second.url


def send_request(member, method, url, **options):
    headers = {"Authorization": f"Bearer {member.access_token}"}
    return httpx2.request(method, url, headers=headers, timeout=30, **options)


def test_message_reaches_a_socket_on_another_process(alice, bob, urls, connect_socket):
    sender, recipient = connect_socket(alice, url=urls[0]), connect_socket(bob, url=urls[1])

    sender.send_message(open_conversation(alice, bob), body="Across processes")

    assert recipient.wait_for_event("message:new")["body"] == "Across processes"


def test_block_holds_on_another_process(alice, bob, urls, connect_socket):
    conversation_id = open_conversation(alice, bob)
    sender = connect_socket(alice, url=urls[0])
    assert "message" in sender.send_message(conversation_id, body="Before")

    send_request(bob, "PUT", f"{urls[1]}/users/{alice.id}/block")

    assert "error" in sender.send_message(conversation_id, body="After")


def test_sign_out_disconnects_a_socket_on_another_process(alice, urls, connect_socket):
    socket = connect_socket(alice, url=urls[0])

    send_request(alice, "DELETE", f"{urls[1]}/me/sessions")

    assert socket.wait_for_event("disconnect") == "server disconnect"


def test_rate_limit_is_shared_between_processes(alice, urls):
    statuses = [
        send_request(alice, "POST", f"{url}/auth/code", json={"email": alice.email}).status_code
        for url in urls * 3
    ]

    assert statuses == [204] * 5 + [429]


def test_two_workers_notify_an_attendee_once(alice, bob, urls, start_worker, connect_socket):
    event_id = create_event(alice)
    send_rsvp(bob, event_id)
    socket = connect_socket(bob, url=urls[1])
    start_worker()
    start_worker()

    send_request(alice, "POST", f"{urls[0]}/events/{event_id}/cancel", json={})

    socket.events["notification:new"].get(timeout=120)
    assert bob.list_notification_kinds() == ["event_cancelled"]

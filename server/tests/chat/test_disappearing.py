import hashlib
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import UUID

import pytest

from clasp.chat.disappearing import UNOPENED_LIFETIME
from clasp.chat.models import Message
from clasp.media.storage import get_media_directory
from clasp.users.models import UserStatus
from tests.support.chat import list_messages, store_message
from tests.support.members import insert_block


@pytest.fixture
def upload(alice):
    return alice.get(f"/media/{alice.upload_image()}").json()


@pytest.fixture
def media_directory(settings, upload):
    return get_media_directory(settings, UUID(upload["key"]))


@pytest.fixture
def message(alice, conversation_id, upload):
    fields = {"kind": "image", "mediaKey": upload["key"], "disappearing": True}
    return store_message(alice, conversation_id, **fields)


def view_message(member, message):
    return member.post(f"/messages/{message['id']}/view")


def test_message_has_no_media_reference(bob, conversation_id, message):
    [received] = list_messages(bob, conversation_id)

    assert (received["media"], received["mediaKey"]) == (None, None)


def test_path_signed_at_upload_stops_working(alice, upload, message):
    assert alice.get(upload["url"]).status_code == 404


def test_viewed_bytes_match_the_stored_digest(bob, message, runtime):
    content = view_message(bob, message).content

    with runtime.open_transaction() as session:
        expected_digest = session.get_one(Message, UUID(message["id"])).media_sha256
    assert hashlib.sha256(content).hexdigest() == expected_digest


def test_viewing_expires_the_message(alice, bob, conversation_id, message):
    view_message(bob, message)

    [expired] = list_messages(alice, conversation_id)
    assert expired["state"] == "expired"
    assert expired["viewedAt"] is not None


def test_viewing_deletes_the_files(bob, message, media_directory):
    view_message(bob, message)

    assert not media_directory.exists()


def test_both_members_learn_of_the_viewing(alice, bob, message, connect_socket):
    sockets = [connect_socket(alice), connect_socket(bob)]

    view_message(bob, message)

    for socket in sockets:
        assert socket.wait_for_event("message:viewed")["messageId"] == message["id"]
        assert socket.wait_for_event("message:expired")["messageId"] == message["id"]


def test_one_of_two_concurrent_devices_sees_the_media(bob, message):
    with ThreadPoolExecutor(2) as executor:
        responses = list(executor.map(view_message, [bob, bob], [message, message]))

    assert sorted(response.status_code for response in responses) == [200, 410]


def test_sender_cannot_open_the_media(alice, bob, message):
    assert view_message(alice, message).status_code == 404
    assert view_message(bob, message).status_code == 200


def test_block_by_the_sender_withdraws_unopened_media(alice, bob, message):
    insert_block(alice, bob)

    assert view_message(bob, message).status_code == 404


@pytest.mark.parametrize("status", [UserStatus.SUSPENDED, UserStatus.DELETED])
def test_media_of_an_unavailable_sender_does_not_open(alice, bob, message, status):
    alice.update_columns(status=status)

    assert view_message(bob, message).status_code == 404


def test_job_expires_unopened_media(bob, conversation_id, message, media_directory, clock, run_job):
    clock.shift(UNOPENED_LIFETIME)

    run_job("chat.expire_unopened_media")

    assert list_messages(bob, conversation_id)[0]["state"] == "expired"
    assert not media_directory.exists()


def test_job_keeps_media_within_its_lifetime(bob, message, clock, run_job):
    clock.shift(UNOPENED_LIFETIME - timedelta(hours=1))

    run_job("chat.expire_unopened_media")

    assert view_message(bob, message).status_code == 200


def test_overdue_media_does_not_open_before_the_job_runs(bob, message, clock):
    clock.shift(UNOPENED_LIFETIME)

    assert view_message(bob, message).status_code == 410

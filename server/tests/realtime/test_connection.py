import pytest
from sqlalchemy import text

from clasp.auth.tokens import create_token_pair
from clasp.realtime.listener import APPLICATION_NAME
from clasp.realtime.publisher import publish_access_change, publish_event
from clasp.users.models import AgeStatus, UserStatus
from tests.support.chat import open_conversation
from tests.support.sockets import SocketRefusedError


@pytest.mark.parametrize("auth", [{}, {"token": "invalid"}, {"token": 1}])
def test_connection_requires_an_access_token(alice, connect_socket, auth):
    with pytest.raises(SocketRefusedError, match="unauthorized"):
        connect_socket(alice, auth=auth)


@pytest.mark.parametrize(
    ("columns", "expected_code"),
    [
        ({"age_status": AgeStatus.PENDING, "profile_completed_at": None}, "age_check_required"),
        ({"profile_completed_at": None}, "profile_required"),
        ({"status": UserStatus.SUSPENDED}, "account_suspended"),
    ],
)
def test_connection_requires_community_access(
    create_member, connect_socket, columns, expected_code
):
    with pytest.raises(SocketRefusedError, match=expected_code):
        connect_socket(create_member(**columns))


def test_unlisted_origin_is_refused(alice, connect_socket):
    with pytest.raises(SocketRefusedError):
        connect_socket(alice, headers={"Origin": "https://other.example"})


def test_origin_of_the_phone_app_is_accepted(alice, connect_socket, server_url):
    assert connect_socket(alice, headers={"Origin": server_url}).client.connected


def test_every_event_checks_access_again(alice, bob, connect_socket):
    conversation_id = open_conversation(alice, bob)
    socket = connect_socket(alice)
    alice.update_columns(status=UserStatus.SUSPENDED)

    acknowledgement = socket.send_message(conversation_id, body="Hello")

    assert acknowledgement["error"]["code"] == "account_suspended"


def test_sign_out_disconnects_the_socket(alice, client, settings, connect_socket):
    socket = connect_socket(alice)
    refresh_token = create_token_pair(settings, alice.auth_session).refresh_token

    client.post("/auth/sign-out", json={"refreshToken": refresh_token}).raise_for_status()

    assert socket.wait_for_event("disconnect") == "server disconnect"


def test_access_change_keeps_a_valid_socket(alice, runtime, connect_socket):
    socket = connect_socket(alice)

    with runtime.open_transaction() as session:
        publish_access_change(session, alice.uuid)

    assert socket.list_events("disconnect") == []


def test_event_of_a_rolled_back_transaction_is_not_delivered(alice, runtime, connect_socket):
    socket = connect_socket(alice)

    with runtime.create_session() as session:
        publish_event(session, "test:event", [alice.uuid])
        session.rollback()

    assert socket.list_events("test:event") == []


def test_sockets_resync_after_the_listener_reconnects(alice, runtime, connect_socket):
    socket = connect_socket(alice)
    terminate_listeners = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = :name"
    )

    with runtime.open_transaction() as session:
        session.execute(terminate_listeners, {"name": APPLICATION_NAME})

    assert socket.wait_for_event("resync") is None

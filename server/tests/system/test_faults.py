"""Killed processes and dropped connections lose and duplicate nothing that was acknowledged."""

from datetime import timedelta

import psycopg
from sqlalchemy import select, text, update

from clasp.account.models import PendingPurge
from clasp.clock import get_current_time
from clasp.posts.models import Post
from tests.support.chat import list_messages, open_conversation
from tests.support.posts import create_post

PURGE_JOB = "account.purge_due_accounts"
OTHER_CONNECTIONS = (
    "FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()"
)


def drop_connections(database_url):
    with psycopg.connect(database_url) as connection:
        connection.execute(f"SELECT pg_terminate_backend(pid, 5000) {OTHER_CONNECTIONS}")


def wait_for_blocked_statement(database_url):
    with psycopg.connect(database_url, autocommit=True) as connection:
        for _ in range(1200):
            if connection.execute(
                f"SELECT {OTHER_CONNECTIONS} AND wait_event_type = 'Lock'"
            ).rowcount:
                return
            connection.execute("SELECT pg_sleep(0.1)")
    raise TimeoutError("no statement waited for a lock within 120 s")


def test_sends_resumed_after_a_killed_api_are_stored_once(alice, bob, start_api, connect_socket):
    conversation_id = open_conversation(alice, bob)
    payloads = [
        {"conversationId": conversation_id, "clientId": f"c{i}", "kind": "text", "body": str(i)}
        for i in range(40)
    ]
    api = start_api()
    socket = connect_socket(alice, url=api.url)
    for payload in payloads[:10]:
        socket.call_event("message:send", payload)
    for payload in payloads[10:]:
        socket.emit_event("message:send", payload)

    api.process.kill()
    new_socket = connect_socket(alice)
    for unacknowledged_payload in payloads[10:]:
        new_socket.call_event("message:send", unacknowledged_payload)

    messages = list_messages(bob, conversation_id, since=0, limit=100)
    assert [message["body"] for message in messages] == [str(i) for i in range(40)]


def test_purge_interrupted_by_a_killed_worker_completes_later(
    alice, runtime, database_url, start_worker, run_job
):
    create_post(alice, mediaKeys=[alice.upload_image()])
    alice.delete("/me")
    with runtime.open_transaction() as session:
        session.execute(update(PendingPurge).values(due_at=get_current_time() - timedelta(days=1)))

    # The lock stops the purge after it has deleted the posts and before it commits.
    with runtime.open_transaction() as session:
        session.execute(text("LOCK TABLE follows"))
        worker = start_worker()
        runtime.celery.send_task(PURGE_JOB)
        wait_for_blocked_statement(database_url)
        worker.kill()
    with runtime.open_transaction() as session:
        # Waits until PostgreSQL has rolled the killed worker's transaction back.
        assert session.scalars(select(Post.id).with_for_update()).all() != []
    run_job(PURGE_JOB)

    with runtime.open_transaction() as session:
        assert session.scalars(select(Post.id)).all() == []


def test_requests_succeed_after_database_connections_are_dropped(alice, database_url):
    alice.get("/me")

    drop_connections(database_url)

    assert alice.get("/me").status_code == 200


def test_sockets_resync_after_database_connections_are_dropped(alice, database_url, connect_socket):
    socket = connect_socket(alice)

    drop_connections(database_url)

    assert socket.wait_for_event("resync") is None

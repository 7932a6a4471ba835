from datetime import timedelta

from sqlalchemy import delete

from clasp.auth.activity import store_activity
from clasp.clock import get_current_time
from clasp.users.models import UserActivity


def test_request_marks_the_member_as_online(create_member, bob, runtime, monkeypatch):
    # Keeps the API's own periodic task from storing the activity in parallel.
    monkeypatch.setattr("clasp.auth.activity.store_activity", lambda session: None)
    returning_member = create_member(last_active_at=get_current_time() - timedelta(days=3))

    returning_member.get("/me")
    with runtime.open_transaction() as session:
        store_activity(session)

    assert bob.get(f"/users/{returning_member.id}").json()["lastActive"] == "online"


def test_first_request_marks_a_new_member_as_online(alice, bob, runtime, monkeypatch):
    monkeypatch.setattr("clasp.auth.activity.store_activity", lambda session: None)
    with runtime.open_transaction() as session:
        session.execute(delete(UserActivity))

    alice.get("/me")
    with runtime.open_transaction() as session:
        store_activity(session)

    assert bob.get(f"/users/{alice.id}").json()["lastActive"] == "online"

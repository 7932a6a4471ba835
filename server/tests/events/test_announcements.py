from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta

import pytest
from sqlalchemy import func, select

from clasp.events.announcements import DELIVERY_JOB
from clasp.events.models import Rsvp
from clasp.notifications.models import Notification
from clasp.users.models import User
from tests.support.events import add_guests, create_event, get_event, update_event


@pytest.fixture
def event_id(alice, bob):
    event_id = create_event(alice)
    add_guests(event_id, alice, bob)
    return event_id


@pytest.fixture
def run_worker(run_job):
    def run_event_jobs():
        run_job("events.queue_due_reminders")
        run_job(DELIVERY_JOB)

    return run_event_jobs


def postpone_event(manager, event_id, delay):
    event = get_event(manager, event_id)
    times = {
        name: (datetime.fromisoformat(event[name]) + delay).isoformat()
        for name in ("startAt", "endAt")
    }
    update_event(manager, event_id, **times).raise_for_status()


def insert_guests(runtime, template_member, event_id, guest_count):
    with runtime.open_transaction() as session:
        template = session.get_one(User, template_member.uuid)
        names = ("age_status", "birthday", "home_lat", "home_lng", "profile_completed_at")
        columns = {name: getattr(template, name) for name in names}
        users = [User(**columns) for _ in range(guest_count)]
        session.add_all(users)
        session.flush()
        session.add_all(Rsvp(event_id=event_id, user_id=user.id, status="going") for user in users)


def test_new_time_notifies_attendees(event_id, alice, bob, run_worker):
    postpone_event(alice, event_id, timedelta(hours=1))
    run_worker()

    assert bob.list_notification_kinds() == ["event_changed"]


def test_new_place_notifies_attendees(event_id, alice, bob, run_worker):
    update_event(alice, event_id, lat=52.4)
    run_worker()

    assert bob.list_notification_kinds() == ["event_changed"]


def test_new_description_notifies_nobody(event_id, alice, bob, run_worker):
    update_event(alice, event_id, description="Three floors.").raise_for_status()
    run_worker()

    assert bob.list_notification_kinds() == []


def test_editor_is_not_notified(event_id, alice, run_worker):
    update_event(alice, event_id, lat=52.4)
    run_worker()

    assert alice.list_notification_kinds() == []


@pytest.mark.parametrize(
    ("status", "expected_kinds"), [("interested", ["event_cancelled"]), ("not", [])]
)
def test_cancellation_notifies_by_rsvp(event_id, alice, carol, run_worker, status, expected_kinds):
    add_guests(event_id, carol, status=status)

    alice.post(f"/events/{event_id}/cancel", json={})
    run_worker()

    assert carol.list_notification_kinds() == expected_kinds


def test_repeated_cancellation_notifies_once(event_id, alice, bob, run_worker):
    alice.post(f"/events/{event_id}/cancel", json={})
    alice.post(f"/events/{event_id}/cancel", json={})
    run_worker()

    assert bob.list_notification_kinds() == ["event_cancelled"]


def test_request_leaves_notifying_to_the_worker(event_id, alice, bob):
    alice.post(f"/events/{event_id}/cancel", json={}).raise_for_status()

    assert bob.list_notification_kinds() == []


def test_parallel_workers_notify_2000_attendees_once_each(runtime, alice, run_job):
    event_id = create_event(alice)
    insert_guests(runtime, alice, event_id, 2000)
    alice.post(f"/events/{event_id}/cancel", json={})

    with ThreadPoolExecutor(3) as executor:
        list(executor.map(run_job, [DELIVERY_JOB] * 3))

    with runtime.open_transaction() as session:
        counts = select(func.count(), func.count(Notification.recipient_id.distinct()))
        assert session.execute(counts).one() == (2000, 2000)


def test_no_reminder_earlier_than_24_hours_before(event_id, bob, clock, run_worker):
    clock.shift(timedelta(days=5, hours=23))
    run_worker()

    assert bob.list_notification_kinds() == []


def test_reminder_is_sent_once(event_id, bob, clock, run_worker):
    clock.shift(timedelta(days=6, minutes=1))
    run_worker()
    run_worker()

    assert bob.list_notification_kinds() == ["event_reminder"]


def test_postponed_event_reminds_again(event_id, alice, bob, clock, run_worker):
    clock.shift(timedelta(days=6, minutes=1))
    run_worker()
    postpone_event(alice, event_id, timedelta(days=7))

    clock.shift(timedelta(days=7))
    run_worker()

    assert bob.list_notification_kinds().count("event_reminder") == 2


def test_cancelled_event_sends_no_reminder(event_id, alice, bob, clock, run_worker):
    alice.post(f"/events/{event_id}/cancel", json={})
    clock.shift(timedelta(days=6, minutes=1))
    run_worker()

    assert "event_reminder" not in bob.list_notification_kinds()


def test_blocking_the_organiser_withdraws_the_events_notifications(
    alice, bob, event_id, run_worker
):
    update_event(alice, event_id, address="Side entrance").raise_for_status()
    run_worker()

    bob.put(f"/users/{alice.id}/block")

    assert bob.list_notification_kinds() == []

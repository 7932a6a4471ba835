from clasp.posts.service import ANNOUNCE_JOB
from tests.support.events import add_guests
from tests.support.members import insert_block
from tests.support.posts import create_post


def create_event_post(author, event_id):
    return create_post(author, audience="event", eventId=event_id)


def test_organiser_post_notifies_each_attendee_once(alice, bob, carol, event_id, run_job):
    add_guests(event_id, bob)
    add_guests(event_id, carol)
    create_event_post(alice, event_id)

    run_job(ANNOUNCE_JOB)
    run_job(ANNOUNCE_JOB)

    assert bob.list_notification_kinds() == carol.list_notification_kinds() == ["event_post"]


def test_attendee_post_notifies_nobody(bob, carol, event_id, run_job):
    add_guests(event_id, bob)
    add_guests(event_id, carol)
    create_event_post(bob, event_id)

    run_job(ANNOUNCE_JOB)

    assert carol.list_notification_kinds() == []


def test_interested_member_is_not_notified(alice, bob, event_id, run_job):
    add_guests(event_id, bob, status="interested")
    create_event_post(alice, event_id)

    run_job(ANNOUNCE_JOB)

    assert bob.list_notification_kinds() == []


def test_blocked_attendee_is_not_notified(alice, bob, event_id, run_job):
    add_guests(event_id, bob)
    insert_block(bob, alice)
    create_event_post(alice, event_id)

    run_job(ANNOUNCE_JOB)

    assert bob.list_notification_kinds() == []

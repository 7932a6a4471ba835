from clasp.events.models import RsvpStatus
from clasp.posts.service import ANNOUNCE_JOB
from tests.support.members import insert_block
from tests.support.posts import create_post


def create_event_post(author, event):
    return create_post(author, audience="event", eventId=str(event.id))


def test_organiser_post_notifies_each_attendee_once(
    alice, bob, carol, event, attend_event, run_job
):
    attend_event(bob)
    attend_event(carol)
    create_event_post(alice, event)

    run_job(ANNOUNCE_JOB)
    run_job(ANNOUNCE_JOB)

    assert bob.list_notification_kinds() == carol.list_notification_kinds() == ["event_post"]


def test_attendee_post_notifies_nobody(bob, carol, event, attend_event, run_job):
    attend_event(bob)
    attend_event(carol)
    create_event_post(bob, event)

    run_job(ANNOUNCE_JOB)

    assert carol.list_notification_kinds() == []


def test_interested_member_is_not_notified(alice, bob, event, attend_event, run_job):
    attend_event(bob, RsvpStatus.INTERESTED)
    create_event_post(alice, event)

    run_job(ANNOUNCE_JOB)

    assert bob.list_notification_kinds() == []


def test_blocked_attendee_is_not_notified(alice, bob, event, attend_event, run_job):
    attend_event(bob)
    insert_block(bob, alice)
    create_event_post(alice, event)

    run_job(ANNOUNCE_JOB)

    assert bob.list_notification_kinds() == []

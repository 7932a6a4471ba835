"""What a decision or an appeal changes in the other domains."""

from datetime import timedelta

import pytest

from clasp.events.announcements import DELIVERY_JOB
from tests.support import posts
from tests.support.chat import list_conversations
from tests.support.clubs import get_club
from tests.support.events import add_guests
from tests.support.reports import (
    Target,
    create_club_target,
    create_event,
    create_gallery_item,
    create_message,
    decide_first_appeal,
    decide_first_case,
    get_profile_target,
    send_appeal,
    send_report,
)


@pytest.fixture
def decide_report(carol, moderator):
    def report_and_decide(target, action="remove", reporter=carol):
        send_report(reporter, target).raise_for_status()
        decide_first_case(moderator, action)

    return report_and_decide


@pytest.fixture
def event(alice, bob):
    event = create_event(alice)
    add_guests(event.id, bob)
    return event


def test_removal_of_an_upcoming_event_tells_its_attendees(bob, event, decide_report, run_job):
    decide_report(event)

    run_job(DELIVERY_JOB)

    assert bob.list_notification_kinds() == ["event_cancelled"]


def test_removal_of_an_ended_event_tells_no_attendee(bob, event, decide_report, run_job, clock):
    clock.shift(timedelta(days=8))
    decide_report(event)

    run_job(DELIVERY_JOB)

    assert bob.list_notification_kinds() == []


def test_restored_event_replaces_its_cancellation(
    alice, bob, moderator, event, decide_report, run_job
):
    decide_report(event)
    run_job(DELIVERY_JOB)
    send_appeal(alice)

    decide_first_appeal(moderator, is_granted=True)
    run_job(DELIVERY_JOB)

    assert bob.list_notification_kinds() == ["event_changed"]


def test_removed_comment_withdraws_its_notification(alice, bob, decide_report):
    comment = posts.create_comment(bob, posts.create_post(alice))

    decide_report(Target("comment", comment["id"], ""))

    assert alice.list_notification_kinds() == []


def test_removal_of_a_profile_clears_its_pronouns(alice, decide_report):
    alice.patch("/me", json={"pronouns": "Buy cheap boots"})

    decide_report(get_profile_target(alice))

    assert alice.get("/me").json()["pronouns"] == ""


def test_restored_club_without_an_owner_is_archived(alice, bob, moderator, decide_report):
    club = create_club_target(alice)
    decide_report(club)
    send_appeal(alice)
    alice.delete("/me")

    decide_first_appeal(moderator, is_granted=True)

    assert get_club(bob, club.id)["state"] == "archived"


def test_restored_message_serves_no_media_of_a_deleted_account(
    alice, bob, moderator, decide_report
):
    message = create_message(alice, bob, None, kind="image", mediaKey=alice.upload_image())
    decide_report(message, reporter=bob)
    send_appeal(alice)
    alice.delete("/me")

    decide_first_appeal(moderator, is_granted=True)

    assert list_conversations(bob)[0]["lastMessage"]["media"]["url"] is None


def test_pictured_member_can_hide_a_photo_after_a_dismissed_report(
    alice, bob, carol, decide_report
):
    photo = create_gallery_item(alice)
    decide_report(photo, "dismiss")

    carol.post(f"/gallery/{photo.id}/review-request").raise_for_status()

    assert not photo.is_visible_to(bob)


def test_pictured_member_cannot_repeat_a_dismissed_request(alice, bob, moderator):
    path = f"/gallery/{create_gallery_item(alice).id}/review-request"
    bob.post(path).raise_for_status()
    decide_first_case(moderator, "dismiss")

    assert bob.post(path).status_code == 409

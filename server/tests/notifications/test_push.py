from unittest.mock import Mock

import pytest

from clasp.notifications.service import PUSH_JOB
from tests.support.reports import decide_first_case, get_profile_target, send_report


@pytest.fixture
def send_push(runtime, monkeypatch, alice):
    alice.put("/notifications/device", json={"token": "device"}).raise_for_status()
    mock = Mock()
    monkeypatch.setattr(runtime.providers.push_sender, "send_push", mock)
    return mock


@pytest.fixture
def notify_alice(alice, bob, run_job):
    def request_friendship_and_push():
        bob.put(f"/users/{alice.id}/friendship")
        run_job(PUSH_JOB)

    return request_friendship_and_push


def list_bodies(send_push):
    return [call.args[1].body for call in send_push.call_args_list]


def save_settings(member, *, shows_previews=False, muted_categories=()):
    body = {"showsPreviews": shows_previews, "mutedCategories": muted_categories}
    member.put("/notifications/settings", json=body).raise_for_status()


def test_push_is_discreet_by_default(send_push, notify_alice):
    notify_alice()

    assert list_bodies(send_push) == ["New activity in Clasp"]


def test_previews_name_the_actor(alice, send_push, notify_alice):
    save_settings(alice, shows_previews=True)

    notify_alice()

    assert list_bodies(send_push) == ["Bob wants to be your friend"]


def test_muted_category_reaches_only_the_inbox(alice, send_push, notify_alice):
    save_settings(alice, muted_categories=["friends"])

    notify_alice()

    assert (list_bodies(send_push), alice.list_notification_kinds()) == ([], ["friend_request"])


def test_push_is_sent_once(send_push, notify_alice, run_job):
    notify_alice()

    run_job(PUSH_JOB)

    assert send_push.call_count == 1


def test_failed_push_is_retried(send_push, notify_alice, run_job):
    send_push.side_effect = [ConnectionError, None]
    notify_alice()

    run_job(PUSH_JOB)

    assert send_push.call_count == 2


def test_signed_out_device_receives_nothing(alice, send_push, notify_alice):
    alice.delete("/me/sessions")

    notify_alice()

    assert list_bodies(send_push) == []


def test_device_follows_the_account_that_registered_it_last(carol, send_push, notify_alice):
    carol.put("/notifications/device", json={"token": "device"})

    notify_alice()

    assert list_bodies(send_push) == []


def test_suspended_member_receives_only_the_moderation_notice(
    alice, bob, moderator, send_push, run_job
):
    bob.put(f"/users/{alice.id}/friendship")
    send_report(bob, get_profile_target(alice))
    decide_first_case(moderator, "suspend")

    run_job(PUSH_JOB)

    assert alice.list_notification_kinds() == ["friend_request", "moderation_notice"]
    assert send_push.call_count == 1

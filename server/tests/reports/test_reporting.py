from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from clasp.reports import service
from clasp.reports.models import TargetType
from tests.support.members import insert_block
from tests.support.reports import (
    CONTENT_BUILDERS,
    TEXT,
    Target,
    create_message,
    create_post,
    get_first_case,
    get_profile_target,
    list_cases,
    list_notices,
    send_report,
    send_three_reports,
)

HIDEABLE_BUILDERS = CONTENT_BUILDERS | {"user": get_profile_target}


@pytest.mark.parametrize("target_type", HIDEABLE_BUILDERS)
def test_report_opens_a_case(target_type, alice, bob, moderator):
    target = HIDEABLE_BUILDERS[target_type](alice)

    assert send_report(bob, target).status_code == 201
    assert [case["targetId"] for case in list_cases(moderator)] == [target.id]


@pytest.mark.parametrize("target_type", HIDEABLE_BUILDERS)
def test_three_reports_hide_the_target(target_type, alice, bob, create_member):
    target = HIDEABLE_BUILDERS[target_type](alice)
    assert target.is_visible_to(bob)

    send_three_reports(create_member, target)

    assert not target.is_visible_to(bob)


def test_two_reports_leave_the_target_visible(alice, bob, carol):
    post = create_post(alice)
    send_report(bob, post)
    send_report(carol, post)

    assert post.is_visible_to(bob)


def test_hidden_post_stays_visible_to_its_author(alice, create_member):
    post = create_post(alice)
    send_three_reports(create_member, post)

    assert post.is_visible_to(alice)


def test_hide_notifies_the_author_with_the_reason(alice, create_member):
    send_three_reports(create_member, create_post(alice))

    [notice] = list_notices(alice)
    assert (notice["kind"], notice["reason"], notice["excerpt"]) == ("hide", "spam", TEXT)
    assert alice.list_notification_kinds() == ["moderation_notice"]


def test_parallel_reports_open_one_case_and_hide_once(alice, moderator, create_member):
    post = create_post(alice)
    reporters = [create_member() for _ in range(6)]

    with ThreadPoolExecutor(len(reporters)) as executor:
        list(executor.map(lambda reporter: send_report(reporter, post), reporters))

    assert len(list_cases(moderator)) == 1
    assert len(list_notices(alice)) == 1


def test_second_report_by_one_member_is_refused(alice, bob):
    post = create_post(alice)
    send_report(bob, post)

    assert send_report(bob, post).json()["code"] == "already_reported"


@pytest.mark.parametrize("target_type", TargetType)
def test_absent_target_answers_404(target_type, bob):
    assert send_report(bob, Target(target_type, str(uuid4()), "")).status_code == 404


def test_invisible_post_answers_404(alice, bob):
    assert send_report(bob, create_post(alice, audience="friends")).status_code == 404


def test_own_content_is_refused(alice):
    assert send_report(alice, create_post(alice)).json()["code"] == "own_content"


def test_message_between_other_members_answers_404(alice, bob, carol):
    assert send_report(carol, create_message(alice, bob)).status_code == 404


def test_block_by_the_sender_leaves_a_message_reportable(alice, bob):
    message = create_message(alice, bob)
    insert_block(alice, bob)

    assert send_report(bob, message).status_code == 201


def test_blocker_can_report_the_blocked_member(alice, bob):
    insert_block(bob, alice)

    assert send_report(bob, get_profile_target(alice)).status_code == 201


def test_note_reaches_the_moderator_as_typed(alice, bob, moderator):
    note = '<b>"Spam"</b>\nagain'
    send_report(bob, create_post(alice), note=note)

    assert get_first_case(moderator)["reports"][0]["note"] == note


def test_report_past_the_rate_limit_answers_429(alice, bob):
    with bob.runtime.open_transaction() as session:
        for _ in range(service.REPORT_LIMIT.max_count):
            service.consume_rate_limit(session, service.REPORT_LIMIT, bob.uuid)

    response = send_report(bob, create_post(alice))

    assert response.status_code == 429
    assert int(response.headers["Retry-After"]) > 0

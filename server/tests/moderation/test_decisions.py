from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.reports import (
    CONTENT_BUILDERS,
    create_gallery_item,
    create_message,
    create_post,
    create_venue,
    decide_first_case,
    get_first_case,
    get_profile_target,
    list_cases,
    list_notices,
    send_decision,
    send_report,
    send_three_reports,
)


@pytest.fixture
def reported_post(alice, bob):
    post = create_post(alice, mediaKeys=[alice.upload_image()])
    send_report(bob, post)
    return post


def test_dismissal_restores_a_hidden_post(alice, bob, moderator, create_member):
    post = create_post(alice)
    send_three_reports(create_member, post)

    decide_first_case(moderator, "dismiss")

    assert post.is_visible_to(bob)
    assert not list_notices(alice)[0]["isActive"]


def test_dismissal_tells_the_author_nothing(reported_post, alice, moderator):
    decide_first_case(moderator, "dismiss")

    assert list_notices(alice) == alice.list_notification_kinds() == []


@pytest.mark.parametrize("target_type", CONTENT_BUILDERS)
def test_removal_hides_the_target(target_type, alice, bob, moderator):
    target = CONTENT_BUILDERS[target_type](alice)
    send_report(bob, target)

    decide_first_case(moderator, "remove")

    assert not target.is_visible_to(bob)


def test_removal_hides_a_message_from_its_recipient(alice, bob, moderator):
    message = create_message(alice, bob)
    send_report(bob, message)

    decide_first_case(moderator, "remove")

    assert not message.is_visible_to(bob)


def test_removal_of_a_profile_clears_bio_and_photos(alice, bob, moderator):
    alice.patch("/me", json={"bio": "Spam", "photoKeys": [alice.upload_image()]})
    send_report(bob, get_profile_target(alice))

    decide_first_case(moderator, "remove")

    profile = alice.get("/me").json()
    assert (profile["bio"], profile["photos"]) == ("", [])


def test_author_sees_the_removal_with_its_reason(reported_post, alice, moderator):
    decide_first_case(moderator, "remove", reason="explicit")

    post = alice.get(reported_post.path).json()
    assert (post["state"], post["removalReason"]) == ("removed", "explicit")


def test_removed_media_stops_being_served(reported_post, bob, moderator, client):
    url = bob.get(reported_post.path).json()["media"][0]["url"]

    decide_first_case(moderator, "remove")

    assert client.get(url).status_code == 404


def test_deleted_target_can_still_be_decided(reported_post, alice, moderator):
    alice.delete(reported_post.path)

    decide_first_case(moderator, "remove")

    assert list_cases(moderator) == []


def test_warning_reaches_the_member_and_keeps_the_content(reported_post, alice, bob, moderator):
    decide_first_case(moderator, "warn", note="No advertising, please.")

    [notice] = list_notices(alice)
    assert (notice["kind"], notice["note"]) == ("warn", "No advertising, please.")
    assert reported_post.is_visible_to(bob)


def test_warning_can_include_a_removal(reported_post, bob, moderator):
    decide_first_case(moderator, "warn", removesContent=True)

    assert not reported_post.is_visible_to(bob)


def test_notice_identifies_neither_reporter_nor_moderator(alice, bob, moderator):
    message = create_message(alice, bob, "Only Bob received this")
    send_report(bob, message, note="Bob's note")
    decide_first_case(moderator, "warn")

    standing = alice.get("/me/standing").text
    assert not any(value in standing for value in [bob.id, "Bob", moderator.id, message.id])


def test_suspended_member_can_read_only_their_standing(reported_post, alice, moderator):
    decide_first_case(moderator, "suspend")

    assert alice.get("/feed").json()["code"] == "account_suspended"
    assert list_notices(alice)[0]["kind"] == "suspend"


def test_suspension_leaves_a_deleted_account_deleted(reported_post, alice, moderator):
    alice.delete("/me").raise_for_status()

    decide_first_case(moderator, "suspend")

    [entry] = moderator.get("/moderation/audit-log").json()["items"]
    assert entry["subject"]["status"] == "deleted"


def test_sanction_requires_a_reason(reported_post, moderator):
    response = send_decision(moderator, list_cases(moderator)[0]["id"], "remove", reason=None)

    assert response.status_code == 422


def test_venue_without_a_suggester_has_no_member_to_warn(alice, bob, moderator):
    send_report(bob, create_venue(alice))

    response = send_decision(moderator, list_cases(moderator)[0]["id"], "warn")

    assert response.json()["code"] == "case_without_member"


def test_only_one_of_parallel_decisions_succeeds(reported_post, create_member):
    moderators = [create_member(is_moderator=True) for _ in range(4)]
    case_id = list_cases(moderators[0])[0]["id"]

    with ThreadPoolExecutor(len(moderators)) as executor:
        responses = executor.map(lambda member: send_decision(member, case_id, "warn"), moderators)

    assert sorted(response.status_code for response in responses) == [204, 409, 409, 409]


@pytest.mark.parametrize(("action", "status"), [("dismiss", "dismissed"), ("remove", "actioned")])
def test_reporter_learns_the_outcome(action, status, reported_post, bob, moderator):
    decide_first_case(moderator, action)

    assert bob.get("/reports").json()["items"][0]["status"] == status
    assert bob.list_notification_kinds() == [f"report_{status}"]


def test_report_after_a_dismissal_opens_a_new_case(reported_post, carol, moderator):
    decide_first_case(moderator, "dismiss")

    send_report(carol, reported_post)

    assert len(get_first_case(moderator)["reports"]) == 1


def test_dismissal_restores_a_photo_hidden_by_a_pictured_member(alice, bob, moderator):
    item = create_gallery_item(alice)
    bob.post(f"/gallery/{item.id}/review-request").raise_for_status()
    assert get_first_case(moderator)["reports"][0]["isReporterPictured"]
    assert not item.is_visible_to(bob)

    decide_first_case(moderator, "dismiss")

    assert item.is_visible_to(bob)

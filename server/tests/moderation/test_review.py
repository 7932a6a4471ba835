from datetime import timedelta

import pytest

from tests.support.events import build_event_body, create_event, update_event
from tests.support.reports import (
    CONTENT_BUILDERS,
    create_post,
    decide_first_case,
    get_profile_target,
    list_notices,
    send_report,
)


def list_new_ids(moderator, review_type="post"):
    page = moderator.get(f"/moderation/content/{review_type}").raise_for_status().json()
    return [item["id"] for item in page["items"]]


def send_review(moderator, post, **decision):
    return moderator.post(f"/moderation/content/post/{post.id}/decision", json=decision)


@pytest.mark.parametrize("review_type", ["post", "comment", "gallery", "event", "club"])
def test_new_content_is_listed(review_type, alice, moderator):
    target = CONTENT_BUILDERS[review_type](alice)

    assert list_new_ids(moderator, review_type) == [target.id]


def test_new_profiles_are_listed_without_the_moderators_own(alice, moderator):
    assert list_new_ids(moderator, "user") == [alice.id]


def test_private_messages_cannot_be_listed(moderator):
    assert moderator.get("/moderation/content/message").status_code == 422


def test_reported_content_is_left_to_the_queue(alice, bob, moderator):
    send_report(bob, create_post(alice))

    assert list_new_ids(moderator) == []


def test_content_older_than_a_week_is_not_listed(alice, moderator, clock):
    create_post(alice)
    clock.shift(timedelta(days=8))

    assert list_new_ids(moderator) == []


def test_approved_content_leaves_the_list(alice, moderator):
    send_review(moderator, create_post(alice), action="dismiss")

    assert list_new_ids(moderator) == []


def test_review_can_remove_content(alice, bob, moderator):
    post = create_post(alice)

    send_review(moderator, post, action="remove", reason="explicit")

    assert not post.is_visible_to(bob)
    assert list_notices(alice)[0]["reason"] == "explicit"


def test_content_is_reviewed_once(alice, moderator):
    post = create_post(alice)
    send_review(moderator, post, action="dismiss")

    assert send_review(moderator, post, action="dismiss").status_code == 409


def test_content_removed_through_the_queue_cannot_be_reviewed(alice, bob, moderator):
    post = create_post(alice)
    send_report(bob, post)
    decide_first_case(moderator, "remove")

    assert send_review(moderator, post, action="warn", reason="spam").status_code == 409


def approve_content(moderator, review_type, target_id):
    path = f"/moderation/content/{review_type}/{target_id}/decision"
    moderator.post(path, json={"action": "dismiss"}).raise_for_status()


EDITS_BY_REVIEW_TYPE = {
    "user": lambda member, _: member.patch("/me", json={"bio": "Edited"}),
    "event": lambda member, event_id: update_event(member, event_id, description="Edited"),
    "club": lambda member, club_id: member.patch(f"/clubs/{club_id}", json={"name": "Edited"}),
}


@pytest.mark.parametrize("review_type", EDITS_BY_REVIEW_TYPE)
def test_an_edit_lists_approved_content_again(review_type, alice, moderator):
    target = (CONTENT_BUILDERS | {"user": get_profile_target})[review_type](alice)
    approve_content(moderator, review_type, target.id)

    EDITS_BY_REVIEW_TYPE[review_type](alice, target.id).raise_for_status()

    assert list_new_ids(moderator, review_type) == [target.id]


def test_an_edited_version_can_be_approved(alice, moderator):
    approve_content(moderator, "user", alice.id)
    alice.patch("/me", json={"bio": "Edited"})

    approve_content(moderator, "user", alice.id)

    assert list_new_ids(moderator, "user") == []


def test_a_changed_setting_does_not_list_a_profile_again(alice, moderator):
    approve_content(moderator, "user", alice.id)

    alice.patch("/me", json={"language": "de"})

    assert list_new_ids(moderator, "user") == []


def test_an_old_draft_is_listed_when_it_is_published(alice, moderator, clock):
    event_id = create_event(alice, state="draft")
    clock.shift(timedelta(days=8))

    alice.put(f"/events/{event_id}", json=build_event_body()).raise_for_status()

    assert list_new_ids(moderator, "event") == [event_id]

from datetime import timedelta

import pytest

from tests.support.reports import (
    CONTENT_BUILDERS,
    create_post,
    decide_first_case,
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

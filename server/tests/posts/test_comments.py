import pytest

from clasp.reports.models import TargetType
from tests.support.members import insert_block, insert_three_reports
from tests.support.posts import create_comment, create_post, list_texts, submit_comment


@pytest.fixture
def post(alice):
    return create_post(alice)


@pytest.fixture
def comments_path(post):
    return f"/posts/{post['id']}/comments"


def test_comments_are_paged_oldest_first(bob, post, comments_path):
    for text in "abc":
        create_comment(bob, post, text=text)

    cursor = bob.get(comments_path, params={"limit": 2}).json()["nextCursor"]

    assert list_texts(bob, comments_path, limit=2) == ["a", "b"]
    assert list_texts(bob, comments_path, cursor=cursor) == ["c"]


def test_retried_comment_is_created_once(bob, post, comments_path):
    create_comment(bob, post, clientId="comment-1")
    create_comment(bob, post, clientId="comment-1")

    assert list_texts(bob, comments_path) == ["Nice"]


def test_client_id_from_another_post_is_refused(alice, bob, post):
    create_comment(bob, post, clientId="comment-1")

    assert submit_comment(bob, create_post(alice), clientId="comment-1").status_code == 409


def test_comment_notifies_the_post_author(alice, bob, post):
    create_comment(bob, post)

    assert alice.list_notification_kinds() == ["post_commented"]


def test_deleted_comment_withdraws_its_notification(alice, bob, post):
    bob.delete(f"/comments/{create_comment(bob, post)['id']}")

    assert alice.list_notification_kinds() == []


def test_hidden_post_cannot_be_commented(alice, bob):
    assert submit_comment(bob, create_post(alice, audience="friends")).status_code == 404


def test_comments_of_a_hidden_post_answer_404(alice, bob):
    post = create_post(alice, audience="friends")

    assert bob.get(f"/posts/{post['id']}/comments").status_code == 404


def test_blocked_commenter_is_neither_listed_nor_counted(bob, carol, post, comments_path):
    create_comment(bob, post)
    insert_block(bob, carol)

    assert list_texts(carol, comments_path) == []
    assert carol.get(f"/posts/{post['id']}").json()["commentCount"] == 0


def test_three_reports_hide_a_comment(alice, bob, post, comments_path, create_member):
    insert_three_reports(create_member, TargetType.COMMENT, create_comment(bob, post)["id"])

    assert list_texts(alice, comments_path) == []


def test_post_author_deletes_any_comment(alice, bob, post, comments_path):
    alice.delete(f"/comments/{create_comment(bob, post)['id']}")

    assert list_texts(bob, comments_path) == []


def test_third_party_cannot_delete_a_comment(bob, carol, post):
    assert carol.delete(f"/comments/{create_comment(bob, post)['id']}").status_code == 403

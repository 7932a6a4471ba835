import pytest

from tests.support.posts import create_post


@pytest.fixture
def post_path(alice):
    return f"/posts/{create_post(alice)['id']}"


def test_repeated_like_counts_once(bob, post_path):
    bob.put(f"{post_path}/like")
    bob.put(f"{post_path}/like")

    post = bob.get(post_path).json()
    assert (post["likeCount"], post["isLiked"]) == (1, True)


def test_repeated_like_notifies_once(alice, bob, post_path):
    bob.put(f"{post_path}/like")
    bob.put(f"{post_path}/like")

    assert alice.list_notification_kinds() == ["post_liked"]


def test_unlike_resets_the_count(bob, post_path):
    bob.put(f"{post_path}/like")
    bob.delete(f"{post_path}/like")

    post = bob.get(post_path).json()
    assert (post["likeCount"], post["isLiked"]) == (0, False)


def test_unlike_withdraws_the_notification(alice, bob, post_path):
    bob.put(f"{post_path}/like")
    bob.delete(f"{post_path}/like")

    assert alice.list_notification_kinds() == []


def test_hidden_post_cannot_be_liked(alice, bob):
    post = create_post(alice, audience="friends")

    assert bob.put(f"/posts/{post['id']}/like").status_code == 404

from datetime import timedelta
from uuid import uuid4

import pytest

from clasp.clock import get_current_time
from clasp.posts.models import Post, PostAudience, PostState
from clasp.reports.models import TargetType
from clasp.users.models import UserStatus
from tests.support.members import (
    insert_follow,
    insert_friendship,
    insert_rows,
    insert_three_reports,
)
from tests.support.posts import create_comment, create_moment, create_post, list_texts


@pytest.fixture(autouse=True)
def friendship(alice, bob):
    insert_friendship(alice, bob)


def insert_posts(author, post_count, **columns):
    defaults = {"author_id": author.uuid, "text": "Hello", "audience": PostAudience.PUBLIC}
    posts = [Post(client_id=uuid4().hex, **defaults | columns) for _ in range(post_count)]
    insert_rows(author.runtime, *posts)
    return [str(post.id) for post in posts]


def test_newest_post_comes_first(alice, bob, carol, clock):
    insert_friendship(alice, carol)
    create_post(bob, text="10:00")
    clock.shift(timedelta(minutes=5))
    create_post(carol, text="10:05")

    assert list_texts(alice, "/feed") == ["10:05", "10:00"]


def test_friends_filter_omits_followed_non_friends(alice, bob, carol):
    insert_follow(alice, carol)
    create_post(bob, text="friend")
    create_post(carol, text="followed")

    assert list_texts(alice, "/feed", filter="friends") == ["friend"]


def test_post_that_matches_several_sources_appears_once(alice, bob, club_id, join_club):
    insert_follow(alice, bob)
    join_club(bob)
    create_post(bob, text="public")
    create_post(bob, text="club", audience="club", clubId=club_id)
    create_post(alice, text="own", audience="club", clubId=club_id)

    assert list_texts(alice, "/feed") == ["own", "club", "public"]


@pytest.mark.parametrize("path", ["/feed", "/users/{author_id}/posts"])
def test_posts_with_one_timestamp_are_paged_exactly_once(alice, bob, path):
    post_ids = insert_posts(bob, 25, created_at=get_current_time())
    received_ids, parameters = [], {"limit": 10}

    for _ in range(3):
        page = alice.get(path.format(author_id=bob.id), params=parameters).json()
        received_ids += [post["id"] for post in page["items"]]
        parameters["cursor"] = page["nextCursor"]
        create_post(bob)

    assert received_ids == sorted(post_ids, reverse=True)
    assert parameters["cursor"] is None


def test_hidden_posts_do_not_shorten_a_page(alice, bob):
    insert_posts(bob, 3)
    insert_posts(bob, 40, state=PostState.REMOVED)

    assert len(list_texts(alice, "/feed", limit=3)) == 3


def test_hidden_posts_do_not_produce_a_cursor(alice, bob):
    insert_posts(bob, 20, state=PostState.REMOVED)
    insert_posts(bob, 3)

    assert alice.get("/feed", params={"limit": 3}).json()["nextCursor"] is None


def test_three_reports_take_a_post_out_of_the_feed(alice, bob, create_member):
    insert_three_reports(create_member, TargetType.POST, create_post(bob)["id"])

    assert list_texts(alice, "/feed") == []


def test_posts_of_a_suspended_author_are_hidden(alice, bob):
    create_post(bob)
    bob.update_columns(status=UserStatus.SUSPENDED)

    assert list_texts(alice, "/feed") == []


def test_moments_are_not_in_the_feed(alice, bob):
    create_moment(bob)

    assert list_texts(alice, "/feed") == []


def test_malformed_cursor_is_refused(alice):
    assert alice.get("/feed", params={"cursor": "abc"}).json()["code"] == "invalid_cursor"


def test_statement_count_is_the_same_for_1_and_20_posts(alice, create_member, count_statements):
    def add_friend_with_post():
        friend = create_member()
        insert_friendship(alice, friend)
        create_comment(friend, create_post(friend, mediaKeys=[friend.upload_image()]))

    add_friend_with_post()
    count_for_one_post = count_statements(lambda: alice.get("/feed"))
    for _ in range(19):
        add_friend_with_post()

    assert count_statements(lambda: alice.get("/feed")) == count_for_one_post <= 8

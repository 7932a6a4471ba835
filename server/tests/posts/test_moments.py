from datetime import timedelta

import pytest

from tests.support.media import upload_ready_video
from tests.support.members import insert_follow, insert_friendship
from tests.support.posts import create_moment, create_post, list_texts, submit_post

DELETION_JOB = "posts.delete_expired_moments"


def test_friend_sees_moments_but_not_posts_in_the_rail(alice, bob):
    insert_friendship(alice, bob)
    create_moment(alice, text="moment")
    create_post(alice, text="post")

    assert list_texts(bob, "/moments") == ["moment"]


def test_follower_sees_only_public_moments(alice, bob):
    insert_follow(bob, alice)
    create_moment(alice, text="friends")
    create_moment(alice, text="public", audience="public")

    assert list_texts(bob, "/moments") == ["public"]


def test_view_is_recorded_per_viewer(alice, bob):
    insert_friendship(alice, bob)

    bob.put(f"/moments/{create_moment(alice)['id']}/view")

    assert bob.get("/moments").json()["items"][0]["isViewed"]
    assert not alice.get("/moments").json()["items"][0]["isViewed"]


@pytest.mark.parametrize(("seconds", "expected_status"), [(15, 201), (17, 422)])
def test_video_is_limited_to_15_seconds(alice, seconds, expected_status):
    response = submit_post(alice, kind="moment", mediaKeys=[upload_ready_video(alice, seconds)])

    assert response.status_code == expected_status


def test_moment_is_hidden_after_24_hours_without_the_worker(alice, clock):
    moment = create_moment(alice)

    clock.shift(timedelta(hours=24))

    assert alice.get(f"/posts/{moment['id']}").status_code == 404


def test_job_deletes_the_media_of_an_expired_moment(alice, clock, run_job):
    media_key = create_moment(alice)["media"][0]["key"]
    clock.shift(timedelta(hours=24))

    run_job(DELETION_JOB)

    assert alice.get(f"/media/{media_key}").status_code == 404


def test_job_keeps_posts_and_recent_moments(alice, clock, run_job):
    create_post(alice, text="post")
    clock.shift(timedelta(hours=2))
    create_moment(alice, text="moment")
    clock.shift(timedelta(hours=23))

    run_job(DELETION_JOB)

    assert list_texts(alice, "/feed") + list_texts(alice, "/moments") == ["post", "moment"]

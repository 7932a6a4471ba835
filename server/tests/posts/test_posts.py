from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.support.media import upload_ready_video
from tests.support.posts import create_post, list_texts, submit_post


def test_photos_keep_their_order(alice):
    keys = [alice.upload_image() for _ in range(3)][::-1]

    assert [media["key"] for media in create_post(alice, mediaKeys=keys)["media"]] == keys


def test_retried_post_is_created_once(alice):
    fields = {"clientId": "draft-1", "mediaKeys": [alice.upload_image()]}

    first_post, second_post = create_post(alice, **fields), create_post(alice, **fields)

    assert first_post["id"] == second_post["id"]
    assert list_texts(alice, "/feed") == ["Hello"]


def test_concurrent_retries_create_one_post(alice):
    with ThreadPoolExecutor() as executor:
        posts = executor.map(lambda _: create_post(alice, clientId="draft-1"), range(5))

    assert len({post["id"] for post in posts}) == 1


def test_edited_retry_replaces_the_earlier_post(alice):
    create_post(alice, clientId="draft-1", text="Helo")

    create_post(alice, replacedClientIds=["draft-1"], text="Hello")

    assert list_texts(alice, "/feed") == ["Hello"]


def test_replacement_keeps_only_the_photos_that_it_lists(alice, client):
    kept_key, dropped_key = alice.upload_image(), alice.upload_image()
    first_post = create_post(alice, clientId="draft-1", mediaKeys=[kept_key, dropped_key])

    create_post(alice, replacedClientIds=["draft-1"], mediaKeys=[kept_key])

    assert [client.get(media["url"]).status_code for media in first_post["media"]] == [200, 404]


def test_refused_replacement_keeps_the_earlier_post(alice):
    create_post(alice, clientId="draft-1", text="First")

    submit_post(alice, replacedClientIds=["draft-1"], mediaKeys=[str(uuid4())])

    assert list_texts(alice, "/feed") == ["First"]


def test_post_of_another_author_is_not_replaced(alice, bob):
    create_post(alice, clientId="draft-1")

    create_post(bob, replacedClientIds=["draft-1"])

    assert list_texts(alice, "/feed") == ["Hello"]


def test_post_does_not_replace_itself(alice):
    create_post(alice, clientId="draft-1", replacedClientIds=["draft-1"])

    assert list_texts(alice, "/feed") == ["Hello"]


def test_text_limit_counts_graphemes(alice):
    assert submit_post(alice, text="🇩🇪" * 2000).status_code == 201


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"text": "  "}, id="no content"),
        pytest.param({"text": "a" * 2001}, id="long text"),
        pytest.param({"mediaKeys": [str(uuid4()) for _ in range(11)]}, id="11 photos"),
        pytest.param({"audience": "club"}, id="club audience without clubId"),
        pytest.param({"eventId": str(uuid4())}, id="eventId without event audience"),
        pytest.param({"kind": "moment"}, id="moment without media"),
    ],
)
def test_invalid_post_is_refused(alice, fields):
    assert submit_post(alice, **fields).json()["code"] == "invalid_request"


def test_upload_of_another_member_is_refused(alice, bob):
    assert submit_post(alice, mediaKeys=[bob.upload_image()]).json()["code"] == "invalid_media"


def test_video_with_a_photo_is_refused(alice):
    keys = [upload_ready_video(alice), alice.upload_image()]

    assert submit_post(alice, mediaKeys=keys).json()["code"] == "invalid_media"


def test_deleted_post_answers_404(alice):
    post = create_post(alice)

    alice.delete(f"/posts/{post['id']}")

    assert alice.get(f"/posts/{post['id']}").status_code == 404


def test_deletion_stops_serving_the_media(alice, client):
    post = create_post(alice, mediaKeys=[alice.upload_image()])

    alice.delete(f"/posts/{post['id']}")

    assert client.get(post["media"][0]["url"]).status_code == 404


def test_deletion_withdraws_notifications(alice, bob):
    post = create_post(alice)
    bob.put(f"/posts/{post['id']}/like")

    alice.delete(f"/posts/{post['id']}")

    assert alice.list_notification_kinds() == []


def test_only_the_author_deletes_a_post(alice, bob):
    assert bob.delete(f"/posts/{create_post(alice)['id']}").status_code == 403

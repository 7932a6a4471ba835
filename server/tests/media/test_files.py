import hashlib
import re
from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest

from clasp.media.models import Media
from clasp.media.objects import build_media_object
from clasp.media.service import copy_media, delete_media, set_media_served
from tests.support.media import encode_video, encode_voice, upload_file


@pytest.fixture
def photo(alice):
    return alice.get(f"/media/{alice.upload_image()}").json()


def test_signed_path_needs_no_token_and_is_cached_privately(client, photo):
    response = client.get(photo["url"])

    assert response.headers["Content-Type"] == "image/webp"
    assert re.fullmatch(r"private, max-age=\d+, immutable", response.headers["Cache-Control"])


def test_video_and_voice_have_their_content_types(alice, client):
    paths = [upload_file(alice, content)["url"] for content in (encode_video(), encode_voice())]

    assert [client.get(path).headers["Content-Type"] for path in paths] == [
        "video/mp4",
        "audio/mp4",
    ]


def test_video_is_served_in_ranges(alice, client):
    path = upload_file(alice, encode_video())["url"]
    content = client.get(path).content

    start = client.get(path, headers={"Range": "bytes=0-1"})
    remainder = client.get(path, headers={"Range": "bytes=2-"})

    assert (start.status_code, remainder.status_code) == (206, 206)
    assert start.headers["Content-Range"] == f"bytes 0-1/{len(content)}"
    assert start.content + remainder.content == content


def test_signed_path_expires_within_30_minutes(client, photo, clock):
    clock.shift(timedelta(minutes=30))

    assert client.get(photo["url"]).status_code == 404


def test_signed_path_is_stable_within_an_interval(alice, photo, clock):
    clock.move_to(datetime.now(UTC).replace(minute=0) + timedelta(hours=1))
    first_path = alice.get(f"/media/{photo['key']}").json()["url"]

    clock.shift(timedelta(minutes=10))

    assert alice.get(f"/media/{photo['key']}").json()["url"] == first_path


def test_signature_covers_the_expiry(client, photo):
    assert client.get(photo["url"].replace("expires=", "expires=9")).status_code == 404


def test_signature_covers_the_variant(client, photo):
    assert client.get(photo["thumbnailUrl"].replace("thumbnail", "display")).status_code == 404


def test_signed_path_stops_working_when_the_content_is_removed(client, runtime, photo):
    with runtime.open_transaction() as session:
        set_media_served(session, [UUID(photo["key"])], is_served=False)

    assert client.get(photo["url"]).status_code == 404


def test_digest_matches_the_served_file(client, runtime, photo):
    with runtime.open_transaction() as session:
        digest = session.get_one(Media, UUID(photo["key"])).sha256

    assert digest == hashlib.sha256(client.get(photo["url"]).content).hexdigest()


def test_copy_outlives_the_original(client, runtime, settings, bob, photo):
    content = client.get(photo["url"]).content

    with runtime.open_transaction() as session:
        duplicate = copy_media(session, UUID(photo["key"]), owner_id=bob.uuid)
        delete_media(session, [UUID(photo["key"])])

    assert client.get(photo["url"]).status_code == 404
    assert client.get(build_media_object(settings, duplicate).url).content == content

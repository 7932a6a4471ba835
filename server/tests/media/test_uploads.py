import errno
import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from dataclasses import replace
from http.client import HTTPConnection
from uuid import UUID

import pytest
from PIL import Image

from clasp.media import router
from clasp.media.storage import get_media_path
from clasp.media.uploads import store_upload
from clasp.users.models import AgeStatus
from tests.support.media import (
    draw_quadrants,
    encode_image,
    encode_video,
    post_file,
    upload_file,
)

PHOTO = encode_image(draw_quadrants())


def list_stored_paths(settings):
    return set(settings.media_directory.glob("*/*"))


def start_upload(server_url, content_length, headers):
    """Send the headers of an upload and none of its body."""
    connection = HTTPConnection(server_url.removeprefix("http://"), timeout=10)
    upload_headers = {
        "Content-Type": "multipart/form-data; boundary=x",
        "Content-Length": str(content_length),
    }
    connection.request("POST", "/media", headers=upload_headers | headers)
    return closing(connection)


def build_headers(member):
    return {"Authorization": f"Bearer {member.access_token}"}


@pytest.mark.parametrize(
    "content",
    [b"", b"plain text", b"<svg xmlns='http://www.w3.org/2000/svg'/>", PHOTO[:700]],
    ids=["empty", "text", "svg", "truncated"],
)
def test_unreadable_file_is_refused_and_leaves_no_file(alice, settings, content):
    stored_paths = list_stored_paths(settings)

    response = post_file(alice, content, "photo.jpg", "image/jpeg")

    assert (response.status_code, response.json()["code"]) == (422, "unsupported_media")
    assert list_stored_paths(settings) == stored_paths


def test_playlist_that_names_a_stored_file_is_refused(alice, bob, settings):
    path = get_media_path(settings, UUID(upload_file(bob, encode_video())["key"]), "display")

    response = post_file(alice, f"ffconcat version 1.0\nfile '{path}'\n".encode(), "clip.mp4")

    assert response.json()["code"] == "unsupported_media"


def test_request_without_a_file_is_invalid(alice):
    assert alice.post("/media", json={}).status_code == 422


def test_upload_requires_a_passed_age_check(create_member):
    response = post_file(
        create_member(age_status=AgeStatus.PENDING, profile_completed_at=None), PHOTO
    )

    assert response.json()["code"] == "age_check_required"


def test_upload_works_during_profile_setup(create_member):
    assert post_file(create_member(profile_completed_at=None), PHOTO).status_code == 201


def test_anonymous_upload_is_refused_before_its_body_arrives(server_url):
    with start_upload(server_url, 90_000_000, {}) as connection:
        assert connection.getresponse().status == 401


def test_upload_over_100_mb_is_refused_before_its_body_arrives(alice, server_url):
    with start_upload(server_url, 101_000_000, build_headers(alice)) as connection:
        assert connection.getresponse().status == 413


def test_conversion_holds_no_database_connection(alice, runtime, monkeypatch):
    connection_counts = []

    def record_connection_count(*arguments):
        connection_counts.append(runtime.engine.pool.checkedout())
        return store_upload(*arguments)

    monkeypatch.setattr(router, "store_upload", record_connection_count)

    alice.upload_image()

    assert connection_counts == [0]


def test_at_most_two_conversions_run_at_once(alice, monkeypatch):
    pair_barrier = threading.Barrier(2, timeout=10)
    thread_ids = set()

    def store_in_pairs(*arguments):
        thread_ids.add(threading.get_ident())
        pair_barrier.wait()
        return store_upload(*arguments)

    monkeypatch.setattr(router, "store_upload", store_in_pairs)

    with ThreadPoolExecutor(6) as clients:
        list(clients.map(lambda _: alice.upload_image(), range(6)))

    assert len(thread_ids) == 2


def test_uploads_are_rate_limited(alice, monkeypatch):
    monkeypatch.setattr(router, "UPLOAD_RATE_LIMIT", replace(router.UPLOAD_RATE_LIMIT, max_count=1))
    alice.upload_image()

    assert post_file(alice, PHOTO).status_code == 429


def test_full_disk_gives_a_clear_error_and_leaves_no_file(alice, settings, monkeypatch):
    def raise_disk_full(*arguments, **options):
        raise OSError(errno.ENOSPC, "No space left on device")

    stored_paths = list_stored_paths(settings)
    monkeypatch.setattr(Image.Image, "save", raise_disk_full)

    response = post_file(alice, PHOTO)

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
    assert list_stored_paths(settings) == stored_paths


def test_upload_succeeds_again_once_storage_is_back(alice, settings, monkeypatch, tmp_path):
    unusable_directory = tmp_path / "media"
    unusable_directory.write_text("a file in place of the directory")
    monkeypatch.setattr(settings, "media_directory", unusable_directory)
    monkeypatch.setattr(router, "UPLOAD_RATE_LIMIT", replace(router.UPLOAD_RATE_LIMIT, max_count=1))
    assert post_file(alice, PHOTO).status_code == 503

    unusable_directory.unlink()

    assert post_file(alice, PHOTO).status_code == 201


def test_only_the_uploader_can_read_an_upload(alice, bob):
    assert bob.get(f"/media/{alice.upload_image()}").status_code == 404

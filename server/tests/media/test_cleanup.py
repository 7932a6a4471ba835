from datetime import timedelta
from uuid import UUID, uuid4

from clasp.media.models import MediaKind
from clasp.media.service import attach_media
from clasp.media.storage import get_media_directory, get_source_path, get_staging_directory
from tests.support.media import encode_video, post_file


def create_directory(directory):
    directory.mkdir(parents=True)
    return directory


def test_unattached_media_is_deleted_after_24_hours(alice, settings, clock, run_job):
    key = alice.upload_image()
    clock.shift(timedelta(hours=24, seconds=1))

    run_job("media.delete_unattached_media")

    assert alice.get(f"/media/{key}").status_code == 404
    assert not get_media_directory(settings, UUID(key)).exists()


def test_unattached_media_is_kept_for_24_hours(alice, clock, run_job):
    key = alice.upload_image()
    clock.shift(timedelta(hours=23))

    run_job("media.delete_unattached_media")

    assert alice.get(f"/media/{key}").status_code == 200


def test_attached_media_is_kept(alice, runtime, clock, run_job):
    key = alice.upload_image()
    with runtime.open_transaction() as session:
        attach_media(session, uploader_id=alice.uuid, keys=[UUID(key)], kinds=[MediaKind.IMAGE])
    clock.shift(timedelta(days=2))

    run_job("media.delete_unattached_media")

    assert alice.get(f"/media/{key}").status_code == 200


def test_old_directories_without_a_row_are_removed(runtime, settings, clock, run_job):
    media_directory = create_directory(get_media_directory(settings, uuid4()))
    staging_directory = create_directory(get_staging_directory(settings, uuid4()))
    clock.shift(timedelta(hours=2))

    run_job("media.remove_orphan_files")

    assert not media_directory.exists()
    assert not staging_directory.exists()


def test_directory_of_an_upload_in_progress_is_kept(runtime, settings, run_job):
    directory = create_directory(get_media_directory(settings, uuid4()))

    run_job("media.remove_orphan_files")

    assert directory.exists()


def test_files_with_a_row_are_kept(alice, settings, clock, run_job):
    photo_key = UUID(alice.upload_image())
    video_key = UUID(post_file(alice, encode_video()).json()["key"])
    clock.shift(timedelta(hours=2))

    run_job("media.remove_orphan_files")

    assert get_media_directory(settings, photo_key).exists()
    assert get_source_path(settings, video_key).exists()

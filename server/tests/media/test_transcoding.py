import errno
import threading
import time
from datetime import timedelta
from uuid import UUID

import av
import pytest
from sqlalchemy import text

from clasp.media import transcoding
from clasp.media.storage import get_staging_directory
from clasp.media.transcoding import LEASE_DURATION, MAX_ATTEMPT_COUNT, acquire_lease
from clasp.media.videos import convert_video
from dev.processes import run_worker_process
from tests.support.media import download_file, draw_quadrants, encode_video, post_file

AFTER_LEASE_EXPIRY = LEASE_DURATION + timedelta(seconds=1)


def wait_until(condition, timeout_seconds=90):
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        assert time.monotonic() < deadline, f"condition not met within {timeout_seconds} s"
        threading.Event().wait(0.02)


def upload_video(member, content=None):
    return UUID(post_file(member, content or encode_video()).json()["key"])


def get_upload(member, key):
    return member.get(f"/media/{key}").json()


def count_queued_jobs(runtime):
    with runtime.open_transaction() as session:
        return session.scalar(text("SELECT count(*) FROM kombu_message WHERE visible"))


def test_video_survives_a_worker_killed_while_transcoding(alice, runtime, settings, run_job):
    content = encode_video(image=draw_quadrants(1280, 720), frame_times=[0, 0.033, 0.066, 20])
    key = upload_video(alice, content)
    partial_output = get_staging_directory(settings, key) / "attempt-1" / "display"
    with run_worker_process(settings):
        wait_until(partial_output.exists)
    assert get_upload(alice, key)["state"] == "processing"

    # The next worker has a clock of its own, so the lease is expired in its row.
    with runtime.open_transaction() as session:
        session.execute(text("UPDATE media SET lease_expires_at = now()"))
    run_job("media.enqueue_unclaimed_videos")
    with run_worker_process(settings):
        wait_until(lambda: get_upload(alice, key)["state"] != "processing")

    video = av.open(download_file(alice, get_upload(alice, key)["url"]))
    assert list(video.decode(video=0))[-1].time >= 19.9


def test_leased_video_is_left_to_its_worker(alice, runtime, run_job):
    key = upload_video(alice)
    acquire_lease(runtime, key)

    run_job("media.transcode_video", key)

    assert get_upload(alice, key)["state"] == "processing"


def test_video_is_enqueued_again_only_after_its_lease_expires(alice, runtime, clock, run_job):
    acquire_lease(runtime, upload_video(alice))
    run_job("media.enqueue_unclaimed_videos")
    assert count_queued_jobs(runtime) == 1

    clock.shift(AFTER_LEASE_EXPIRY)
    run_job("media.enqueue_unclaimed_videos")

    assert count_queued_jobs(runtime) == 2


def test_progress_renews_the_lease(alice, runtime, clock):
    key = upload_video(alice)
    lease = acquire_lease(runtime, key)

    clock.shift(LEASE_DURATION * 0.9)
    lease.renew_if_due()
    clock.shift(LEASE_DURATION * 0.9)

    assert acquire_lease(runtime, key) is None


def test_overtaken_attempt_discards_its_result(alice, runtime, clock, run_job, monkeypatch):
    key = upload_video(alice)

    def convert_and_lose_lease(*arguments):
        properties = convert_video(*arguments)
        clock.shift(AFTER_LEASE_EXPIRY)
        acquire_lease(runtime, key)
        return properties

    monkeypatch.setattr(transcoding, "convert_video", convert_and_lose_lease)

    run_job("media.transcode_video", key)

    assert get_upload(alice, key)["state"] == "processing"


def test_video_that_keeps_crashing_workers_fails(alice, runtime, clock, run_job):
    key = upload_video(alice)
    for _ in range(MAX_ATTEMPT_COUNT):
        acquire_lease(runtime, key)
        clock.shift(AFTER_LEASE_EXPIRY)

    run_job("media.transcode_video", key)

    media = get_upload(alice, key)
    assert (media["state"], media["failureCode"]) == ("failed", "processing_failed")


def test_full_disk_during_transcoding_is_retried(alice, clock, run_job, monkeypatch):
    def raise_disk_full(*arguments):
        raise OSError(errno.ENOSPC, "No space left on device")

    key = upload_video(alice)
    with monkeypatch.context() as patch:
        patch.setattr(transcoding, "convert_video", raise_disk_full)
        with pytest.raises(OSError, match="No space"):
            run_job("media.transcode_video", key)
    clock.shift(AFTER_LEASE_EXPIRY)

    run_job("media.transcode_video", key)

    assert get_upload(alice, key)["state"] == "ready"

from datetime import timedelta

import pytest

from tests.support.media import LOCATION_TAG, encode_located_image, upload_file, upload_ready_video
from tests.support.reports import (
    TEXT,
    create_message,
    create_post,
    decide_first_case,
    get_first_case,
    get_profile_target,
    send_appeal,
    send_report,
)


def get_evidence_urls(moderator):
    return [media["url"] for media in get_first_case(moderator)["versions"][0]["media"]]


@pytest.fixture
def disappearing_photo(alice, bob):
    key = alice.upload_image()
    return create_message(alice, bob, None, kind="image", mediaKey=key, disappearing=True)


def view_and_report(recipient, message):
    content = recipient.post(f"/messages/{message.id}/view").raise_for_status().content
    return f"/reports/{send_report(recipient, message).json()['id']}/evidence", content


def test_copy_outlives_the_deleted_post(alice, bob, moderator, client):
    post = create_post(alice, mediaKeys=[alice.upload_image()])
    send_report(bob, post)

    alice.delete(post.path).raise_for_status()

    assert get_first_case(moderator)["versions"][0]["text"] == TEXT
    assert client.get(get_evidence_urls(moderator)[0]).status_code == 200


def test_copy_outlives_the_purge_of_its_author(alice, bob, moderator, client, clock, run_job):
    send_report(bob, create_post(alice, mediaKeys=[alice.upload_image()]))
    alice.delete("/me").raise_for_status()

    clock.shift(timedelta(days=30))
    run_job("account.purge_due_accounts")

    assert client.get(get_evidence_urls(moderator)[0]).status_code == 200


def test_each_reported_version_is_kept(alice, bob, carol, moderator):
    for reporter, bio in [(bob, "First"), (carol, "Second")]:
        alice.patch("/me", json={"bio": bio})
        send_report(reporter, get_profile_target(alice))

    versions = get_first_case(moderator)["versions"]
    assert [version["text"] for version in versions] == ["Second", "First"]


def test_unchanged_target_is_copied_once(alice, bob, carol, moderator):
    post = create_post(alice)
    send_report(bob, post)
    send_report(carol, post)

    assert len(get_first_case(moderator)["versions"]) == 1


def test_reported_message_shows_only_the_five_before_it(alice, bob, moderator):
    messages = [create_message(alice, bob, str(index)) for index in range(8)]
    send_report(bob, messages[6])

    preceding_messages = get_first_case(moderator)["versions"][0]["precedingMessages"]
    assert [message["body"] for message in preceding_messages] == ["1", "2", "3", "4", "5"]


def test_copy_of_unopened_disappearing_media_outlives_the_view(
    disappearing_photo, bob, moderator, client
):
    send_report(bob, disappearing_photo)
    bob.post(f"/messages/{disappearing_photo.id}/view").raise_for_status()

    assert client.get(get_evidence_urls(moderator)[0]).status_code == 200


def test_viewer_can_upload_the_viewed_bytes(disappearing_photo, bob, moderator, client):
    path, content = view_and_report(bob, disappearing_photo)

    assert bob.put(path, files={"file": content}).status_code == 204
    assert client.get(get_evidence_urls(moderator)[0]).status_code == 200


def test_viewer_can_upload_a_viewed_video(alice, bob, moderator):
    key = upload_ready_video(alice, 1)
    message = create_message(alice, bob, None, kind="video", mediaKey=key, disappearing=True)
    path, content = view_and_report(bob, message)

    bob.put(path, files={"file": content}).raise_for_status()

    assert get_first_case(moderator)["versions"][0]["media"][0]["kind"] == "video"


def test_repeated_upload_keeps_one_copy(disappearing_photo, bob, moderator):
    path, content = view_and_report(bob, disappearing_photo)
    for _ in range(2):
        bob.put(path, files={"file": content}).raise_for_status()

    assert len(get_evidence_urls(moderator)) == 1


def test_upload_of_other_bytes_is_refused(disappearing_photo, bob):
    path, content = view_and_report(bob, disappearing_photo)

    assert bob.put(path, files={"file": content + b"0"}).json()["code"] == "evidence_mismatch"


def test_upload_to_another_members_report_answers_404(disappearing_photo, bob, carol):
    path, content = view_and_report(bob, disappearing_photo)

    assert carol.put(path, files={"file": content}).status_code == 404


def test_upload_after_the_decision_answers_404(disappearing_photo, bob, moderator):
    path, content = view_and_report(bob, disappearing_photo)
    decide_first_case(moderator, "warn")

    assert bob.put(path, files={"file": content}).status_code == 404


@pytest.mark.parametrize("action", ["dismiss", "remove", "warn"])
def test_decision_deletes_the_disappearing_copy(action, disappearing_photo, bob, moderator, client):
    send_report(bob, disappearing_photo)
    [url] = get_evidence_urls(moderator)

    decide_first_case(moderator, action)

    assert client.get(url).status_code == 404


@pytest.mark.parametrize(("is_appealed", "expected_count"), [(False, 0), (True, 1)])
def test_evidence_expires_unless_an_appeal_is_pending(
    is_appealed, expected_count, alice, bob, moderator, clock, run_job
):
    send_report(bob, create_post(alice))
    case_id = decide_first_case(moderator, "remove")
    if is_appealed:
        send_appeal(alice)

    clock.shift(timedelta(days=181))
    run_job("moderation.delete_expired_evidence")

    assert len(moderator.get(f"/moderation/cases/{case_id}").json()["versions"]) == expected_count


@pytest.fixture
def located_photo(alice, bob):
    key = upload_file(alice, encode_located_image())["key"]
    return create_message(alice, bob, None, kind="image", mediaKey=key, disappearing=True)


def test_uploaded_evidence_has_no_location(located_photo, bob, moderator, client):
    path, content = view_and_report(bob, located_photo)

    bob.put(path, files={"file": content}).raise_for_status()

    assert (
        LOCATION_TAG not in client.get(get_evidence_urls(moderator)[0]).raise_for_status().content
    )


def test_original_with_a_location_is_refused_as_evidence(located_photo, bob):
    path, _ = view_and_report(bob, located_photo)

    assert bob.put(path, files={"file": encode_located_image()}).status_code == 422

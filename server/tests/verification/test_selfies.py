import pytest

from tests.support.verification import (
    add_photo,
    decide_selfie,
    find_pending_selfie,
    get_rank,
    submit_selfie,
    verify_photos,
)


@pytest.fixture
def submission(alice, moderator):
    submit_selfie(alice)
    return find_pending_selfie(moderator, alice)


def test_pose_requires_a_profile_photo(alice):
    assert alice.put("/me/verification/pose").json()["code"] == "photo_required"


def test_repeated_pose_requests_return_one_pose(alice):
    add_photo(alice)

    assert len({alice.put("/me/verification/pose").json()["pose"] for _ in range(6)}) == 1


def test_selfie_requires_an_assigned_pose(alice):
    add_photo(alice)

    response = alice.post("/me/verification/selfie", json={"mediaKey": alice.upload_image()})

    assert response.json()["code"] == "pose_required"


def test_profile_photo_cannot_be_the_selfie(alice):
    photo_key = add_photo(alice)
    alice.put("/me/verification/pose")

    response = alice.post("/me/verification/selfie", json={"mediaKey": photo_key})

    assert response.json()["code"] == "invalid_media"


def test_pending_selfie_prevents_a_second_attempt(alice, submission):
    assert alice.put("/me/verification/pose").json()["code"] == "selfie_pending"


def test_approval_gives_rank_one(alice, moderator, submission):
    decide_selfie(moderator, submission)

    assert get_rank(alice) == 1


def test_approval_notifies_the_member(alice, moderator, submission):
    decide_selfie(moderator, submission)

    assert alice.list_notification_kinds() == ["verification_approved"]


def test_rejection_reports_its_reason(alice, moderator, submission):
    decide_selfie(moderator, submission, "wrong_pose")

    status = alice.get("/me/verification").json()
    assert (status["rank"], status["rejectionReason"]) == (0, "wrong_pose")


def test_rejection_requires_a_reason(moderator, submission):
    path = f"/moderation/verifications/{submission['id']}/decision"

    assert moderator.post(path, json={"isApproved": False}).status_code == 422


@pytest.mark.parametrize("rejection_reason", [None, "face_unclear"])
def test_decision_deletes_the_selfie(client, moderator, submission, rejection_reason):
    assert client.get(submission["selfie"]["url"]).status_code == 200

    decide_selfie(moderator, submission, rejection_reason)

    assert client.get(submission["selfie"]["url"]).status_code == 404


def test_outdated_decision_does_not_apply_to_a_new_selfie(alice, moderator, submission):
    decide_selfie(moderator, submission, "wrong_pose")
    submit_selfie(alice)

    assert decide_selfie(moderator, submission).status_code == 404


def test_moderator_cannot_decide_their_own_selfie(moderator, create_member):
    submit_selfie(moderator)
    submission = find_pending_selfie(create_member(is_moderator=True), moderator)

    assert decide_selfie(moderator, submission).json()["code"] == "own_case"


def test_member_cannot_decide_a_selfie(bob, submission):
    assert decide_selfie(bob, submission).status_code == 403


def test_queue_pages_oldest_first(alice, bob, moderator, submission):
    submit_selfie(bob)

    first_page = moderator.get("/moderation/verifications", params={"limit": 1}).json()
    parameters = {"cursor": first_page["nextCursor"]}
    second_page = moderator.get("/moderation/verifications", params=parameters).json()

    items = first_page["items"] + second_page["items"]
    assert [item["userId"] for item in items] == [alice.id, bob.id]


def test_replacing_every_photo_discards_a_pending_selfie(client, alice, submission):
    alice.patch("/me", json={"photoKeys": [alice.upload_image()]})

    assert alice.get("/me/verification").json()["selfieState"] == "not_submitted"
    assert client.get(submission["selfie"]["url"]).status_code == 404


def test_keeping_one_verified_photo_keeps_the_rank(alice, moderator):
    kept_key, _ = add_photo(alice), add_photo(alice)
    verify_photos(moderator, alice)

    alice.patch("/me", json={"photoKeys": [alice.upload_image(), kept_key]})

    assert get_rank(alice) == 1


def test_replacing_every_photo_in_two_steps_resets_the_rank(alice, moderator):
    verify_photos(moderator, alice)
    new_key = add_photo(alice)

    response = alice.patch("/me", json={"photoKeys": [new_key]})

    assert response.json()["verificationRank"] == 0

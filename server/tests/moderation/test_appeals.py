import pytest

from tests.support.reports import (
    CONTENT_BUILDERS,
    create_post,
    decide_first_appeal,
    decide_first_case,
    get_profile_target,
    list_cases,
    list_notices,
    send_appeal,
    send_report,
    send_three_reports,
)

AUTHORED_TYPES = [name for name in CONTENT_BUILDERS if name != "venue"]


@pytest.fixture
def apply_sanction(bob, moderator):
    def report_and_decide(target, action):
        send_report(bob, target).raise_for_status()
        decide_first_case(moderator, action)
        return target

    return report_and_decide


@pytest.mark.parametrize("target_type", AUTHORED_TYPES)
def test_granted_appeal_restores_the_content(target_type, apply_sanction, alice, bob, moderator):
    target = apply_sanction(CONTENT_BUILDERS[target_type](alice), "remove")
    send_appeal(alice)

    decide_first_appeal(moderator, is_granted=True)

    assert target.is_visible_to(bob)


def test_granted_appeal_serves_the_media_again(apply_sanction, alice, bob, moderator, client):
    post = apply_sanction(create_post(alice, mediaKeys=[alice.upload_image()]), "remove")
    send_appeal(alice)

    decide_first_appeal(moderator, is_granted=True)

    assert client.get(bob.get(post.path).json()["media"][0]["url"]).status_code == 200


def test_restored_profile_keeps_later_edits(apply_sanction, alice, moderator):
    old_key, new_key = alice.upload_image(), alice.upload_image()
    alice.patch("/me", json={"bio": "Old", "photoKeys": [old_key]})
    apply_sanction(get_profile_target(alice), "remove")
    alice.patch("/me", json={"bio": "New", "photoKeys": [new_key]})
    send_appeal(alice)

    decide_first_appeal(moderator, is_granted=True)

    profile = alice.get("/me").json()
    assert (profile["bio"], profile["photoKeys"]) == ("New", [new_key, old_key])


def test_granted_appeal_lifts_a_suspension(apply_sanction, alice, moderator):
    apply_sanction(create_post(alice), "suspend")
    send_appeal(alice)

    decide_first_appeal(moderator, is_granted=True)

    assert alice.get("/feed").status_code == 200


def test_second_suspension_outlasts_an_appeal_against_one(alice, bob, moderator):
    for _ in range(2):
        send_report(bob, create_post(alice))
    for _ in range(2):
        decide_first_case(moderator, "suspend")
    send_appeal(alice)

    decide_first_appeal(moderator, is_granted=True)

    assert alice.get("/me").json()["status"] == "suspended"


def test_granted_appeal_against_a_hide_dismisses_the_case(alice, bob, moderator, create_member):
    post = create_post(alice)
    send_three_reports(create_member, post)
    send_appeal(alice)

    decide_first_appeal(moderator, is_granted=True)

    assert post.is_visible_to(bob)
    assert list_cases(moderator) == []


def test_case_decision_settles_the_appeal_against_its_hide(alice, moderator, create_member):
    send_three_reports(create_member, create_post(alice))
    send_appeal(alice)

    decide_first_case(moderator, "dismiss")

    assert list_notices(alice)[0]["appeal"]["status"] == "granted"


def test_rejected_appeal_keeps_the_sanction_and_tells_why(apply_sanction, alice, moderator):
    apply_sanction(create_post(alice), "warn")
    send_appeal(alice)

    decide_first_appeal(moderator, is_granted=False, response="It was advertising.")

    [notice] = list_notices(alice)
    assert (notice["isActive"], notice["appeal"]["response"]) == (True, "It was advertising.")
    assert alice.list_notification_kinds()[-1] == "appeal_decided"


def test_notice_can_be_appealed_once(apply_sanction, alice):
    apply_sanction(create_post(alice), "warn")
    send_appeal(alice)

    assert send_appeal(alice).json()["code"] == "already_appealed"


def test_another_members_notice_answers_404(apply_sanction, alice, carol):
    apply_sanction(create_post(alice), "warn")

    assert send_appeal(carol, list_notices(alice)[0]["id"]).status_code == 404


def test_appeal_can_be_decided_once(apply_sanction, alice, moderator):
    apply_sanction(create_post(alice), "warn")
    send_appeal(alice)
    appeal_id = decide_first_appeal(moderator, is_granted=False)

    response = moderator.post(f"/moderation/appeals/{appeal_id}/decision", json={"isGranted": True})

    assert response.json()["code"] == "already_decided"


def test_moderator_cannot_decide_their_own_appeal(apply_sanction, create_member):
    subject = create_member(is_moderator=True)
    apply_sanction(create_post(subject), "warn")
    send_appeal(subject)

    path = f"/moderation/appeals/{list_notices(subject)[0]['id']}/decision"
    assert subject.post(path, json={"isGranted": True}).json()["code"] == "own_case"

import json
from io import BytesIO
from zipfile import ZipFile

from clasp.users.models import UserStatus
from tests.support.activity import use_every_feature
from tests.support.chat import open_conversation, store_disappearing_photo


def download_archive(member):
    return ZipFile(BytesIO(member.get("/me/export").raise_for_status().content))


def test_export_has_a_record_of_each_feature_used(alice, bob, carol, moderator):
    use_every_feature(alice, bob, carol, moderator)

    records = json.loads(download_archive(alice).read("data.json"))

    empty_sections = {name for name, rows in records.items() if not rows}
    assert empty_sections == {"archivedRsvps", "clubJoinRequests", "moderationNotices"}


def test_export_has_own_media_but_no_disappearing_media(alice, bob):
    key = alice.upload_image()
    store_disappearing_photo(alice, open_conversation(alice, bob))

    assert download_archive(alice).namelist() == ["data.json", f"media/{key}.webp"]


def test_export_does_not_name_who_reported_or_blocked_the_member(alice, bob):
    bob.post("/reports", json={"targetType": "user", "targetId": alice.id, "reason": "spam"})
    bob.put(f"/users/{alice.id}/block")

    assert bob.id not in download_archive(alice).read("data.json").decode()


def test_suspended_member_can_export(alice):
    alice.update_columns(status=UserStatus.SUSPENDED)

    assert alice.get("/me/export").status_code == 200

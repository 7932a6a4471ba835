from clasp.clubs.service import release_user_clubs
from tests.support.clubs import LOCAL_CLUB, appoint_admin, create_club, get_club


def release_clubs(member):
    with member.runtime.open_transaction() as session:
        release_user_clubs(session, member.uuid)


def test_creator_is_the_owner_and_first_member(alice):
    response = alice.post("/clubs", json=LOCAL_CLUB)

    assert response.status_code == 201
    assert response.json()["viewerRole"] == "owner"
    assert response.json()["memberCount"] == 1


def test_local_club_requires_a_location(alice):
    response = alice.post("/clubs", json={"name": "Boot Club", "scope": "local"})

    assert response.json()["code"] == "club_location_required"


def test_becoming_international_drops_the_location(alice):
    club = alice.patch(f"/clubs/{create_club(alice)}", json={"scope": "international"}).json()

    assert (club["city"], club["lat"], club["lng"]) == (None, None, None)


def test_cover_must_be_an_own_upload(alice, bob):
    response = alice.post("/clubs", json=LOCAL_CLUB | {"coverKey": bob.upload_image()})

    assert response.json()["code"] == "invalid_media"


def test_edit_keeps_an_absent_cover_and_removes_a_null_one(alice):
    path = f"/clubs/{create_club(alice, coverKey=alice.upload_image())}"

    assert alice.patch(path, json={"name": "Renamed"}).json()["cover"] is not None
    assert alice.patch(path, json={"coverKey": None}).json()["cover"] is None


def test_only_admins_edit_a_club(alice, bob, carol):
    club_id = create_club(alice, bob, carol)
    appoint_admin(alice, club_id, bob)

    assert bob.patch(f"/clubs/{club_id}", json={"name": "Renamed"}).status_code == 200
    assert carol.patch(f"/clubs/{club_id}", json={"name": "Renamed"}).status_code == 403


def test_transfer_makes_the_previous_owner_an_admin(alice, bob):
    club_id = create_club(alice, bob)

    alice.put(f"/clubs/{club_id}/owner", json={"userId": bob.id}).raise_for_status()

    assert get_club(alice, club_id)["viewerRole"] == "admin"
    assert get_club(alice, club_id)["owner"]["id"] == bob.id
    assert bob.list_notification_kinds() == ["club_role_changed"]


def test_transfer_to_a_non_member_is_refused(alice, bob):
    response = alice.put(f"/clubs/{create_club(alice)}/owner", json={"userId": bob.id})

    assert response.status_code == 404


def test_admin_cannot_take_the_ownership(alice, bob):
    club_id = create_club(alice, bob)
    appoint_admin(alice, club_id, bob)

    assert bob.put(f"/clubs/{club_id}/owner", json={"userId": bob.id}).status_code == 403


def test_archived_club_accepts_members_only_after_reopening(alice, bob):
    club_id = create_club(alice)

    alice.put(f"/clubs/{club_id}/archive")
    assert bob.put(f"/clubs/{club_id}/membership").json()["code"] == "club_inactive"

    alice.delete(f"/clubs/{club_id}/archive")
    assert bob.put(f"/clubs/{club_id}/membership").json()["viewerStatus"] == "joined"


def test_deleted_owners_club_passes_to_the_longest_standing_admin(alice, bob, carol):
    club_id = create_club(alice, bob, carol)
    appoint_admin(alice, club_id, carol)
    appoint_admin(alice, club_id, bob)

    release_clubs(alice)

    club = get_club(bob, club_id)
    assert (club["viewerRole"], club["memberCount"]) == ("owner", 2)


def test_deleted_owners_club_without_an_admin_is_archived(alice, bob):
    club_id = create_club(alice, bob)

    release_clubs(alice)

    assert get_club(bob, club_id)["state"] == "archived"

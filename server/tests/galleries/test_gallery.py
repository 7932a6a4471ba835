import pytest

from tests.support.events import add_gallery_photo, add_guests, create_event
from tests.support.members import insert_block, insert_three_reports


@pytest.fixture
def event_id(alice, bob):
    event_id = create_event(alice)
    add_guests(event_id, bob)
    return event_id


@pytest.fixture
def photo_id(event_id, bob):
    return add_gallery_photo(bob, event_id)


def list_photos(viewer, event_id, **parameters):
    response = viewer.get(f"/events/{event_id}/gallery", params=parameters)
    return response.raise_for_status().json()["items"]


def test_newest_photo_comes_first_across_pages(event_id, photo_id, alice, carol):
    newer_id = add_gallery_photo(alice, event_id)

    first_page = carol.get(f"/events/{event_id}/gallery", params={"limit": 1}).json()
    photos = first_page["items"] + list_photos(carol, event_id, cursor=first_page["nextCursor"])

    assert [photo["id"] for photo in photos] == [newer_id, photo_id]


def test_member_who_is_only_interested_cannot_add(event_id, carol):
    add_guests(event_id, carol, status="interested")

    response = carol.post(f"/events/{event_id}/gallery", json={"mediaKey": carol.upload_image()})

    assert response.status_code == 403


def test_repeated_request_adds_one_photo(event_id, bob):
    body = {"mediaKey": bob.upload_image()}
    for _ in range(2):
        bob.post(f"/events/{event_id}/gallery", json=body).raise_for_status()

    assert len(list_photos(bob, event_id)) == 1


def test_organiser_sees_the_uploader(event_id, photo_id, alice, bob):
    assert list_photos(alice, event_id)[0]["uploader"]["id"] == bob.id


def test_other_members_get_no_trace_of_the_uploader(event_id, photo_id, bob, carol):
    assert bob.id not in carol.get(f"/events/{event_id}/gallery").text


def test_block_does_not_reveal_the_uploader(event_id, photo_id, bob, carol):
    insert_block(carol, bob)

    assert len(list_photos(carol, event_id)) == 1


@pytest.mark.parametrize("remover_name", ["alice", "bob"])
def test_organiser_and_uploader_can_remove(event_id, photo_id, carol, request, remover_name):
    request.getfixturevalue(remover_name).delete(f"/gallery/{photo_id}")

    assert list_photos(carol, event_id) == []


def test_other_members_cannot_remove(photo_id, carol):
    assert carol.delete(f"/gallery/{photo_id}").status_code == 403


def test_this_is_me_hides_the_photo_at_once(event_id, photo_id, alice, carol):
    carol.post(f"/gallery/{photo_id}/review-request")

    assert list_photos(alice, event_id) == []


def test_this_is_me_disables_the_signed_path(event_id, photo_id, carol):
    url = list_photos(carol, event_id)[0]["media"]["url"]

    carol.post(f"/gallery/{photo_id}/review-request")

    assert carol.get(url).status_code == 404


def test_uploader_sees_that_the_photo_is_hidden(event_id, photo_id, bob, carol):
    carol.post(f"/gallery/{photo_id}/review-request")

    assert list_photos(bob, event_id)[0]["state"] == "hidden"


def test_three_reports_hide_the_photo(event_id, photo_id, carol, create_member):
    insert_three_reports(create_member, "gallery", photo_id)

    assert list_photos(carol, event_id) == []


def test_gallery_of_a_hidden_event_is_not_found(event_id, alice, carol):
    insert_block(alice, carol)

    assert carol.get(f"/events/{event_id}/gallery").status_code == 404

from datetime import UTC, datetime, timedelta

import pytest

from clasp.clock import get_current_time
from clasp.reports.models import TargetType
from tests.support.clubs import appoint_admin, create_club
from tests.support.events import (
    add_guests,
    build_event_body,
    create_event,
    get_event,
    list_event_titles,
    update_event,
)
from tests.support.members import insert_block, insert_three_reports


def test_published_event_is_visible_with_its_city_and_organiser(alice, bob):
    event = get_event(bob, create_event(alice))

    assert (event["city"], event["organiser"]["displayName"]) == ("Berlin", "Alice")


@pytest.mark.parametrize(
    "fields",
    [
        {"title": " "},
        {"timeZone": "Mars/Olympus"},
        {"startAt": "2090-07-10T22:00:00"},
        {"endAt": "2001-01-01T00:00:00Z"},
        {"endAt": "2099-01-01T00:00:00Z"},
        {"startAt": "2020-01-01T20:00:00Z", "endAt": "2020-01-01T23:00:00Z"},
        {"ticketUrl": "javascript:void(0)"},
        {"capacity": 0},
        {"isClubOnly": True},
        {"state": "cancelled"},
        {"venueId": "00000000-0000-0000-0000-000000000000"},
    ],
)
def test_invalid_event_is_refused(alice, fields):
    assert alice.post("/events", json=build_event_body(**fields)).status_code == 422


def test_draft_is_hidden_from_other_members(alice, bob):
    event_id = create_event(alice, state="draft")

    assert bob.get(f"/events/{event_id}").status_code == 404


def test_publishing_a_draft_lists_it(alice, bob):
    update_event(alice, create_event(alice, state="draft"), state="published")

    assert list_event_titles(bob) == ["Second Skin"]


def test_published_event_cannot_become_a_draft(alice):
    assert update_event(alice, create_event(alice), state="draft").status_code == 409


def test_draft_can_be_deleted(alice):
    alice.delete(f"/events/{create_event(alice, state='draft')}")

    assert list_event_titles(alice, scope="drafts") == []


def test_published_event_cannot_be_deleted(alice):
    assert alice.delete(f"/events/{create_event(alice)}").status_code == 409


def test_guest_cannot_edit(alice, bob):
    assert update_event(bob, create_event(alice), title="Mine").status_code == 403


def test_club_admin_can_edit_the_clubs_event(alice, bob):
    club_id = create_club(alice, bob)
    appoint_admin(alice, club_id, bob)

    response = update_event(bob, create_event(alice, clubId=club_id), title="Renamed")

    assert response.json()["title"] == "Renamed"


def test_club_member_cannot_publish_for_the_club(alice, bob):
    body = build_event_body(clubId=create_club(alice, bob))

    assert bob.post("/events", json=body).status_code == 403


def test_former_admin_cannot_publish_a_draft_for_the_club(alice, bob):
    club_id = create_club(alice, bob)
    appoint_admin(alice, club_id, bob)
    event_id = create_event(bob, clubId=club_id, state="draft")
    alice.delete(f"/clubs/{club_id}/members/{bob.id}").raise_for_status()

    assert update_event(bob, event_id, clubId=club_id, state="published").status_code == 403


def test_club_only_event_is_listed_for_club_members_only(alice, bob, carol):
    create_event(alice, clubId=create_club(alice, bob), isClubOnly=True)

    assert (list_event_titles(bob), list_event_titles(carol)) == (["Second Skin"], [])


def test_event_with_outside_guests_cannot_become_club_only(alice, bob):
    event_id = create_event(alice)
    add_guests(event_id, bob)

    response = update_event(alice, event_id, clubId=create_club(alice), isClubOnly=True)

    assert response.json()["code"] == "event_has_outside_guests"


def test_block_hides_the_organisers_event(alice, bob):
    event_id = create_event(alice)
    insert_block(alice, bob)

    assert bob.get(f"/events/{event_id}").status_code == 404


def test_three_reports_hide_the_event_from_all_but_its_organiser(alice, bob, create_member):
    insert_three_reports(create_member, "event", create_event(alice))

    assert (list_event_titles(alice), list_event_titles(bob)) == (["Second Skin"], [])


def test_cover_must_be_an_own_upload(alice, bob):
    body = build_event_body(coverKey=bob.upload_image())

    assert alice.post("/events", json=body).json()["code"] == "invalid_media"


def test_duplicate_is_a_draft_without_guests(alice, bob):
    event_id = create_event(alice)
    add_guests(event_id, bob)

    draft = alice.post(f"/events/{event_id}/duplicate").json()

    assert (draft["title"], draft["state"], draft["goingCount"]) == ("Second Skin", "draft", 0)


def test_duplicate_keeps_the_local_time_across_a_clock_change(alice, clock):
    clock.move_to(datetime(2027, 10, 1, tzinfo=UTC))
    event_id = create_event(
        alice, startAt="2027-10-27T19:00:00+02:00", endAt="2027-10-27T22:00:00+02:00"
    )

    draft = alice.post(f"/events/{event_id}/duplicate").json()

    assert draft["startAt"] == "2027-11-03T18:00:00Z"


def test_duplicate_of_a_past_event_is_in_the_future(alice, clock):
    event_id = create_event(alice)
    clock.shift(timedelta(days=100))

    draft = alice.post(f"/events/{event_id}/duplicate").json()

    assert datetime.fromisoformat(draft["startAt"]) > get_current_time()


def test_deleting_a_duplicate_keeps_the_original_cover(alice):
    event_id = create_event(alice, coverKey=alice.upload_image())
    draft = alice.post(f"/events/{event_id}/duplicate").json()

    alice.delete(f"/events/{draft['id']}").raise_for_status()

    assert alice.get(get_event(alice, event_id)["cover"]["url"]).status_code == 200


def test_edit_keeps_the_restriction_to_a_hidden_club(alice, bob, carol, create_member):
    club_id = create_club(alice, bob)
    appoint_admin(alice, club_id, bob)
    event_id = create_event(bob, clubId=club_id, isClubOnly=True)
    insert_three_reports(create_member, TargetType.CLUB, club_id)

    update_event(bob, event_id, clubId=None, isClubOnly=False).raise_for_status()

    assert list_event_titles(carol) == []


def test_edit_can_take_an_event_out_of_a_visible_club(alice, bob):
    event_id = create_event(alice, clubId=create_club(alice), isClubOnly=True)

    update_event(alice, event_id, clubId=None, isClubOnly=False).raise_for_status()

    assert list_event_titles(bob) == ["Second Skin"]

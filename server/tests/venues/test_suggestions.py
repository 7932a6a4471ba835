import pytest
from sqlalchemy import select

from clasp.moderation.models import ActionKind, ModerationAction
from clasp.notifications.models import NotificationKind
from tests.support.discover import HAMBURG, list_all_ids, list_items
from tests.support.reports import (
    Target,
    decide_first_appeal,
    decide_first_case,
    list_notices,
    send_appeal,
    send_report,
)

SUGGESTION = {"kind": "bar", "name": "Zum Stiefel", "lat": 52.4975, "lng": 13.347}


@pytest.fixture
def venue_id(alice):
    return alice.post("/venues", json=SUGGESTION).raise_for_status().json()["id"]


def change_state(moderator, venue_id, state, **fields):
    body = {"state": state} | ({"reason": "spam"} if state == "removed" else {})
    return moderator.put(f"/moderation/venues/{venue_id}/state", json=body | fields)


def test_suggester_sees_the_pending_suggestion(alice, venue_id):
    assert alice.get(f"/venues/{venue_id}").json()["state"] == "suggested"


def test_suggestion_is_queued_with_its_suggester(alice, moderator, venue_id):
    [venue] = list_items(moderator, "/moderation/venues")

    assert (venue["id"], venue["suggester"]["id"]) == (venue_id, alice.id)


@pytest.mark.parametrize(
    "fields", [{"name": " "}, {"websiteUrl": "javascript:alert(1)"}, {"lat": 91}]
)
def test_invalid_suggestion_is_refused(alice, fields):
    assert alice.post("/venues", json=SUGGESTION | fields).status_code == 422


def test_listing_adds_the_venue_to_the_catalogue(bob, moderator, venue_id):
    change_state(moderator, venue_id, "listed")

    assert list_all_ids(bob, "/venues") == [venue_id]


def test_listing_twice_notifies_the_suggester_once(alice, moderator, venue_id):
    change_state(moderator, venue_id, "listed")
    change_state(moderator, venue_id, "listed")

    assert alice.list_notification_kinds() == [NotificationKind.VENUE_LISTED]


def test_removal_takes_the_venue_out_of_the_catalogue(bob, moderator, venue_id):
    change_state(moderator, venue_id, "listed")
    change_state(moderator, venue_id, "removed")

    assert list_all_ids(bob, "/venues") == []


def test_moving_a_venue_updates_its_city(moderator, venue_id):
    response = moderator.put(f"/moderation/venues/{venue_id}", json=SUGGESTION | HAMBURG)

    assert response.json()["city"] == "Hamburg"


def test_decisions_are_in_the_audit_log(moderator, runtime, venue_id):
    moderator.put(f"/moderation/venues/{venue_id}", json=SUGGESTION)
    change_state(moderator, venue_id, "listed")
    change_state(moderator, venue_id, "removed")

    with runtime.open_transaction() as session:
        kinds = set(session.scalars(select(ModerationAction.kind)))

    assert kinds == {ActionKind.VENUE_EDITED, ActionKind.VENUE_LISTED, ActionKind.REMOVE}


def test_member_cannot_list_a_suggestion(alice, venue_id):
    assert change_state(alice, venue_id, "listed").status_code == 403


def test_removal_requires_a_reason(moderator, venue_id):
    assert change_state(moderator, venue_id, "removed", reason=None).status_code == 422


def test_second_removal_is_refused(moderator, venue_id):
    change_state(moderator, venue_id, "removed")

    assert change_state(moderator, venue_id, "removed").status_code == 409


def test_removal_gives_the_suggester_a_notice(alice, moderator, venue_id):
    change_state(moderator, venue_id, "removed", reason="other", note="It has closed.")

    [notice] = list_notices(alice)
    assert notice["excerpt"] == "Zum Stiefel"
    assert (notice["reason"], notice["note"]) == ("other", "It has closed.")


def test_removal_after_a_report_tells_the_suggester_the_reason(alice, bob, moderator, venue_id):
    change_state(moderator, venue_id, "listed")
    send_report(bob, Target("venue", venue_id, f"/venues/{venue_id}"))

    decide_first_case(moderator, "remove", reason="harassment")

    assert alice.get(f"/venues/{venue_id}").json()["removalReason"] == "harassment"


def test_granted_appeal_returns_a_suggestion_to_the_queue(alice, moderator, venue_id):
    change_state(moderator, venue_id, "removed")
    send_appeal(alice)

    decide_first_appeal(moderator, is_granted=True)

    assert alice.get(f"/venues/{venue_id}").json()["state"] == "suggested"


def test_listing_again_ends_the_removal_notice(alice, moderator, venue_id):
    change_state(moderator, venue_id, "removed")

    change_state(moderator, venue_id, "listed")

    assert [notice["isActive"] for notice in list_notices(alice)] == [False]


def test_suggester_can_report_the_listed_venue(alice, moderator, venue_id):
    change_state(moderator, venue_id, "listed")

    assert send_report(alice, Target("venue", venue_id, f"/venues/{venue_id}")).is_success


def test_moderator_can_remove_a_venue_that_they_added(moderator):
    venue_id = moderator.post("/venues", json=SUGGESTION).json()["id"]
    change_state(moderator, venue_id, "listed")

    assert change_state(moderator, venue_id, "removed").json()["state"] == "removed"

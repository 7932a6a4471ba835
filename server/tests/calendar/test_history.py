import pytest

from clasp.users.models import UserStatus
from tests.support.events import add_guests, create_event
from tests.support.members import insert_block

PARTY_TIMES = {"startAt": "2040-09-10T22:00:00+02:00", "endAt": "2040-09-11T06:00:00+02:00"}
EXPECTED_HISTORY = [{"eventDate": "2040-09-10", "eventType": "party", "status": "going"}]


@pytest.fixture
def event_id(alice, bob):
    event_id = create_event(bob, **PARTY_TIMES)
    add_guests(event_id, alice)
    return event_id


@pytest.fixture
def purge_organiser(bob, purge_account):
    return lambda: purge_account(bob)


def get_history(viewer, year=2040):
    period = {"fromDate": f"{year}-01-01", "toDate": f"{year}-12-31"}
    return viewer.get("/calendar", params=period).raise_for_status().json().get("cancelledRsvps")


@pytest.mark.usefixtures("event_id")
def test_deleted_organisers_event_leaves_only_date_type_and_rsvp(alice, bob):
    bob.delete("/me")

    assert get_history(alice) == EXPECTED_HISTORY


@pytest.mark.usefixtures("event_id")
def test_history_outlives_the_purge(alice, purge_organiser):
    purge_organiser()

    assert get_history(alice) == EXPECTED_HISTORY


@pytest.mark.usefixtures("event_id")
def test_history_is_only_for_the_attendee(carol, purge_organiser):
    purge_organiser()

    assert get_history(carol) is None


@pytest.mark.usefixtures("event_id")
def test_history_follows_the_period(alice, bob):
    bob.delete("/me")

    assert get_history(alice, year=2041) is None


def test_suspension_is_indistinguishable_from_deletion(alice, bob, event_id):
    bob.post(f"/events/{event_id}/cancel", json={})
    bob.update_columns(status=UserStatus.SUSPENDED)

    assert get_history(alice) == EXPECTED_HISTORY


def test_visible_cancelled_event_is_not_listed_twice(alice, bob, event_id):
    bob.post(f"/events/{event_id}/cancel", json={})

    assert get_history(alice) is None


@pytest.mark.usefixtures("event_id")
def test_hidden_event_that_is_not_cancelled_leaves_no_history(alice, bob):
    insert_block(bob, alice)

    assert get_history(alice) is None

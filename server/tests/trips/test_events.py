import pytest

from tests.support.events import create_event, list_event_titles
from tests.support.trips import ANTWERP, create_trip, list_trip_items

FESTIVAL = {
    "type": "festival",
    "title": "Festival",
    "startAt": "2040-09-10T18:00:00+02:00",
    "endAt": "2040-09-12T22:00:00+02:00",
    "timeZone": "Europe/Brussels",
    "lat": ANTWERP["lat"],
    "lng": ANTWERP["lng"],
}


def test_festival_is_listed_for_its_middle_day_and_for_a_trip_from_its_last_day(alice, bob):
    create_event(bob, **FESTIVAL)

    trip = create_trip(alice, fromDate="2040-09-12", toDate="2040-09-15")

    assert list_event_titles(alice, fromDate="2040-09-11", toDate="2040-09-11") == ["Festival"]
    assert [event["title"] for event in list_trip_items(alice, trip, "events")] == ["Festival"]
    assert trip["eventCount"] == 1


@pytest.mark.parametrize(
    "fields",
    [{"endAt": "2040-09-11T22:00:00+02:00"}, {"lat": 52.37, "lng": 4.89}, {"state": "draft"}],
)
def test_earlier_distant_or_draft_event_is_neither_listed_nor_counted(alice, fields):
    create_event(alice, **FESTIVAL | fields)

    trip = create_trip(alice, fromDate="2040-09-12", toDate="2040-09-15")

    assert list_trip_items(alice, trip, "events") == []
    assert trip["eventCount"] == 0

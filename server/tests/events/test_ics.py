from datetime import UTC, datetime, timedelta

import icalendar
import pytest

from tests.support.events import create_event


@pytest.fixture(autouse=True)
def start_of_2027(clock):
    clock.move_to(datetime(2027, 1, 1, tzinfo=UTC))


def export_event(member, event_id, **parameters):
    return member.get(f"/events/{event_id}/ics", params=parameters).raise_for_status().text


def parse_entry(content):
    return icalendar.Calendar.from_ical(content).events[0]


def test_berlin_start_at_22_is_20_utc(alice):
    event_id = create_event(
        alice, startAt="2027-07-10T22:00:00+02:00", endAt="2027-07-11T06:00:00+02:00"
    )

    assert "DTSTART:20270710T200000Z" in export_event(alice, event_id)


def test_night_of_the_autumn_clock_change_lasts_nine_hours(alice):
    event_id = create_event(
        alice, startAt="2027-10-30T22:00:00+02:00", endAt="2027-10-31T06:00:00+01:00"
    )

    entry = parse_entry(export_event(alice, event_id))

    assert entry.end - entry.start == timedelta(hours=9)


def test_title_is_exported_as_typed(alice):
    title = '<b>"Rope", tea; cake</b>\nEND:VEVENT'

    assert parse_entry(export_event(alice, create_event(alice, title=title)))["SUMMARY"] == title


def test_neutral_export_holds_no_detail_of_the_event(alice):
    entry = parse_entry(export_event(alice, create_event(alice), neutralTitle="Appointment"))

    assert entry["SUMMARY"] == "Appointment"
    assert set(entry) == {"UID", "DTSTAMP", "DTSTART", "DTEND", "CLASS", "STATUS", "SUMMARY"}


def test_draft_cannot_be_exported_by_others(alice, bob):
    assert bob.get(f"/events/{create_event(alice, state='draft')}/ics").status_code == 404

"""Markup, quotes and line breaks in a member's text stay text."""

from icalendar import Calendar

from tests.support.chat import list_messages, open_conversation, store_message
from tests.support.events import create_event

TEXT = '<b>"Sam\'s"</b>;\nEND:VEVENT'


def test_name_is_returned_as_typed(alice, bob):
    alice.patch("/me", json={"displayName": TEXT})

    assert bob.get(f"/users/{alice.id}").json()["displayName"] == TEXT


def test_message_is_returned_as_typed(alice, bob):
    conversation_id = open_conversation(alice, bob)

    store_message(alice, conversation_id, body=TEXT)

    assert list_messages(bob, conversation_id)[0]["body"] == TEXT


def test_event_title_survives_the_calendar_file(alice):
    response = alice.get(f"/events/{create_event(alice, title=TEXT)}/ics")

    assert [event["SUMMARY"] for event in Calendar.from_ical(response.text).events] == [TEXT]


def test_line_break_in_an_address_cannot_add_a_mail_header(client):
    response = client.post("/auth/code", json={"email": "sam@example.org\nBcc: other@example.org"})

    assert response.status_code == 422

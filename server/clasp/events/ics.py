"""The iCalendar export of an event."""

from datetime import UTC

import icalendar

from clasp.clock import get_current_time
from clasp.events.models import EventState
from clasp.events.schemas import EventDetail

ICS_MEDIA_TYPE = "text/calendar"


def build_ics(event: EventDetail, neutral_title: str | None) -> bytes:
    """With `neutral_title` the file holds that title and the times, and nothing else.

    Calendars are often shared, so no identifier names the app either.
    """
    entry = icalendar.Event()
    entry.add("uid", str(event.id))
    entry.add("dtstamp", get_current_time())
    entry.add("dtstart", event.start_at.astimezone(UTC))
    entry.add("dtend", event.end_at.astimezone(UTC))
    entry.add("class", "PRIVATE")
    entry.add("status", "CANCELLED" if event.state is EventState.CANCELLED else "CONFIRMED")
    entry.add("summary", neutral_title or event.title)
    if not neutral_title:
        location_parts = [event.venue.name if event.venue else "", event.address or event.city]
        entry.add("location", ", ".join(filter(None, location_parts)))
        entry.add("geo", (event.lat, event.lng))
        entry.add("description", event.description)

    calendar = icalendar.Calendar()
    calendar.add("prodid", "-//Calendar export//EN")
    calendar.add("version", "2.0")
    calendar.add_component(entry)
    content: bytes = calendar.to_ical()
    return content

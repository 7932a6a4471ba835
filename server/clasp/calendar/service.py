"""Merges the viewer's RSVPs, trips and friends' birthdays."""

from calendar import monthrange
from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from clasp.calendar.history import list_cancelled_rsvps
from clasp.calendar.schemas import CalendarBirthday, CalendarPeriod, PersonalCalendar
from clasp.events.models import Event, Rsvp
from clasp.events.policy import ATTENDING_STATUSES
from clasp.events.schemas import EventSummary
from clasp.events.summaries import load_event_summaries
from clasp.trips.queries import list_trips_in_period
from clasp.users.models import ProfileField, User
from clasp.users.summaries import load_user_summaries
from clasp.visibility import VIEWER_ID
from clasp.visibility.relationships import select_friend_ids
from clasp.visibility.users import can_see_field

SELECT_EVENT_IDS = (
    select(Event.id)
    .join(Rsvp, Rsvp.event_id == Event.id)
    .where(
        Rsvp.user_id == VIEWER_ID,
        Rsvp.status.in_(ATTENDING_STATUSES),
        Event.last_date >= bindparam("from_date"),
        Event.first_date <= bindparam("to_date"),
    )
    .order_by(Event.start_at, Event.id)
)
SELECT_BIRTHDAYS = select(User.id, User.birthday).where(
    User.id.in_(select_friend_ids(VIEWER_ID)), can_see_field(VIEWER_ID, ProfileField.BIRTHDAY)
)


def list_anniversaries(birthday: date, period: CalendarPeriod) -> list[date]:
    """29 February falls on the 28th in a common year."""
    anniversaries = (
        date(year, birthday.month, min(birthday.day, monthrange(year, birthday.month)[1]))
        for year in range(period.from_date.year, period.to_date.year + 1)
    )
    return [day for day in anniversaries if period.from_date <= day <= period.to_date]


def list_birthdays(
    session: Session, viewer_id: UUID, period: CalendarPeriod
) -> list[CalendarBirthday]:
    anniversaries = sorted(
        (day, row.id)
        for row in session.execute(SELECT_BIRTHDAYS, {"viewer_id": viewer_id})
        for day in list_anniversaries(row.birthday, period)
    )
    users = load_user_summaries(session, viewer_id, [user_id for _, user_id in anniversaries])
    return [
        CalendarBirthday(user=users[user_id], date=day)
        for day, user_id in anniversaries
        if user_id in users
    ]


def list_rsvp_events(
    session: Session, viewer_id: UUID, period: CalendarPeriod
) -> list[EventSummary]:
    """Cancelled events stay, as history."""
    event_ids = session.scalars(SELECT_EVENT_IDS, {"viewer_id": viewer_id, **dict(period)})
    return list(load_event_summaries(session, viewer_id, event_ids).values())


def load_calendar(session: Session, viewer_id: UUID, period: CalendarPeriod) -> PersonalCalendar:
    return PersonalCalendar(
        events=list_rsvp_events(session, viewer_id, period),
        cancelled_rsvps=list_cancelled_rsvps(session, viewer_id, period) or None,
        trips=list_trips_in_period(session, viewer_id, period.from_date, period.to_date),
        birthdays=list_birthdays(session, viewer_id, period),
    )

import datetime
from typing import Literal, Self

from pydantic import model_validator

from clasp.events.models import EventType, RsvpStatus
from clasp.events.schemas import EventSummary
from clasp.schemas import ApiModel, Omittable
from clasp.trips.schemas import CalendarDate, OwnTrip
from clasp.users.schemas import UserSummary

MAX_PERIOD_DAY_COUNT = 732


class CalendarPeriod(ApiModel):
    """Both dates are inclusive."""

    from_date: CalendarDate
    to_date: CalendarDate

    @model_validator(mode="after")
    def limit_day_count(self) -> Self:
        if not 0 <= (self.to_date - self.from_date).days < MAX_PERIOD_DAY_COUNT:
            raise ValueError(f"fromDate to toDate must span 1 to {MAX_PERIOD_DAY_COUNT} days")
        return self


class CalendarBirthday(ApiModel):
    """`date` is the anniversary within the requested period, never the date of birth."""

    user: UserSummary
    date: datetime.date


class CancelledRsvp(ApiModel):
    """What remains of an RSVP to a cancelled event that the viewer can no longer see."""

    event_date: datetime.date
    event_type: EventType
    status: Literal[RsvpStatus.GOING, RsvpStatus.INTERESTED, RsvpStatus.WAITLISTED]


class PersonalCalendar(ApiModel):
    events: list[EventSummary]
    cancelled_rsvps: Omittable[list[CancelledRsvp]] = None
    trips: list[OwnTrip]
    birthdays: list[CalendarBirthday]

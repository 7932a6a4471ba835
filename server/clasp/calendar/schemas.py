import datetime
from typing import Self

from pydantic import model_validator

from clasp.events.schemas import EventSummary
from clasp.schemas import ApiModel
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


class PersonalCalendar(ApiModel):
    events: list[EventSummary]
    trips: list[OwnTrip]
    birthdays: list[CalendarBirthday]

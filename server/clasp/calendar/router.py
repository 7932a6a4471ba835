from typing import Annotated

from fastapi import APIRouter, Query

from clasp.auth.dependencies import Viewer
from clasp.calendar.schemas import CalendarPeriod, PersonalCalendar
from clasp.calendar.service import load_calendar
from clasp.dependencies import RequestSession
from clasp.threads import run_in_one_thread

router = APIRouter(tags=["calendar"])


@router.get("/calendar")
@run_in_one_thread
def get_calendar(
    period: Annotated[CalendarPeriod, Query()], viewer: Viewer, session: RequestSession
) -> PersonalCalendar:
    return load_calendar(session, viewer.id, period)

"""RSVPs to cancelled events that the attendee can no longer see."""

from uuid import UUID

from sqlalchemy import bindparam, func, insert, select, union_all
from sqlalchemy.orm import Session

from clasp.calendar.models import ArchivedRsvp
from clasp.calendar.schemas import CalendarPeriod, CancelledRsvp
from clasp.events.models import Event, EventState, Rsvp
from clasp.events.policy import ATTENDING_STATUSES, can_see_event
from clasp.visibility import VIEWER_ID

SELECT_CANCELLED_RSVPS = (
    select(Event.first_date.label("event_date"), Event.type.label("event_type"), Rsvp.status)
    .join_from(Rsvp, Event, Event.id == Rsvp.event_id)
    .where(Event.state == EventState.CANCELLED, Rsvp.status.in_(ATTENDING_STATUSES))
)
# A block, a suspension, a deletion and a purge of the organiser all give the same row.
HISTORY = union_all(
    SELECT_CANCELLED_RSVPS.where(Rsvp.user_id == VIEWER_ID, ~can_see_event(VIEWER_ID)),
    select(ArchivedRsvp.event_date, ArchivedRsvp.event_type, ArchivedRsvp.status).where(
        ArchivedRsvp.user_id == VIEWER_ID
    ),
).subquery()
SELECT_HISTORY = (
    select(HISTORY)
    .where(HISTORY.c.event_date.between(bindparam("from_date"), bindparam("to_date")))
    .order_by(*HISTORY.c)
)


def list_cancelled_rsvps(
    session: Session, viewer_id: UUID, period: CalendarPeriod
) -> list[CancelledRsvp]:
    rows = session.execute(SELECT_HISTORY, {"viewer_id": viewer_id, **dict(period)})
    return [CancelledRsvp.model_validate(row) for row in rows]


def archive_cancelled_rsvps(session: Session, organiser_id: UUID) -> None:
    """Copy the RSVPs to the cancelled events of `organiser_id`, before the purge deletes them."""
    rows = SELECT_CANCELLED_RSVPS.where(Event.organiser_id == organiser_id).add_columns(
        func.gen_random_uuid().label("id"), Rsvp.user_id
    )
    session.execute(insert(ArchivedRsvp).from_select(rows.selected_columns.keys(), rows))

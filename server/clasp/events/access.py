"""Loads one event for an action, with the checks that the action needs."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from clasp.clock import get_current_time
from clasp.errors import ConflictError, ForbiddenError, NotFoundError
from clasp.events.models import Event, EventState
from clasp.events.policy import can_manage_event, can_see_event
from clasp.visibility import VIEWER_ID

SELECT_EVENT = select(Event, can_manage_event(VIEWER_ID)).where(
    Event.id == bindparam("event_id"), can_see_event(VIEWER_ID)
)
# The row lock serialises everything that changes who holds a place.
LOCK_EVENT = SELECT_EVENT.with_for_update(of=Event, key_share=True)


def get_visible_event(
    session: Session, viewer_id: UUID, event_id: UUID, *, for_update: bool = False
) -> tuple[Event, bool]:
    """Return the event and whether the viewer manages it."""
    statement = LOCK_EVENT if for_update else SELECT_EVENT
    row = session.execute(statement, {"viewer_id": viewer_id, "event_id": event_id}).one_or_none()
    if row is None:
        raise NotFoundError("Event")
    event, is_manager = row
    return event, is_manager


def check_manager(is_manager: bool) -> None:
    if not is_manager:
        raise ForbiddenError(
            "event_manager_required", "Only the organiser and the club's admins can do this."
        )


def get_managed_event(
    session: Session, viewer_id: UUID, event_id: UUID, *, for_update: bool = False
) -> Event:
    event, is_manager = get_visible_event(session, viewer_id, event_id, for_update=for_update)
    check_manager(is_manager)
    return event


def is_event_open(event: Event) -> bool:
    return event.state is EventState.PUBLISHED and event.end_at > get_current_time()


def check_event_open(event: Event) -> None:
    if not is_event_open(event):
        raise ConflictError("event_closed", "The event is not published or has ended.")

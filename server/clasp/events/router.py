from typing import Annotated

from fastapi import APIRouter, Query, Response

from clasp.auth.dependencies import Viewer
from clasp.dependencies import RequestSession
from clasp.events import attendees, listing, rsvps, service
from clasp.events.dependencies import EventId
from clasp.events.ics import ICS_MEDIA_TYPE, build_ics
from clasp.events.models import RsvpStatus
from clasp.events.schemas import (
    AttendeePage,
    EventCancellation,
    EventCreation,
    EventDay,
    EventDetail,
    EventFilters,
    EventInput,
    EventSummary,
    EventTitle,
    RsvpInput,
)
from clasp.events.summaries import load_event_detail
from clasp.pagination import Page, Paging
from clasp.threads import run_in_one_thread
from clasp.users.dependencies import UserId
from clasp.users.schemas import UserSummary

router = APIRouter(prefix="/events", tags=["events"])

Filters = Annotated[EventFilters, Query()]


@router.get("")
@run_in_one_thread
def list_events(
    session: RequestSession, viewer: Viewer, filters: Filters, page: Paging
) -> Page[EventSummary]:
    return listing.list_events(session, viewer, filters, page)


@router.get("/days")
def list_event_days(session: RequestSession, viewer: Viewer, filters: Filters) -> Page[EventDay]:
    return Page(items=listing.list_event_days(session, viewer, filters), next_cursor=None)


@router.post("", status_code=201)
def create_event(session: RequestSession, viewer: Viewer, body: EventCreation) -> EventDetail:
    event = service.create_event(session, viewer.id, body)
    return load_event_detail(session, viewer.id, event.id)


@router.get("/{eventId}")
@run_in_one_thread
def get_event(session: RequestSession, viewer: Viewer, event_id: EventId) -> EventDetail:
    return load_event_detail(session, viewer.id, event_id)


@router.put("/{eventId}")
def update_event(
    session: RequestSession, viewer: Viewer, event_id: EventId, body: EventInput
) -> EventDetail:
    service.update_event(session, viewer.id, event_id, body)
    return load_event_detail(session, viewer.id, event_id)


@router.delete("/{eventId}", status_code=204)
def delete_event_draft(session: RequestSession, viewer: Viewer, event_id: EventId) -> None:
    service.delete_draft(session, viewer.id, event_id)


@router.post("/{eventId}/duplicate", status_code=201)
def duplicate_event(session: RequestSession, viewer: Viewer, event_id: EventId) -> EventDetail:
    draft = service.duplicate_event(session, viewer.id, event_id)
    return load_event_detail(session, viewer.id, draft.id)


@router.post("/{eventId}/cancel")
def cancel_event(
    session: RequestSession, viewer: Viewer, event_id: EventId, body: EventCancellation
) -> EventDetail:
    service.cancel_event(session, viewer.id, event_id, body.note)
    return load_event_detail(session, viewer.id, event_id)


@router.get(
    "/{eventId}/ics",
    response_class=Response,
    responses={200: {"content": {ICS_MEDIA_TYPE: {"schema": {"type": "string"}}}}},
)
def export_event(
    session: RequestSession,
    viewer: Viewer,
    event_id: EventId,
    neutral_title: Annotated[EventTitle | None, Query(alias="neutralTitle")] = None,
) -> Response:
    return Response(
        build_ics(load_event_detail(session, viewer.id, event_id), neutral_title),
        media_type=ICS_MEDIA_TYPE,
        headers={"Content-Disposition": 'attachment; filename="event.ics"'},
    )


@router.put("/{eventId}/rsvp")
def set_rsvp(
    session: RequestSession, viewer: Viewer, event_id: EventId, body: RsvpInput
) -> EventDetail:
    rsvps.set_rsvp(session, viewer.id, event_id, body.status)
    return load_event_detail(session, viewer.id, event_id)


@router.delete("/{eventId}/rsvp")
def clear_rsvp(session: RequestSession, viewer: Viewer, event_id: EventId) -> EventDetail:
    rsvps.clear_rsvp(session, viewer.id, event_id)
    return load_event_detail(session, viewer.id, event_id)


@router.get("/{eventId}/attendees")
def list_attendees(
    session: RequestSession,
    viewer: Viewer,
    event_id: EventId,
    page: Paging,
    status: RsvpStatus = RsvpStatus.GOING,
) -> AttendeePage:
    """Any `status` other than `going` is for the event's managers."""
    return attendees.list_attendees(session, viewer, event_id, status, page)


@router.get("/{eventId}/bans")
def list_event_bans(
    session: RequestSession, viewer: Viewer, event_id: EventId, page: Paging
) -> Page[UserSummary]:
    return attendees.list_bans(session, viewer.id, event_id, page)


@router.put("/{eventId}/bans/{userId}", status_code=204)
def ban_attendee(
    session: RequestSession, viewer: Viewer, event_id: EventId, user_id: UserId
) -> None:
    rsvps.ban_attendee(session, viewer.id, event_id, user_id)


@router.delete("/{eventId}/bans/{userId}", status_code=204)
def lift_event_ban(
    session: RequestSession, viewer: Viewer, event_id: EventId, user_id: UserId
) -> None:
    rsvps.lift_ban(session, viewer.id, event_id, user_id)

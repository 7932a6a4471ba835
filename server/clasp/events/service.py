"""An event's life cycle: create, edit, publish, duplicate, cancel and delete."""

import math
from datetime import UTC, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from clasp.cities.service import find_nearest_city
from clasp.clock import get_current_time
from clasp.clubs.models import Club
from clasp.clubs.policy import can_see_club
from clasp.errors import ConflictError
from clasp.events.access import check_event_open, get_managed_event
from clasp.events.announcements import REMINDER_LEAD_TIME, queue_announcement
from clasp.events.models import Event, EventState
from clasp.events.rsvps import promote_waitlist
from clasp.events.schemas import EventCreation, EventInput
from clasp.events.validation import check_input, check_published_update, get_listed_venue
from clasp.media.service import copy_media, delete_media, replace_images
from clasp.notifications.models import NotificationKind
from clasp.reports.targets import track_content_change
from clasp.users.retries import find_created_row

WEEK = timedelta(weeks=1)


def apply_input(session: Session, viewer_id: UUID, event: Event, fields: EventInput) -> None:
    check_input(session, viewer_id, event, fields)
    venue = get_listed_venue(session, fields.venue_id) if fields.venue_id else None
    replace_images(
        session, uploader_id=viewer_id, old_keys=[event.cover_key], new_keys=[fields.cover_key]
    )
    for name, value in fields.model_dump(by_alias=False, exclude={"ticket_url"}).items():
        setattr(event, name, value)
    event.ticket_url = str(fields.ticket_url) if fields.ticket_url else None
    if venue:
        event.lat, event.lng, event.address = venue.lat, venue.lng, ""
    event.city = find_nearest_city(session, event.lat, event.lng).name
    session.add(event)
    session.flush()


def create_event(session: Session, organiser_id: UUID, fields: EventCreation) -> Event:
    own_events = select(Event).filter_by(organiser_id=organiser_id)
    if event := find_created_row(session, own_events, organiser_id, fields.client_id):
        return event
    event = Event(organiser_id=organiser_id)
    apply_input(session, organiser_id, event, fields)
    return event


def get_time_and_place(event: Event) -> tuple[object, ...]:
    return event.start_at, event.end_at, event.venue_id, event.address, event.lat, event.lng


def keep_hidden_club(
    session: Session, viewer_id: UUID, event: Event, fields: EventInput
) -> EventInput:
    """A form cannot send back a club that it never received, and must not unrestrict the event."""
    if event.club_id is None or fields.club_id is not None:
        return fields
    if session.scalar(select(can_see_club(viewer_id)).where(Club.id == event.club_id)):
        return fields
    return fields.model_copy(update={"club_id": event.club_id, "is_club_only": event.is_club_only})


def update_event(session: Session, viewer_id: UUID, event_id: UUID, fields: EventInput) -> None:
    event = get_managed_event(session, viewer_id, event_id, for_update=True)
    fields = keep_hidden_club(session, viewer_id, event, fields)
    if event.state is EventState.DRAFT:
        apply_input(session, viewer_id, event, fields)
        # Review starts at publication, however old the draft is.
        event.content_changed_at = get_current_time()
        return
    check_event_open(event)
    check_published_update(session, event, fields)
    previous_time_and_place = get_time_and_place(event)
    with track_content_change(event):
        apply_input(session, viewer_id, event, fields)
    if get_time_and_place(event) != previous_time_and_place:
        queue_announcement(session, event.id, NotificationKind.EVENT_CHANGED, viewer_id)
    if event.start_at > get_current_time() + REMINDER_LEAD_TIME:
        event.reminded_at = None
    promote_waitlist(session, event)


def duplicate_event(session: Session, viewer_id: UUID, event_id: UUID) -> Event:
    """Copy the event into a draft, at the same weekday and local time in a later week."""
    source = get_managed_event(session, viewer_id, event_id)
    if source.state is EventState.REMOVED:
        raise ConflictError("event_closed", "A removed event cannot be duplicated.")
    week_count = max(math.ceil((get_current_time() - source.start_at) / WEEK), 1)
    local_start_at = source.start_at.astimezone(ZoneInfo(source.time_zone)) + week_count * WEEK
    start_at = local_start_at.astimezone(UTC)
    cover = copy_media(session, source.cover_key, owner_id=viewer_id) if source.cover_key else None
    draft = Event(
        **{name: getattr(source, name) for name in EventInput.model_fields}
        | {
            "organiser_id": viewer_id,
            "state": EventState.DRAFT,
            "city": source.city,
            "start_at": start_at,
            "end_at": start_at + (source.end_at - source.start_at),
            "cover_key": cover.key if cover else None,
        }
    )
    session.add(draft)
    session.flush()
    return draft


def mark_cancelled(session: Session, event: Event, actor_id: UUID) -> None:
    event.state = EventState.CANCELLED
    queue_announcement(session, event.id, NotificationKind.EVENT_CANCELLED, actor_id)


def cancel_event(session: Session, viewer_id: UUID, event_id: UUID, note: str) -> None:
    event = get_managed_event(session, viewer_id, event_id, for_update=True)
    if event.state is EventState.CANCELLED:
        return
    check_event_open(event)
    event.cancellation_note = note
    mark_cancelled(session, event, viewer_id)


def cancel_upcoming_events(session: Session, organiser_id: UUID) -> None:
    for event in session.scalars(
        select(Event)
        .where(
            Event.organiser_id == organiser_id,
            Event.state == EventState.PUBLISHED,
            Event.end_at > get_current_time(),
        )
        .order_by(Event.id)
        .with_for_update(key_share=True)
    ).all():
        mark_cancelled(session, event, organiser_id)


def delete_draft(session: Session, viewer_id: UUID, event_id: UUID) -> None:
    event = get_managed_event(session, viewer_id, event_id, for_update=True)
    if event.state is not EventState.DRAFT:
        raise ConflictError("event_already_published", "Only a draft can be deleted.")
    delete_media(session, [event.cover_key] if event.cover_key else [])
    session.delete(event)

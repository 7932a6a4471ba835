"""The checks of an event's input that need the database."""

from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.exc import DataError
from sqlalchemy.orm import Session

from clasp.clock import get_current_time
from clasp.clubs.models import Club, ClubState
from clasp.clubs.policy import is_club_admin, is_club_member
from clasp.errors import ConflictError, ForbiddenError, InvalidInputError
from clasp.events.models import Event, EventState, Rsvp, RsvpStatus
from clasp.events.rsvps import count_going
from clasp.events.schemas import EventInput
from clasp.venues.models import Venue
from clasp.venues.policy import is_venue_listed


def check_time_zone(session: Session, time_zone: str) -> None:
    """PostgreSQL computes the local dates, and its zone list can differ from Python's."""
    try:
        session.execute(select(func.timezone(time_zone, func.now())))
    except DataError as error:
        raise InvalidInputError("invalid_request", "timeZone is not supported.") from error


def check_club_admin(session: Session, viewer_id: UUID, club_id: UUID) -> None:
    is_allowed = exists().where(
        Club.id == club_id, Club.state == ClubState.ACTIVE, is_club_admin(viewer_id, Club.id)
    )
    if not session.scalar(select(is_allowed)):
        raise ForbiddenError("event_club_unavailable", "clubId must be an active, managed club.")


def get_listed_venue(session: Session, venue_id: UUID) -> Venue:
    venue = session.scalar(select(Venue).where(Venue.id == venue_id, is_venue_listed()))
    if venue is None:
        raise InvalidInputError("event_venue_unavailable", "venueId must be a listed venue.")
    return venue


def check_input(session: Session, viewer_id: UUID, event: Event, fields: EventInput) -> None:
    check_time_zone(session, fields.time_zone)
    if fields.state is EventState.PUBLISHED and fields.end_at <= get_current_time():
        raise InvalidInputError("event_in_past", "endAt must be in the future to publish.")
    is_published_for_club = event.state is EventState.PUBLISHED and event.club_id == fields.club_id
    if fields.club_id and not is_published_for_club:
        check_club_admin(session, viewer_id, fields.club_id)


def check_published_update(session: Session, event: Event, fields: EventInput) -> None:
    """Refuse a change that would take a place from a member without telling them."""
    if fields.state is EventState.DRAFT:
        raise ConflictError("event_already_published", "A published event cannot become a draft.")
    if fields.capacity is not None and fields.capacity < count_going(session, event.id):
        raise ConflictError("event_capacity_too_low", "capacity must be at least goingCount.")
    is_newly_restricted = not event.is_club_only or fields.club_id != event.club_id
    if fields.club_id and fields.is_club_only and is_newly_restricted:
        has_outside_guests = exists().where(
            Rsvp.event_id == event.id,
            Rsvp.status.in_([RsvpStatus.GOING, RsvpStatus.WAITLISTED]),
            ~is_club_member(Rsvp.user_id, fields.club_id),
        )
        if session.scalar(select(has_outside_guests)):
            raise ConflictError(
                "event_has_outside_guests", "isClubOnly would exclude members who are going."
            )

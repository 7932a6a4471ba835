"""The moderators' operations on the venue catalogue."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from clasp.errors import NotFoundError
from clasp.moderation.audit import record_action
from clasp.moderation.models import ActionKind
from clasp.notifications.models import NotificationKind
from clasp.notifications.service import create_notifications
from clasp.pagination import Page, PageRequest, load_time_page
from clasp.reports.models import TargetType
from clasp.search import contains_text
from clasp.users.summaries import load_user_summaries
from clasp.venues.models import Venue, VenueState
from clasp.venues.schemas import ModeratedVenue, VenueDetail, VenueInput
from clasp.venues.service import apply_venue_input


def build_moderated_venues(
    session: Session, moderator_id: UUID, venues: Sequence[Venue]
) -> list[ModeratedVenue]:
    suggester_ids = [venue.suggester_id for venue in venues if venue.suggester_id]
    suggesters = load_user_summaries(session, moderator_id, suggester_ids)
    return [
        ModeratedVenue(
            **dict(VenueDetail.model_validate(venue)),
            suggester=suggesters.get(venue.suggester_id) if venue.suggester_id else None,
            created_at=venue.created_at,
        )
        for venue in venues
    ]


def list_venues_in_state(
    session: Session, moderator_id: UUID, state: VenueState, query: str, paging: PageRequest
) -> Page[ModeratedVenue]:
    """List venues oldest first, so that suggestions are decided in order of arrival."""
    statement = select(Venue).where(Venue.state == state, contains_text(Venue.name, query))
    rows, next_cursor = load_time_page(session, statement, (Venue.created_at, Venue.id), paging)
    items = build_moderated_venues(session, moderator_id, [venue for (venue,) in rows])
    return Page(items=items, next_cursor=next_cursor)


def lock_venue(session: Session, venue_id: UUID) -> Venue:
    venue = session.get(Venue, venue_id, with_for_update={"key_share": True})
    if venue is None:
        raise NotFoundError("Venue")
    return venue


def record_venue_action(
    session: Session, moderator_id: UUID, venue: Venue, kind: ActionKind
) -> None:
    record_action(
        session,
        kind=kind,
        moderator_id=moderator_id,
        subject_id=venue.suggester_id,
        target_type=TargetType.VENUE,
        target_id=venue.id,
    )


def edit_venue(
    session: Session, moderator_id: UUID, venue_id: UUID, venue_input: VenueInput
) -> Venue:
    venue = lock_venue(session, venue_id)
    apply_venue_input(session, venue, venue_input)
    record_venue_action(session, moderator_id, venue, ActionKind.VENUE_EDITED)
    return venue


def change_venue_state(
    session: Session, moderator_id: UUID, venue_id: UUID, state: VenueState
) -> Venue:
    venue = lock_venue(session, venue_id)
    if venue.state is state:
        return venue
    venue.state = state
    is_listed = state is VenueState.LISTED
    kind = ActionKind.VENUE_LISTED if is_listed else ActionKind.VENUE_REMOVED
    record_venue_action(session, moderator_id, venue, kind)
    if is_listed and venue.suggester_id:
        create_notifications(
            session,
            recipient_ids=[venue.suggester_id],
            kind=NotificationKind.VENUE_LISTED,
            target_id=venue.id,
            subject=venue.name,
        )
    return venue

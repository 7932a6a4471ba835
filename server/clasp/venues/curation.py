"""The moderators' operations on the venue catalogue."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from clasp.errors import ConflictError, NotFoundError
from clasp.moderation.audit import record_action
from clasp.moderation.decisions import apply_decision
from clasp.moderation.models import ActionKind, AppealStatus, ModerationAction
from clasp.moderation.sanctions import check_not_subject, end_sanction
from clasp.moderation.schemas import CaseDecision, DecisionAction
from clasp.notifications.models import NotificationKind
from clasp.notifications.service import create_notifications
from clasp.pagination import Page, PageRequest, load_time_page
from clasp.reports.models import TargetType
from clasp.reports.service import open_case
from clasp.search import contains_normalized_text
from clasp.users.summaries import load_user_summaries
from clasp.venues.models import Venue, VenueState
from clasp.venues.schemas import ModeratedVenue, VenueDetail, VenueInput, VenueStateChange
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
    statement = select(Venue).where(
        Venue.state == state, contains_normalized_text(Venue.normalized_name, query)
    )
    rows, next_cursor = load_time_page(session, statement, (Venue.created_at, Venue.id), paging)
    items = build_moderated_venues(session, moderator_id, [venue for (venue,) in rows])
    return Page(items=items, next_cursor=next_cursor)


def lock_venue(session: Session, venue_id: UUID) -> Venue:
    venue = session.get(
        Venue, venue_id, with_for_update={"key_share": True}, populate_existing=True
    )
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


def end_removal(session: Session, venue_id: UUID) -> None:
    statement = select(ModerationAction).filter_by(
        target_id=venue_id, kind=ActionKind.REMOVE, ended_at=None
    )
    for removal in session.scalars(statement).all():
        end_sanction(session, removal, AppealStatus.GRANTED)


def publish_venue(session: Session, moderator_id: UUID, venue_id: UUID) -> None:
    venue = lock_venue(session, venue_id)
    if venue.state is VenueState.LISTED:
        return
    check_not_subject(moderator_id, venue.suggester_id)
    end_removal(session, venue_id)
    venue.state = VenueState.LISTED
    record_venue_action(session, moderator_id, venue, ActionKind.VENUE_LISTED)
    create_notifications(
        session,
        recipient_ids=[venue.suggester_id] if venue.suggester_id else [],
        kind=NotificationKind.VENUE_LISTED,
        target_id=venue.id,
        subject=venue.name,
    )


def remove_venue(
    session: Session, moderator_id: UUID, venue: Venue, change: VenueStateChange
) -> None:
    """Decide it as a case, so that the suggester is told the reason and can appeal."""
    # Every decision locks the case before its target.
    case = open_case(session, TargetType.VENUE, venue)
    if lock_venue(session, venue.id).state is VenueState.REMOVED:
        raise ConflictError("already_decided", "The venue has already been removed.")
    decision = CaseDecision(action=DecisionAction.REMOVE, reason=change.reason, note=change.note)
    apply_decision(session, moderator_id, case, decision)


def change_venue_state(
    session: Session, moderator_id: UUID, venue_id: UUID, change: VenueStateChange
) -> Venue:
    venue = session.get(Venue, venue_id)
    if venue is None:
        raise NotFoundError("Venue")
    if venue.state is VenueState.SUGGESTED and venue.suggester_id == moderator_id:
        # Moderators add venues by suggesting them, and must be able to decide about them later.
        venue.suggester_id = None
        session.flush()
    if change.state is VenueState.LISTED:
        publish_venue(session, moderator_id, venue_id)
    else:
        remove_venue(session, moderator_id, venue, change)
    return venue

"""The clubs and events that a member may post to."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select, union
from sqlalchemy.orm import Session

from clasp.clock import CURRENT_TIME
from clasp.clubs.models import Club
from clasp.errors import ForbiddenError
from clasp.events.models import Event
from clasp.posts.feed import CLUB_IDS, EVENT_IDS
from clasp.posts.policy import can_post_to_club, can_post_to_event
from clasp.posts.schemas import NamedAudience, PostAudienceOptions, PostCreation
from clasp.visibility import VIEWER_ID

MAX_OPTION_COUNT = 100
# How long the composer keeps offering an event after its end.
PAST_EVENT_WINDOW = timedelta(days=14)

SELECT_CLUB_OPTIONS = (
    select(Club.id, Club.name)
    .where(Club.id.in_(CLUB_IDS), can_post_to_club(VIEWER_ID))
    .order_by(Club.name)
    .limit(MAX_OPTION_COUNT)
)
SELECT_EVENT_OPTIONS = (
    select(Event.id, Event.title.label("name"))
    .where(
        Event.id.in_(union(EVENT_IDS, select(Event.id).where(Event.club_id.in_(CLUB_IDS)))),
        Event.end_at + PAST_EVENT_WINDOW > CURRENT_TIME,
        can_post_to_event(VIEWER_ID),
    )
    .order_by(Event.start_at)
    .limit(MAX_OPTION_COUNT)
)


def list_audience_options(session: Session, viewer_id: UUID) -> PostAudienceOptions:
    parameters = {"viewer_id": viewer_id}
    club_rows = session.execute(SELECT_CLUB_OPTIONS, parameters).all()
    event_rows = session.execute(SELECT_EVENT_OPTIONS, parameters).all()
    return PostAudienceOptions(
        clubs=[NamedAudience.model_validate(row) for row in club_rows],
        events=[NamedAudience.model_validate(row) for row in event_rows],
    )


def check_audience(session: Session, author_id: UUID, creation: PostCreation) -> None:
    """Refuse a missing, hidden or foreign club or event with the same error."""
    if creation.club_id:
        is_allowed = exists().where(Club.id == creation.club_id, can_post_to_club(author_id))
    elif creation.event_id:
        is_allowed = exists().where(Event.id == creation.event_id, can_post_to_event(author_id))
    else:
        return
    if not session.scalar(select(is_allowed)):
        raise ForbiddenError(
            "audience_not_allowed", f"The author may not post to this {creation.audience}."
        )

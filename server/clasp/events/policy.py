"""Who may see and manage an event, and who is named as its attendee."""

from collections.abc import Collection

from sqlalchemy import ColumnElement, and_, exists, or_
from sqlalchemy.orm import aliased

from clasp.clubs.policy import is_club_admin, is_club_member
from clasp.database import inline_constant
from clasp.events.models import Event, EventBan, EventState, Rsvp, RsvpStatus
from clasp.reports.models import TargetType
from clasp.users.models import ProfileField, User
from clasp.visibility import IdExpression
from clasp.visibility.reports import is_hidden_by_reports
from clasp.visibility.users import can_see_field, can_see_user, can_see_user_id

ATTENDING_STATUSES = (RsvpStatus.GOING, RsvpStatus.INTERESTED, RsvpStatus.WAITLISTED)


def can_manage_event(viewer_id: IdExpression, event: type[Event] = Event) -> ColumnElement[bool]:
    return or_(event.organiser_id == viewer_id, is_club_admin(viewer_id, event.club_id))


def can_see_event(viewer_id: IdExpression, event: type[Event] = Event) -> ColumnElement[bool]:
    is_public = and_(
        event.state != EventState.DRAFT,
        or_(~event.is_club_only, is_club_member(viewer_id, event.club_id)),
    )
    return or_(
        event.organiser_id == viewer_id,
        and_(
            event.state != EventState.REMOVED,
            or_(is_public, can_manage_event(viewer_id, event)),
            can_see_user_id(viewer_id, event.organiser_id),
            ~is_hidden_by_reports(TargetType.EVENT, event.id),
        ),
    )


def has_rsvp(
    user_id: IdExpression, event_id: IdExpression, statuses: Collection[RsvpStatus]
) -> ColumnElement[bool]:
    rsvp = aliased(Rsvp)
    return (
        exists()
        .where(rsvp.event_id == event_id, rsvp.user_id == user_id)
        .where(rsvp.status.in_([inline_constant(status) for status in statuses]))
        .correlate_except(rsvp)
    )


def is_banned_from_event(user_id: IdExpression, event_id: IdExpression) -> ColumnElement[bool]:
    ban = aliased(EventBan)
    return exists().where(ban.event_id == event_id, ban.user_id == user_id).correlate_except(ban)


def can_see_attendance(viewer_id: IdExpression, user: type[User] = User) -> ColumnElement[bool]:
    """Whether `user` may be named as an attendee to a viewer who does not manage the event."""
    return and_(
        can_see_user(viewer_id, user), can_see_field(viewer_id, ProfileField.ATTENDANCE, user)
    )

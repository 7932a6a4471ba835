"""RSVPs, the waitlist and bans. Every change holds the event's row lock."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, func, select, true, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from clasp.clock import get_current_time
from clasp.errors import ConflictError, ForbiddenError
from clasp.events.access import (
    check_event_open,
    get_managed_event,
    get_visible_event,
    is_event_open,
)
from clasp.events.models import Event, EventBan, Rsvp, RsvpStatus
from clasp.events.policy import ATTENDING_STATUSES, can_manage_event, has_rsvp
from clasp.notifications.models import NotificationKind
from clasp.notifications.service import create_notifications, delete_notifications
from clasp.users.models import User
from clasp.users.summaries import get_visible_user
from clasp.visibility.users import is_active_user


def count_going(session: Session, event_id: UUID) -> int:
    return session.scalars(
        select(func.count()).where(Rsvp.event_id == event_id, Rsvp.status == RsvpStatus.GOING)
    ).one()


def count_free_places(session: Session, event: Event) -> int | None:
    """Return None for an event without a capacity."""
    if event.capacity is None:
        return None
    return max(event.capacity - count_going(session, event.id), 0)


def promote_waitlist(session: Session, event: Event) -> None:
    """Give the free places to the members who have waited longest."""
    if not is_event_open(event):
        return
    promoted_ids = session.scalars(
        select(Rsvp.user_id)
        .join(User, User.id == Rsvp.user_id)
        .where(Rsvp.event_id == event.id, Rsvp.status == RsvpStatus.WAITLISTED, is_active_user())
        .order_by(Rsvp.updated_at, Rsvp.user_id)
        .limit(count_free_places(session, event))
    ).all()
    if not promoted_ids:
        return
    session.execute(
        update(Rsvp)
        .where(Rsvp.event_id == event.id, Rsvp.user_id.in_(promoted_ids))
        .values(status=RsvpStatus.GOING, updated_at=get_current_time())
    )
    create_notifications(
        session,
        recipient_ids=promoted_ids,
        kind=NotificationKind.WAITLIST_PROMOTED,
        target_id=event.id,
        subject=event.title,
    )


def set_rsvp(session: Session, user_id: UUID, event_id: UUID, status: RsvpStatus) -> None:
    """Store the RSVP; `going` to a full event becomes `waitlisted`."""
    event, _ = get_visible_event(session, user_id, event_id, for_update=True)
    check_event_open(event)
    if session.get(EventBan, (event_id, user_id)):
        raise ForbiddenError("event_banned", "The organiser does not accept this member's RSVP.")

    rsvp = session.get(Rsvp, (event_id, user_id)) or Rsvp(event_id=event_id, user_id=user_id)
    had_place = rsvp.status is RsvpStatus.GOING
    if status is RsvpStatus.GOING and not had_place and count_free_places(session, event) == 0:
        status = RsvpStatus.WAITLISTED
    if rsvp.status is status:
        return
    rsvp.status = status
    rsvp.updated_at = get_current_time()
    session.add(rsvp)
    if had_place:
        promote_waitlist(session, event)


def delete_rsvp(session: Session, event: Event, user_id: UUID) -> None:
    session.execute(delete(Rsvp).where(Rsvp.event_id == event.id, Rsvp.user_id == user_id))
    delete_notifications(session, target_id=event.id, recipient_id=user_id)
    promote_waitlist(session, event)


def clear_rsvp(session: Session, user_id: UUID, event_id: UUID) -> None:
    event, _ = get_visible_event(session, user_id, event_id, for_update=True)
    delete_rsvp(session, event, user_id)


def withdraw_matching_rsvps(
    session: Session, user_id: UUID, event_condition: ColumnElement[bool]
) -> None:
    for event in session.scalars(
        select(Event)
        .where(has_rsvp(user_id, Event.id, ATTENDING_STATUSES), event_condition)
        .where(Event.end_at > get_current_time())
        .order_by(Event.id)
        .with_for_update(of=Event, key_share=True)
    ).all():
        delete_rsvp(session, event, user_id)


def withdraw_upcoming_rsvps(session: Session, user_id: UUID) -> None:
    withdraw_matching_rsvps(session, user_id, true())


def withdraw_rsvps_between(session: Session, first_id: UUID, second_id: UUID) -> None:
    """Withdraw each user's RSVPs to the upcoming events that the other organises."""
    for user_id, organiser_id in sorted([(first_id, second_id), (second_id, first_id)]):
        withdraw_matching_rsvps(session, user_id, Event.organiser_id == organiser_id)


def withdraw_club_only_rsvps(session: Session, club_id: UUID, user_id: UUID) -> None:
    """Free the places of a user who is no longer a member of the club."""
    withdraw_matching_rsvps(session, user_id, and_(Event.club_id == club_id, Event.is_club_only))


def ban_attendee(session: Session, viewer_id: UUID, event_id: UUID, user_id: UUID) -> None:
    event = get_managed_event(session, viewer_id, event_id, for_update=True)
    get_visible_user(session, viewer_id, user_id)
    if session.scalar(select(can_manage_event(user_id)).where(Event.id == event_id)):
        raise ConflictError("event_manager_not_bannable", "userId manages this event.")
    session.execute(
        insert(EventBan).values(event_id=event_id, user_id=user_id).on_conflict_do_nothing()
    )
    delete_rsvp(session, event, user_id)


def lift_ban(session: Session, viewer_id: UUID, event_id: UUID, user_id: UUID) -> None:
    get_managed_event(session, viewer_id, event_id)
    session.execute(delete(EventBan).filter_by(event_id=event_id, user_id=user_id))

"""Notifies an event's attendees in the worker, once each."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from clasp.clock import get_current_time
from clasp.events.models import Event, EventAnnouncement, EventState, Rsvp, RsvpStatus
from clasp.events.policy import ATTENDING_STATUSES, can_see_event
from clasp.jobs import enqueue_job
from clasp.notifications.models import NotificationKind
from clasp.notifications.service import create_notifications
from clasp.users.models import User
from clasp.visibility.users import is_active_user

DELIVERY_JOB = "events.deliver_announcements"
REMINDER_LEAD_TIME = timedelta(hours=24)


def queue_announcement(
    session: Session, event_id: UUID, kind: NotificationKind, actor_id: UUID | None = None
) -> None:
    session.add(EventAnnouncement(event_id=event_id, kind=kind, actor_id=actor_id))
    enqueue_job(session, DELIVERY_JOB)


def notify_attendees(session: Session, announcement: EventAnnouncement) -> None:
    event = session.get_one(Event, announcement.event_id)
    is_reminder = announcement.kind is NotificationKind.EVENT_REMINDER
    recipients = (
        select(User.id)
        .join_from(Rsvp, User, User.id == Rsvp.user_id)
        .join(Event, Event.id == Rsvp.event_id)
        .where(
            Event.id == event.id,
            Rsvp.status.in_([RsvpStatus.GOING] if is_reminder else ATTENDING_STATUSES),
            User.id.is_distinct_from(announcement.actor_id),
            is_active_user(),
        )
    )
    if announcement.kind is NotificationKind.EVENT_CANCELLED:
        # Also reaches those who can no longer open the event, because a moderator has removed it
        # or its organiser has deleted their account.
        recipients = recipients.where(Event.state != EventState.PUBLISHED)
    else:
        recipients = recipients.where(Event.state == EventState.PUBLISHED, can_see_event(User.id))
    create_notifications(
        session,
        recipient_ids=session.scalars(recipients).all(),
        kind=announcement.kind,
        target_id=event.id,
        subject=event.title,
    )


def deliver_announcements(session: Session) -> None:
    """Deleting an announcement and notifying share a transaction, so a retry repeats nothing."""
    unclaimed_ids = select(EventAnnouncement.id).with_for_update(skip_locked=True)
    for announcement in session.scalars(
        delete(EventAnnouncement)
        .where(EventAnnouncement.id.in_(unclaimed_ids))
        .returning(EventAnnouncement)
    ).all():
        notify_attendees(session, announcement)


def queue_due_reminders(session: Session) -> None:
    now = get_current_time()
    for event_id in session.scalars(
        update(Event)
        .where(
            Event.start_at.between(now, now + REMINDER_LEAD_TIME),
            Event.state == EventState.PUBLISHED,
            Event.reminded_at.is_(None),
        )
        .values(reminded_at=now)
        .returning(Event.id)
    ).all():
        queue_announcement(session, event_id, NotificationKind.EVENT_REMINDER)

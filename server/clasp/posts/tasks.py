from datetime import timedelta

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from clasp.events.models import Event, Rsvp, RsvpStatus
from clasp.jobs import Job
from clasp.notifications.models import NotificationKind
from clasp.notifications.service import create_notifications
from clasp.posts.models import Post
from clasp.posts.policy import can_see_post, is_expired_moment
from clasp.posts.service import ANNOUNCE_JOB, delete_posts


def notify_attendees(session: Session, post: Post) -> None:
    attendee_ids = session.scalars(
        select(Rsvp.user_id)
        .join(Post, Post.event_id == Rsvp.event_id)
        .where(Post.id == post.id, Rsvp.status == RsvpStatus.GOING, can_see_post(Rsvp.user_id))
    ).all()
    create_notifications(
        session,
        recipient_ids=attendee_ids,
        kind=NotificationKind.EVENT_POST,
        target_id=post.id,
        actor_id=post.author_id,
        subject=session.get_one(Event, post.event_id).title,
    )


def announce_event_posts(session: Session) -> None:
    """The flag is cleared in the transaction that notifies, so each attendee is notified once."""
    claim_pending_posts = (
        update(Post).where(Post.is_announcement_pending).values(is_announcement_pending=False)
    )
    for post in session.scalars(claim_pending_posts.returning(Post)).all():
        notify_attendees(session, post)


def delete_expired_moments(session: Session) -> None:
    delete_posts(session, is_expired_moment())


JOBS = [
    Job(ANNOUNCE_JOB, announce_event_posts, timedelta(minutes=1)),
    Job("posts.delete_expired_moments", delete_expired_moments, timedelta(minutes=5)),
]

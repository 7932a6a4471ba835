"""Push delivery and the expiry of old notifications."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from clasp.clock import get_current_time
from clasp.jobs import Job
from clasp.notifications.models import Notification, PushDevice
from clasp.notifications.policy import can_push_notification
from clasp.notifications.preferences import load_settings
from clasp.notifications.provider import PushMessage, PushSender
from clasp.notifications.service import PUSH_JOB
from clasp.runtime import get_runtime
from clasp.translations import translate_text
from clasp.users.models import User

logger = structlog.get_logger()

PUSH_TITLE = "Clasp"
PUSH_RETRY_PERIOD = timedelta(hours=1)
RETENTION_PERIOD = timedelta(days=90)


def build_push_message(session: Session, notification: Notification) -> PushMessage:
    recipient = session.get_one(User, notification.recipient_id)
    actor = session.get(User, notification.actor_id) if notification.actor_id else None
    shows_previews = load_settings(session, recipient.id).shows_previews
    body = translate_text(
        recipient.language,
        "notifications",
        notification.kind if shows_previews else "discreet",
        name=actor.display_name if actor else "",
        subject=notification.subject,
    )
    return PushMessage(notification_id=notification.id, title=PUSH_TITLE, body=body)


def send_push(session: Session, sender: PushSender, notification_id: UUID) -> None:
    """Lock the notification, so that parallel workers send it once."""
    notification = session.scalar(
        select(Notification)
        .where(Notification.id == notification_id, Notification.is_push_pending)
        .where(can_push_notification())
        .with_for_update(skip_locked=True)
    )
    if notification is None:
        return
    message = build_push_message(session, notification)
    tokens = select(PushDevice.token).where(PushDevice.user_id == notification.recipient_id)
    try:
        for token in session.scalars(tokens).all():
            sender.send_push(token, message)
    except Exception as error:
        logger.error("push_failed", error_type=type(error).__name__)
    else:
        notification.is_push_pending = False


def send_pushes(session: Session) -> None:
    is_stale = Notification.created_at < get_current_time() - PUSH_RETRY_PERIOD
    session.execute(
        update(Notification)
        .where(Notification.is_push_pending, is_stale)
        .values(is_push_pending=False)
    )
    sender = get_runtime(session).providers.push_sender
    if sender is None:
        return
    pending_ids = select(Notification.id).where(Notification.is_push_pending)
    for notification_id in session.scalars(pending_ids.order_by(Notification.created_at)).all():
        send_push(session, sender, notification_id)
        session.commit()


def delete_old_notifications(session: Session) -> None:
    cutoff = get_current_time() - RETENTION_PERIOD
    session.execute(delete(Notification).where(Notification.created_at < cutoff))


JOBS = [
    Job(PUSH_JOB, send_pushes, timedelta(minutes=1)),
    Job("notifications.delete_old", delete_old_notifications, timedelta(hours=6)),
]

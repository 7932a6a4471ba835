"""Creation and withdrawal of notifications, for use by every domain."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Text, Uuid, any_, bindparam, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from clasp.clock import CURRENT_TIME
from clasp.database import is_in_parameter
from clasp.jobs import enqueue_job
from clasp.notifications.models import (
    IS_MESSAGE,
    KIND_CATEGORIES,
    Notification,
    NotificationKind,
    NotificationPreferences,
    PushDevice,
)
from clasp.notifications.schemas import NotificationEvent
from clasp.realtime.publisher import publish_event
from clasp.users.models import User, UserStatus
from clasp.visibility.relationships import is_blocked_between

NOTIFICATION_EVENT = "notification:new"
PUSH_JOB = "notifications.send_pushes"

ACTOR_ID = bindparam("actor", type_=Uuid)
IS_MUTED = exists().where(
    NotificationPreferences.user_id == User.id,
    bindparam("category", type_=Text) == any_(NotificationPreferences.muted_categories),
)
NEW_VALUES = select(
    func.gen_random_uuid().label("id"),
    User.id.label("recipient_id"),
    bindparam("new_kind", type_=Notification.kind.type).label("kind"),
    ACTOR_ID.label("actor_id"),
    bindparam("target", type_=Uuid).label("target_id"),
    bindparam("new_subject", type_=Text).label("subject"),
    CURRENT_TIME.label("created_at"),
    (exists().where(PushDevice.user_id == User.id) & ~IS_MUTED).label("is_push_pending"),
).where(
    is_in_parameter(User.id, "recipient_ids"),
    User.id.is_distinct_from(ACTOR_ID),
    User.status != UserStatus.DELETED,
    ~is_blocked_between(ACTOR_ID, User.id),
)
INSERT_ROWS = insert(Notification).from_select(NEW_VALUES.selected_columns.keys(), NEW_VALUES)
UPSERT_NOTIFICATIONS = INSERT_ROWS.on_conflict_do_update(
    index_elements=[Notification.recipient_id, Notification.target_id],
    index_where=IS_MESSAGE,
    set_={
        name: INSERT_ROWS.excluded[name] for name in ("created_at", "read_at", "is_push_pending")
    },
).returning(Notification.recipient_id, Notification.is_push_pending)


def create_notifications(
    session: Session,
    *,
    recipient_ids: Collection[UUID],
    kind: NotificationKind,
    target_id: UUID,
    actor_id: UUID | None = None,
    subject: str = "",
) -> None:
    """Notify each recipient, except the actor and those with a block to or from the actor."""
    if not recipient_ids:
        return
    category = KIND_CATEGORIES.get(kind)
    parameters = {
        "recipient_ids": list(recipient_ids),
        "new_kind": kind,
        "category": category,
        "actor": actor_id,
        "target": target_id,
        "new_subject": subject,
    }
    rows = session.connection().execute(UPSERT_NOTIFICATIONS, parameters).all()
    payload = NotificationEvent(category=category)
    publish_event(session, NOTIFICATION_EVENT, [row.recipient_id for row in rows], payload)
    if any(row.is_push_pending for row in rows):
        enqueue_job(session, PUSH_JOB)


def delete_notifications(
    session: Session,
    *,
    target_id: UUID,
    kind: NotificationKind | None = None,
    actor_id: UUID | None = None,
    recipient_id: UUID | None = None,
) -> None:
    """Withdraw the notifications about `target_id` that match every given argument."""
    filters = {"kind": kind, "actor_id": actor_id, "recipient_id": recipient_id}
    given_filters = {name: value for name, value in filters.items() if value is not None}
    session.execute(delete(Notification).filter_by(target_id=target_id, **given_filters))

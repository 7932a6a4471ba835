"""Creation and withdrawal of notifications, for use by every domain."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select, true
from sqlalchemy.orm import Session

from clasp.notifications.models import Notification, NotificationKind
from clasp.users.models import User
from clasp.visibility.relationships import is_blocked_between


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
    is_reachable = (
        (User.id != actor_id) & ~is_blocked_between(actor_id, User.id) if actor_id else true()
    )
    session.add_all(
        Notification(
            recipient_id=recipient_id,
            kind=kind,
            target_id=target_id,
            actor_id=actor_id,
            subject=subject,
        )
        for recipient_id in session.scalars(
            select(User.id).where(User.id.in_(recipient_ids), is_reachable)
        ).all()
    )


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

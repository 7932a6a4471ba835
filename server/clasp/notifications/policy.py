from sqlalchemy import ColumnElement, and_, exists, or_

from clasp.notifications.models import KIND_CATEGORIES, Notification
from clasp.users.models import User
from clasp.visibility.users import can_see_user_id, is_active_user


def can_show_notification() -> ColumnElement[bool]:
    """Whether the recipient may still see the notification's actor."""
    return or_(
        Notification.actor_id.is_(None),
        can_see_user_id(Notification.recipient_id, Notification.actor_id),
    )


def can_push_notification() -> ColumnElement[bool]:
    """A suspended member receives account notices only."""
    is_recipient_active = exists().where(User.id == Notification.recipient_id, is_active_user())
    return and_(
        can_show_notification(),
        or_(Notification.kind.not_in(list(KIND_CATEGORIES)), is_recipient_active),
    )

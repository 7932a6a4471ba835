from sqlalchemy import ColumnElement, or_

from clasp.notifications.models import Notification
from clasp.visibility.users import can_see_user_id


def can_show_notification() -> ColumnElement[bool]:
    """Whether the recipient may still see the notification's actor."""
    return or_(
        Notification.actor_id.is_(None),
        can_see_user_id(Notification.recipient_id, Notification.actor_id),
    )

"""A member's notification settings and push devices."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from clasp.notifications.models import NotificationPreferences, PushDevice
from clasp.notifications.schemas import NotificationSettings


def load_settings(session: Session, user_id: UUID) -> NotificationSettings:
    if preferences := session.get(NotificationPreferences, user_id):
        return NotificationSettings.model_validate(preferences)
    return NotificationSettings(shows_previews=False, muted_categories=[])


def save_settings(session: Session, user_id: UUID, settings: NotificationSettings) -> None:
    values = settings.model_dump(by_alias=False)
    session.execute(
        insert(NotificationPreferences)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[NotificationPreferences.user_id], set_=values)
    )


def register_device(session: Session, *, user_id: UUID, auth_session_id: UUID, token: str) -> None:
    """Bind `token` to this auth session alone, taking it from any earlier account."""
    session.execute(
        delete(PushDevice).where(
            (PushDevice.token == token) | (PushDevice.auth_session_id == auth_session_id)
        )
    )
    device = insert(PushDevice).values(
        token=token, auth_session_id=auth_session_id, user_id=user_id
    )
    session.execute(device.on_conflict_do_nothing())

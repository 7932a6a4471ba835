from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from clasp.clock import get_current_time
from clasp.events.models import Event
from clasp.notifications.models import Notification, NotificationKind
from dev.seed.members import TEST_LOGINS, Members
from dev.seed.relationships import REQUESTER_NAMES

SHOWCASE_EVENT_TITLE = "Second Skin: Winter Edition"


def seed_notifications(session: Session, members: Members) -> None:
    now = get_current_time()
    event = session.scalars(select(Event).where(Event.title == SHOWCASE_EVENT_TITLE)).one()
    personal_notifications = [
        *(("Robin", NotificationKind.FRIEND_REQUEST, name) for name in REQUESTER_NAMES),
        *((name, NotificationKind.FRIEND_ACCEPTED, "Imani") for name in TEST_LOGINS),
    ]
    for index, (name, kind, actor_name) in enumerate(personal_notifications):
        session.add(
            Notification(
                recipient_id=members[name].id,
                kind=kind,
                actor_id=members[actor_name].id,
                target_id=members[actor_name].id,
                created_at=now - timedelta(minutes=25 + 190 * index),
            )
        )
    for name in ("Robin", "Amara"):
        session.add(
            Notification(
                recipient_id=members[name].id,
                kind=NotificationKind.EVENT_CHANGED,
                target_id=event.id,
                subject=event.title,
                created_at=now - timedelta(days=2),
                read_at=now,
            )
        )

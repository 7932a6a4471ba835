"""Publishes socket events through PostgreSQL NOTIFY, which delivers them on commit."""

from collections.abc import Collection
from uuid import UUID

from pydantic import BaseModel, JsonValue
from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from clasp.schemas import ApiModel

CHANNEL = "clasp_events"
# Makes every API process authenticate the users' sockets again and drop those that fail.
ACCESS_CHANGED_EVENT = "access:changed"
# A NOTIFY payload is limited to 8,000 bytes.
MAX_USERS_PER_PAYLOAD = 100

NOTIFY = select(func.pg_notify(CHANNEL, bindparam("payload")))


class PublishedEvent(BaseModel):
    name: str
    user_ids: list[UUID]
    payload: JsonValue


def publish_event(
    session: Session, name: str, user_ids: Collection[UUID], payload: ApiModel | None = None
) -> None:
    """Send the event `name` to every socket of `user_ids`. `payload` holds ids, never content."""
    recipients = list(user_ids)
    for start_index in range(0, len(recipients), MAX_USERS_PER_PAYLOAD):
        event = PublishedEvent(
            name=name,
            user_ids=recipients[start_index : start_index + MAX_USERS_PER_PAYLOAD],
            payload=payload.model_dump(mode="json") if payload else None,
        )
        session.execute(NOTIFY, {"payload": event.model_dump_json()})


def publish_access_change(session: Session, user_id: UUID) -> None:
    """Call after a sign-out, suspension or deletion, to disconnect the affected sockets."""
    publish_event(session, ACCESS_CHANGED_EVENT, [user_id])

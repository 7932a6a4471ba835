"""Makes a creation request with an optional `clientId` safe to repeat."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.orm import Session

from clasp.users.locks import lock_users

Row = TypeVar("Row")


def find_created_row(
    session: Session, own_rows: Select[Row], user_id: UUID, client_id: str | None
) -> Row | None:
    """Return the one of `own_rows` that an earlier request with `client_id` created."""
    if client_id is None:
        return None
    # A retry that overtakes the first request waits here for its commit.
    lock_users(session, [user_id])
    return session.scalar(own_rows.filter_by(client_id=client_id))

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from clasp.database import is_in_parameter
from clasp.users.models import User

# FOR NO KEY UPDATE leaves foreign key checks unblocked; the order prevents deadlocks.
LOCK_USERS = (
    select(User.id)
    .where(is_in_parameter(User.id, "user_ids"))
    .order_by(User.id)
    .with_for_update(key_share=True)
)


def lock_users(session: Session, user_ids: Collection[UUID]) -> None:
    """Serialise changes to the users' relationships and ranks until the transaction ends."""
    session.execute(LOCK_USERS, {"user_ids": list(user_ids)})

"""Stores `last_active_at` in batches, which keeps a write out of every read request."""

import asyncio

import structlog
from sqlalchemy import select, update
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Session

from clasp.clock import get_current_time
from clasp.runtime import Runtime, get_runtime
from clasp.users.models import User

FLUSH_INTERVAL_SECONDS = 1

logger = structlog.get_logger()


def store_activity(session: Session) -> None:
    """A user who is skipped or lost here is recorded again by their next request."""
    pending_ids = get_runtime(session).active_user_ids
    user_ids = pending_ids.copy()
    pending_ids -= user_ids
    unlocked_ids = (
        select(User.id)
        .where(User.id.in_(user_ids))
        .with_for_update(key_share=True, skip_locked=True)
    )
    session.execute(
        update(User)
        .where(User.id.in_(unlocked_ids))
        .values(last_active_at=get_current_time())
        .execution_options(synchronize_session=False)
    )


async def store_activity_periodically(runtime: Runtime) -> None:
    while True:
        await asyncio.sleep(FLUSH_INTERVAL_SECONDS)
        if runtime.active_user_ids:
            try:
                await runtime.run_transaction(store_activity)
            except SQLAlchemyError as error:
                logger.error("activity_update_failed", error_type=type(error).__name__)

"""Stores `last_active_at` in batches, which keeps a write out of every read request."""

import asyncio

import structlog
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Session

from clasp.clock import CURRENT_TIME
from clasp.runtime import Runtime, get_runtime
from clasp.users.models import User, UserActivity

FLUSH_INTERVAL_SECONDS = 1

logger = structlog.get_logger()


def store_activity(session: Session) -> None:
    """A user whose update is lost here is recorded again by their next request."""
    pending_ids = get_runtime(session).active_user_ids
    user_ids = pending_ids.copy()
    pending_ids -= user_ids
    # Sorted, so that API processes lock rows in the same order and cannot deadlock.
    rows = select(User.id, CURRENT_TIME).where(User.id.in_(user_ids)).order_by(User.id)
    session.execute(
        insert(UserActivity)
        .from_select([UserActivity.user_id, UserActivity.last_active_at], rows)
        .on_conflict_do_update(
            index_elements=[UserActivity.user_id], set_={"last_active_at": CURRENT_TIME}
        )
    )


async def store_activity_periodically(runtime: Runtime) -> None:
    while True:
        await asyncio.sleep(FLUSH_INTERVAL_SECONDS)
        if runtime.active_user_ids:
            try:
                await runtime.run_transaction(store_activity)
            except SQLAlchemyError as error:
                logger.error("activity_update_failed", error_type=type(error).__name__)

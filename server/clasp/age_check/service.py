"""Calls to the age-check provider. No database connection is held while it responds."""

from uuid import UUID

import structlog
from sqlalchemy import select, update
from sqlalchemy.orm import Session
from starlette.concurrency import run_in_threadpool

from clasp.errors import ConflictError, UnavailableError
from clasp.runtime import Runtime
from clasp.users.models import AgeStatus, User

logger = structlog.get_logger()


async def start_age_check(runtime: Runtime, user: User) -> str:
    if user.age_status is not AgeStatus.PENDING:
        raise ConflictError("age_check_finished", f"ageStatus is already {user.age_status}.")
    try:
        return await run_in_threadpool(runtime.providers.age_check.start_check, user.id)
    except Exception as error:
        logger.error("age_check_start_failed", error_type=type(error).__name__)
        raise UnavailableError("age_check_unavailable", "The provider did not respond.") from error


def store_first_result(session: Session, user_id: UUID, status: AgeStatus) -> AgeStatus:
    session.execute(
        update(User)
        .where(User.id == user_id, User.age_status == AgeStatus.PENDING)
        .values(age_status=status)
    )
    return session.scalars(select(User.age_status).where(User.id == user_id)).one()


async def poll_age_status(runtime: Runtime, user: User) -> AgeStatus:
    """Return the final result once there is one. A provider failure counts as pending."""
    if user.age_status is not AgeStatus.PENDING:
        return user.age_status
    try:
        status = await run_in_threadpool(runtime.providers.age_check.get_status, user.id)
    except Exception as error:
        logger.error("age_check_poll_failed", error_type=type(error).__name__)
        return AgeStatus.PENDING
    return await runtime.run_transaction(
        lambda session: store_first_result(session, user.id, status)
    )

"""Applies verified billing events. Nothing else sets `User.member_until`."""

from uuid import UUID

import structlog
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session
from starlette.concurrency import run_in_threadpool

from clasp.billing.models import Subscription
from clasp.billing.provider import BillingEvent
from clasp.billing.schemas import Membership
from clasp.errors import ConflictError, InvalidInputError, NotFoundError, UnavailableError
from clasp.runtime import Runtime
from clasp.users.models import User

logger = structlog.get_logger()


async def verify_receipt(runtime: Runtime, receipt: str) -> BillingEvent:
    verifier = runtime.providers.receipt_verifier
    if verifier is None:
        raise ConflictError("billing_disabled", "No RECEIPT_VERIFIER is configured.")
    try:
        event = await run_in_threadpool(verifier.verify_receipt, receipt)
    except Exception as error:
        logger.error("receipt_verification_failed", error_type=type(error).__name__)
        raise UnavailableError("store_unavailable", "The store did not respond.") from error
    if event is None:
        raise InvalidInputError("invalid_receipt", "receipt is not authentic.")
    return event


def apply_event(session: Session, user_id: UUID, event: BillingEvent) -> Membership:
    """Bind a new subscription to the user. A repeated or older event changes nothing."""
    user = session.get_one(User, user_id, with_for_update={"key_share": True})
    state = {"last_event_at": event.occurred_at, "member_until": event.member_until}
    session.execute(
        insert(Subscription)
        .values(id=event.subscription_id, user_id=user_id, **state)
        .on_conflict_do_update(
            index_elements=[Subscription.id],
            set_=state,
            where=Subscription.last_event_at < event.occurred_at,
        )
    )
    if find_subscriber_id(session, event.subscription_id) != user_id:
        raise ConflictError("receipt_in_use", "The subscription belongs to another account.")
    user.member_until = session.scalar(
        select(func.max(Subscription.member_until)).where(Subscription.user_id == user_id)
    )
    return Membership.model_validate(user)


def apply_store_event(session: Session, event: BillingEvent) -> None:
    """Apply a renewal or refund that the store reports for a known subscription."""
    user_id = find_subscriber_id(session, event.subscription_id)
    if user_id is None:
        raise NotFoundError("Subscription")
    apply_event(session, user_id, event)


def find_subscriber_id(session: Session, subscription_id: str) -> UUID | None:
    return session.scalar(select(Subscription.user_id).where(Subscription.id == subscription_id))

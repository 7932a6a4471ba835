"""Keeps `User.earned_rank` equal to its conditions. Each rank requires the one below it."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import case, func, select, update
from sqlalchemy.orm import Session

from clasp.media.service import delete_media
from clasp.users.locks import lock_users
from clasp.users.models import PHOTO_VERIFIED_RANK, VOUCHED_RANK, User
from clasp.verification.models import PhotoVerification, Vouch
from clasp.verification.policy import REQUIRED_VOUCH_COUNT, select_voucher_ids

VOUCH_COUNT = select_voucher_ids(User.id).with_only_columns(func.count()).scalar_subquery()
RANK_WHEN_VERIFIED = case(
    (VOUCH_COUNT >= REQUIRED_VOUCH_COUNT, VOUCHED_RANK), else_=PHOTO_VERIFIED_RANK
)


def recompute_ranks(session: Session, user_ids: Collection[UUID]) -> None:
    """Count the users' vouches again. The caller holds `lock_users` on them."""
    session.execute(
        update(User)
        .where(User.id.in_(user_ids), User.earned_rank >= PHOTO_VERIFIED_RANK)
        .values(earned_rank=RANK_WHEN_VERIFIED)
    )


def recompute_vouched_ranks(session: Session, voucher_id: UUID) -> None:
    """Call after the voucher's status or photo verification changes.

    A recipient moves between ranks 1 and 2, which leaves their own vouches valid, so the change
    spreads no further.
    """
    statement = select(Vouch.recipient_id).where(Vouch.voucher_id == voucher_id)
    if recipient_ids := session.scalars(statement).all():
        lock_users(session, recipient_ids)
        recompute_ranks(session, recipient_ids)


def set_photo_verified(session: Session, user_id: UUID, *, is_verified: bool) -> None:
    earned_rank = RANK_WHEN_VERIFIED if is_verified else 0
    session.execute(update(User).where(User.id == user_id).values(earned_rank=earned_rank))
    recompute_vouched_ranks(session, user_id)


def revoke_outdated_verification(session: Session, user: User) -> None:
    """Discard a pending or approved selfie once no photo that it was compared with remains."""
    verification = session.scalar(select(PhotoVerification).filter_by(user_id=user.id))
    if verification is None or verification.submitted_at is None:
        return
    if set(verification.photo_keys).isdisjoint(user.photo_keys):
        session.delete(verification)
        if verification.selfie_key:
            delete_media(session, [verification.selfie_key])
        set_photo_verified(session, user.id, is_verified=False)

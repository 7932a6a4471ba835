"""A member's own rank and selfie."""

import secrets
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from clasp.clock import get_current_time
from clasp.errors import ConflictError
from clasp.media.models import MediaKind
from clasp.media.service import attach_media
from clasp.users.models import PHOTO_VERIFIED_RANK, User
from clasp.users.summaries import load_user_summaries
from clasp.verification.models import PhotoVerification, SelfiePose, SelfieState, Vouch
from clasp.verification.policy import REQUIRED_VOUCH_COUNT, select_voucher_ids
from clasp.verification.schemas import VerificationStatus
from clasp.visibility import VIEWER_ID

SELECT_ATTEMPT = select(PhotoVerification).where(PhotoVerification.user_id == bindparam("user_id"))
SELECT_VOUCHER_IDS = select_voucher_ids(VIEWER_ID).order_by(Vouch.created_at, Vouch.voucher_id)


def find_attempt(session: Session, user_id: UUID) -> PhotoVerification | None:
    return session.scalar(SELECT_ATTEMPT, {"user_id": user_id})


def build_status(session: Session, user: User) -> VerificationStatus:
    attempt = find_attempt(session, user.id)
    voucher_ids = session.scalars(SELECT_VOUCHER_IDS, {"viewer_id": user.id}).all()
    vouchers = load_user_summaries(session, user.id, voucher_ids)
    return VerificationStatus(
        rank=user.verification_rank,
        selfie_state=attempt.state if attempt else SelfieState.NOT_SUBMITTED,
        rejection_reason=attempt.rejection_reason if attempt else None,
        vouchers=[vouchers[user_id] for user_id in voucher_ids if user_id in vouchers],
        required_vouch_count=REQUIRED_VOUCH_COUNT,
    )


def lock_open_attempt(session: Session, user: User) -> PhotoVerification | None:
    """Return the latest attempt, or raise if the user cannot submit a selfie now."""
    session.refresh(user, with_for_update={"key_share": True})
    attempt = find_attempt(session, user.id)
    if user.earned_rank >= PHOTO_VERIFIED_RANK:
        raise ConflictError("already_verified", "The profile photos are already verified.")
    if attempt and attempt.state is SelfieState.PENDING:
        raise ConflictError("selfie_pending", "A selfie is already waiting for review.")
    if not user.photo_keys:
        raise ConflictError("photo_required", "Verification requires a profile photo.")
    return attempt


def assign_pose(session: Session, user: User) -> SelfiePose:
    """The pose stays until submission, so asking again cannot match it to an existing picture."""
    attempt = lock_open_attempt(session, user)
    if attempt and attempt.state is SelfieState.NOT_SUBMITTED:
        return attempt.pose
    if attempt:
        session.delete(attempt)
        session.flush()
    pose = secrets.choice(list(SelfiePose))
    session.add(PhotoVerification(user_id=user.id, pose=pose))
    return pose


def submit_selfie(session: Session, user: User, media_key: UUID) -> None:
    attempt = lock_open_attempt(session, user)
    if attempt is None or attempt.state is not SelfieState.NOT_SUBMITTED:
        raise ConflictError("pose_required", "Request a pose before submitting a selfie.")
    attach_media(session, uploader_id=user.id, keys=[media_key], kinds=[MediaKind.IMAGE])
    attempt.state = SelfieState.PENDING
    attempt.selfie_key = media_key
    attempt.photo_keys = list(user.photo_keys)
    attempt.submitted_at = get_current_time()

"""The moderators' queue of selfies."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from clasp.database import inline_constant
from clasp.errors import NotFoundError
from clasp.media.objects import load_media_objects
from clasp.media.service import delete_media
from clasp.moderation.audit import record_action
from clasp.moderation.models import ActionKind
from clasp.moderation.sanctions import check_not_subject
from clasp.notifications.models import NotificationKind
from clasp.notifications.service import create_notifications
from clasp.pagination import Page, PageRequest, load_time_page
from clasp.reports.models import TargetType
from clasp.users.locks import lock_users
from clasp.users.models import User
from clasp.verification.models import PhotoVerification, SelfieState
from clasp.verification.ranks import set_photo_verified
from clasp.verification.schemas import PendingVerification, VerificationDecision
from clasp.visibility.users import is_active_user

DECISION_KINDS = {
    SelfieState.APPROVED: (
        ActionKind.VERIFICATION_APPROVED,
        NotificationKind.VERIFICATION_APPROVED,
    ),
    SelfieState.REJECTED: (
        ActionKind.VERIFICATION_REJECTED,
        NotificationKind.VERIFICATION_REJECTED,
    ),
}
SELECT_PENDING = (
    select(PhotoVerification, User.display_name)
    .join(User, User.id == PhotoVerification.user_id)
    .where(PhotoVerification.state == inline_constant(SelfieState.PENDING), is_active_user())
)


def list_pending_verifications(
    session: Session, moderator_id: UUID, paging: PageRequest
) -> Page[PendingVerification]:
    """List the oldest submissions first, without the moderator's own."""
    statement = SELECT_PENDING.where(User.id != moderator_id)
    sort_key = (PhotoVerification.submitted_at, PhotoVerification.id)
    rows, next_cursor = load_time_page(session, statement, sort_key, paging)
    media = load_media_objects(
        session, (key for attempt, _ in rows for key in [attempt.selfie_key, *attempt.photo_keys])
    )
    items = [
        PendingVerification(
            id=attempt.id,
            user_id=attempt.user_id,
            display_name=display_name,
            pose=attempt.pose,
            selfie=media[attempt.selfie_key],
            photos=[media[key] for key in attempt.photo_keys if key in media],
            submitted_at=attempt.submitted_at,
        )
        for attempt, display_name in rows
        if attempt.selfie_key in media and attempt.submitted_at
    ]
    return Page(items=items, next_cursor=next_cursor)


def lock_pending_verification(session: Session, verification_id: UUID) -> PhotoVerification:
    """Lock the user first, as photo changes do, and then read the attempt."""
    has_id = PhotoVerification.id == verification_id
    lock_users(session, session.scalars(select(PhotoVerification.user_id).where(has_id)).all())
    attempt: PhotoVerification | None = session.scalar(SELECT_PENDING.where(has_id))
    if attempt is None:
        raise NotFoundError("Verification")
    return attempt


def announce_decision(session: Session, moderator_id: UUID, attempt: PhotoVerification) -> None:
    action_kind, notification_kind = DECISION_KINDS[attempt.state]
    record_action(
        session,
        kind=action_kind,
        moderator_id=moderator_id,
        subject_id=attempt.user_id,
        target_type=TargetType.USER,
        target_id=attempt.user_id,
    )
    create_notifications(
        session, recipient_ids=[attempt.user_id], kind=notification_kind, target_id=attempt.user_id
    )


def decide_verification(
    session: Session, moderator_id: UUID, verification_id: UUID, decision: VerificationDecision
) -> None:
    attempt = lock_pending_verification(session, verification_id)
    check_not_subject(moderator_id, attempt.user_id)
    if attempt.selfie_key:
        delete_media(session, [attempt.selfie_key])
    attempt.state = SelfieState.APPROVED if decision.is_approved else SelfieState.REJECTED
    attempt.rejection_reason = decision.rejection_reason
    set_photo_verified(session, attempt.user_id, is_verified=decision.is_approved)
    announce_decision(session, moderator_id, attempt)

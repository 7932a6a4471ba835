"""Suspension, and the end of a sanction."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from clasp.chat.service import refresh_focused_conversations
from clasp.clock import get_current_time
from clasp.errors import ForbiddenError
from clasp.moderation.models import ActionKind, Appeal, AppealStatus, ModerationAction
from clasp.notifications.models import NotificationKind
from clasp.notifications.service import create_notifications
from clasp.realtime.publisher import publish_access_change
from clasp.users.models import User, UserStatus
from clasp.verification.ranks import recompute_vouched_ranks


def check_not_subject(moderator_id: UUID, subject_id: UUID | None) -> None:
    if moderator_id == subject_id:
        raise ForbiddenError("own_case", "A moderator cannot handle a case about themselves.")


def set_suspended(session: Session, user_id: UUID, *, is_suspended: bool) -> None:
    """A deleted account stays deleted."""
    session.execute(
        update(User)
        .where(User.id == user_id, User.status != UserStatus.DELETED)
        .values(status=UserStatus.SUSPENDED if is_suspended else UserStatus.ACTIVE)
    )
    recompute_vouched_ranks(session, user_id)
    publish_access_change(session, user_id)
    refresh_focused_conversations(session, user_id)


def list_active_suspensions(session: Session, user_id: UUID) -> list[ModerationAction]:
    statement = select(ModerationAction).filter_by(
        subject_id=user_id, kind=ActionKind.SUSPEND, ended_at=None
    )
    return list(session.scalars(statement))


def settle_appeal(
    session: Session, action: ModerationAction, status: AppealStatus, response: str = ""
) -> None:
    """Close the pending appeal against `action`, if there is one, and tell the member."""
    settled_id = session.scalar(
        update(Appeal)
        .where(Appeal.action_id == action.id, Appeal.status == AppealStatus.PENDING)
        .values(status=status, response=response)
        .returning(Appeal.action_id)
    )
    if settled_id is not None and action.subject_id is not None:
        create_notifications(
            session,
            recipient_ids=[action.subject_id],
            kind=NotificationKind.APPEAL_DECIDED,
            target_id=action.id,
        )


def end_sanction(session: Session, action: ModerationAction, appeal_status: AppealStatus) -> None:
    """Mark the sanction as no longer applying; a pending appeal gets `appeal_status`."""
    action.ended_at = get_current_time()
    session.flush()
    settle_appeal(session, action, appeal_status)

"""Writes to and reads from the audit log, for use by every domain."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from clasp.moderation.models import SANCTION_KINDS, ActionKind, ModerationAction
from clasp.notifications.models import NotificationKind
from clasp.notifications.service import create_notifications
from clasp.reports.models import ReportReason, TargetType


def record_action(
    session: Session,
    *,
    kind: ActionKind,
    moderator_id: UUID | None,
    subject_id: UUID | None,
    target_type: TargetType,
    target_id: UUID,
    case_id: UUID | None = None,
    reason: ReportReason | None = None,
    note: str = "",
    removed_values: dict[str, Any] | None = None,
) -> ModerationAction:
    """Append to the audit log. A sanction also notifies its subject."""
    action = ModerationAction(
        kind=kind,
        moderator_id=moderator_id,
        subject_id=subject_id,
        target_type=target_type,
        target_id=target_id,
        case_id=case_id,
        reason=reason,
        note=note,
        removed_values=removed_values,
    )
    session.add(action)
    session.flush()
    if kind in SANCTION_KINDS and subject_id is not None:
        create_notifications(
            session,
            recipient_ids=[subject_id],
            kind=NotificationKind.MODERATION_NOTICE,
            target_id=action.id,
        )
    return action


def load_removal_reasons(
    session: Session, target_type: TargetType, target_ids: Collection[UUID]
) -> dict[UUID, ReportReason]:
    """Return why each removed target was removed. Only its author may receive the reason."""
    if not target_ids:
        return {}
    statement = select(ModerationAction.target_id, ModerationAction.reason).where(
        ModerationAction.target_type == target_type,
        ModerationAction.target_id.in_(target_ids),
        ModerationAction.removed_values.is_not(None),
        ModerationAction.ended_at.is_(None),
    )
    return {target_id: reason for target_id, reason in session.execute(statement) if reason}

"""A member's own sanctions and appeals."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from clasp.errors import ConflictError, NotFoundError
from clasp.moderation.excerpts import get_case_excerpt
from clasp.moderation.models import SANCTION_KINDS, Appeal, ModerationAction
from clasp.moderation.schemas import ModerationNotice
from clasp.reports.models import TargetType

SELECT_NOTICES = (
    select(ModerationAction, Appeal, get_case_excerpt(ModerationAction.case_id))
    .outerjoin(Appeal)
    .where(
        ModerationAction.subject_id == bindparam("user_id"),
        ModerationAction.kind.in_(SANCTION_KINDS),
    )
    .order_by(ModerationAction.created_at.desc())
)


def build_notice(action: ModerationAction, appeal: Appeal | None, excerpt: str) -> ModerationNotice:
    return ModerationNotice.model_validate(
        {
            "id": action.id,
            "kind": action.kind,
            "target_type": action.target_type,
            # A message has one recipient, so quoting it would name the reporter.
            "excerpt": "" if action.target_type is TargetType.MESSAGE else excerpt,
            "reason": action.reason,
            "note": action.note,
            "is_active": action.ended_at is None,
            "appeal": appeal,
            "created_at": action.created_at,
        }
    )


def list_notices(session: Session, user_id: UUID) -> list[ModerationNotice]:
    return [build_notice(*row) for row in session.execute(SELECT_NOTICES, {"user_id": user_id})]


def create_appeal(session: Session, user_id: UUID, notice_id: UUID, text: str) -> Appeal:
    action = session.get(ModerationAction, notice_id, with_for_update=True)
    if action is None or action.subject_id != user_id or action.kind not in SANCTION_KINDS:
        raise NotFoundError("Notice")
    if session.get(Appeal, notice_id) is not None:
        raise ConflictError("already_appealed", "The notice has already been appealed.")
    if action.ended_at is not None:
        raise ConflictError("sanction_ended", "The sanction no longer applies.")
    appeal = Appeal(action_id=notice_id, text=text)
    session.add(appeal)
    session.flush()
    return appeal

"""The moderators' side of appeals."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from clasp.database import inline_constant
from clasp.errors import ConflictError, NotFoundError
from clasp.moderation.audit import record_action
from clasp.moderation.audit_log import build_audit_entries
from clasp.moderation.decisions import close_case
from clasp.moderation.models import ActionKind, Appeal, AppealStatus, ModerationAction
from clasp.moderation.removal import restore_target
from clasp.moderation.sanctions import (
    check_not_subject,
    end_sanction,
    list_active_suspensions,
    set_suspended,
    settle_appeal,
)
from clasp.moderation.schemas import AppealDecision, PendingAppeal
from clasp.pagination import Page, PageRequest, load_time_page
from clasp.reports.models import ModerationCase


def list_pending_appeals(
    session: Session, moderator_id: UUID, paging: PageRequest
) -> Page[PendingAppeal]:
    statement = (
        select(Appeal, ModerationAction)
        .join(ModerationAction)
        .where(
            Appeal.status == inline_constant(AppealStatus.PENDING),
            ModerationAction.subject_id != moderator_id,
        )
    )
    sort_key = (Appeal.created_at, Appeal.action_id)
    rows, next_cursor = load_time_page(session, statement, sort_key, paging)
    entries = build_audit_entries(session, [action for _, action in rows])
    appeals = [
        PendingAppeal(
            id=action.id,
            action=entry,
            text=appeal.text,
            created_at=appeal.created_at,
        )
        for (appeal, action), entry in zip(rows, entries, strict=True)
    ]
    return Page(items=appeals, next_cursor=next_cursor)


def revert_sanction(session: Session, action: ModerationAction, case: ModerationCase) -> None:
    end_sanction(session, action, AppealStatus.GRANTED)
    if action.kind is ActionKind.HIDE:
        close_case(session, case, is_dismissed=True)
    elif action.removed_values is not None:
        restore_target(session, action.target_type, action.target_id, action.removed_values)
    elif (
        action.kind is ActionKind.SUSPEND
        and action.subject_id is not None
        and not list_active_suspensions(session, action.subject_id)
    ):
        set_suspended(session, action.subject_id, is_suspended=False)


def decide_appeal(
    session: Session, moderator_id: UUID, appeal_id: UUID, decision: AppealDecision
) -> None:
    action = session.scalar(
        select(ModerationAction).join(Appeal).where(Appeal.action_id == appeal_id)
    )
    if action is None:
        raise NotFoundError("Appeal")
    check_not_subject(moderator_id, action.subject_id)
    # A decision of the case also settles the appeal against its hide, so both lock the case.
    case = session.get_one(ModerationCase, action.case_id, with_for_update=True)
    if session.get_one(Appeal, appeal_id).status is not AppealStatus.PENDING:
        raise ConflictError("already_decided", "The appeal has already been decided.")
    status = AppealStatus.GRANTED if decision.is_granted else AppealStatus.REJECTED
    settle_appeal(session, action, status, decision.response)
    if decision.is_granted:
        revert_sanction(session, action, case)
    record_action(
        session,
        kind=ActionKind.APPEAL_GRANTED if decision.is_granted else ActionKind.APPEAL_REJECTED,
        moderator_id=moderator_id,
        subject_id=action.subject_id,
        target_type=action.target_type,
        target_id=action.target_id,
        case_id=case.id,
        note=decision.response,
    )

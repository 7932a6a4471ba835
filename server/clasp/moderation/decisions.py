"""Deciding a case."""

from functools import partial
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from clasp.clock import get_current_time
from clasp.errors import ConflictError, InvalidInputError, NotFoundError
from clasp.moderation.audit import record_action
from clasp.moderation.models import ActionKind, AppealStatus, ModerationAction
from clasp.moderation.removal import remove_target, unhide_gallery_item
from clasp.moderation.sanctions import check_not_subject, end_sanction, set_suspended
from clasp.moderation.schemas import CaseDecision, DecisionAction
from clasp.notifications.models import NotificationKind
from clasp.notifications.service import create_notifications
from clasp.reports.models import CaseSnapshot, ModerationCase, Report, ReportStatus, TargetType
from clasp.reports.snapshots import delete_disappearing_evidence, delete_snapshots

MEMBER_SANCTIONS = {DecisionAction.WARN, DecisionAction.SUSPEND}


def close_reports(session: Session, case: ModerationCase, *, is_dismissed: bool) -> None:
    closed_reports = session.execute(
        update(Report)
        .filter_by(target_type=case.target_type, target_id=case.target_id, status=ReportStatus.OPEN)
        .values(status=ReportStatus.DISMISSED if is_dismissed else ReportStatus.ACTIONED)
        .returning(Report.id, Report.reporter_id)
    ).all()
    kind = NotificationKind.REPORT_DISMISSED if is_dismissed else NotificationKind.REPORT_ACTIONED
    for report_id, reporter_id in closed_reports:
        create_notifications(session, recipient_ids=[reporter_id], kind=kind, target_id=report_id)


def end_hide(session: Session, case: ModerationCase, *, is_dismissed: bool) -> None:
    hide = session.scalar(select(ModerationAction).filter_by(case_id=case.id, kind=ActionKind.HIDE))
    if hide is not None:
        end_sanction(session, hide, AppealStatus.GRANTED if is_dismissed else AppealStatus.REJECTED)
    if case.target_type is TargetType.GALLERY:
        unhide_gallery_item(session, case.target_id)


def close_case(session: Session, case: ModerationCase, *, is_dismissed: bool) -> None:
    """The caller holds the lock on `case`."""
    case.closed_at = get_current_time()
    close_reports(session, case, is_dismissed=is_dismissed)
    end_hide(session, case, is_dismissed=is_dismissed)
    if is_dismissed:
        delete_snapshots(session, CaseSnapshot.case_id == case.id)
    else:
        delete_disappearing_evidence(session, case.id)


def apply_decision(
    session: Session, moderator_id: UUID, case: ModerationCase, decision: CaseDecision
) -> None:
    """A removal and a sanction of the member are separate actions, each with its own appeal."""
    check_not_subject(moderator_id, case.subject_id)
    if decision.action in MEMBER_SANCTIONS and case.subject_id is None:
        raise InvalidInputError(
            "case_without_member", f"action {decision.action} requires a case about a member."
        )
    record_decision = partial(
        record_action,
        session,
        moderator_id=moderator_id,
        subject_id=case.subject_id,
        target_type=case.target_type,
        target_id=case.target_id,
        case_id=case.id,
        reason=decision.reason,
        note=decision.note,
    )
    close_case(session, case, is_dismissed=decision.action is DecisionAction.DISMISS)
    if decision.action is DecisionAction.REMOVE or decision.removes_content:
        removed_values = remove_target(session, case.target_type, case.target_id)
        record_decision(kind=ActionKind.REMOVE, removed_values=removed_values)
    if decision.action is not DecisionAction.REMOVE:
        record_decision(kind=ActionKind(decision.action))
    if decision.action is DecisionAction.SUSPEND and case.subject_id is not None:
        set_suspended(session, case.subject_id, is_suspended=True)


def decide_case(
    session: Session, moderator_id: UUID, case_id: UUID, decision: CaseDecision
) -> None:
    case = session.get(ModerationCase, case_id, with_for_update=True)
    if case is None:
        raise NotFoundError("Case")
    if case.closed_at is not None:
        raise ConflictError("already_decided", "The case has already been decided.")
    apply_decision(session, moderator_id, case, decision)

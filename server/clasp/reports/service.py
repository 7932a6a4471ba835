"""Filing reports, and the cases that they open."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from clasp.errors import ConflictError, InvalidInputError, NotFoundError
from clasp.galleries.models import GalleryItem, GalleryItemState
from clasp.media.service import set_media_served
from clasp.moderation.audit import record_action
from clasp.moderation.models import ActionKind
from clasp.notifications.service import delete_notifications
from clasp.pagination import Page, PageRequest, load_time_page
from clasp.rate_limits.service import RateLimit, consume_rate_limit
from clasp.reports.models import (
    IS_CASE_OPEN,
    CasePriority,
    ModerationCase,
    Report,
    ReportReason,
    ReportStatus,
    TargetType,
)
from clasp.reports.policy import CAN_REPORT_TARGET
from clasp.reports.schemas import OwnReport, ReportCreation
from clasp.reports.snapshots import store_snapshot
from clasp.reports.targets import TARGET_MODELS, Target, extract_content
from clasp.visibility.reports import is_hidden_by_reports

REPORT_LIMIT = RateLimit("reports", max_count=60, window=timedelta(hours=1))

SELECT_REPORTABLE_TARGET = {
    target_type: select(model).where(
        model.id == bindparam("target_id"), CAN_REPORT_TARGET[target_type]
    )
    for target_type, model in TARGET_MODELS.items()
}


def get_reportable_target(
    session: Session, reporter_id: UUID, target_type: TargetType, target_id: UUID
) -> Target:
    target: Target | None = session.scalar(
        SELECT_REPORTABLE_TARGET[target_type], {"viewer_id": reporter_id, "target_id": target_id}
    )
    if target is None:
        raise NotFoundError("Target")
    # A suggester can neither edit nor delete a venue, so a report is their only way to correct it.
    if target_type is not TargetType.VENUE and extract_content(target).author_id == reporter_id:
        raise InvalidInputError("own_content", "targetId refers to the reporter's own content.")
    return target


def open_case(session: Session, target_type: TargetType, target: Target) -> ModerationCase:
    """Return the target's open case, locked, with a snapshot of the target's current version."""
    subject_id = extract_content(target).author_id
    case = session.scalars(
        insert(ModerationCase)
        .values(target_type=target_type, target_id=target.id, subject_id=subject_id)
        # The update changes nothing; it locks and returns the existing row.
        .on_conflict_do_update(
            index_elements=["target_type", "target_id"],
            index_where=IS_CASE_OPEN,
            set_={"target_id": target.id},
        )
        .returning(ModerationCase),
        execution_options={"populate_existing": True},
    ).one()
    store_snapshot(session, case, target)
    return case


def record_hide(session: Session, case: ModerationCase, reason: ReportReason) -> None:
    if case.is_hidden:
        return
    case.is_hidden = True
    case.priority = min(case.priority, CasePriority.HIDDEN)
    record_action(
        session,
        kind=ActionKind.HIDE,
        moderator_id=None,
        subject_id=case.subject_id,
        target_type=case.target_type,
        target_id=case.target_id,
        case_id=case.id,
        reason=reason,
    )


def find_own_report(
    session: Session, reporter_id: UUID, target_type: TargetType, target_id: UUID
) -> Report | None:
    return session.scalar(
        select(Report).filter_by(
            reporter_id=reporter_id, target_type=target_type, target_id=target_id
        )
    )


def create_report(session: Session, reporter_id: UUID, creation: ReportCreation) -> Report:
    target_type, target_id = creation.target_type, creation.target_id
    # The counter's row lock also serialises one reporter's parallel requests.
    consume_rate_limit(session, REPORT_LIMIT, reporter_id)
    if find_own_report(session, reporter_id, target_type, target_id):
        raise ConflictError("already_reported", "The reporter has already reported this target.")
    target = get_reportable_target(session, reporter_id, target_type, target_id)
    case = open_case(session, target_type, target)
    report = Report(reporter_id=reporter_id, **creation.model_dump(by_alias=False))
    session.add(report)
    session.flush()
    if creation.reason is ReportReason.UNDERAGE:
        case.priority = CasePriority.UNDERAGE
    if session.scalar(select(is_hidden_by_reports(target_type, target_id))):
        record_hide(session, case, creation.reason)
    return report


def request_gallery_review(session: Session, *, requester_id: UUID, item_id: UUID) -> None:
    """Hide a gallery photo that shows the requester until a moderator decides."""
    report = find_own_report(session, requester_id, TargetType.GALLERY, item_id)
    if report is not None and report.status is not ReportStatus.OPEN:
        # A decided report for another reason does not use up the pictured member's request.
        if not report.is_reporter_pictured:
            session.delete(report)
            delete_notifications(session, target_id=report.id)
        report = None
    if report is None:
        creation = ReportCreation(
            target_type=TargetType.GALLERY, target_id=item_id, reason=ReportReason.OTHER
        )
        report = create_report(session, requester_id, creation)
    report.is_reporter_pictured = True
    item = session.get(GalleryItem, item_id)
    if item is None:
        raise NotFoundError("Target")
    case = open_case(session, TargetType.GALLERY, item)
    item.state = GalleryItemState.HIDDEN
    set_media_served(session, [item.media_key], is_served=False)
    record_hide(session, case, ReportReason.OTHER)


def list_own_reports(session: Session, reporter_id: UUID, paging: PageRequest) -> Page[OwnReport]:
    statement = select(Report).where(Report.reporter_id == reporter_id)
    sort_key = (Report.created_at, Report.id)
    rows, next_cursor = load_time_page(session, statement, sort_key, paging, is_descending=True)
    return Page(
        items=[OwnReport.model_validate(report) for (report,) in rows], next_cursor=next_cursor
    )

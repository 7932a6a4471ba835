"""The report queue and the evidence of one case."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, Text, and_, cast, func, select, tuple_
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Session

from clasp.database import inline_constant
from clasp.errors import NotFoundError
from clasp.media.objects import load_media_objects
from clasp.moderation.excerpts import get_case_excerpt
from clasp.moderation.members import load_member_references
from clasp.moderation.sanctions import check_not_subject
from clasp.moderation.schemas import (
    CaseDetail,
    CaseReport,
    CaseSummary,
    ContentPreview,
    MemberReference,
)
from clasp.pagination import CursorCodec, Page, PageRequest
from clasp.reports.models import CasePriority, CaseSnapshot, ModerationCase, Report, ReportStatus
from clasp.reports.schemas import ContextMessage
from clasp.users.models import User

Priority = Annotated[int, Field(ge=CasePriority.UNDERAGE, le=CasePriority.NORMAL)]
QUEUE_CURSOR = CursorCodec(tuple[Priority, datetime, UUID])
QUEUE_ORDER = (ModerationCase.priority, ModerationCase.created_at, ModerationCase.id)

IS_REPORT_OF_CASE: ColumnElement[bool] = and_(
    Report.target_type == ModerationCase.target_type,
    Report.target_id == ModerationCase.target_id,
    Report.status == inline_constant(ReportStatus.OPEN),
    ModerationCase.closed_at.is_(None),
)
SELECT_REASONS = select(
    func.array_agg(aggregate_order_by(cast(Report.reason, Text), Report.created_at))
).where(IS_REPORT_OF_CASE)
SELECT_QUEUE = (
    select(ModerationCase, get_case_excerpt(ModerationCase.id), SELECT_REASONS.scalar_subquery())
    .where(ModerationCase.closed_at.is_(None))
    .order_by(*QUEUE_ORDER)
)


def list_open_cases(session: Session, moderator_id: UUID, paging: PageRequest) -> Page[CaseSummary]:
    statement = SELECT_QUEUE.where(ModerationCase.subject_id.is_distinct_from(moderator_id))
    if paging.cursor:
        last_key = QUEUE_CURSOR.decode_cursor(paging.cursor)
        statement = statement.where(tuple_(*QUEUE_ORDER) > last_key)
    rows, next_cursor = QUEUE_CURSOR.split_page(
        session.execute(statement.limit(paging.limit + 1)).all(),
        paging.limit,
        lambda row: (row[0].priority, row[0].created_at, row[0].id),
    )
    members = load_member_references(session, (case.subject_id for case, _, _ in rows))
    summaries = [
        CaseSummary(
            id=case.id,
            target_type=case.target_type,
            target_id=case.target_id,
            subject=members.get(case.subject_id),
            excerpt=excerpt,
            reasons=reasons or [],
            is_hidden=case.is_hidden,
            created_at=case.created_at,
        )
        for case, excerpt, reasons in rows
    ]
    return Page(items=summaries, next_cursor=next_cursor)


def load_versions(session: Session, case_id: UUID) -> list[ContentPreview]:
    snapshots = session.scalars(
        select(CaseSnapshot).filter_by(case_id=case_id).order_by(CaseSnapshot.created_at.desc())
    ).all()
    media = load_media_objects(session, (key for row in snapshots for key in row.media_keys))
    return [
        ContentPreview(
            title=snapshot.title,
            text=snapshot.text,
            media=[media[key] for key in snapshot.media_keys if key in media],
            is_disappearing=snapshot.is_disappearing,
            preceding_messages=list(
                map(ContextMessage.model_validate, snapshot.preceding_messages)
            ),
            created_at=snapshot.created_at,
        )
        for snapshot in snapshots
    ]


def load_open_reports(session: Session, case_id: UUID) -> list[CaseReport]:
    rows = session.execute(
        select(Report, User)
        .join(User, User.id == Report.reporter_id)
        .join(ModerationCase, IS_REPORT_OF_CASE)
        .where(ModerationCase.id == case_id)
        .order_by(Report.created_at)
    )
    return [
        CaseReport(
            id=report.id,
            reporter=MemberReference.model_validate(reporter),
            reason=report.reason,
            note=report.note,
            is_reporter_pictured=report.is_reporter_pictured,
            created_at=report.created_at,
        )
        for report, reporter in rows
    ]


def get_case_detail(session: Session, moderator_id: UUID, case_id: UUID) -> CaseDetail:
    case = session.get(ModerationCase, case_id)
    if case is None:
        raise NotFoundError("Case")
    check_not_subject(moderator_id, case.subject_id)
    return CaseDetail(
        id=case.id,
        versions=load_versions(session, case.id),
        reports=load_open_reports(session, case.id),
    )

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import aliased

from clasp.database import inline_constant
from clasp.reports.models import Report, ReportStatus, TargetType
from clasp.visibility import IdExpression

HIDE_THRESHOLD = 3


def is_hidden_by_reports(target_type: TargetType, target_id: IdExpression) -> ColumnElement[bool]:
    report = aliased(Report)
    open_report_count = (
        select(func.count())
        .where(
            report.target_type == inline_constant(target_type),
            report.target_id == target_id,
            report.status == inline_constant(ReportStatus.OPEN),
        )
        .correlate_except(report)
        .scalar_subquery()
    )
    return open_report_count >= HIDE_THRESHOLD

from sqlalchemy import ColumnElement, func, select

from clasp.reports.models import CaseSnapshot
from clasp.visibility import IdExpression

EXCERPT_LENGTH = 160


def get_case_excerpt(case_id: IdExpression) -> ColumnElement[str]:
    """The title or else the start of the text of the case's newest snapshot."""
    title_or_text = func.coalesce(func.nullif(CaseSnapshot.title, ""), CaseSnapshot.text)
    newest_excerpt = (
        select(func.left(title_or_text, EXCERPT_LENGTH))
        .where(CaseSnapshot.case_id == case_id)
        .order_by(CaseSnapshot.created_at.desc())
        .limit(1)
        .scalar_subquery()
    )
    return func.coalesce(newest_excerpt, "")

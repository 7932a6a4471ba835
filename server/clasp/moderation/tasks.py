from datetime import timedelta

from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Session

from clasp.clock import get_current_time
from clasp.jobs import Job
from clasp.moderation.models import Appeal, AppealStatus, ContentReview, ModerationAction
from clasp.moderation.review import REVIEW_WINDOW
from clasp.reports.models import CaseSnapshot, ModerationCase
from clasp.reports.snapshots import delete_snapshots

EVIDENCE_RETENTION = timedelta(days=180)


def delete_expired_evidence(session: Session) -> None:
    has_pending_appeal = exists().where(
        ModerationAction.case_id == ModerationCase.id,
        Appeal.action_id == ModerationAction.id,
        Appeal.status == AppealStatus.PENDING,
    )
    expired_case_ids = select(ModerationCase.id).where(
        ModerationCase.closed_at < get_current_time() - EVIDENCE_RETENTION, ~has_pending_appeal
    )
    delete_snapshots(session, CaseSnapshot.case_id.in_(expired_case_ids))


def delete_expired_reviews(session: Session) -> None:
    window_start = get_current_time() - REVIEW_WINDOW
    session.execute(delete(ContentReview).where(ContentReview.created_at < window_start))


JOBS = [
    Job("moderation.delete_expired_evidence", delete_expired_evidence, timedelta(hours=1)),
    Job("moderation.delete_expired_reviews", delete_expired_reviews, timedelta(hours=1)),
]

from datetime import datetime
from typing import Annotated
from uuid import UUID

from clasp.reports.models import ReportReason, ReportStatus, TargetType
from clasp.schemas import ApiModel, limit_text_length

Note = Annotated[str, limit_text_length(1000)]


class ReportCreation(ApiModel):
    target_type: TargetType
    target_id: UUID
    reason: ReportReason
    note: Note = ""


class OwnReport(ApiModel):
    """A report as its reporter sees it."""

    id: UUID
    target_type: TargetType
    target_id: UUID
    reason: ReportReason
    note: str
    status: ReportStatus
    created_at: datetime


class ContextMessage(ApiModel):
    """A message that precedes a reported one. Its media is not copied."""

    is_from_subject: bool
    kind: str
    body: str
    created_at: datetime

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import model_validator

from clasp.media.schemas import MediaObject
from clasp.moderation.models import ActionKind, AppealStatus
from clasp.reports.models import ReportReason, TargetType
from clasp.reports.schemas import ContextMessage, Note
from clasp.schemas import ApiModel, limit_text_length
from clasp.users.models import UserStatus


class DecisionAction(StrEnum):
    DISMISS = "dismiss"
    REMOVE = "remove"
    WARN = "warn"
    SUSPEND = "suspend"


class CaseDecision(ApiModel):
    """`removesContent` adds a removal to a warning or a suspension."""

    action: DecisionAction
    reason: ReportReason | None = None
    note: Note = ""
    removes_content: bool = False

    @model_validator(mode="after")
    def check_sanction_fields(self) -> Self:
        is_dismissal = self.action is DecisionAction.DISMISS
        if not is_dismissal and self.reason is None:
            raise ValueError(f"reason is required for action {self.action}")
        if is_dismissal and self.removes_content:
            raise ValueError("removesContent must be false for action dismiss")
        return self


class MemberReference(ApiModel):
    """A member as moderators see them, regardless of blocks."""

    id: UUID
    display_name: str
    status: UserStatus


class MemberRecord(MemberReference):
    created_at: datetime
    verification_rank: int
    is_moderator: bool


class AuditEntry(ApiModel):
    id: UUID
    case_id: UUID | None
    kind: ActionKind
    moderator: MemberReference | None
    subject: MemberReference | None
    target_type: TargetType
    reason: ReportReason | None
    note: str
    created_at: datetime
    ended_at: datetime | None


class ContentPreview(ApiModel):
    title: str
    text: str
    media: list[MediaObject]
    is_disappearing: bool
    preceding_messages: list[ContextMessage]
    created_at: datetime


class CaseReport(ApiModel):
    id: UUID
    reporter: MemberReference
    reason: ReportReason
    note: str
    is_reporter_pictured: bool
    created_at: datetime


class CaseSummary(ApiModel):
    id: UUID
    target_type: TargetType
    target_id: UUID
    subject: MemberReference | None
    excerpt: str
    # One element for each open report, oldest first.
    reasons: list[ReportReason]
    is_hidden: bool
    created_at: datetime


class CaseDetail(ApiModel):
    id: UUID
    # Each version of the target that was reported, newest first.
    versions: list[ContentPreview]
    reports: list[CaseReport]


class NewContent(ApiModel):
    id: UUID
    target_type: TargetType
    author: MemberReference | None
    preview: ContentPreview


class PendingAppeal(ApiModel):
    """An appeal has the id of the action that it contests."""

    id: UUID
    action: AuditEntry
    text: str
    created_at: datetime


class AppealDecision(ApiModel):
    is_granted: bool
    response: Note = ""


class AppealCreation(ApiModel):
    text: Annotated[str, limit_text_length(1000, min_length=1)]


class OwnAppeal(ApiModel):
    text: str
    status: AppealStatus
    response: str


class ModerationNotice(ApiModel):
    """A sanction as its subject sees it: without the reporter and the moderator."""

    id: UUID
    kind: Literal[ActionKind.HIDE, ActionKind.REMOVE, ActionKind.WARN, ActionKind.SUSPEND]
    target_type: TargetType
    excerpt: str
    reason: ReportReason
    note: str
    is_active: bool
    appeal: OwnAppeal | None
    created_at: datetime


class AccountStanding(ApiModel):
    status: UserStatus
    notices: list[ModerationNotice]

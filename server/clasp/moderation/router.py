from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from clasp.auth.dependencies import Account, Moderator
from clasp.dependencies import RequestSession
from clasp.moderation import appeals, audit_log, cases, decisions, members, review, standing
from clasp.moderation.review import ReviewType
from clasp.moderation.schemas import (
    AccountStanding,
    AppealCreation,
    AppealDecision,
    AuditEntry,
    CaseDecision,
    CaseDetail,
    CaseSummary,
    MemberRecord,
    NewContent,
    OwnAppeal,
    PendingAppeal,
)
from clasp.pagination import Page, Paging
from clasp.schemas import SearchQuery
from clasp.users.dependencies import UserId

account_router = APIRouter(tags=["moderation"])
moderator_router = APIRouter(tags=["moderation"])

AppealId = Annotated[UUID, Path(alias="appealId")]
CaseId = Annotated[UUID, Path(alias="caseId")]
NoticeId = Annotated[UUID, Path(alias="noticeId")]
TargetId = Annotated[UUID, Path(alias="targetId")]
PathReviewType = Annotated[ReviewType, Path(alias="targetType")]


@account_router.get("/me/standing")
def get_account_standing(session: RequestSession, user: Account) -> AccountStanding:
    return AccountStanding(status=user.status, notices=standing.list_notices(session, user.id))


@account_router.post("/me/notices/{noticeId}/appeal", status_code=201)
def create_appeal(
    session: RequestSession, user: Account, notice_id: NoticeId, creation: AppealCreation
) -> OwnAppeal:
    appeal = standing.create_appeal(session, user.id, notice_id, creation.text)
    return OwnAppeal.model_validate(appeal)


@moderator_router.get("/cases")
def list_cases(session: RequestSession, moderator: Moderator, paging: Paging) -> Page[CaseSummary]:
    return cases.list_open_cases(session, moderator.id, paging)


@moderator_router.get("/cases/{caseId}")
def get_case(session: RequestSession, moderator: Moderator, case_id: CaseId) -> CaseDetail:
    return cases.get_case_detail(session, moderator.id, case_id)


@moderator_router.post("/cases/{caseId}/decision", status_code=204)
def decide_case(
    session: RequestSession, moderator: Moderator, case_id: CaseId, decision: CaseDecision
) -> None:
    decisions.decide_case(session, moderator.id, case_id, decision)


@moderator_router.get("/content/{targetType}")
def list_new_content(
    session: RequestSession, moderator: Moderator, review_type: PathReviewType, paging: Paging
) -> Page[NewContent]:
    return review.list_new_content(session, moderator.id, review_type, paging)


@moderator_router.post("/content/{targetType}/{targetId}/decision", status_code=204)
def decide_new_content(
    session: RequestSession,
    moderator: Moderator,
    review_type: PathReviewType,
    target_id: TargetId,
    decision: CaseDecision,
) -> None:
    review.decide_new_content(session, moderator.id, review_type, target_id, decision)


@moderator_router.get("/appeals")
def list_appeals(
    session: RequestSession, moderator: Moderator, paging: Paging
) -> Page[PendingAppeal]:
    return appeals.list_pending_appeals(session, moderator.id, paging)


@moderator_router.post("/appeals/{appealId}/decision", status_code=204)
def decide_appeal(
    session: RequestSession, moderator: Moderator, appeal_id: AppealId, decision: AppealDecision
) -> None:
    appeals.decide_appeal(session, moderator.id, appeal_id, decision)


@moderator_router.get("/members")
def search_member_records(
    session: RequestSession, paging: Paging, query: Annotated[SearchQuery, Query()] = ""
) -> Page[MemberRecord]:
    return members.search_members(session, query.strip(), paging)


@moderator_router.delete("/members/{userId}/suspension", status_code=204)
def unsuspend_member(session: RequestSession, moderator: Moderator, user_id: UserId) -> None:
    members.unsuspend_member(session, moderator.id, user_id)


@moderator_router.get("/audit-log")
def list_audit_entries(
    session: RequestSession,
    moderator: Moderator,
    paging: Paging,
    subject_id: Annotated[UUID | None, Query(alias="subjectId")] = None,
) -> Page[AuditEntry]:
    return audit_log.list_audit_entries(session, moderator.id, subject_id, paging)

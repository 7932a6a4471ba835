from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from clasp.auth.dependencies import Moderator, Viewer
from clasp.dependencies import RequestSession
from clasp.pagination import Page, Paging
from clasp.users.dependencies import UserId
from clasp.verification import review, service, vouches
from clasp.verification.schemas import (
    PendingVerification,
    PoseAssignment,
    SelfieSubmission,
    VerificationDecision,
    VerificationStatus,
)

router = APIRouter(tags=["verification"])
moderator_router = APIRouter(tags=["verification"])


@router.get("/me/verification")
def get_verification_status(session: RequestSession, viewer: Viewer) -> VerificationStatus:
    return service.build_status(session, viewer)


@router.put("/me/verification/pose")
def assign_selfie_pose(session: RequestSession, viewer: Viewer) -> PoseAssignment:
    return PoseAssignment(pose=service.assign_pose(session, viewer))


@router.post("/me/verification/selfie", status_code=201)
def submit_selfie(
    session: RequestSession, viewer: Viewer, body: SelfieSubmission
) -> VerificationStatus:
    service.submit_selfie(session, viewer, body.media_key)
    return service.build_status(session, viewer)


@router.put("/users/{userId}/vouch", status_code=204)
def give_vouch(session: RequestSession, viewer: Viewer, user_id: UserId) -> None:
    vouches.give_vouch(session, viewer.id, user_id)


@router.delete("/users/{userId}/vouch", status_code=204)
def withdraw_vouch(session: RequestSession, viewer: Viewer, user_id: UserId) -> None:
    vouches.withdraw_vouch(session, viewer.id, user_id)


@moderator_router.get("/verifications")
def list_pending_verifications(
    session: RequestSession, moderator: Moderator, paging: Paging
) -> Page[PendingVerification]:
    return review.list_pending_verifications(session, moderator.id, paging)


@moderator_router.post("/verifications/{verificationId}/decision", status_code=204)
def decide_verification(
    session: RequestSession,
    moderator: Moderator,
    verification_id: Annotated[UUID, Path(alias="verificationId")],
    body: VerificationDecision,
) -> None:
    review.decide_verification(session, moderator.id, verification_id, body)

from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import model_validator

from clasp.media.schemas import MediaObject
from clasp.schemas import ApiModel
from clasp.users.schemas import UserSummary
from clasp.verification.models import SelfiePose, SelfieRejectionReason, SelfieState


class VerificationStatus(ApiModel):
    rank: int
    selfie_state: SelfieState
    rejection_reason: SelfieRejectionReason | None
    vouchers: list[UserSummary]
    required_vouch_count: int


class PoseAssignment(ApiModel):
    pose: SelfiePose


class SelfieSubmission(ApiModel):
    media_key: UUID


class PendingVerification(ApiModel):
    id: UUID
    user_id: UUID
    display_name: str
    pose: SelfiePose
    selfie: MediaObject
    photos: list[MediaObject]
    submitted_at: datetime


class VerificationDecision(ApiModel):
    is_approved: bool
    rejection_reason: SelfieRejectionReason | None = None

    @model_validator(mode="after")
    def require_reason_for_rejection(self) -> Self:
        if self.is_approved == (self.rejection_reason is not None):
            raise ValueError("rejectionReason must be given exactly when isApproved is false")
        return self

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from clasp.database import Base, CreationTime, UserReference, UuidPrimaryKey


class SelfiePose(StrEnum):
    THUMBS_UP = "thumbs_up"
    PEACE_SIGN = "peace_sign"
    OPEN_PALM = "open_palm"
    FIST = "fist"
    POINT_UP = "point_up"
    HAND_ON_HEAD = "hand_on_head"
    TOUCH_EAR = "touch_ear"
    TOUCH_CHIN = "touch_chin"


class SelfieState(StrEnum):
    NOT_SUBMITTED = "not_submitted"
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class SelfieRejectionReason(StrEnum):
    WRONG_POSE = "wrong_pose"
    FACE_UNCLEAR = "face_unclear"
    PHOTO_MISMATCH = "photo_mismatch"


class PhotoVerification(Base):
    """A user's latest attempt. Each attempt has a new id, so a decision fits one selfie only."""

    __tablename__ = "photo_verifications"
    __table_args__ = (
        Index(None, "submitted_at", "id", postgresql_where=text("state = 'pending'")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserReference] = mapped_column(unique=True)
    pose: Mapped[SelfiePose]
    state: Mapped[SelfieState] = mapped_column(default=SelfieState.NOT_SUBMITTED)
    selfie_key: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.key", ondelete="SET NULL"), index=True
    )
    # The profile photos at submission. Photos added later are not compared with the selfie.
    photo_keys: Mapped[list[UUID]] = mapped_column(default=list)
    rejection_reason: Mapped[SelfieRejectionReason | None]
    submitted_at: Mapped[datetime | None]


class Vouch(Base):
    __tablename__ = "vouches"
    __table_args__ = (CheckConstraint("voucher_id <> recipient_id", name="distinct_users"),)

    voucher_id: Mapped[UserReference] = mapped_column(primary_key=True)
    recipient_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreationTime]

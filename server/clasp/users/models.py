from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, Index, and_, case, func, literal_column, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from clasp.clock import CURRENT_TIME, get_current_time
from clasp.database import Base, CreationTime, UuidPrimaryKey

PHOTO_VERIFIED_RANK = 1
VOUCHED_RANK = 2
MEMBER_RANK = 3


class AgeStatus(StrEnum):
    PENDING = "pending"
    PASSED = "passed"
    FAILED = "failed"


class UserStatus(StrEnum):
    ACTIVE = "active"
    SUSPENDED = "suspended"
    DELETED = "deleted"


class Language(StrEnum):
    EN = "en"
    DE = "de"
    FR = "fr"
    ES = "es"
    IT = "it"
    NL = "nl"
    PT = "pt"
    PL = "pl"


class MessagePolicy(StrEnum):
    EVERYONE = "everyone"
    FRIENDS = "friends"
    VERIFIED = "verified"
    NOBODY = "nobody"


class VisibilityLevel(StrEnum):
    EVERYONE = "everyone"
    FRIENDS = "friends"
    NOBODY = "nobody"


class ProfileField(StrEnum):
    """The keys of `User.visibility`."""

    BIO = "bio"
    CITY = "city"
    PHOTOS = "photos"
    KINKS = "kinks"
    AGE = "age"
    DISTANCE = "distance"
    LAST_ACTIVE = "lastActive"
    TRIPS = "trips"
    ATTENDANCE = "attendance"
    CLUBS = "clubs"
    BIRTHDAY = "birthday"
    FRIENDS = "friends"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("earned_rank BETWEEN 0 AND 2", name="earned_rank_range"),
        CheckConstraint("cardinality(photo_keys) <= 6", name="photo_count"),
        CheckConstraint(
            "profile_completed_at IS NULL OR (age_status = 'passed' AND birthday IS NOT NULL"
            " AND home_lat IS NOT NULL AND home_lng IS NOT NULL)",
            name="complete_profile",
        ),
        Index(
            "ix_users_display_name_trigram",
            literal_column("normalize_text(display_name)").label("normalized_name"),
            postgresql_using="gin",
            postgresql_ops={"normalized_name": "gin_trgm_ops"},
        ),
        Index(None, "home_lat", "home_lng", "id"),
        # Lets the map count the members whom a stranger sees with an index-only scan.
        Index(
            "ix_users_public_home",
            "home_lat",
            "home_lng",
            postgresql_where=text(
                "status = 'active' AND profile_completed_at IS NOT NULL"
                " AND jsonb_extract_path_text(visibility, 'distance') = 'everyone'"
            ),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    # NULL once the account is deleted.
    email: Mapped[str | None] = mapped_column(unique=True)
    status: Mapped[UserStatus] = mapped_column(default=UserStatus.ACTIVE)
    age_status: Mapped[AgeStatus] = mapped_column(default=AgeStatus.PENDING)
    is_moderator: Mapped[bool] = mapped_column(default=False)
    language: Mapped[Language] = mapped_column(default=Language.EN)

    display_name: Mapped[str] = mapped_column(default="")
    pronouns: Mapped[str] = mapped_column(default="")
    bio: Mapped[str] = mapped_column(default="")
    birthday: Mapped[date | None]
    city: Mapped[str] = mapped_column(default="")
    # The centre of a grid cell; see clasp.geo.snap_to_grid.
    home_lat: Mapped[float | None]
    home_lng: Mapped[float | None]
    photo_keys: Mapped[list[UUID]] = mapped_column(default=list)
    kink_ids: Mapped[list[str]] = mapped_column(default=list)

    message_policy: Mapped[MessagePolicy] = mapped_column(default=MessagePolicy.NOBODY)
    # Loaded as plain strings, so compare with ==. A missing key hides the field.
    visibility: Mapped[dict[ProfileField, VisibilityLevel]] = mapped_column(JSONB, default=dict)

    # The part of verification_rank that does not depend on the current time.
    earned_rank: Mapped[int] = mapped_column(default=0)
    member_until: Mapped[datetime | None]

    created_at: Mapped[CreationTime]
    # When the text or an image last changed; moderators review the latest changes.
    content_changed_at: Mapped[CreationTime] = mapped_column(server_default=func.now())
    last_active_at: Mapped[CreationTime]
    profile_completed_at: Mapped[datetime | None]
    rules_accepted_at: Mapped[datetime | None]
    sensitive_data_consent_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    @hybrid_property
    def is_member(self) -> bool:
        return self.member_until is not None and self.member_until > get_current_time()

    @is_member.inplace.expression
    @classmethod
    def _is_member_expression(cls) -> ColumnElement[bool]:
        return func.coalesce(cls.member_until > CURRENT_TIME, False)

    @hybrid_property
    def verification_rank(self) -> int:
        is_vouched_member = self.earned_rank == VOUCHED_RANK and self.is_member
        return MEMBER_RANK if is_vouched_member else self.earned_rank

    @verification_rank.inplace.expression
    @classmethod
    def _verification_rank_expression(cls) -> ColumnElement[int]:
        is_vouched_member = and_(cls.earned_rank == VOUCHED_RANK, cls.is_member)
        return case((is_vouched_member, MEMBER_RANK), else_=cls.earned_rank)

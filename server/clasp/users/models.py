from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, Computed, Index, and_, case, func, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, MappedColumn, mapped_column

from clasp.clock import CURRENT_TIME, get_current_time
from clasp.database import Base, CreationTime, UserReference, UuidPrimaryKey

PHOTO_VERIFIED_RANK = 1
VOUCHED_RANK = 2
MEMBER_RANK = 3
IS_ACTIVE_SQL = "status = 'active' AND profile_completed_at IS NOT NULL"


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


def build_generated_column(expression: str) -> MappedColumn[Any]:
    """Declare a column that PostgreSQL derives from the row and that only SQL conditions read."""
    return mapped_column(Computed(expression, persisted=True), deferred=True)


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
        Index(None, "home_lat", "home_lng", "id"),
        Index(None, "birthday"),
        Index(None, "kink_ids", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
        Index(
            "ix_users_name_ngrams",
            text("extract_ngrams(normalized_name)"),
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
        ),
        # The next two serve index-only scans, the first for the map without filters.
        Index(
            "ix_users_public_map_cell",
            "map_lat",
            "map_lng",
            postgresql_where=text(f"{IS_ACTIVE_SQL} AND distance_level = 'everyone'"),
        ),
        Index(
            "ix_users_discover_filters",
            "map_lat",
            "map_lng",
            postgresql_include=[
                *("id", "home_lat", "home_lng", "member_until", "earned_rank", "birthday"),
                *("distance_level", "age_level", "last_active_level", "kinks_level", "kink_ids"),
            ],
            postgresql_where=text(IS_ACTIVE_SQL),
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
    normalized_name: Mapped[str] = build_generated_column("normalize_text(display_name)")
    pronouns: Mapped[str] = mapped_column(default="")
    bio: Mapped[str] = mapped_column(default="")
    birthday: Mapped[date | None]
    city: Mapped[str] = mapped_column(default="")
    # The centre of a grid cell; see clasp.geo.snap_to_grid.
    home_lat: Mapped[float | None]
    home_lng: Mapped[float | None]
    # The centre of the finest map cell that contains the home; see clasp.discover.map_grid.
    map_lat: Mapped[float | None] = build_generated_column("snap_map_lat(home_lat)")
    map_lng: Mapped[float | None] = build_generated_column("snap_map_lng(home_lat, home_lng)")
    photo_keys: Mapped[list[UUID]] = mapped_column(default=list)
    kink_ids: Mapped[list[str]] = mapped_column(default=list)

    message_policy: Mapped[MessagePolicy] = mapped_column(default=MessagePolicy.NOBODY)
    # Loaded as plain strings, so compare with ==. A missing key hides the field.
    visibility: Mapped[dict[ProfileField, VisibilityLevel]] = mapped_column(JSONB, default=dict)
    # The levels that Discover filters by, as columns, so that an index can hold them.
    distance_level: Mapped[str | None] = build_generated_column("visibility ->> 'distance'")
    age_level: Mapped[str | None] = build_generated_column("visibility ->> 'age'")
    kinks_level: Mapped[str | None] = build_generated_column("visibility ->> 'kinks'")
    last_active_level: Mapped[str | None] = build_generated_column("visibility ->> 'lastActive'")

    # The part of verification_rank that does not depend on the current time.
    earned_rank: Mapped[int] = mapped_column(default=0)
    member_until: Mapped[datetime | None]

    created_at: Mapped[CreationTime]
    # When the text or an image last changed; moderators review the latest changes.
    content_changed_at: Mapped[CreationTime] = mapped_column(server_default=func.now())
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


class UserActivity(Base):
    """A user's last request. Updating `users` this often would defeat its index-only scans."""

    __tablename__ = "user_activity"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    last_active_at: Mapped[datetime]

from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from clasp.kinks.schemas import KinkIds
from clasp.media.schemas import MediaObject
from clasp.schemas import (
    ApiModel,
    CityName,
    Latitude,
    Longitude,
    Omittable,
    limit_text_length,
    remove_duplicates,
)
from clasp.users.models import (
    AgeStatus,
    Language,
    MessagePolicy,
    ProfileField,
    UserStatus,
    VisibilityLevel,
)

DisplayName = Annotated[str, limit_text_length(30, min_length=2)]
Pronouns = Annotated[str, limit_text_length(30)]
Bio = Annotated[str, limit_text_length(500)]
Birthday = Annotated[date, Field(ge=date(1900, 1, 1))]
PhotoKeys = Annotated[list[UUID], Field(max_length=6), AfterValidator(remove_duplicates)]


class PrivacyPreset(StrEnum):
    OPEN = "open"
    DISCREET = "discreet"


class UserSummary(ApiModel):
    """How a member appears in lists and beside content."""

    id: UUID
    display_name: str
    is_member: bool
    verification_rank: int
    photo: Omittable[MediaObject] = None


class ProfileUpdate(ApiModel):
    """Absent and null fields stay unchanged. `visibility` is merged into the stored levels."""

    display_name: DisplayName | None = None
    pronouns: Pronouns | None = None
    bio: Bio | None = None
    birthday: Birthday | None = None
    city: CityName | None = None
    home_lat: Latitude | None = None
    home_lng: Longitude | None = None
    photo_keys: PhotoKeys | None = None
    kink_ids: KinkIds | None = None
    language: Language | None = None
    message_policy: MessagePolicy | None = None
    visibility: dict[ProfileField, VisibilityLevel] | None = None

    @model_validator(mode="after")
    def require_both_coordinates(self) -> Self:
        if (self.home_lat is None) != (self.home_lng is None):
            raise ValueError("homeLat and homeLng must be given together")
        return self


class ProfileCreation(ProfileUpdate):
    display_name: DisplayName
    birthday: Birthday
    city: CityName
    home_lat: Latitude
    home_lng: Longitude
    privacy_preset: PrivacyPreset
    rules_accepted: Literal[True]
    sensitive_data_consent: Literal[True]


class OwnProfile(ApiModel):
    """The signed-in user's own account. No other member receives this schema."""

    id: UUID
    email: str
    status: UserStatus
    age_status: AgeStatus
    is_profile_complete: bool
    is_moderator: bool
    is_member: bool
    member_until: datetime | None
    verification_rank: int
    language: Language
    display_name: str
    pronouns: str
    bio: str
    birthday: date | None
    city: str
    home_lat: float | None
    home_lng: float | None
    photo_keys: list[UUID]
    photos: list[MediaObject]
    kink_ids: list[str]
    message_policy: MessagePolicy
    visibility: dict[ProfileField, VisibilityLevel]

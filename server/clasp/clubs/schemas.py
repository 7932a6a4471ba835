from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from clasp.clubs.models import ClubRole, ClubScope, ClubState
from clasp.media.schemas import MediaObject
from clasp.reports.models import ReportReason
from clasp.schemas import (
    ApiModel,
    CityName,
    ClientId,
    Latitude,
    Longitude,
    Omittable,
    OptionalCoordinates,
    SearchQuery,
    limit_text_length,
)
from clasp.users.schemas import UserSummary

ClubName = Annotated[str, limit_text_length(60, min_length=2)]
ClubDescription = Annotated[str, limit_text_length(2000)]


class ClubViewerStatus(StrEnum):
    NONE = "none"
    REQUESTED = "requested"
    JOINED = "joined"
    BANNED = "banned"


class ClubCreation(ApiModel):
    """A local club needs `city`, `lat` and `lng`; an international club stores none of them."""

    client_id: ClientId | None = None
    name: ClubName
    description: ClubDescription = ""
    scope: ClubScope
    city: CityName | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    cover_key: UUID | None = None
    requires_approval: bool = False


class ClubUpdate(ApiModel):
    """Absent fields stay unchanged. Null removes the cover and leaves other fields unchanged."""

    name: ClubName | None = None
    description: ClubDescription | None = None
    scope: ClubScope | None = None
    city: CityName | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    cover_key: UUID | None = None
    requires_approval: bool | None = None


class ClubSearch(OptionalCoordinates):
    query: SearchQuery = ""
    scope: ClubScope | None = None
    is_joined: bool | None = None


class ClubRoleChange(ApiModel):
    role: Literal[ClubRole.ADMIN, ClubRole.MEMBER]


class ClubOwnerChange(ApiModel):
    user_id: UUID


class ClubSummary(ApiModel):
    """`member_count` includes hidden members, so it is the same for every viewer."""

    id: UUID
    name: str
    scope: ClubScope
    state: ClubState
    city: str | None
    cover: MediaObject | None
    requires_approval: bool
    member_count: int
    viewer_status: ClubViewerStatus
    viewer_role: ClubRole | None
    distance_km: Omittable[int] = None


class ClubDetail(ClubSummary):
    description: str
    lat: float | None
    lng: float | None
    # Absent when the member list would not name the owner.
    owner: Omittable[UserSummary] = None
    # Present for admins only.
    join_request_count: Omittable[int] = None
    # Present for the owner only: the members whom a block or a suspension hides from them.
    hidden_member_count: Omittable[int] = None
    # Only the owner can load a removed club.
    removal_reason: Omittable[ReportReason] = None


class ClubMemberEntry(ApiModel):
    user: UserSummary
    role: ClubRole

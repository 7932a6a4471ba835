from enum import StrEnum
from uuid import UUID

from clasp.chat.policy import SendRefusal
from clasp.media.schemas import MediaObject
from clasp.relationships.schemas import FriendshipState
from clasp.schemas import ApiModel, Omittable
from clasp.users.models import ProfileField
from clasp.users.schemas import UserSummary
from clasp.visibility.fields import ActivityStatus


class DayOfYear(ApiModel):
    month: int
    day: int


class VisibleProfile(ApiModel):
    """A field that is hidden from the viewer is absent."""

    id: UUID
    display_name: str
    pronouns: str
    is_member: bool
    verification_rank: int
    bio: Omittable[str] = None
    city: Omittable[str] = None
    photos: Omittable[list[MediaObject]] = None
    kink_ids: Omittable[list[str]] = None
    age: Omittable[int] = None
    birthday: Omittable[DayOfYear] = None
    distance_km: Omittable[int] = None
    last_active: Omittable[ActivityStatus] = None


class FriendsOverview(ApiModel):
    """`mutual_friends` holds the first few of `mutual_count`."""

    mutual_count: int
    mutual_friends: list[UserSummary]


class MemberProfile(VisibleProfile):
    friends: Omittable[FriendsOverview] = None
    friendship: FriendshipState
    is_following: bool
    is_follower: bool
    has_vouched: bool
    can_vouch: bool
    can_message: bool
    message_refusal: SendRefusal | None


class PreviewAudience(StrEnum):
    STRANGER = "stranger"
    FRIEND = "friend"


class ProfilePreview(VisibleProfile):
    shared_fields: list[ProfileField]


class OwnCounts(ApiModel):
    friend_count: int
    request_count: int
    follower_count: int
    following_count: int
    club_count: int

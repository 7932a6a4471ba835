from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from clasp.media.schemas import MediaObject
from clasp.posts.models import PostAudience, PostKind, PostState
from clasp.reports.models import ReportReason
from clasp.schemas import ApiModel, ClientId, Omittable, limit_text_length, remove_duplicates
from clasp.users.schemas import UserSummary

MediaKeys = Annotated[list[UUID], Field(max_length=10), AfterValidator(remove_duplicates)]


class PostCreation(ApiModel):
    client_id: ClientId
    replaced_client_ids: list[ClientId] = Field(
        default_factory=list,
        max_length=20,
        description="Earlier attempts to send this draft. Posts that they created are deleted.",
    )
    kind: PostKind = PostKind.POST
    text: Annotated[str, limit_text_length(2000)] = ""
    media_keys: MediaKeys = Field(default_factory=list)
    audience: PostAudience
    club_id: UUID | None = None
    event_id: UUID | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.text and not self.media_keys:
            raise ValueError("text or mediaKeys must be given")
        return self

    @model_validator(mode="after")
    def require_audience_id(self) -> Self:
        if (self.audience is PostAudience.CLUB) != (self.club_id is not None):
            raise ValueError("clubId must be given if and only if audience is club")
        if (self.audience is PostAudience.EVENT) != (self.event_id is not None):
            raise ValueError("eventId must be given if and only if audience is event")
        return self

    @model_validator(mode="after")
    def restrict_moment(self) -> Self:
        if self.kind is PostKind.MOMENT and len(self.media_keys) != 1:
            raise ValueError("mediaKeys must have exactly 1 item if kind is moment")
        if self.kind is PostKind.MOMENT and (self.club_id or self.event_id):
            raise ValueError("audience must be public or friends if kind is moment")
        return self


class CommentCreation(ApiModel):
    client_id: ClientId
    text: Annotated[str, limit_text_length(1000, min_length=1)]


class AuthoredContent(ApiModel):
    """Only the author receives content that is removed or under review."""

    id: UUID
    author: UserSummary
    text: str
    state: PostState
    is_under_review: bool
    removal_reason: Omittable[ReportReason] = None
    created_at: datetime


class PostDetail(AuthoredContent):
    kind: PostKind
    media: list[MediaObject]
    audience: PostAudience
    club_id: UUID | None
    event_id: UUID | None
    audience_name: str | None = Field(description="The club's name or the event's title.")
    like_count: int
    comment_count: int
    is_liked: bool


class Moment(PostDetail):
    is_viewed: bool


class CommentDetail(AuthoredContent):
    post_id: UUID


class NamedAudience(ApiModel):
    id: UUID
    name: str


class PostAudienceOptions(ApiModel):
    """The clubs and events that the viewer may post to."""

    clubs: list[NamedAudience]
    events: list[NamedAudience]

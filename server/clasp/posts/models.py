from datetime import timedelta
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from clasp.database import Base, CreationTime, UserReference, UuidPrimaryKey

MOMENT_LIFETIME = timedelta(hours=24)


class PostKind(StrEnum):
    POST = "post"
    MOMENT = "moment"


class PostAudience(StrEnum):
    PUBLIC = "public"
    FRIENDS = "friends"
    CLUB = "club"
    EVENT = "event"


class PostState(StrEnum):
    VISIBLE = "visible"
    REMOVED = "removed"


def build_timeline_index(source_column: str, *, include: str, where: str) -> Index:
    """Index one source's posts in feed order. `include` makes the feed's scan index-only."""
    return Index(
        None,
        source_column,
        "created_at",
        "id",
        postgresql_include=[include],
        postgresql_where=text(where),
    )


class Post(Base):
    __tablename__ = "posts"
    __table_args__ = (
        UniqueConstraint("author_id", "client_id"),
        CheckConstraint("(audience = 'club') = (club_id IS NOT NULL)", name="club_audience"),
        CheckConstraint("(audience = 'event') = (event_id IS NOT NULL)", name="event_audience"),
        CheckConstraint(
            "kind = 'post' OR audience IN ('public', 'friends')", name="moment_audience"
        ),
        build_timeline_index("author_id", include="audience", where="kind = 'post'"),
        build_timeline_index("club_id", include="author_id", where="club_id IS NOT NULL"),
        build_timeline_index("event_id", include="author_id", where="event_id IS NOT NULL"),
        Index("ix_posts_moments", "author_id", postgresql_where=text("kind = 'moment'")),
        Index("ix_posts_unannounced", "id", postgresql_where=text("is_announcement_pending")),
        Index(None, "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    author_id: Mapped[UserReference]
    client_id: Mapped[str]
    kind: Mapped[PostKind] = mapped_column(default=PostKind.POST)
    text: Mapped[str]
    media_keys: Mapped[list[UUID]] = mapped_column(default=list)
    audience: Mapped[PostAudience]
    club_id: Mapped[UUID | None] = mapped_column(ForeignKey("clubs.id", ondelete="CASCADE"))
    event_id: Mapped[UUID | None] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"))
    state: Mapped[PostState] = mapped_column(default=PostState.VISIBLE)
    # True for an organiser's event post until the worker has notified the attendees.
    is_announcement_pending: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[CreationTime]


PostReference = Annotated[UUID, mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))]


class Comment(Base):
    __tablename__ = "comments"
    __table_args__ = (
        UniqueConstraint("author_id", "client_id"),
        Index(None, "post_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    post_id: Mapped[PostReference]
    author_id: Mapped[UserReference]
    client_id: Mapped[str]
    text: Mapped[str]
    state: Mapped[PostState] = mapped_column(default=PostState.VISIBLE)
    created_at: Mapped[CreationTime]


class PostLike(Base):
    __tablename__ = "post_likes"

    post_id: Mapped[PostReference] = mapped_column(primary_key=True)
    user_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreationTime]


class MomentView(Base):
    """Marks a moment as seen on all of the viewer's devices. The author is never told."""

    __tablename__ = "moment_views"

    post_id: Mapped[PostReference] = mapped_column(primary_key=True)
    user_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)

from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from clasp.database import Base, CreationTime, UserReference, UuidPrimaryKey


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


class Post(Base):
    __tablename__ = "posts"
    __table_args__ = (UniqueConstraint("author_id", "client_id"),)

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
    created_at: Mapped[CreationTime]


class Comment(Base):
    __tablename__ = "comments"
    __table_args__ = (UniqueConstraint("author_id", "client_id"),)

    id: Mapped[UuidPrimaryKey]
    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))
    author_id: Mapped[UserReference]
    client_id: Mapped[str]
    text: Mapped[str]
    state: Mapped[PostState] = mapped_column(default=PostState.VISIBLE)
    created_at: Mapped[CreationTime]

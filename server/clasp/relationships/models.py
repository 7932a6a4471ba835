from enum import StrEnum

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from clasp.database import Base, CreationTime, UserReference


class FriendshipStatus(StrEnum):
    REQUESTED = "requested"
    ACCEPTED = "accepted"


class Friendship(Base):
    """One row per pair, with the smaller id in `user_a_id`."""

    __tablename__ = "friendships"
    __table_args__ = (
        CheckConstraint("user_a_id < user_b_id", name="ordered_pair"),
        CheckConstraint("requester_id IN (user_a_id, user_b_id)", name="requester_in_pair"),
    )

    user_a_id: Mapped[UserReference] = mapped_column(primary_key=True)
    user_b_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    requester_id: Mapped[UserReference] = mapped_column(index=True)
    status: Mapped[FriendshipStatus]
    created_at: Mapped[CreationTime]


class Follow(Base):
    __tablename__ = "follows"
    __table_args__ = (
        CheckConstraint("follower_id <> followed_id", name="distinct_users"),
        Index(None, "followed_id", "created_at", "follower_id"),
    )

    follower_id: Mapped[UserReference] = mapped_column(primary_key=True)
    followed_id: Mapped[UserReference] = mapped_column(primary_key=True)
    created_at: Mapped[CreationTime]


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),)

    blocker_id: Mapped[UserReference] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreationTime]

from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, exists, func, or_, select, union_all
from sqlalchemy.orm import aliased

from clasp.database import inline_constant
from clasp.relationships.models import Block, Follow, Friendship, FriendshipStatus
from clasp.visibility import IdExpression

ACCEPTED = inline_constant(FriendshipStatus.ACCEPTED)


def has_blocked(blocker_id: IdExpression, blocked_id: IdExpression) -> ColumnElement[bool]:
    block = aliased(Block)
    return (
        exists()
        .where(block.blocker_id == blocker_id, block.blocked_id == blocked_id)
        .correlate_except(block)
    )


def is_blocked_between(first_id: IdExpression, second_id: IdExpression) -> ColumnElement[bool]:
    return or_(has_blocked(first_id, second_id), has_blocked(second_id, first_id))


def is_following(follower_id: IdExpression, followed_id: IdExpression) -> ColumnElement[bool]:
    follow = aliased(Follow)
    return (
        exists()
        .where(follow.follower_id == follower_id, follow.followed_id == followed_id)
        .correlate_except(follow)
    )


def is_friendship_of(
    first_id: IdExpression, second_id: IdExpression, friendship: type[Friendship] = Friendship
) -> ColumnElement[bool]:
    """Match the pair's row, whether requested or accepted."""
    return (friendship.user_a_id == func.least(first_id, second_id)) & (
        friendship.user_b_id == func.greatest(first_id, second_id)
    )


def are_friends(first_id: IdExpression, second_id: IdExpression) -> ColumnElement[bool]:
    friendship = aliased(Friendship)
    return (
        exists()
        .where(is_friendship_of(first_id, second_id, friendship), friendship.status == ACCEPTED)
        .correlate_except(friendship)
    )


def select_friend_ids(user_id: IdExpression) -> CompoundSelect[UUID]:
    """Select one column, `friend_id`. Apply `can_see_user` before showing the result."""
    friendship = aliased(Friendship)
    return union_all(
        *(
            select(other_id.label("friend_id"))
            .where(own_id == user_id, friendship.status == ACCEPTED)
            .correlate_except(friendship)
            for own_id, other_id in (
                (friendship.user_a_id, friendship.user_b_id),
                (friendship.user_b_id, friendship.user_a_id),
            )
        )
    )

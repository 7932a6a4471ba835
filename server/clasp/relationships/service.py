"""Follows and friendships. Every operation is idempotent."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from clasp.errors import InvalidInputError
from clasp.notifications.models import NotificationKind
from clasp.notifications.service import create_notifications, delete_notifications
from clasp.rate_limits.service import RateLimit, consume_rate_limit
from clasp.relationships.models import Follow, Friendship, FriendshipStatus
from clasp.relationships.schemas import FriendshipState
from clasp.users.locks import lock_users
from clasp.users.summaries import get_visible_user
from clasp.verification.vouches import withdraw_vouch
from clasp.visibility import VIEWER_ID
from clasp.visibility.relationships import is_friendship_of

FRIEND_REQUEST_LIMIT = RateLimit("friend_request", max_count=100, window=timedelta(hours=1))
FOLLOW_LIMIT = RateLimit("follow", max_count=300, window=timedelta(hours=1))

SELECT_FRIENDSHIP = select(Friendship).where(is_friendship_of(VIEWER_ID, bindparam("user_id")))


def check_distinct_users(viewer_id: UUID, user_id: UUID) -> None:
    if viewer_id == user_id:
        raise InvalidInputError("own_profile", "userId must identify another member.")


def lock_visible_pair(session: Session, viewer_id: UUID, user_id: UUID) -> None:
    """Check visibility under the lock, so that a parallel block leaves no relationship behind."""
    check_distinct_users(viewer_id, user_id)
    lock_users(session, [viewer_id, user_id])
    get_visible_user(session, viewer_id, user_id)


def notify_user(session: Session, kind: NotificationKind, actor_id: UUID, user_id: UUID) -> None:
    create_notifications(
        session, recipient_ids=[user_id], kind=kind, target_id=actor_id, actor_id=actor_id
    )


def follow_user(session: Session, follower_id: UUID, followed_id: UUID) -> None:
    lock_visible_pair(session, follower_id, followed_id)
    statement = insert(Follow).values(follower_id=follower_id, followed_id=followed_id)
    if session.scalar(statement.on_conflict_do_nothing().returning(Follow.follower_id)):
        consume_rate_limit(session, FOLLOW_LIMIT, follower_id)
        notify_user(session, NotificationKind.NEW_FOLLOWER, follower_id, followed_id)


def remove_follow(session: Session, *, follower_id: UUID, followed_id: UUID) -> None:
    session.execute(delete(Follow).filter_by(follower_id=follower_id, followed_id=followed_id))
    delete_notifications(
        session, target_id=follower_id, kind=NotificationKind.NEW_FOLLOWER, recipient_id=followed_id
    )


def get_friendship_state(viewer_id: UUID, friendship: Friendship | None) -> FriendshipState:
    if friendship is None:
        return FriendshipState.NONE
    if friendship.status is FriendshipStatus.ACCEPTED:
        return FriendshipState.FRIENDS
    is_requester = friendship.requester_id == viewer_id
    return FriendshipState.OUTGOING if is_requester else FriendshipState.INCOMING


def create_friend_request(session: Session, requester_id: UUID, recipient_id: UUID) -> Friendship:
    consume_rate_limit(session, FRIEND_REQUEST_LIMIT, requester_id)
    friendship = Friendship(
        user_a_id=min(requester_id, recipient_id),
        user_b_id=max(requester_id, recipient_id),
        requester_id=requester_id,
        status=FriendshipStatus.REQUESTED,
    )
    session.add(friendship)
    notify_user(session, NotificationKind.FRIEND_REQUEST, requester_id, recipient_id)
    return friendship


def request_or_accept_friendship(
    session: Session, viewer_id: UUID, user_id: UUID
) -> FriendshipState:
    lock_visible_pair(session, viewer_id, user_id)
    friendship = session.scalar(SELECT_FRIENDSHIP, {"viewer_id": viewer_id, "user_id": user_id})
    if friendship is None:
        friendship = create_friend_request(session, viewer_id, user_id)
    elif get_friendship_state(viewer_id, friendship) is FriendshipState.INCOMING:
        friendship.status = FriendshipStatus.ACCEPTED
        delete_notifications(
            session, target_id=user_id, kind=NotificationKind.FRIEND_REQUEST, recipient_id=viewer_id
        )
        notify_user(session, NotificationKind.FRIEND_ACCEPTED, viewer_id, user_id)
    return get_friendship_state(viewer_id, friendship)


def remove_friendship(session: Session, viewer_id: UUID, user_id: UUID) -> None:
    """Cancel a request, decline one or end a friendship. The other member is not notified."""
    lock_users(session, [viewer_id, user_id])
    friendship = session.scalar(SELECT_FRIENDSHIP, {"viewer_id": viewer_id, "user_id": user_id})
    if friendship is None:
        return
    session.delete(friendship)
    requester_id = friendship.requester_id
    recipient_id = user_id if requester_id == viewer_id else viewer_id
    if friendship.status is FriendshipStatus.REQUESTED:
        delete_notifications(
            session,
            target_id=requester_id,
            kind=NotificationKind.FRIEND_REQUEST,
            recipient_id=recipient_id,
        )
    else:
        withdraw_vouch(session, viewer_id, user_id)
        withdraw_vouch(session, user_id, viewer_id)

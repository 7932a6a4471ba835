"""The members connected to the viewer. Lists and counts share these statements."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Uuid, bindparam, case, or_, select

from clasp.relationships.models import Follow, Friendship, FriendshipStatus
from clasp.users.models import ProfileField, User
from clasp.visibility import VIEWER_ID
from clasp.visibility.relationships import are_friends, select_friend_ids
from clasp.visibility.users import can_see_field, can_see_user

# A member's id and the time at which the connection was made.
DatedConnections = Select[UUID, datetime]

SUBJECT_ID = bindparam("user_id", type_=Uuid)


def select_requests(direction: ColumnElement[bool]) -> DatedConnections:
    other_id = case(
        (Friendship.user_a_id == VIEWER_ID, Friendship.user_b_id), else_=Friendship.user_a_id
    )
    return (
        select(User.id, Friendship.created_at)
        .join_from(Friendship, User, User.id == other_id)
        .where(or_(Friendship.user_a_id == VIEWER_ID, Friendship.user_b_id == VIEWER_ID))
        .where(Friendship.status == FriendshipStatus.REQUESTED, direction, can_see_user(VIEWER_ID))
    )


INCOMING_REQUESTS = select_requests(Friendship.requester_id != VIEWER_ID)
OUTGOING_REQUESTS = select_requests(Friendship.requester_id == VIEWER_ID)
FOLLOWERS = (
    select(User.id, Follow.created_at)
    .join_from(Follow, User, User.id == Follow.follower_id)
    .where(Follow.followed_id == VIEWER_ID, can_see_user(VIEWER_ID))
)
FOLLOWING = (
    select(User.id, Follow.created_at)
    .join_from(Follow, User, User.id == Follow.followed_id)
    .where(Follow.follower_id == VIEWER_ID, can_see_user(VIEWER_ID))
)
OWN_FRIENDS = select(User.id).where(
    User.id.in_(select_friend_ids(VIEWER_ID)), can_see_user(VIEWER_ID)
)
# A friendship discloses both members' friends, so each of the two must share that field. The
# caller checks the subject's side.
SUBJECT_FRIENDS = select(User.id).where(
    User.id.in_(select_friend_ids(SUBJECT_ID)),
    User.id != VIEWER_ID,
    can_see_user(VIEWER_ID),
    can_see_field(VIEWER_ID, ProfileField.FRIENDS),
)
MUTUAL_FRIENDS = SUBJECT_FRIENDS.where(are_friends(VIEWER_ID, User.id))

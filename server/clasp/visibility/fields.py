"""Values that other members receive in place of a birthday and an activity timestamp."""

from datetime import timedelta
from enum import StrEnum
from typing import TypeVar

from sqlalchemy import (
    ColumnElement,
    Date,
    Integer,
    SQLColumnExpression,
    Text,
    case,
    cast,
    func,
    select,
)

from clasp.clock import CURRENT_TIME
from clasp.database import inline_constant
from clasp.users.models import ProfileField, User, UserActivity
from clasp.visibility import IdExpression
from clasp.visibility.users import can_see_field

Value = TypeVar("Value")

ONLINE_WINDOW = timedelta(minutes=5)
RECENT_WINDOW = timedelta(hours=24)


class ActivityStatus(StrEnum):
    ONLINE = "online"
    RECENT = "recent"


def compute_user_age(user: type[User] = User) -> ColumnElement[int]:
    return cast(func.extract("year", func.age(cast(CURRENT_TIME, Date), user.birthday)), Integer)


def compute_activity_status(user: type[User] = User) -> ColumnElement[str]:
    """An `ActivityStatus` value, or NULL beyond `RECENT_WINDOW`."""
    idle_time = CURRENT_TIME - UserActivity.last_active_at
    status = case(
        (idle_time <= ONLINE_WINDOW, inline_constant(ActivityStatus.ONLINE)),
        (idle_time <= RECENT_WINDOW, inline_constant(ActivityStatus.RECENT)),
    )
    return (
        select(cast(status, Text))
        .where(UserActivity.user_id == user.id)
        .correlate_except(UserActivity)
        .scalar_subquery()
    )


def mask_field(
    viewer_id: IdExpression,
    field: ProfileField,
    value: SQLColumnExpression[Value],
    user: type[User] = User,
) -> ColumnElement[Value]:
    """`value`, or NULL when `field` is hidden from the viewer, so that no filter matches it."""
    return case((can_see_field(viewer_id, field, user), value))


def get_visible_age(viewer_id: IdExpression, user: type[User] = User) -> ColumnElement[int]:
    return mask_field(viewer_id, ProfileField.AGE, compute_user_age(user), user)


def get_visible_activity(viewer_id: IdExpression, user: type[User] = User) -> ColumnElement[str]:
    return mask_field(viewer_id, ProfileField.LAST_ACTIVE, compute_activity_status(user), user)

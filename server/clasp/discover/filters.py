"""The people filters as SQL conditions, and which of them need a paid membership."""

from collections.abc import Callable
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    Integer,
    Text,
    bindparam,
    cast,
    exists,
    func,
)

from clasp.clock import get_current_time
from clasp.discover.schemas import PeopleFilters
from clasp.errors import MembershipRequiredError
from clasp.search import contains_normalized_text
from clasp.users.models import ProfileField, User, UserActivity
from clasp.visibility import VIEWER_ID
from clasp.visibility.fields import RECENT_WINDOW
from clasp.visibility.users import can_see_field

FieldCheck = Callable[[ProfileField], ColumnElement[bool]]
FilterNames = frozenset[str]

FREE_KINK_COUNT = 2
PAID_FILTER_NAMES = {
    "min_age",
    "max_age",
    "min_verification_rank",
    "is_recently_active",
    "has_active_trip",
}
QUERY = bindparam("query", type_=Text)
# Computed in Python, so that PostgreSQL compares each row with a constant.
TODAY = bindparam("today", callable_=lambda: get_current_time().date(), type_=Date)
RECENT_TIME = bindparam(
    "recent_time",
    callable_=lambda: get_current_time() - RECENT_WINDOW,
    type_=DateTime(timezone=True),
)


def is_age_at_least(years: ColumnElement[int]) -> ColumnElement[bool]:
    """Equals `compute_user_age() >= years`, but can use the index on `birthday`."""
    return User.birthday <= cast(TODAY - func.make_interval(years), Date)


IS_RECENTLY_ACTIVE = (
    exists()
    .where(UserActivity.user_id == User.id, UserActivity.last_active_at >= RECENT_TIME)
    .correlate_except(UserActivity)
)
# Per filter, cheapest first: its condition, and the field that must be visible for it to match.
FILTER_CONDITIONS: dict[str, tuple[ColumnElement[bool], ProfileField | None]] = {
    "min_verification_rank": (
        User.verification_rank >= bindparam("min_verification_rank", type_=Integer),
        None,
    ),
    "min_age": (is_age_at_least(bindparam("min_age", type_=Integer)), ProfileField.AGE),
    "max_age": (~is_age_at_least(bindparam("max_age", type_=Integer) + 1), ProfileField.AGE),
    "kink_ids": (User.kink_ids.overlap(bindparam("kink_ids")), ProfileField.KINKS),
    "query": (contains_normalized_text(User.normalized_name, QUERY), None),
    "is_recently_active": (IS_RECENTLY_ACTIVE, ProfileField.LAST_ACTIVE),
}


def get_filter_parameters(filters: PeopleFilters) -> dict[str, Any]:
    """Return the bind parameters of the filters that are set."""
    return {name: value for name, value in filters if value and name in FILTER_CONDITIONS}


def check_filters_allowed(viewer: User, filters: PeopleFilters) -> None:
    if viewer.is_member:
        return
    if len(filters.kink_ids) > FREE_KINK_COUNT:
        raise MembershipRequiredError(f"Filtering by more than {FREE_KINK_COUNT} kinks")
    if any(value for name, value in filters if name in PAID_FILTER_NAMES):
        raise MembershipRequiredError("Filtering by age, rank, activity or trips")


def is_field_visible(field: ProfileField) -> ColumnElement[bool]:
    return can_see_field(VIEWER_ID, field)


def build_filter_conditions(
    filter_names: FilterNames, check_field: FieldCheck = is_field_visible
) -> list[ColumnElement[bool]]:
    return [
        condition & check_field(field) if field else condition
        for name, (condition, field) in FILTER_CONDITIONS.items()
        if name in filter_names
    ]

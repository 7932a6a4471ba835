"""The people filters as SQL conditions, and which of them need a paid membership."""

from collections.abc import Callable
from typing import Any

from sqlalchemy import ColumnElement, Integer, bindparam

from clasp.discover.schemas import PeopleFilters
from clasp.errors import MembershipRequiredError
from clasp.search import contains_text
from clasp.users.models import ProfileField, User
from clasp.visibility import VIEWER_ID
from clasp.visibility.fields import compute_activity_status, compute_user_age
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
# Per filter: its condition, and the field that must be visible for it to match.
FILTER_CONDITIONS: dict[str, tuple[ColumnElement[bool], ProfileField | None]] = {
    "kink_ids": (User.kink_ids.overlap(bindparam("kink_ids")), ProfileField.KINKS),
    "min_verification_rank": (
        User.verification_rank >= bindparam("min_verification_rank", type_=Integer),
        None,
    ),
    "is_recently_active": (compute_activity_status().is_not(None), ProfileField.LAST_ACTIVE),
    "min_age": (compute_user_age() >= bindparam("min_age"), ProfileField.AGE),
    "max_age": (compute_user_age() <= bindparam("max_age"), ProfileField.AGE),
    "query": (contains_text(User.display_name, bindparam("query")), None),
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

"""`user` is `User` or an alias of it that the enclosing statement selects from."""

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, literal_column, or_, select
from sqlalchemy.orm import aliased

from clasp.database import inline_constant
from clasp.reports.models import TargetType
from clasp.users.models import ProfileField, User, UserStatus, VisibilityLevel
from clasp.visibility import IdExpression
from clasp.visibility.relationships import are_friends, is_blocked_between
from clasp.visibility.reports import is_hidden_by_reports


def is_active_user(user: type[User] = User) -> ColumnElement[bool]:
    return and_(
        user.status == inline_constant(UserStatus.ACTIVE), user.profile_completed_at.is_not(None)
    )


def can_see_user(viewer_id: IdExpression, user: type[User] = User) -> ColumnElement[bool]:
    return and_(is_active_user(user), ~is_blocked_between(viewer_id, user.id))


def can_see_user_id(viewer_id: IdExpression, user_id: IdExpression) -> ColumnElement[bool]:
    """`can_see_user` for a statement that does not select from the users table."""
    user = aliased(User)
    return (
        select(user.id)
        .where(user.id == user_id, can_see_user(viewer_id, user))
        .correlate_except(user)
        # Keeps a per-row index lookup; under an OR the planner would otherwise hash every user.
        .offset(literal_column("0"))
        .exists()
    )


def can_discover_user(viewer_id: IdExpression, user: type[User] = User) -> ColumnElement[bool]:
    """Whether Discover and search may list the user."""
    return and_(
        can_see_user(viewer_id, user),
        or_(user.id == viewer_id, ~is_hidden_by_reports(TargetType.USER, user.id)),
    )


def get_field_level(field: ProfileField, user: type[User]) -> SQLColumnExpression[str | None]:
    generated_columns = {
        ProfileField.DISTANCE: user.distance_level,
        ProfileField.AGE: user.age_level,
        ProfileField.KINKS: user.kinks_level,
        ProfileField.LAST_ACTIVE: user.last_active_level,
    }
    if field in generated_columns:
        return generated_columns[field]
    return func.jsonb_extract_path_text(user.visibility, inline_constant(field))


def is_field_shared(
    field: ProfileField, is_friend: ColumnElement[bool], user: type[User] = User
) -> ColumnElement[bool]:
    """Whether the user shows `field` to another member, given whether that member is a friend."""
    level = get_field_level(field, user)
    return or_(
        level == inline_constant(VisibilityLevel.EVERYONE),
        and_(level == inline_constant(VisibilityLevel.FRIENDS), is_friend),
    )


def can_see_field(
    viewer_id: IdExpression, field: ProfileField, user: type[User] = User
) -> ColumnElement[bool]:
    """Combine with `can_see_user`, which this predicate does not include."""
    return or_(user.id == viewer_id, is_field_shared(field, are_friends(viewer_id, user.id), user))

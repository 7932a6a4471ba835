"""The access levels, shared by HTTP routes and socket events."""

from clasp.errors import ForbiddenError
from clasp.users.models import AgeStatus, User, UserStatus


def check_not_suspended(user: User) -> None:
    if user.status is UserStatus.SUSPENDED:
        raise ForbiddenError("account_suspended", "The account is suspended.")


def check_age_passed(user: User) -> None:
    check_not_suspended(user)
    if user.age_status is not AgeStatus.PASSED:
        raise ForbiddenError("age_check_required", "The age check has not been passed.")


def check_community_access(user: User) -> None:
    check_age_passed(user)
    if user.profile_completed_at is None:
        raise ForbiddenError("profile_required", "Profile setup has not been completed.")


def check_moderator(user: User) -> None:
    check_community_access(user)
    if not user.is_moderator:
        raise ForbiddenError("moderator_required", "The route requires the moderator role.")

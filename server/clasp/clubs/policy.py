from collections.abc import Collection

from sqlalchemy import ColumnElement, and_, exists, or_
from sqlalchemy.orm import aliased

from clasp.clubs.models import Club, ClubMember, ClubRole, ClubState
from clasp.reports.models import TargetType
from clasp.users.models import ProfileField, User
from clasp.visibility import IdExpression
from clasp.visibility.reports import is_hidden_by_reports
from clasp.visibility.users import can_see_field, can_see_user


def has_club_role(
    user_id: IdExpression, club_id: IdExpression, roles: Collection[ClubRole]
) -> ColumnElement[bool]:
    member = aliased(ClubMember)
    return (
        exists()
        .where(member.club_id == club_id, member.user_id == user_id)
        .where(or_(*(member.role == role for role in roles)))
        .correlate_except(member)
    )


def is_club_member(user_id: IdExpression, club_id: IdExpression) -> ColumnElement[bool]:
    return has_club_role(user_id, club_id, list(ClubRole))


def is_club_admin(user_id: IdExpression, club_id: IdExpression) -> ColumnElement[bool]:
    return has_club_role(user_id, club_id, [ClubRole.OWNER, ClubRole.ADMIN])


def can_see_club(viewer_id: IdExpression, club: type[Club] = Club) -> ColumnElement[bool]:
    return or_(
        club.owner_id == viewer_id,
        and_(club.state != ClubState.REMOVED, ~is_hidden_by_reports(TargetType.CLUB, club.id)),
    )


def can_see_club_member(
    viewer_id: IdExpression, club_id: IdExpression, user: type[User] = User
) -> ColumnElement[bool]:
    """Whether the club's member list names `user`. Admins also see members who hide their clubs."""
    return and_(
        can_see_user(viewer_id, user),
        or_(can_see_field(viewer_id, ProfileField.CLUBS, user), is_club_admin(viewer_id, club_id)),
    )

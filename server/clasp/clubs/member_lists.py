"""Pages of a club's members, applicants and banned users."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import DateTime, Integer, Text, Uuid, bindparam, or_, select, tuple_
from sqlalchemy.orm import Session

from clasp.clubs.access import ClubAccess
from clasp.clubs.models import ClubBan, ClubJoinRequest, ClubMember, ClubRole
from clasp.clubs.policy import can_see_club_member
from clasp.clubs.schemas import ClubMemberEntry
from clasp.pagination import CursorCodec, Page, PageRequest, load_time_page
from clasp.search import contains_normalized_text
from clasp.users.models import User
from clasp.users.schemas import UserSummary
from clasp.users.summaries import load_summary_page, load_user_summaries
from clasp.visibility import VIEWER_ID
from clasp.visibility.users import can_see_user_id

MEMBER_CURSOR = CursorCodec(tuple[ClubRole, datetime, UUID])
FIRST_PAGE_KEY = (ClubRole.OWNER, datetime(1970, 1, 1, tzinfo=UTC), UUID(int=0))

CLUB_ID = bindparam("club_id", type_=Uuid)
QUERY = bindparam("query", type_=Text)
SORT_KEY = (ClubMember.role, ClubMember.created_at, ClubMember.user_id)
SELECT_MEMBERS = (
    select(*SORT_KEY)
    .join(User, User.id == ClubMember.user_id)
    .where(
        ClubMember.club_id == CLUB_ID,
        can_see_club_member(VIEWER_ID, CLUB_ID),
        or_(QUERY == "", contains_normalized_text(User.normalized_name, QUERY)),
        tuple_(*SORT_KEY)
        > tuple_(
            bindparam("cursor_role", type_=ClubMember.role.type),
            bindparam("cursor_time", type_=DateTime(timezone=True)),
            bindparam("cursor_id", type_=Uuid),
        ),
    )
    .order_by(*SORT_KEY)
    .limit(bindparam("row_limit", type_=Integer))
)


def list_members(
    session: Session, access: ClubAccess, query: str, page: PageRequest
) -> Page[ClubMemberEntry]:
    """List the owner, the admins and then the other members, each in order of joining."""
    role, time, user_id = (
        MEMBER_CURSOR.decode_cursor(page.cursor) if page.cursor else FIRST_PAGE_KEY
    )
    parameters = {
        "viewer_id": access.viewer_id,
        "club_id": access.club.id,
        "query": query,
        "cursor_role": role,
        "cursor_time": time,
        "cursor_id": user_id,
        "row_limit": page.limit + 1,
    }
    rows, next_cursor = MEMBER_CURSOR.split_page(
        session.execute(SELECT_MEMBERS, parameters).all(),
        page.limit,
        lambda row: (row.role, row.created_at, row.user_id),
    )
    users = load_user_summaries(session, access.viewer_id, [row.user_id for row in rows])
    items = [
        ClubMemberEntry(user=users[row.user_id], role=row.role)
        for row in rows
        if row.user_id in users
    ]
    return Page(items=items, next_cursor=next_cursor)


def list_users_for_admin(
    session: Session, access: ClubAccess, model: type[ClubJoinRequest | ClubBan], page: PageRequest
) -> Page[UserSummary]:
    """List the users in the club's rows of `model`, oldest row first."""
    access.require_admin()
    statement = select(model.user_id).where(
        model.club_id == access.club.id, can_see_user_id(access.viewer_id, model.user_id)
    )
    rows, next_cursor = load_time_page(session, statement, (model.created_at, model.user_id), page)
    user_ids = [user_id for (user_id,) in rows]
    return load_summary_page(session, access.viewer_id, user_ids, next_cursor)

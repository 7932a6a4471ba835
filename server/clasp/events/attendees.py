"""Attendee lists. The viewer's role decides who is named; the total is the same for everyone."""

from enum import Enum, auto
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, Select, and_, bindparam, func, or_, select, tuple_
from sqlalchemy.orm import Session

from clasp.events.access import check_manager, get_managed_event, get_visible_event
from clasp.events.models import EventBan, Rsvp, RsvpStatus
from clasp.events.policy import can_see_attendance
from clasp.events.schemas import Attendee, AttendeePage
from clasp.pagination import TIME_CURSOR, CursorCodec, Page, PageRequest, load_time_page
from clasp.users.models import User
from clasp.users.schemas import UserSummary
from clasp.users.summaries import load_summary_page, load_user_summaries
from clasp.visibility import VIEWER_ID
from clasp.visibility.relationships import select_friend_ids
from clasp.visibility.users import can_see_user, can_see_user_id


class ViewerRole(Enum):
    FREE = auto()
    PAID = auto()
    MANAGER = auto()


IS_FRIEND = User.id.in_(select_friend_ids(VIEWER_ID))
IS_NAMED: dict[ViewerRole, ColumnElement[bool]] = {
    ViewerRole.FREE: and_(or_(User.id == VIEWER_ID, IS_FRIEND), can_see_attendance(VIEWER_ID)),
    ViewerRole.PAID: can_see_attendance(VIEWER_ID),
    ViewerRole.MANAGER: can_see_user(VIEWER_ID),
}
SELECT_RSVPS = (
    select()
    .select_from(Rsvp)
    .join(User, User.id == Rsvp.user_id)
    .where(Rsvp.event_id == bindparam("event_id"), Rsvp.status == bindparam("status"))
)
COUNT_ATTENDEES = {
    role: SELECT_RSVPS.add_columns(func.count(), func.count().filter(is_named))
    for role, is_named in IS_NAMED.items()
}

# A sort key ends in the user's id. Friends come first, then names; a waitlist is first-come.
NAME_SORT_KEY = (~IS_FRIEND, User.normalized_name, User.id)
WAITLIST_SORT_KEY = (Rsvp.updated_at, User.id)
NAME_CURSOR = CursorCodec(tuple[bool, Annotated[str, Field(pattern=r"^[^\x00]*$")], UUID])


def get_viewer_role(viewer: User, *, is_manager: bool) -> ViewerRole:
    if is_manager:
        return ViewerRole.MANAGER
    return ViewerRole.PAID if viewer.is_member else ViewerRole.FREE


def select_attendee_page(
    role: ViewerRole, sort_key: tuple[Any, ...], after_key: tuple[Any, ...] | None, limit: int
) -> Select[*tuple[Any, ...]]:
    statement = SELECT_RSVPS.add_columns(IS_FRIEND.label("is_friend"), *sort_key).where(
        IS_NAMED[role]
    )
    if after_key:
        statement = statement.where(tuple_(*sort_key) > after_key)
    return statement.order_by(*sort_key).limit(limit + 1)


def list_attendees(
    session: Session, viewer: User, event_id: UUID, status: RsvpStatus, page: PageRequest
) -> AttendeePage:
    _, is_manager = get_visible_event(session, viewer.id, event_id)
    if status is not RsvpStatus.GOING:
        check_manager(is_manager)
    role = get_viewer_role(viewer, is_manager=is_manager)
    is_waitlist = status is RsvpStatus.WAITLISTED
    codec: CursorCodec[Any] = TIME_CURSOR if is_waitlist else NAME_CURSOR
    statement = select_attendee_page(
        role,
        WAITLIST_SORT_KEY if is_waitlist else NAME_SORT_KEY,
        codec.decode_cursor(page.cursor) if page.cursor else None,
        page.limit,
    )
    parameters = {"viewer_id": viewer.id, "event_id": event_id, "status": status}
    rows, next_cursor = codec.split_page(
        session.execute(statement, parameters).all(), page.limit, lambda row: tuple(row[1:])
    )
    total_count, named_count = session.execute(COUNT_ATTENDEES[role], parameters).one()
    users = load_user_summaries(session, viewer.id, [row.id for row in rows])
    return AttendeePage(
        items=[
            Attendee(**dict(users[row.id]), is_friend=row.is_friend)
            for row in rows
            if row.id in users
        ],
        next_cursor=next_cursor,
        total_count=total_count,
        unnamed_count=total_count - named_count,
        is_friends_only=role is ViewerRole.FREE,
    )


def list_bans(
    session: Session, viewer_id: UUID, event_id: UUID, page: PageRequest
) -> Page[UserSummary]:
    get_managed_event(session, viewer_id, event_id)
    statement = select(EventBan.user_id).where(
        EventBan.event_id == event_id, can_see_user_id(viewer_id, EventBan.user_id)
    )
    sort_key = (EventBan.created_at, EventBan.user_id)
    rows, next_cursor = load_time_page(session, statement, sort_key, page)
    return load_summary_page(session, viewer_id, [user_id for (user_id,) in rows], next_cursor)

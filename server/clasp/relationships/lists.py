"""Searchable pages of connections: friends by name, the others newest first."""

from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field
from sqlalchemy import DateTime, Select, Text, Uuid, bindparam, or_, select, tuple_
from sqlalchemy.orm import Session

from clasp.errors import NotFoundError
from clasp.pagination import TIME_CURSOR, CursorCodec, Page, PageRequest
from clasp.relationships import connections
from clasp.relationships.connections import SUBJECT_ID, DatedConnections
from clasp.search import contains_normalized_text
from clasp.users.models import ProfileField, User
from clasp.users.schemas import UserSummary
from clasp.users.summaries import load_summary_page
from clasp.visibility import VIEWER_ID
from clasp.visibility.users import can_see_field, can_see_user

NAME_CURSOR = CursorCodec(tuple[Annotated[str, Field(pattern=r"^[^\x00]*$")], UUID])
FIRST_NAME_KEY = ("", UUID(int=0))
FIRST_TIME_KEY = (datetime.max.replace(tzinfo=UTC), UUID(int=0))

QUERY = bindparam("query", type_=Text)
MATCHES_QUERY = or_(QUERY == "", contains_normalized_text(User.normalized_name, QUERY))
CURSOR_ID = bindparam("cursor_id", type_=Uuid)


def select_name_page(friends: Select[UUID]) -> Select[UUID, str]:
    sort_name = User.normalized_name
    cursor = tuple_(bindparam("cursor_value", type_=Text), CURSOR_ID)
    return (
        friends.with_only_columns(User.id, sort_name)
        .where(MATCHES_QUERY, tuple_(sort_name, User.id) > cursor)
        .order_by(sort_name, User.id)
        .limit(bindparam("row_count"))
    )


def select_time_page(members: DatedConnections) -> DatedConnections:
    user_id, created_at = members.selected_columns
    cursor = tuple_(bindparam("cursor_value", type_=DateTime(timezone=True)), CURSOR_ID)
    return (
        members.where(MATCHES_QUERY, tuple_(created_at, user_id) < cursor)
        .order_by(created_at.desc(), user_id.desc())
        .limit(bindparam("row_count"))
    )


OWN_FRIENDS_PAGE = select_name_page(connections.OWN_FRIENDS)
SUBJECT_FRIENDS_PAGE = select_name_page(connections.SUBJECT_FRIENDS)
MUTUAL_FRIENDS_PAGE = select_name_page(connections.MUTUAL_FRIENDS)
INCOMING_REQUESTS_PAGE = select_time_page(connections.INCOMING_REQUESTS)
OUTGOING_REQUESTS_PAGE = select_time_page(connections.OUTGOING_REQUESTS)
FOLLOWERS_PAGE = select_time_page(connections.FOLLOWERS)
FOLLOWING_PAGE = select_time_page(connections.FOLLOWING)
SELECT_FRIENDS_ACCESS = select(User.id).where(
    User.id == SUBJECT_ID, can_see_user(VIEWER_ID), can_see_field(VIEWER_ID, ProfileField.FRIENDS)
)


def build_parameters(
    viewer_id: UUID, query: str, paging: PageRequest, sort_key: tuple[object, UUID]
) -> dict[str, object]:
    return {
        "viewer_id": viewer_id,
        "query": query.strip(),
        "cursor_value": sort_key[0],
        "cursor_id": sort_key[1],
        "row_count": paging.limit + 1,
    }


def list_connections(
    session: Session, statement: DatedConnections, viewer_id: UUID, query: str, paging: PageRequest
) -> Page[UserSummary]:
    sort_key = TIME_CURSOR.decode_cursor(paging.cursor) if paging.cursor else FIRST_TIME_KEY
    rows = session.execute(statement, build_parameters(viewer_id, query, paging, sort_key)).all()
    rows, next_cursor = TIME_CURSOR.split_page(rows, paging.limit, lambda row: (row[1], row[0]))
    return load_summary_page(session, viewer_id, [row.id for row in rows], next_cursor)


def list_friends(
    session: Session,
    viewer_id: UUID,
    user_id: UUID,
    query: str,
    paging: PageRequest,
    *,
    is_mutual: bool = False,
) -> Page[UserSummary]:
    sort_key = NAME_CURSOR.decode_cursor(paging.cursor) if paging.cursor else FIRST_NAME_KEY
    parameters = build_parameters(viewer_id, query, paging, sort_key) | {"user_id": user_id}
    if user_id == viewer_id:
        statement = OWN_FRIENDS_PAGE
    elif session.scalar(SELECT_FRIENDS_ACCESS, parameters):
        statement = MUTUAL_FRIENDS_PAGE if is_mutual else SUBJECT_FRIENDS_PAGE
    else:
        raise NotFoundError("User")
    rows = session.execute(statement, parameters).all()
    rows, next_cursor = NAME_CURSOR.split_page(rows, paging.limit, lambda row: (row[1], row[0]))
    return load_summary_page(session, viewer_id, [row.id for row in rows], next_cursor)

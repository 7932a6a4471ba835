"""The posts of one member, club or event, newest first."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import Session

from clasp.clubs.models import Club
from clasp.clubs.policy import can_see_club
from clasp.errors import NotFoundError
from clasp.events.models import Event
from clasp.events.policy import can_see_event
from clasp.pagination import Page, PageRequest
from clasp.posts.details import (
    IS_OLDER_THAN_CURSOR,
    NEWEST_FIRST,
    ROW_LIMIT,
    SELECT_VISIBLE_POSTS,
    build_page_parameters,
    build_post_page,
    decode_newest_first_cursor,
)
from clasp.posts.models import Post, PostKind
from clasp.posts.policy import has_kind
from clasp.posts.schemas import PostDetail
from clasp.users.summaries import get_visible_user
from clasp.visibility import VIEWER_ID

SOURCE_ID = bindparam("source_id", type_=Post.id.type)
SELECT_TIMELINE = (
    SELECT_VISIBLE_POSTS.where(has_kind(PostKind.POST), IS_OLDER_THAN_CURSOR)
    .order_by(*NEWEST_FIRST)
    .limit(ROW_LIMIT)
)
SELECT_USER_TIMELINE = SELECT_TIMELINE.where(Post.author_id == SOURCE_ID)
SELECT_CLUB_TIMELINE = SELECT_TIMELINE.where(Post.club_id == SOURCE_ID)
SELECT_EVENT_TIMELINE = SELECT_TIMELINE.where(Post.event_id == SOURCE_ID)
SELECT_VISIBLE_CLUB_ID = select(Club.id).where(Club.id == SOURCE_ID, can_see_club(VIEWER_ID))
SELECT_VISIBLE_EVENT_ID = select(Event.id).where(Event.id == SOURCE_ID, can_see_event(VIEWER_ID))


def load_timeline(
    session: Session,
    statement: Select[*tuple[Any, ...]],
    viewer_id: UUID,
    source_id: UUID,
    page: PageRequest,
) -> Page[PostDetail]:
    parameters = build_page_parameters(viewer_id, decode_newest_first_cursor(page), page.limit + 1)
    rows = session.execute(statement, parameters | {"source_id": source_id}).all()
    return build_post_page(session, rows, page.limit)


def list_user_posts(
    session: Session, viewer_id: UUID, user_id: UUID, page: PageRequest
) -> Page[PostDetail]:
    get_visible_user(session, viewer_id, user_id)
    return load_timeline(session, SELECT_USER_TIMELINE, viewer_id, user_id, page)


def list_club_posts(
    session: Session, viewer_id: UUID, club_id: UUID, page: PageRequest
) -> Page[PostDetail]:
    if not session.scalar(SELECT_VISIBLE_CLUB_ID, {"viewer_id": viewer_id, "source_id": club_id}):
        raise NotFoundError("Club")
    return load_timeline(session, SELECT_CLUB_TIMELINE, viewer_id, club_id, page)


def list_event_posts(
    session: Session, viewer_id: UUID, event_id: UUID, page: PageRequest
) -> Page[PostDetail]:
    if not session.scalar(SELECT_VISIBLE_EVENT_ID, {"viewer_id": viewer_id, "source_id": event_id}):
        raise NotFoundError("Event")
    return load_timeline(session, SELECT_EVENT_TIMELINE, viewer_id, event_id, page)

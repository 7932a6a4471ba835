"""Selects posts that the viewer may see and builds their responses in a fixed statement count."""

from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import DateTime, Integer, Row, Uuid, bindparam, exists, func, select, tuple_
from sqlalchemy.orm import Session

from clasp.clubs.models import Club
from clasp.clubs.policy import can_see_club
from clasp.errors import NotFoundError
from clasp.events.models import Event
from clasp.events.policy import can_see_event
from clasp.media.objects import decode_media_object, select_media_json_list
from clasp.moderation.audit import load_removal_reasons
from clasp.pagination import TIME_CURSOR, Page, PageRequest
from clasp.posts.models import Comment, Post, PostLike, PostState
from clasp.posts.policy import can_see_comment_on_visible_post, can_see_post
from clasp.posts.schemas import PostDetail
from clasp.reports.models import TargetType
from clasp.runtime import get_runtime
from clasp.users.summaries import decode_user_summary, select_summary_json
from clasp.visibility import VIEWER_ID
from clasp.visibility.reports import is_hidden_by_reports

# A row of SELECT_VISIBLE_POSTS.
PostRow = Row[*tuple[Any, ...]]

FIRST_PAGE_KEY = (datetime.max.replace(tzinfo=UTC), UUID(int=0))
CURSOR_KEY = tuple_(
    bindparam("cursor_time", type_=DateTime(timezone=True)), bindparam("cursor_id", type_=Uuid)
)
ROW_LIMIT = bindparam("row_limit", type_=Integer)
IS_OLDER_THAN_CURSOR = tuple_(Post.created_at, Post.id) < CURSOR_KEY
NEWEST_FIRST = (Post.created_at.desc(), Post.id.desc())

# An author keeps their post when its club or event is hidden from them.
AUDIENCE_NAME = func.coalesce(
    select(Club.name).where(Club.id == Post.club_id, can_see_club(VIEWER_ID)).scalar_subquery(),
    select(Event.title)
    .where(Event.id == Post.event_id, can_see_event(VIEWER_ID))
    .scalar_subquery(),
)
LIKE_COUNT = select(func.count()).where(PostLike.post_id == Post.id).correlate(Post)
COMMENT_COUNT = (
    select(func.count())
    .where(Comment.post_id == Post.id, can_see_comment_on_visible_post(VIEWER_ID))
    .correlate(Post)
)
IS_LIKED = exists().where(PostLike.post_id == Post.id, PostLike.user_id == VIEWER_ID)
IS_UNDER_REVIEW = (Post.author_id == VIEWER_ID) & is_hidden_by_reports(TargetType.POST, Post.id)

SELECT_VISIBLE_POSTS = select(
    Post.id,
    Post.author_id,
    Post.kind,
    Post.text,
    Post.audience,
    Post.club_id,
    Post.event_id,
    Post.state,
    Post.created_at,
    select_summary_json(Post.author_id).label("author_json"),
    select_media_json_list(Post.media_keys).label("media_json_list"),
    AUDIENCE_NAME.label("audience_name"),
    LIKE_COUNT.label("like_count"),
    COMMENT_COUNT.label("comment_count"),
    IS_LIKED.label("is_liked"),
    IS_UNDER_REVIEW.label("is_under_review"),
).where(can_see_post(VIEWER_ID))
SELECT_POST = SELECT_VISIBLE_POSTS.where(Post.id == bindparam("post_id"))


def decode_newest_first_cursor(page: PageRequest) -> tuple[datetime, UUID]:
    return TIME_CURSOR.decode_cursor(page.cursor) if page.cursor else FIRST_PAGE_KEY


def build_page_parameters(
    viewer_id: UUID, cursor_key: tuple[datetime, UUID], row_limit: int
) -> dict[str, object]:
    """Return the values of VIEWER_ID, CURSOR_KEY and ROW_LIMIT."""
    cursor_time, cursor_id = cursor_key
    return {
        "viewer_id": viewer_id,
        "cursor_time": cursor_time,
        "cursor_id": cursor_id,
        "row_limit": row_limit,
    }


def get_audience_ids(row: PostRow) -> dict[str, Any]:
    """Leave out the link to a club or event that is hidden from the viewer."""
    return {"club_id": None, "event_id": None} if row.audience_name is None else {}


def build_post_details(session: Session, rows: Sequence[PostRow]) -> list[PostDetail]:
    settings = get_runtime(session).settings
    authors = {
        author_id: decode_user_summary(settings, author_json)
        for author_id, author_json in {row.author_id: row.author_json for row in rows}.items()
    }
    removed_ids = [row.id for row in rows if row.state is PostState.REMOVED]
    removal_reasons = load_removal_reasons(session, TargetType.POST, removed_ids)
    return [
        PostDetail(
            **row._asdict() | get_audience_ids(row),
            author=authors[row.author_id],
            media=[decode_media_object(settings, media) for media in row.media_json_list or []],
            removal_reason=removal_reasons.get(row.id),
        )
        for row in rows
    ]


def build_post_page(session: Session, rows: Sequence[PostRow], limit: int) -> Page[PostDetail]:
    page_rows, next_cursor = TIME_CURSOR.split_page(
        rows, limit, lambda row: (row.created_at, row.id)
    )
    return Page(items=build_post_details(session, page_rows), next_cursor=next_cursor)


def get_post_detail(session: Session, viewer_id: UUID, post_id: UUID) -> PostDetail:
    rows = session.execute(SELECT_POST, {"viewer_id": viewer_id, "post_id": post_id}).all()
    details = build_post_details(session, rows)
    if not details:
        raise NotFoundError("Post")
    return details[0]

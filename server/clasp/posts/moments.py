"""The moments of the viewer, their friends and the members they follow."""

from uuid import UUID

from sqlalchemy import any_, exists, func, select, union
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from clasp.errors import NotFoundError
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
from clasp.posts.feed import FOLLOWED_IDS, FRIEND_IDS, OWN_ID
from clasp.posts.models import MomentView, Post, PostKind
from clasp.posts.policy import has_kind
from clasp.posts.schemas import Moment
from clasp.posts.service import get_visible_post
from clasp.visibility import VIEWER_ID

IS_VIEWED = exists().where(MomentView.post_id == Post.id, MomentView.user_id == VIEWER_ID)
# Passed as an array, or the planner may walk every post in time order to fill the page.
MOMENT_IDS = (
    select(Post.id)
    .where(has_kind(PostKind.MOMENT), Post.author_id.in_(union(OWN_ID, FRIEND_IDS, FOLLOWED_IDS)))
    .correlate(None)
)
SELECT_MOMENTS = (
    SELECT_VISIBLE_POSTS.add_columns(IS_VIEWED.label("is_viewed"))
    .where(Post.id == any_(func.array(MOMENT_IDS.scalar_subquery())), IS_OLDER_THAN_CURSOR)
    .order_by(*NEWEST_FIRST)
    .limit(ROW_LIMIT)
)


def list_moments(session: Session, viewer_id: UUID, page: PageRequest) -> Page[Moment]:
    parameters = build_page_parameters(viewer_id, decode_newest_first_cursor(page), page.limit + 1)
    rows = session.execute(SELECT_MOMENTS, parameters).all()
    viewed_ids = {row.id for row in rows if row.is_viewed}
    post_page = build_post_page(session, rows, page.limit)
    return Page(
        items=[Moment(**dict(post), is_viewed=post.id in viewed_ids) for post in post_page.items],
        next_cursor=post_page.next_cursor,
    )


def mark_moment_viewed(session: Session, viewer_id: UUID, moment_id: UUID) -> None:
    post = get_visible_post(session, viewer_id, moment_id, prevent_deletion=True)
    if post.kind is not PostKind.MOMENT:
        raise NotFoundError("Moment")
    session.execute(
        insert(MomentView).values(post_id=moment_id, user_id=viewer_id).on_conflict_do_nothing()
    )

"""The chronological feed.

One statement merges the newest post ids of every source (author, club or event) with one index-only
scan each. It applies `can_see_post` to the merged ids only, so the predicate's cost does not grow
with the number of sources.
"""

from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Select,
    SQLColumnExpression,
    select,
    true,
    union,
    union_all,
)
from sqlalchemy.orm import Session

from clasp.clubs.models import ClubMember
from clasp.events.models import Event, Rsvp
from clasp.events.policy import ATTENDING_STATUSES
from clasp.pagination import Page, PageRequest
from clasp.posts.details import (
    IS_OLDER_THAN_CURSOR,
    NEWEST_FIRST,
    ROW_LIMIT,
    SELECT_VISIBLE_POSTS,
    PostRow,
    build_page_parameters,
    build_post_page,
    decode_newest_first_cursor,
)
from clasp.posts.models import Post, PostAudience, PostKind
from clasp.posts.policy import has_audience, has_kind
from clasp.posts.schemas import PostDetail
from clasp.relationships.models import Follow
from clasp.visibility import VIEWER_ID
from clasp.visibility.relationships import is_blocked_between, select_friend_ids

# Extra candidates per batch, so that a few hidden posts do not cost a second batch.
CANDIDATE_MARGIN = 3


class FeedFilter(StrEnum):
    ALL = "all"
    FRIENDS = "friends"


OWN_ID = select(VIEWER_ID.label("user_id"))
FRIEND_IDS = select_friend_ids(VIEWER_ID)
FOLLOWED_IDS = select(Follow.followed_id).where(Follow.follower_id == VIEWER_ID)
CLUB_IDS = select(ClubMember.club_id).where(ClubMember.user_id == VIEWER_ID)
EVENT_IDS = union(
    select(Rsvp.event_id).where(Rsvp.user_id == VIEWER_ID, Rsvp.status.in_(ATTENDING_STATUSES)),
    select(Event.id).where(Event.organiser_id == VIEWER_ID),
)


def select_newest_per_source(
    source_ids: Select[UUID] | CompoundSelect[UUID],
    source_column: SQLColumnExpression[Any],
    condition: ColumnElement[bool],
) -> Select[datetime, UUID]:
    sources = source_ids.subquery()
    newest_posts = (
        select(Post.created_at, Post.id)
        .where(source_column == sources.c[0], IS_OLDER_THAN_CURSOR, condition)
        .order_by(*NEWEST_FIRST)
        .limit(ROW_LIMIT)
        .lateral()
    )
    return select(newest_posts.c.created_at, newest_posts.c.id).join_from(
        sources, newest_posts, true()
    )


def select_candidates(feed_filter: FeedFilter) -> CompoundSelect[datetime, UUID]:
    """Select the sort keys of the newest posts. The branches are disjoint."""
    is_post = has_kind(PostKind.POST)
    is_public = has_audience(PostAudience.PUBLIC)
    is_for_friends = is_public | has_audience(PostAudience.FRIENDS)
    is_by_other = (Post.author_id != VIEWER_ID) & ~is_blocked_between(VIEWER_ID, Post.author_id)
    branches = [
        select_newest_per_source(OWN_ID, Post.author_id, is_post),
        select_newest_per_source(FRIEND_IDS, Post.author_id, is_post & is_for_friends),
        select_newest_per_source(CLUB_IDS, Post.club_id, is_by_other),
        select_newest_per_source(EVENT_IDS, Post.event_id, is_by_other),
    ]
    if feed_filter is FeedFilter.ALL:
        non_friend_ids = FOLLOWED_IDS.except_(FRIEND_IDS)
        branches.append(
            select_newest_per_source(non_friend_ids, Post.author_id, is_post & is_public)
        )
    candidates = union_all(*branches)
    columns = candidates.selected_columns
    return candidates.order_by(columns.created_at.desc(), columns.id.desc()).limit(ROW_LIMIT)


def select_batch(feed_filter: FeedFilter) -> Select[*tuple[Any, ...]]:
    """Select one row per candidate. The post's columns are NULL if it is hidden."""
    candidates = select_candidates(feed_filter).subquery()
    post = SELECT_VISIBLE_POSTS.where(Post.id == candidates.c.id).lateral()
    return (
        select(
            candidates.c.created_at.label("candidate_time"),
            candidates.c.id.label("candidate_id"),
            post,
        )
        .outerjoin_from(candidates, post, true())
        .order_by(candidates.c.created_at.desc(), candidates.c.id.desc())
    )


SELECT_BATCH = {feed_filter: select_batch(feed_filter) for feed_filter in FeedFilter}


def list_feed_posts(
    session: Session, viewer_id: UUID, feed_filter: FeedFilter, page: PageRequest
) -> Page[PostDetail]:
    """Read batches until the page is full, so that a hidden post never affects the cursor."""
    rows: list[PostRow] = []
    cursor_key = decode_newest_first_cursor(page)
    batch_size = page.limit + CANDIDATE_MARGIN
    while len(rows) <= page.limit:
        parameters = build_page_parameters(viewer_id, cursor_key, batch_size)
        batch = session.execute(SELECT_BATCH[feed_filter], parameters).all()
        rows += (row for row in batch if row.id is not None)
        if len(batch) < batch_size:
            break
        cursor_key = (batch[-1].candidate_time, batch[-1].candidate_id)
        batch_size *= 2
    return build_post_page(session, rows, page.limit)

"""Flat comments, oldest first."""

from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, delete, exists, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from clasp.errors import ConflictError, ForbiddenError, NotFoundError
from clasp.moderation.audit import load_removal_reasons
from clasp.notifications.models import NotificationKind
from clasp.notifications.service import create_notifications, delete_notifications
from clasp.pagination import TIME_CURSOR, Page, PageRequest
from clasp.posts.details import CURSOR_KEY, ROW_LIMIT, build_page_parameters
from clasp.posts.models import Comment, Post, PostState
from clasp.posts.policy import can_see_comment, can_see_comment_on_visible_post
from clasp.posts.schemas import CommentCreation, CommentDetail
from clasp.posts.service import get_visible_post
from clasp.reports.models import TargetType
from clasp.users.summaries import load_user_summaries
from clasp.visibility import VIEWER_ID
from clasp.visibility.reports import is_hidden_by_reports

FIRST_PAGE_KEY = (datetime.min.replace(tzinfo=UTC), UUID(int=0))

SELECT_COMMENTS = select(
    *Comment.__table__.columns,
    is_hidden_by_reports(TargetType.COMMENT, Comment.id).label("is_under_review"),
).where(Comment.post_id == bindparam("post_id"), can_see_comment_on_visible_post(VIEWER_ID))
SELECT_COMMENT_PAGE = (
    SELECT_COMMENTS.where(tuple_(Comment.created_at, Comment.id) > CURSOR_KEY)
    .order_by(Comment.created_at, Comment.id)
    .limit(ROW_LIMIT)
)
SELECT_OWN_COMMENT = SELECT_COMMENTS.where(
    Comment.author_id == VIEWER_ID, Comment.client_id == bindparam("client_id")
)
SELECT_VISIBLE_COMMENT = select(Comment).where(
    Comment.id == bindparam("comment_id"), can_see_comment(VIEWER_ID)
)


def build_comment_details(
    session: Session, viewer_id: UUID, rows: Sequence[Row[*tuple[Any, ...]]]
) -> list[CommentDetail]:
    authors = load_user_summaries(session, viewer_id, (row.author_id for row in rows))
    removed_ids = [row.id for row in rows if row.state is PostState.REMOVED]
    removal_reasons = load_removal_reasons(session, TargetType.COMMENT, removed_ids)
    return [
        CommentDetail(
            **row._asdict(),
            author=authors[row.author_id],
            removal_reason=removal_reasons.get(row.id),
        )
        for row in rows
        if row.author_id in authors
    ]


def list_comments(
    session: Session, viewer_id: UUID, post_id: UUID, page: PageRequest
) -> Page[CommentDetail]:
    get_visible_post(session, viewer_id, post_id)
    cursor_key = TIME_CURSOR.decode_cursor(page.cursor) if page.cursor else FIRST_PAGE_KEY
    parameters = build_page_parameters(viewer_id, cursor_key, page.limit + 1)
    rows = session.execute(SELECT_COMMENT_PAGE, parameters | {"post_id": post_id}).all()
    page_rows, next_cursor = TIME_CURSOR.split_page(
        rows, page.limit, lambda row: (row.created_at, row.id)
    )
    return Page(items=build_comment_details(session, viewer_id, page_rows), next_cursor=next_cursor)


def create_comment(
    session: Session, author_id: UUID, post_id: UUID, creation: CommentCreation
) -> CommentDetail:
    """A repeated `client_id` returns the earlier comment."""
    post = get_visible_post(session, author_id, post_id, prevent_deletion=True)
    statement = insert(Comment).values(
        post_id=post_id, author_id=author_id, client_id=creation.client_id, text=creation.text
    )
    if session.scalar(statement.on_conflict_do_nothing().returning(Comment.id)):
        create_notifications(
            session,
            recipient_ids=[post.author_id],
            kind=NotificationKind.POST_COMMENTED,
            target_id=post_id,
            actor_id=author_id,
        )
    parameters = {"viewer_id": author_id, "post_id": post_id, "client_id": creation.client_id}
    rows = session.execute(SELECT_OWN_COMMENT, parameters).all()
    if not rows:
        raise ConflictError("client_id_in_use", "clientId belongs to a comment on another post.")
    return build_comment_details(session, author_id, rows)[0]


def delete_comment(session: Session, viewer_id: UUID, comment_id: UUID) -> None:
    parameters = {"viewer_id": viewer_id, "comment_id": comment_id}
    comment = session.scalar(SELECT_VISIBLE_COMMENT, parameters)
    if comment is None:
        raise NotFoundError("Comment")
    post_author_id = session.scalar(select(Post.author_id).where(Post.id == comment.post_id))
    if viewer_id not in (comment.author_id, post_author_id):
        raise ForbiddenError("forbidden", "Only its author or the post's may delete a comment.")
    session.execute(delete(Comment).where(Comment.id == comment_id))
    withdraw_comment_notifications(session, comment)


def withdraw_comment_notifications(session: Session, comment: Comment) -> None:
    """Call once `comment` is deleted or removed. Its author's other comments keep theirs."""
    has_other_comment = exists().where(
        Comment.post_id == comment.post_id,
        Comment.author_id == comment.author_id,
        Comment.state == PostState.VISIBLE,
    )
    if not session.scalar(select(has_other_comment)):
        delete_notifications(
            session,
            target_id=comment.post_id,
            kind=NotificationKind.POST_COMMENTED,
            actor_id=comment.author_id,
        )

"""Review of newly posted content that nobody has reported. Private messages are never listed."""

from datetime import timedelta
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from clasp.clock import get_current_time
from clasp.clubs.models import Club, ClubState
from clasp.errors import ConflictError, NotFoundError
from clasp.events.models import Event, EventState
from clasp.galleries.models import GalleryItem, GalleryItemState
from clasp.media.service import load_media_objects
from clasp.moderation.decisions import apply_decision
from clasp.moderation.members import load_member_references
from clasp.moderation.models import ContentReview
from clasp.moderation.sanctions import check_not_subject
from clasp.moderation.schemas import CaseDecision, ContentPreview, DecisionAction, NewContent
from clasp.pagination import TIME_CURSOR, Page, PageRequest
from clasp.posts.models import Comment, Post, PostState
from clasp.reports.models import ModerationCase, TargetType
from clasp.reports.service import open_case
from clasp.reports.targets import TARGET_MODELS, extract_content
from clasp.users.models import User
from clasp.visibility.users import is_active_user

REVIEW_WINDOW = timedelta(days=7)


class ReviewType(StrEnum):
    POST = "post"
    COMMENT = "comment"
    GALLERY = "gallery"
    EVENT = "event"
    CLUB = "club"
    USER = "user"


def is_reviewable(review_type: ReviewType, moderator_id: UUID) -> ColumnElement[bool]:
    """Match published content whose author is not the moderator."""
    is_published, author_id = {
        ReviewType.POST: (Post.state == PostState.VISIBLE, Post.author_id),
        ReviewType.COMMENT: (Comment.state == PostState.VISIBLE, Comment.author_id),
        ReviewType.GALLERY: (
            GalleryItem.state == GalleryItemState.VISIBLE,
            GalleryItem.uploader_id,
        ),
        ReviewType.EVENT: (Event.state == EventState.PUBLISHED, Event.organiser_id),
        ReviewType.CLUB: (Club.state == ClubState.ACTIVE, Club.owner_id),
        ReviewType.USER: (is_active_user(), User.id),
    }[review_type]
    return is_published & (author_id != moderator_id)


def select_unreviewed(
    review_type: ReviewType, moderator_id: UUID, cursor: str | None
) -> Select[Any]:
    model = TARGET_MODELS[TargetType(review_type)]
    statement = select(model).where(
        is_reviewable(review_type, moderator_id),
        model.created_at > get_current_time() - REVIEW_WINDOW,
        ~exists().where(ContentReview.target_id == model.id),
        ~exists().where(ModerationCase.target_id == model.id),
    )
    if cursor:
        last_key = TIME_CURSOR.decode_cursor(cursor)
        statement = statement.where(tuple_(model.created_at, model.id) < last_key)
    return statement.order_by(model.created_at.desc(), model.id.desc())


def list_new_content(
    session: Session, moderator_id: UUID, review_type: ReviewType, paging: PageRequest
) -> Page[NewContent]:
    statement = select_unreviewed(review_type, moderator_id, paging.cursor).limit(paging.limit + 1)
    targets, next_cursor = TIME_CURSOR.split_page(
        session.scalars(statement).all(), paging.limit, lambda row: (row.created_at, row.id)
    )
    contents = list(map(extract_content, targets))
    authors = load_member_references(session, (content.author_id for content in contents))
    media = load_media_objects(session, (key for row in contents for key in row.media_keys))
    items = [
        NewContent(
            id=target.id,
            target_type=TargetType(review_type),
            author=authors.get(content.author_id),
            preview=ContentPreview(
                title=content.title,
                text=content.text,
                media=[media[key] for key in content.media_keys if key in media],
                is_disappearing=False,
                preceding_messages=[],
                created_at=target.created_at,
            ),
        )
        for target, content in zip(targets, contents, strict=True)
    ]
    return Page(items=items, next_cursor=next_cursor)


def decide_new_content(
    session: Session,
    moderator_id: UUID,
    review_type: ReviewType,
    target_id: UUID,
    decision: CaseDecision,
) -> None:
    """The action `dismiss` approves the content and leaves any open reports on it open."""
    target_type = TargetType(review_type)
    model = TARGET_MODELS[target_type]
    target = session.get(model, target_id)
    if target is None:
        raise NotFoundError("Target")
    check_not_subject(moderator_id, extract_content(target).author_id)
    is_published = session.scalar(
        select(is_reviewable(review_type, moderator_id)).where(model.id == target_id)
    )
    claim = insert(ContentReview).values(target_id=target_id).on_conflict_do_nothing()
    if not is_published or session.scalar(claim.returning(ContentReview.target_id)) is None:
        raise ConflictError("already_decided", "The content has already been reviewed.")
    if decision.action is not DecisionAction.DISMISS:
        apply_decision(session, moderator_id, open_case(session, target_type, target), decision)

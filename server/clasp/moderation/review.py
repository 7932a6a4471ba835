"""Review of new and edited content that nobody has reported. Private messages are never listed."""

from datetime import datetime, timedelta
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from clasp.clock import get_current_time
from clasp.clubs.models import Club, ClubState
from clasp.errors import ConflictError, NotFoundError
from clasp.events.models import Event, EventState
from clasp.galleries.models import GalleryItem, GalleryItemState
from clasp.media.objects import load_media_objects
from clasp.moderation.decisions import apply_decision
from clasp.moderation.members import load_member_references
from clasp.moderation.models import ContentReview
from clasp.moderation.sanctions import check_not_subject
from clasp.moderation.schemas import CaseDecision, ContentPreview, DecisionAction, NewContent
from clasp.pagination import Page, PageRequest, load_time_page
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


def get_change_time(review_type: ReviewType) -> SQLColumnExpression[datetime]:
    return {
        ReviewType.POST: Post.created_at,
        ReviewType.COMMENT: Comment.created_at,
        ReviewType.GALLERY: GalleryItem.created_at,
        ReviewType.EVENT: Event.content_changed_at,
        ReviewType.CLUB: Club.content_changed_at,
        ReviewType.USER: User.content_changed_at,
    }[review_type]


def select_unreviewed(review_type: ReviewType, moderator_id: UUID) -> Select[Any]:
    """Select content whose current version has had neither a review nor a case."""
    model, changed_at = TARGET_MODELS[TargetType(review_type)], get_change_time(review_type)
    return select(model).where(
        is_reviewable(review_type, moderator_id),
        changed_at > get_current_time() - REVIEW_WINDOW,
        ~exists().where(
            ContentReview.target_id == model.id, ContentReview.created_at >= changed_at
        ),
        ~exists().where(
            ModerationCase.target_id == model.id, ModerationCase.created_at >= changed_at
        ),
    )


def list_new_content(
    session: Session, moderator_id: UUID, review_type: ReviewType, paging: PageRequest
) -> Page[NewContent]:
    model, changed_at = TARGET_MODELS[TargetType(review_type)], get_change_time(review_type)
    statement = select_unreviewed(review_type, moderator_id).add_columns(changed_at)
    rows, next_cursor = load_time_page(
        session, statement, (changed_at, model.id), paging, is_descending=True
    )
    contents = [extract_content(target) for target, _ in rows]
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
                created_at=change_time,
            ),
        )
        for (target, change_time), content in zip(rows, contents, strict=True)
    ]
    return Page(items=items, next_cursor=next_cursor)


def claim_review(session: Session, target_id: UUID, changed_at: datetime) -> bool:
    """Return False if a moderator has reviewed the target since `changed_at`."""
    claim = (
        insert(ContentReview)
        .values(target_id=target_id)
        .on_conflict_do_update(
            index_elements=[ContentReview.target_id],
            set_={"created_at": get_current_time()},
            where=ContentReview.created_at < changed_at,
        )
    )
    return session.scalar(claim.returning(ContentReview.target_id)) is not None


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
    changed_at = session.scalar(
        select(get_change_time(review_type)).where(
            model.id == target_id, is_reviewable(review_type, moderator_id)
        )
    )
    if changed_at is None or not claim_review(session, target_id, changed_at):
        raise ConflictError("already_decided", "The content has already been reviewed.")
    if decision.action is not DecisionAction.DISMISS:
        apply_decision(session, moderator_id, open_case(session, target_type, target), decision)

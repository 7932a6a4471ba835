"""Creation, deletion and likes of posts."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from clasp.errors import ForbiddenError, InvalidInputError, NotFoundError
from clasp.events.models import Event
from clasp.events.policy import can_manage_event
from clasp.jobs import enqueue_job
from clasp.media.limits import DURATION_TOLERANCE_SECONDS
from clasp.media.models import MediaKind
from clasp.media.service import attach_media, delete_media, detach_media
from clasp.notifications.models import NotificationKind
from clasp.notifications.service import create_notifications, delete_notifications
from clasp.posts.audiences import check_audience
from clasp.posts.models import Post, PostKind, PostLike
from clasp.posts.policy import can_see_post
from clasp.posts.schemas import PostCreation
from clasp.visibility import VIEWER_ID

ANNOUNCE_JOB = "posts.announce_event_posts"
POST_MEDIA_KINDS = [MediaKind.IMAGE, MediaKind.ANIMATION, MediaKind.VIDEO]
MAX_MOMENT_SECONDS = 15

SELECT_VISIBLE_POST = select(Post).where(Post.id == bindparam("post_id"), can_see_post(VIEWER_ID))
LOCK_VISIBLE_POST = SELECT_VISIBLE_POST.with_for_update(read=True, key_share=True, of=Post)


def get_visible_post(
    session: Session, viewer_id: UUID, post_id: UUID, *, prevent_deletion: bool = False
) -> Post:
    """Set `prevent_deletion` before inserting a row that references the post."""
    statement = LOCK_VISIBLE_POST if prevent_deletion else SELECT_VISIBLE_POST
    post = session.scalar(statement, {"viewer_id": viewer_id, "post_id": post_id})
    if post is None:
        raise NotFoundError("Post")
    return post


def attach_post_media(session: Session, post: Post) -> None:
    media = attach_media(
        session, uploader_id=post.author_id, keys=post.media_keys, kinds=POST_MEDIA_KINDS
    )
    video = next((item for item in media if item.kind is MediaKind.VIDEO), None)
    if video is None:
        return
    if len(media) > 1:
        raise InvalidInputError("invalid_media", "A video must be the only item of mediaKeys.")
    max_duration_ms = (MAX_MOMENT_SECONDS + DURATION_TOLERANCE_SECONDS) * 1000
    if post.kind is PostKind.MOMENT and (video.duration_ms or 0) > max_duration_ms:
        raise InvalidInputError(
            "moment_too_long", f"A moment's video is limited to {MAX_MOMENT_SECONDS} s."
        )


def schedule_announcement(session: Session, post: Post) -> None:
    """Have the worker notify the attendees if the author manages the post's event."""
    if session.scalar(select(can_manage_event(post.author_id)).where(Event.id == post.event_id)):
        post.is_announcement_pending = True
        enqueue_job(session, ANNOUNCE_JOB)


def delete_replaced_posts(session: Session, post: Post, client_ids: list[str]) -> None:
    """Delete the author's posts with `client_ids`, except for the media that `post` lists."""
    is_replaced = (
        (Post.author_id == post.author_id) & Post.client_id.in_(client_ids) & (Post.id != post.id)
    )
    for replaced_post in session.scalars(select(Post).where(is_replaced).with_for_update()).all():
        reused_keys = set(replaced_post.media_keys) & set(post.media_keys)
        detach_media(session, reused_keys)
        replaced_post.media_keys = list(set(replaced_post.media_keys) - reused_keys)
    session.flush()
    delete_posts(session, is_replaced)


def create_post(session: Session, author_id: UUID, creation: PostCreation) -> UUID:
    """Return the post's id. A repeated `client_id` returns the earlier post's id."""
    check_audience(session, author_id, creation)
    columns = creation.model_dump(by_alias=False, exclude={"replaced_client_ids"})
    post = session.scalar(
        insert(Post).values(author_id=author_id, **columns).on_conflict_do_nothing().returning(Post)
    )
    if post is None:
        statement = select(Post.id).filter_by(author_id=author_id, client_id=creation.client_id)
        return session.scalars(statement).one()
    if creation.replaced_client_ids:
        delete_replaced_posts(session, post, creation.replaced_client_ids)
    attach_post_media(session, post)
    if post.event_id:
        schedule_announcement(session, post)
    return post.id


def delete_posts(session: Session, condition: ColumnElement[bool]) -> None:
    """Delete the posts that match `condition`, with their media and notifications."""
    rows = session.execute(delete(Post).where(condition).returning(Post.id, Post.media_keys)).all()
    for post_id, media_keys in rows:
        delete_media(session, media_keys)
        delete_notifications(session, target_id=post_id)


def delete_own_post(session: Session, viewer_id: UUID, post_id: UUID) -> None:
    if get_visible_post(session, viewer_id, post_id).author_id != viewer_id:
        raise ForbiddenError("forbidden", "Only the author may delete a post.")
    delete_posts(session, Post.id == post_id)


def like_post(session: Session, viewer_id: UUID, post_id: UUID) -> None:
    post = get_visible_post(session, viewer_id, post_id, prevent_deletion=True)
    statement = insert(PostLike).values(post_id=post_id, user_id=viewer_id).on_conflict_do_nothing()
    if session.scalar(statement.returning(PostLike.post_id)):
        create_notifications(
            session,
            recipient_ids=[post.author_id],
            kind=NotificationKind.POST_LIKED,
            target_id=post_id,
            actor_id=viewer_id,
        )


def unlike_post(session: Session, viewer_id: UUID, post_id: UUID) -> None:
    get_visible_post(session, viewer_id, post_id)
    session.execute(delete(PostLike).filter_by(post_id=post_id, user_id=viewer_id))
    delete_notifications(
        session, target_id=post_id, kind=NotificationKind.POST_LIKED, actor_id=viewer_id
    )

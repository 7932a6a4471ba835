from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from clasp.auth.dependencies import Viewer
from clasp.clubs.dependencies import ClubId
from clasp.dependencies import RequestSession
from clasp.events.dependencies import EventId
from clasp.pagination import Page, Paging
from clasp.posts import audiences, comments, details, feed, moments, service, timelines
from clasp.posts.feed import FeedFilter
from clasp.posts.schemas import (
    CommentCreation,
    CommentDetail,
    Moment,
    PostAudienceOptions,
    PostCreation,
    PostDetail,
)
from clasp.threads import run_in_one_thread
from clasp.users.dependencies import UserId

router = APIRouter(tags=["posts"])

PostId = Annotated[UUID, Path(alias="postId")]
CommentId = Annotated[UUID, Path(alias="commentId")]
MomentId = Annotated[UUID, Path(alias="momentId")]


@router.get("/feed")
@run_in_one_thread
def list_feed_posts(
    session: RequestSession,
    viewer: Viewer,
    page: Paging,
    feed_filter: Annotated[FeedFilter, Query(alias="filter")] = FeedFilter.ALL,
) -> Page[PostDetail]:
    return feed.list_feed_posts(session, viewer.id, feed_filter, page)


@router.get("/users/{userId}/posts")
def list_user_posts(
    session: RequestSession, viewer: Viewer, user_id: UserId, page: Paging
) -> Page[PostDetail]:
    return timelines.list_user_posts(session, viewer.id, user_id, page)


@router.get("/clubs/{clubId}/posts")
def list_club_posts(
    session: RequestSession, viewer: Viewer, club_id: ClubId, page: Paging
) -> Page[PostDetail]:
    return timelines.list_club_posts(session, viewer.id, club_id, page)


@router.get("/events/{eventId}/posts")
def list_event_posts(
    session: RequestSession, viewer: Viewer, event_id: EventId, page: Paging
) -> Page[PostDetail]:
    return timelines.list_event_posts(session, viewer.id, event_id, page)


@router.get("/me/post-audiences")
def list_post_audiences(session: RequestSession, viewer: Viewer) -> PostAudienceOptions:
    return audiences.list_audience_options(session, viewer.id)


@router.post("/posts", status_code=201)
def create_post(session: RequestSession, viewer: Viewer, body: PostCreation) -> PostDetail:
    post_id = service.create_post(session, viewer.id, body)
    return details.get_post_detail(session, viewer.id, post_id)


@router.get("/posts/{postId}")
def get_post(session: RequestSession, viewer: Viewer, post_id: PostId) -> PostDetail:
    return details.get_post_detail(session, viewer.id, post_id)


@router.delete("/posts/{postId}", status_code=204)
def delete_post(session: RequestSession, viewer: Viewer, post_id: PostId) -> None:
    service.delete_own_post(session, viewer.id, post_id)


@router.put("/posts/{postId}/like", status_code=204)
def like_post(session: RequestSession, viewer: Viewer, post_id: PostId) -> None:
    service.like_post(session, viewer.id, post_id)


@router.delete("/posts/{postId}/like", status_code=204)
def unlike_post(session: RequestSession, viewer: Viewer, post_id: PostId) -> None:
    service.unlike_post(session, viewer.id, post_id)


@router.get("/posts/{postId}/comments")
def list_comments(
    session: RequestSession, viewer: Viewer, post_id: PostId, page: Paging
) -> Page[CommentDetail]:
    return comments.list_comments(session, viewer.id, post_id, page)


@router.post("/posts/{postId}/comments", status_code=201)
def create_comment(
    session: RequestSession, viewer: Viewer, post_id: PostId, body: CommentCreation
) -> CommentDetail:
    return comments.create_comment(session, viewer.id, post_id, body)


@router.delete("/comments/{commentId}", status_code=204)
def delete_comment(session: RequestSession, viewer: Viewer, comment_id: CommentId) -> None:
    comments.delete_comment(session, viewer.id, comment_id)


@router.get("/moments")
def list_moments(session: RequestSession, viewer: Viewer, page: Paging) -> Page[Moment]:
    return moments.list_moments(session, viewer.id, page)


@router.put("/moments/{momentId}/view", status_code=204)
def mark_moment_viewed(session: RequestSession, viewer: Viewer, moment_id: MomentId) -> None:
    moments.mark_moment_viewed(session, viewer.id, moment_id)

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from clasp.auth.dependencies import Viewer
from clasp.dependencies import RequestSession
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

router = APIRouter(tags=["posts"])

PathId = Annotated[UUID, Path(alias="id")]


@router.get("/feed")
def list_feed_posts(
    session: RequestSession,
    viewer: Viewer,
    page: Paging,
    feed_filter: Annotated[FeedFilter, Query(alias="filter")] = FeedFilter.ALL,
) -> Page[PostDetail]:
    return feed.list_feed_posts(session, viewer.id, feed_filter, page)


@router.get("/users/{id}/posts")
def list_user_posts(
    session: RequestSession, viewer: Viewer, user_id: PathId, page: Paging
) -> Page[PostDetail]:
    return timelines.list_user_posts(session, viewer.id, user_id, page)


@router.get("/clubs/{id}/posts")
def list_club_posts(
    session: RequestSession, viewer: Viewer, club_id: PathId, page: Paging
) -> Page[PostDetail]:
    return timelines.list_club_posts(session, viewer.id, club_id, page)


@router.get("/events/{id}/posts")
def list_event_posts(
    session: RequestSession, viewer: Viewer, event_id: PathId, page: Paging
) -> Page[PostDetail]:
    return timelines.list_event_posts(session, viewer.id, event_id, page)


@router.get("/me/post-audiences")
def list_post_audiences(session: RequestSession, viewer: Viewer) -> PostAudienceOptions:
    return audiences.list_audience_options(session, viewer.id)


@router.post("/posts", status_code=201)
def create_post(session: RequestSession, viewer: Viewer, body: PostCreation) -> PostDetail:
    post_id = service.create_post(session, viewer.id, body)
    return details.get_post_detail(session, viewer.id, post_id)


@router.get("/posts/{id}")
def get_post(session: RequestSession, viewer: Viewer, post_id: PathId) -> PostDetail:
    return details.get_post_detail(session, viewer.id, post_id)


@router.delete("/posts/{id}", status_code=204)
def delete_post(session: RequestSession, viewer: Viewer, post_id: PathId) -> None:
    service.delete_own_post(session, viewer.id, post_id)


@router.put("/posts/{id}/like", status_code=204)
def like_post(session: RequestSession, viewer: Viewer, post_id: PathId) -> None:
    service.like_post(session, viewer.id, post_id)


@router.delete("/posts/{id}/like", status_code=204)
def unlike_post(session: RequestSession, viewer: Viewer, post_id: PathId) -> None:
    service.unlike_post(session, viewer.id, post_id)


@router.get("/posts/{id}/comments")
def list_comments(
    session: RequestSession, viewer: Viewer, post_id: PathId, page: Paging
) -> Page[CommentDetail]:
    return comments.list_comments(session, viewer.id, post_id, page)


@router.post("/posts/{id}/comments", status_code=201)
def create_comment(
    session: RequestSession, viewer: Viewer, post_id: PathId, body: CommentCreation
) -> CommentDetail:
    return comments.create_comment(session, viewer.id, post_id, body)


@router.delete("/comments/{id}", status_code=204)
def delete_comment(session: RequestSession, viewer: Viewer, comment_id: PathId) -> None:
    comments.delete_comment(session, viewer.id, comment_id)


@router.get("/moments")
def list_moments(session: RequestSession, viewer: Viewer, page: Paging) -> Page[Moment]:
    return moments.list_moments(session, viewer.id, page)


@router.put("/moments/{id}/view", status_code=204)
def mark_moment_viewed(session: RequestSession, viewer: Viewer, moment_id: PathId) -> None:
    moments.mark_moment_viewed(session, viewer.id, moment_id)

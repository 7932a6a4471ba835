from typing import Annotated

from fastapi import APIRouter, Query

from clasp.auth.dependencies import Viewer
from clasp.dependencies import RequestSession
from clasp.pagination import Page, Paging
from clasp.relationships import lists, service
from clasp.relationships.schemas import FriendshipResult
from clasp.schemas import SearchQuery
from clasp.users.dependencies import UserId
from clasp.users.schemas import UserSummary

router = APIRouter(tags=["relationships"])


@router.put("/users/{userId}/follow", status_code=204)
def follow_user(session: RequestSession, viewer: Viewer, user_id: UserId) -> None:
    service.follow_user(session, viewer.id, user_id)


@router.delete("/users/{userId}/follow", status_code=204)
def unfollow_user(session: RequestSession, viewer: Viewer, user_id: UserId) -> None:
    service.remove_follow(session, follower_id=viewer.id, followed_id=user_id)


@router.delete("/me/followers/{userId}", status_code=204)
def remove_follower(session: RequestSession, viewer: Viewer, user_id: UserId) -> None:
    service.remove_follow(session, follower_id=user_id, followed_id=viewer.id)


@router.put("/users/{userId}/friendship")
def request_or_accept_friendship(
    session: RequestSession, viewer: Viewer, user_id: UserId
) -> FriendshipResult:
    state = service.request_or_accept_friendship(session, viewer.id, user_id)
    return FriendshipResult(friendship=state)


@router.delete("/users/{userId}/friendship", status_code=204)
def remove_friendship(session: RequestSession, viewer: Viewer, user_id: UserId) -> None:
    service.remove_friendship(session, viewer.id, user_id)


@router.get("/users/{userId}/friends")
def list_user_friends(
    session: RequestSession,
    viewer: Viewer,
    user_id: UserId,
    paging: Paging,
    query: SearchQuery = "",
    is_mutual: Annotated[bool, Query(alias="isMutual")] = False,
) -> Page[UserSummary]:
    return lists.list_friends(session, viewer.id, user_id, query, paging, is_mutual=is_mutual)


@router.get("/me/friends")
def list_own_friends(
    session: RequestSession, viewer: Viewer, paging: Paging, query: SearchQuery = ""
) -> Page[UserSummary]:
    return lists.list_friends(session, viewer.id, viewer.id, query, paging)


@router.get("/me/incoming-requests")
def list_incoming_friend_requests(
    session: RequestSession, viewer: Viewer, paging: Paging, query: SearchQuery = ""
) -> Page[UserSummary]:
    return lists.list_connections(session, lists.INCOMING_REQUESTS_PAGE, viewer.id, query, paging)


@router.get("/me/outgoing-requests")
def list_outgoing_friend_requests(
    session: RequestSession, viewer: Viewer, paging: Paging, query: SearchQuery = ""
) -> Page[UserSummary]:
    return lists.list_connections(session, lists.OUTGOING_REQUESTS_PAGE, viewer.id, query, paging)


@router.get("/me/followers")
def list_followers(
    session: RequestSession, viewer: Viewer, paging: Paging, query: SearchQuery = ""
) -> Page[UserSummary]:
    return lists.list_connections(session, lists.FOLLOWERS_PAGE, viewer.id, query, paging)


@router.get("/me/following")
def list_followed_users(
    session: RequestSession, viewer: Viewer, paging: Paging, query: SearchQuery = ""
) -> Page[UserSummary]:
    return lists.list_connections(session, lists.FOLLOWING_PAGE, viewer.id, query, paging)

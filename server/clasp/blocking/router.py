from fastapi import APIRouter

from clasp.auth.dependencies import Viewer
from clasp.blocking import service
from clasp.blocking.schemas import BlockedMember
from clasp.dependencies import RequestSession
from clasp.pagination import Page, Paging
from clasp.users.dependencies import UserId

router = APIRouter(tags=["blocks"])


@router.put("/users/{userId}/block", status_code=204)
def block_user(session: RequestSession, viewer: Viewer, user_id: UserId) -> None:
    service.block_user(session, viewer.id, user_id)


@router.delete("/users/{userId}/block", status_code=204)
def unblock_user(session: RequestSession, viewer: Viewer, user_id: UserId) -> None:
    service.unblock_user(session, viewer.id, user_id)


@router.get("/me/blocks")
def list_blocked_members(
    session: RequestSession, viewer: Viewer, paging: Paging
) -> Page[BlockedMember]:
    return service.list_blocked_members(session, viewer.id, paging)

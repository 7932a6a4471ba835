from typing import Annotated

from fastapi import APIRouter, Query

from clasp.auth.dependencies import Viewer
from clasp.clubs import queries, service
from clasp.clubs.dependencies import ClubId, LockedClub
from clasp.clubs.member_router import member_router
from clasp.clubs.schemas import (
    ClubCreation,
    ClubDetail,
    ClubOwnerChange,
    ClubSearch,
    ClubSummary,
    ClubUpdate,
)
from clasp.dependencies import RequestSession
from clasp.pagination import Page, Paging
from clasp.users.dependencies import UserId

router = APIRouter(tags=["clubs"])


@router.get("/clubs")
def search_clubs(
    search: Annotated[ClubSearch, Query()], page: Paging, viewer: Viewer, session: RequestSession
) -> Page[ClubSummary]:
    return queries.search_clubs(session, viewer.id, search, page)


@router.post("/clubs", status_code=201)
def create_club(creation: ClubCreation, viewer: Viewer, session: RequestSession) -> ClubDetail:
    club = service.create_club(session, viewer.id, creation)
    return queries.load_club_detail(session, viewer.id, club.id)


@router.get("/clubs/{clubId}")
def get_club(club_id: ClubId, viewer: Viewer, session: RequestSession) -> ClubDetail:
    return queries.load_club_detail(session, viewer.id, club_id)


@router.patch("/clubs/{clubId}")
def update_club(changes: ClubUpdate, access: LockedClub, session: RequestSession) -> ClubDetail:
    service.update_club(session, access, changes)
    return queries.load_club_detail(session, access.viewer_id, access.club.id)


@router.put("/clubs/{clubId}/archive", status_code=204)
def archive_club(access: LockedClub, session: RequestSession) -> None:
    service.set_club_archived(session, access, is_archived=True)


@router.delete("/clubs/{clubId}/archive", status_code=204)
def reopen_club(access: LockedClub, session: RequestSession) -> None:
    service.set_club_archived(session, access, is_archived=False)


@router.put("/clubs/{clubId}/owner", status_code=204)
def transfer_club(change: ClubOwnerChange, access: LockedClub, session: RequestSession) -> None:
    service.transfer_club(session, access, change.user_id)


@router.get("/users/{userId}/clubs")
def list_user_clubs(
    user_id: UserId, page: Paging, viewer: Viewer, session: RequestSession
) -> Page[ClubSummary]:
    return queries.list_user_clubs(session, viewer.id, user_id, page)


router.include_router(member_router)

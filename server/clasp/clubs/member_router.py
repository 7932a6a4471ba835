from fastapi import APIRouter

from clasp.clubs import member_lists, membership
from clasp.clubs.dependencies import LockedClub, VisibleClub
from clasp.clubs.models import ClubBan, ClubJoinRequest
from clasp.clubs.queries import load_club_detail
from clasp.clubs.schemas import ClubDetail, ClubMemberEntry, ClubRoleChange
from clasp.dependencies import RequestSession
from clasp.pagination import Page, Paging
from clasp.schemas import SearchQuery
from clasp.users.dependencies import UserId
from clasp.users.schemas import UserSummary

member_router = APIRouter(prefix="/clubs/{clubId}")


@member_router.put("/membership")
def join_club(access: LockedClub, session: RequestSession) -> ClubDetail:
    """Join an open club, or ask to join one that requires approval."""
    membership.join_club(session, access)
    return load_club_detail(session, access.viewer_id, access.club.id)


@member_router.delete("/membership", status_code=204)
def leave_club(access: LockedClub, session: RequestSession) -> None:
    """Leave the club, or withdraw a join request."""
    membership.leave_club(session, access)


@member_router.get("/members")
def list_club_members(
    access: VisibleClub, page: Paging, session: RequestSession, query: SearchQuery = ""
) -> Page[ClubMemberEntry]:
    return member_lists.list_members(session, access, query, page)


@member_router.patch("/members/{userId}", status_code=204)
def change_club_role(
    user_id: UserId, change: ClubRoleChange, access: LockedClub, session: RequestSession
) -> None:
    membership.change_role(session, access, user_id, change.role)


@member_router.delete("/members/{userId}", status_code=204)
def remove_club_member(user_id: UserId, access: LockedClub, session: RequestSession) -> None:
    membership.remove_member(session, access, user_id)


@member_router.get("/requests")
def list_club_join_requests(
    access: VisibleClub, page: Paging, session: RequestSession
) -> Page[UserSummary]:
    return member_lists.list_users_for_admin(session, access, ClubJoinRequest, page)


@member_router.post("/requests/{userId}/approve", status_code=204)
def approve_club_join_request(user_id: UserId, access: LockedClub, session: RequestSession) -> None:
    membership.approve_join_request(session, access, user_id)


@member_router.delete("/requests/{userId}", status_code=204)
def decline_club_join_request(user_id: UserId, access: LockedClub, session: RequestSession) -> None:
    membership.decline_join_request(session, access, user_id)


@member_router.get("/bans")
def list_club_bans(access: VisibleClub, page: Paging, session: RequestSession) -> Page[UserSummary]:
    return member_lists.list_users_for_admin(session, access, ClubBan, page)


@member_router.put("/bans/{userId}", status_code=204)
def ban_club_user(user_id: UserId, access: LockedClub, session: RequestSession) -> None:
    membership.ban_user(session, access, user_id)


@member_router.post("/hidden-members/ban", status_code=204)
def ban_hidden_club_members(access: LockedClub, session: RequestSession) -> None:
    """Ban the members that `hiddenMemberCount` counts."""
    membership.ban_hidden_members(session, access)


@member_router.delete("/bans/{userId}", status_code=204)
def lift_club_ban(user_id: UserId, access: LockedClub, session: RequestSession) -> None:
    membership.lift_ban(session, access, user_id)

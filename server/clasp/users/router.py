from fastapi import APIRouter

from clasp.auth.dependencies import Account, Adult, Viewer
from clasp.dependencies import RequestSession
from clasp.users import service
from clasp.users.schemas import OwnProfile, ProfileCreation, ProfileUpdate

account_router = APIRouter(tags=["me"])
adult_router = APIRouter(tags=["me"])
router = APIRouter(tags=["me"])


@account_router.get("/me")
def get_own_profile(session: RequestSession, user: Account) -> OwnProfile:
    return service.build_own_profile(session, user)


@adult_router.post("/me/profile")
def complete_profile(session: RequestSession, user: Adult, body: ProfileCreation) -> OwnProfile:
    service.complete_profile(session, user, body)
    return service.build_own_profile(session, user)


@router.patch("/me")
def update_profile(session: RequestSession, viewer: Viewer, body: ProfileUpdate) -> OwnProfile:
    service.update_profile(session, viewer, body)
    return service.build_own_profile(session, viewer)

from fastapi import APIRouter

from clasp.auth.dependencies import Viewer
from clasp.dependencies import RequestSession
from clasp.profiles import counts, service
from clasp.profiles.schemas import MemberProfile, OwnCounts, PreviewAudience, ProfilePreview
from clasp.threads import run_in_one_thread
from clasp.users.dependencies import UserId

router = APIRouter(tags=["profiles"])


@router.get("/users/{userId}")
@run_in_one_thread
def get_member_profile(session: RequestSession, viewer: Viewer, user_id: UserId) -> MemberProfile:
    return service.get_member_profile(session, viewer, user_id)


@router.get("/me/preview")
def get_profile_preview(
    session: RequestSession, viewer: Viewer, audience: PreviewAudience
) -> ProfilePreview:
    return service.get_profile_preview(session, viewer.id, audience)


@router.get("/me/counts")
def get_own_counts(session: RequestSession, viewer: Viewer) -> OwnCounts:
    return counts.get_own_counts(session, viewer.id)

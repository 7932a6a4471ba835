from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path

from clasp.auth.dependencies import Viewer
from clasp.clubs.access import ClubAccess, get_club_access
from clasp.dependencies import RequestSession

ClubId = Annotated[UUID, Path(alias="clubId")]


def get_visible_club(club_id: ClubId, viewer: Viewer, session: RequestSession) -> ClubAccess:
    return get_club_access(session, viewer.id, club_id)


def lock_visible_club(club_id: ClubId, viewer: Viewer, session: RequestSession) -> ClubAccess:
    return get_club_access(session, viewer.id, club_id, for_update=True)


VisibleClub = Annotated[ClubAccess, Depends(get_visible_club)]
LockedClub = Annotated[ClubAccess, Depends(lock_visible_club)]

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from clasp.clubs.models import Club, ClubMember
from clasp.clubs.policy import can_see_club
from clasp.profiles.schemas import OwnCounts
from clasp.relationships import connections
from clasp.visibility import VIEWER_ID

JOINED_CLUBS = (
    select(Club.id)
    .join(ClubMember, ClubMember.club_id == Club.id)
    .where(ClubMember.user_id == VIEWER_ID, can_see_club(VIEWER_ID))
)
COUNTED_ROWS = {
    "friend_count": connections.OWN_FRIENDS.subquery(),
    "request_count": connections.INCOMING_REQUESTS.subquery(),
    "follower_count": connections.FOLLOWERS.subquery(),
    "following_count": connections.FOLLOWING.subquery(),
    "club_count": JOINED_CLUBS.subquery(),
}
SELECT_COUNTS = select(
    *(select(func.count()).select_from(rows).label(name) for name, rows in COUNTED_ROWS.items())
)


def get_own_counts(session: Session, user_id: UUID) -> OwnCounts:
    return OwnCounts.model_validate(session.execute(SELECT_COUNTS, {"viewer_id": user_id}).one())

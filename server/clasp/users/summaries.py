"""Loads members as other members see them in lists."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from clasp.errors import NotFoundError
from clasp.media.models import Media
from clasp.media.service import build_media_object
from clasp.pagination import Page
from clasp.runtime import get_runtime
from clasp.users.models import ProfileField, User
from clasp.users.schemas import UserSummary
from clasp.visibility import VIEWER_ID
from clasp.visibility.users import can_see_field, can_see_user

SELECT_SUMMARIES = (
    select(User.id, User.display_name, User.is_member, User.verification_rank, Media)
    .select_from(User)
    .outerjoin(
        Media, (Media.key == User.photo_keys[1]) & can_see_field(VIEWER_ID, ProfileField.PHOTOS)
    )
    .where(User.id == any_(bindparam("user_ids", type_=ARRAY(Uuid))), can_see_user(VIEWER_ID))
)
SELECT_VISIBLE_USER = select(User).where(User.id == bindparam("user_id"), can_see_user(VIEWER_ID))


def load_user_summaries(
    session: Session, viewer_id: UUID, user_ids: Iterable[UUID]
) -> dict[UUID, UserSummary]:
    """Load summaries in one statement. Users whom the viewer may not see are left out."""
    distinct_ids = list(set(user_ids))
    if not distinct_ids:
        return {}
    settings = get_runtime(session).settings
    rows = session.execute(SELECT_SUMMARIES, {"viewer_id": viewer_id, "user_ids": distinct_ids})
    return {
        user_id: UserSummary(
            id=user_id,
            display_name=display_name,
            is_member=is_member,
            verification_rank=verification_rank,
            photo=build_media_object(settings, photo) if photo else None,
        )
        for user_id, display_name, is_member, verification_rank, photo in rows
    }


def load_summary_page(
    session: Session, viewer_id: UUID, user_ids: Sequence[UUID], next_cursor: str | None
) -> Page[UserSummary]:
    summaries = load_user_summaries(session, viewer_id, user_ids)
    items = [summaries[user_id] for user_id in user_ids if user_id in summaries]
    return Page(items=items, next_cursor=next_cursor)


def get_visible_user(session: Session, viewer_id: UUID, user_id: UUID) -> User:
    """Raise the same NotFoundError for a blocked, suspended, deleted or absent user."""
    user = session.scalar(SELECT_VISIBLE_USER, {"viewer_id": viewer_id, "user_id": user_id})
    if user is None:
        raise NotFoundError("User")
    return user

"""Loads members as other members see them in lists."""

from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ScalarSelect, bindparam, func, select
from sqlalchemy.orm import Session

from clasp.database import is_in_parameter
from clasp.errors import NotFoundError
from clasp.media.objects import decode_media_object, select_media_json
from clasp.pagination import Page
from clasp.runtime import get_runtime
from clasp.settings import Settings
from clasp.users.models import ProfileField, User
from clasp.users.schemas import UserSummary
from clasp.visibility import VIEWER_ID, IdExpression
from clasp.visibility.fields import mask_field
from clasp.visibility.users import can_see_user

SUMMARY_JSON = func.json_build_array(
    User.id,
    User.display_name,
    User.is_member,
    User.verification_rank,
    mask_field(VIEWER_ID, ProfileField.PHOTOS, select_media_json(User.photo_keys[1])),
    type_=JSON,
)
SELECT_SUMMARY_JSON = select(SUMMARY_JSON).where(can_see_user(VIEWER_ID))
SELECT_SUMMARIES = SELECT_SUMMARY_JSON.where(is_in_parameter(User.id, "user_ids"))
SELECT_VISIBLE_USER = select(User).where(User.id == bindparam("user_id"), can_see_user(VIEWER_ID))


def select_summary_json(user_id: IdExpression) -> ScalarSelect[Any]:
    """Select the argument of `decode_user_summary`, or NULL if the viewer may not see the user."""
    return SELECT_SUMMARY_JSON.where(User.id == user_id).correlate_except(User).scalar_subquery()


def decode_user_summary(settings: Settings, summary_json: list[Any]) -> UserSummary:
    user_id, display_name, is_member, verification_rank, photo_json = summary_json
    return UserSummary(
        id=user_id,
        display_name=display_name,
        is_member=is_member,
        verification_rank=verification_rank,
        photo=decode_media_object(settings, photo_json) if photo_json else None,
    )


def load_user_summaries(
    session: Session, viewer_id: UUID, user_ids: Iterable[UUID]
) -> dict[UUID, UserSummary]:
    """Load summaries in one statement. Users whom the viewer may not see are left out."""
    distinct_ids = list(set(user_ids))
    if not distinct_ids:
        return {}
    settings = get_runtime(session).settings
    rows = session.execute(SELECT_SUMMARIES, {"viewer_id": viewer_id, "user_ids": distinct_ids})
    summaries = (decode_user_summary(settings, summary_json) for (summary_json,) in rows)
    return {summary.id: summary for summary in summaries}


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

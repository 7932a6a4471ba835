"""A member's profile as others see it. The preview passes through the same code."""

from collections.abc import Callable
from typing import Any
from uuid import UUID

from sqlalchemy import Boolean, ColumnElement, Row, Select, bindparam, func, select
from sqlalchemy.orm import Session

from clasp.chat.policy import get_send_refusal
from clasp.errors import NotFoundError
from clasp.geo import compute_distance_km
from clasp.media.objects import load_media_objects
from clasp.profiles.schemas import (
    DayOfYear,
    FriendsOverview,
    MemberProfile,
    PreviewAudience,
    ProfilePreview,
)
from clasp.relationships.connections import MUTUAL_FRIENDS, SUBJECT_ID
from clasp.relationships.models import Friendship
from clasp.relationships.service import get_friendship_state
from clasp.users.models import ProfileField, User
from clasp.users.summaries import load_user_summaries
from clasp.verification.policy import can_vouch, has_vouched
from clasp.visibility import VIEWER_ID
from clasp.visibility.fields import compute_activity_status, compute_user_age
from clasp.visibility.relationships import is_following, is_friendship_of
from clasp.visibility.users import can_see_field, can_see_user, is_field_shared

MUTUAL_FRIEND_SAMPLE_SIZE = 3

ProfileRow = Row[*tuple[Any, ...]]


def select_profile(
    is_visible: Callable[[ProfileField], ColumnElement[bool]],
) -> Select[*tuple[Any, ...]]:
    """Select the subject with one `shows_<field>` flag per field."""
    return select(
        User,
        compute_user_age().label("age"),
        compute_activity_status().label("last_active"),
        *(is_visible(field).label(f"shows_{field}") for field in ProfileField),
    ).where(User.id == SUBJECT_ID)


SELECT_PREVIEW = select_profile(
    lambda field: is_field_shared(field, bindparam("is_friend", type_=Boolean))
)
DISTANCE_KM = compute_distance_km(bindparam("lat"), bindparam("lng"), User.home_lat, User.home_lng)
SELECT_PROFILE = (
    select_profile(lambda field: can_see_field(VIEWER_ID, field))
    .add_columns(
        Friendship,
        DISTANCE_KM.label("distance_km"),
        is_following(VIEWER_ID, User.id).label("is_following"),
        is_following(User.id, VIEWER_ID).label("is_follower"),
        has_vouched(VIEWER_ID, User.id).label("has_vouched"),
        can_vouch(VIEWER_ID, User.id).label("can_vouch"),
        get_send_refusal(VIEWER_ID).label("message_refusal"),
    )
    .outerjoin_from(User, Friendship, is_friendship_of(VIEWER_ID, User.id))
    .where(can_see_user(VIEWER_ID))
)
SELECT_MUTUAL_SAMPLE = (
    MUTUAL_FRIENDS.add_columns(func.count().over().label("total_count"))
    .order_by(User.id)
    .limit(MUTUAL_FRIEND_SAMPLE_SIZE)
)


def get_shared_fields(row: ProfileRow) -> list[ProfileField]:
    return [field for field in ProfileField if getattr(row, f"shows_{field}")]


def build_visible_values(session: Session, row: ProfileRow) -> dict[str, object]:
    user = row.User
    shared_fields = get_shared_fields(row)
    photo_keys = user.photo_keys if ProfileField.PHOTOS in shared_fields else []
    photos = load_media_objects(session, photo_keys)
    birthday = DayOfYear(month=user.birthday.month, day=user.birthday.day)
    private_values = [
        (ProfileField.BIO, "bio", user.bio),
        (ProfileField.CITY, "city", user.city),
        (ProfileField.PHOTOS, "photos", [photos[key] for key in photo_keys if key in photos]),
        (ProfileField.KINKS, "kink_ids", user.kink_ids),
        (ProfileField.AGE, "age", row.age),
        (ProfileField.BIRTHDAY, "birthday", birthday),
        (ProfileField.LAST_ACTIVE, "last_active", row.last_active),
    ]
    return {
        "id": user.id,
        "display_name": user.display_name,
        "pronouns": user.pronouns,
        "is_member": user.is_member,
        "verification_rank": user.verification_rank,
        **{name: value for field, name, value in private_values if field in shared_fields},
    }


def load_friends_overview(session: Session, viewer_id: UUID, user_id: UUID) -> FriendsOverview:
    rows = session.execute(SELECT_MUTUAL_SAMPLE, {"viewer_id": viewer_id, "user_id": user_id}).all()
    summaries = load_user_summaries(session, viewer_id, (row.id for row in rows))
    return FriendsOverview(
        mutual_count=rows[0].total_count if rows else 0,
        mutual_friends=[summaries[row.id] for row in rows if row.id in summaries],
    )


def get_member_profile(session: Session, viewer: User, user_id: UUID) -> MemberProfile:
    origin = {"lat": viewer.home_lat, "lng": viewer.home_lng}
    parameters = {"viewer_id": viewer.id, "user_id": user_id, **origin}
    row = session.execute(SELECT_PROFILE, parameters).first()
    if row is None:
        raise NotFoundError("User")
    values = build_visible_values(session, row) | {
        "friendship": get_friendship_state(viewer.id, row.Friendship),
        "is_following": row.is_following,
        "is_follower": row.is_follower,
        "has_vouched": row.has_vouched,
        "can_vouch": row.can_vouch,
        "can_message": row.message_refusal is None,
        "message_refusal": row.message_refusal,
    }
    if user_id != viewer.id and row.shows_distance:
        values["distance_km"] = round(row.distance_km)
    if user_id != viewer.id and row.shows_friends:
        values["friends"] = load_friends_overview(session, viewer.id, user_id)
    return MemberProfile.model_validate(values)


def get_profile_preview(
    session: Session, user_id: UUID, audience: PreviewAudience
) -> ProfilePreview:
    parameters = {"user_id": user_id, "is_friend": audience is PreviewAudience.FRIEND}
    row = session.execute(SELECT_PREVIEW, parameters).one()
    return ProfilePreview.model_validate(
        build_visible_values(session, row) | {"shared_fields": get_shared_fields(row)}
    )

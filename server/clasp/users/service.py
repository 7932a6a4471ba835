"""The signed-in user's own profile."""

from datetime import date

from sqlalchemy.orm import Session

from clasp.clock import get_current_time
from clasp.errors import ConflictError, InvalidInputError
from clasp.geo import snap_to_grid
from clasp.media.objects import load_media_objects
from clasp.media.service import replace_images
from clasp.reports.targets import track_content_change
from clasp.users.models import User
from clasp.users.presets import PRESET_MESSAGE_POLICY, PRESET_VISIBILITY
from clasp.users.schemas import OwnProfile, ProfileCreation, ProfileUpdate
from clasp.verification.ranks import revoke_outdated_verification

MINIMUM_AGE = 18
COPIED_FIELDS = {
    "display_name",
    "pronouns",
    "bio",
    "birthday",
    "city",
    "kink_ids",
    "language",
    "message_policy",
}


def compute_age(birthday: date, today: date) -> int:
    return today.year - birthday.year - ((today.month, today.day) < (birthday.month, birthday.day))


def build_own_profile(session: Session, user: User) -> OwnProfile:
    photos = load_media_objects(session, user.photo_keys)
    derived_fields = {
        "is_profile_complete": user.profile_completed_at is not None,
        "photos": [photos[key] for key in user.photo_keys if key in photos],
    }
    stored_fields = {
        name: getattr(user, name) for name in OwnProfile.model_fields if name not in derived_fields
    }
    return OwnProfile.model_validate(stored_fields | derived_fields)


def apply_changes(session: Session, user: User, changes: ProfileUpdate) -> None:
    if changes.birthday and compute_age(changes.birthday, get_current_time().date()) < MINIMUM_AGE:
        raise InvalidInputError("under_age", f"birthday must be at least {MINIMUM_AGE} years ago.")
    for name in COPIED_FIELDS:
        if (value := getattr(changes, name)) is not None:
            setattr(user, name, value)
    if changes.home_lat is not None and changes.home_lng is not None:
        user.home_lat, user.home_lng = snap_to_grid(changes.home_lat, changes.home_lng)
    if changes.visibility is not None:
        user.visibility = {**user.visibility, **changes.visibility}
    if changes.photo_keys is not None:
        replace_images(
            session, uploader_id=user.id, old_keys=user.photo_keys, new_keys=changes.photo_keys
        )
        user.photo_keys = changes.photo_keys
        revoke_outdated_verification(session, user)


def update_profile(session: Session, user: User, changes: ProfileUpdate) -> None:
    # The lock keeps parallel updates from overwriting each other's visibility levels.
    session.refresh(user, with_for_update={"key_share": True})
    with track_content_change(user):
        apply_changes(session, user, changes)


def complete_profile(session: Session, user: User, profile: ProfileCreation) -> None:
    session.refresh(user, with_for_update={"key_share": True})
    if user.profile_completed_at is not None:
        raise ConflictError("profile_exists", "Profile setup is already complete.")
    user.visibility = {**PRESET_VISIBILITY[profile.privacy_preset]}
    user.message_policy = PRESET_MESSAGE_POLICY[profile.privacy_preset]
    with track_content_change(user):
        apply_changes(session, user, profile)
    now = get_current_time()
    user.profile_completed_at = user.rules_accepted_at = user.sensitive_data_consent_at = now

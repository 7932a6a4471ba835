"""Removal and restoration of a target in its own domain's tables."""

from typing import Any
from uuid import UUID

from sqlalchemy.orm import Session

from clasp.chat.models import Message
from clasp.chat.service import set_message_removed
from clasp.clubs.models import Club, ClubState
from clasp.events.access import is_event_open
from clasp.events.announcements import queue_announcement
from clasp.events.models import Event
from clasp.galleries.models import GalleryItem, GalleryItemState
from clasp.media.service import delete_media, set_media_served
from clasp.notifications.models import NotificationKind
from clasp.notifications.service import delete_notifications
from clasp.posts.comments import withdraw_comment_notifications
from clasp.posts.models import Comment
from clasp.reports.models import TargetType
from clasp.reports.targets import TARGET_MODELS, Target, extract_content
from clasp.users.models import User, UserStatus
from clasp.verification.ranks import revoke_outdated_verification

# The value that the state enumerations of all targets share.
REMOVED_STATE = "removed"
MAX_PROFILE_PHOTOS = 6


def lock_target(session: Session, target_type: TargetType, target_id: UUID) -> Target | None:
    """Return None if the author has deleted the target."""
    return session.get(
        TARGET_MODELS[target_type],
        target_id,
        with_for_update={"key_share": True},
        populate_existing=True,
    )


def set_target_state(session: Session, target: Any, state: str) -> None:
    is_removed = state == REMOVED_STATE
    if isinstance(target, Message):
        set_message_removed(session, target.id, is_removed=is_removed)
    else:
        target.state = type(target.state)(state)
        set_media_served(session, extract_content(target).media_keys, is_served=not is_removed)


def clear_profile(session: Session, user: User) -> dict[str, Any]:
    removed_values = {
        "pronouns": user.pronouns,
        "bio": user.bio,
        "photo_keys": list(map(str, user.photo_keys)),
    }
    set_media_served(session, user.photo_keys, is_served=False)
    user.pronouns, user.bio, user.photo_keys = "", "", []
    revoke_outdated_verification(session, user)
    return removed_values


def restore_profile(session: Session, user: User, removed_values: dict[str, Any]) -> None:
    """Restore the text and photos without overwriting what the member has added since."""
    if user.status is UserStatus.DELETED:
        return
    photo_keys = [*user.photo_keys, *map(UUID, removed_values["photo_keys"])]
    user.pronouns = user.pronouns or removed_values["pronouns"]
    user.bio = user.bio or removed_values["bio"]
    user.photo_keys = photo_keys[:MAX_PROFILE_PHOTOS]
    set_media_served(session, user.photo_keys, is_served=True)
    delete_media(session, photo_keys[MAX_PROFILE_PHOTOS:])


def remove_target(
    session: Session, target_type: TargetType, target_id: UUID
) -> dict[str, Any] | None:
    """Return the values that `restore_target` needs, or None if nothing was left to remove."""
    target = lock_target(session, target_type, target_id)
    if isinstance(target, User):
        return clear_profile(session, target)
    if target is None or target.state == REMOVED_STATE:
        return None
    removed_values = {"state": target.state.value}
    if isinstance(target, Event) and is_event_open(target):
        queue_announcement(
            session, target.id, NotificationKind.EVENT_CANCELLED, target.organiser_id
        )
    set_target_state(session, target, REMOVED_STATE)
    delete_notifications(session, target_id=target_id)
    if isinstance(target, Comment):
        withdraw_comment_notifications(session, target)
    return removed_values


def restore_content(session: Session, target: Target, state: str) -> None:
    if isinstance(target, Club) and target.owner_id is None:
        state = ClubState.ARCHIVED
    set_target_state(session, target, state)
    if isinstance(target, Event) and is_event_open(target):
        delete_notifications(session, target_id=target.id, kind=NotificationKind.EVENT_CANCELLED)
        queue_announcement(session, target.id, NotificationKind.EVENT_CHANGED, target.organiser_id)


def restore_target(
    session: Session, target_type: TargetType, target_id: UUID, removed_values: dict[str, Any]
) -> None:
    target = lock_target(session, target_type, target_id)
    if isinstance(target, User):
        restore_profile(session, target, removed_values)
    elif target is not None and target.state == REMOVED_STATE:
        restore_content(session, target, removed_values["state"])


def unhide_gallery_item(session: Session, item_id: UUID) -> None:
    item = session.get(GalleryItem, item_id)
    if item is not None and item.state is GalleryItemState.HIDDEN:
        set_target_state(session, item, GalleryItemState.VISIBLE)
        session.flush()

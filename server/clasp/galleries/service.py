from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from clasp.errors import ForbiddenError, NotFoundError
from clasp.events.access import check_manager, get_visible_event
from clasp.events.models import Event
from clasp.galleries.models import GalleryItem, GalleryItemState
from clasp.galleries.policy import can_add_gallery_items, can_see_gallery_item
from clasp.galleries.schemas import GalleryPhoto
from clasp.media.models import MediaKind
from clasp.media.objects import load_media_objects
from clasp.media.service import attach_media, delete_media
from clasp.moderation.audit import load_removal_reasons
from clasp.pagination import Page, PageRequest, load_time_page
from clasp.reports.models import TargetType
from clasp.users.summaries import load_user_summaries
from clasp.visibility import VIEWER_ID

SELECT_VISIBLE_ITEMS = select(GalleryItem).where(
    GalleryItem.event_id == bindparam("event_id"), can_see_gallery_item(VIEWER_ID)
)


def build_photos(
    session: Session, viewer_id: UUID, items: Sequence[GalleryItem], *, is_manager: bool
) -> list[GalleryPhoto]:
    media = load_media_objects(session, [item.media_key for item in items])
    uploader_ids = [item.uploader_id for item in items] if is_manager else []
    uploaders = load_user_summaries(session, viewer_id, uploader_ids)
    removed_ids = [item.id for item in items if item.state is GalleryItemState.REMOVED]
    removal_reasons = load_removal_reasons(session, TargetType.GALLERY, removed_ids)
    return [
        GalleryPhoto(
            id=item.id,
            media=media[item.media_key],
            state=item.state,
            created_at=item.created_at,
            is_own=item.uploader_id == viewer_id,
            can_remove=is_manager or item.uploader_id == viewer_id,
            uploader=uploaders.get(item.uploader_id),
            removal_reason=removal_reasons.get(item.id),
        )
        for item in items
        if item.media_key in media
    ]


def list_photos(
    session: Session, viewer_id: UUID, event_id: UUID, page: PageRequest
) -> Page[GalleryPhoto]:
    _, is_manager = get_visible_event(session, viewer_id, event_id)
    rows, next_cursor = load_time_page(
        session,
        SELECT_VISIBLE_ITEMS,
        (GalleryItem.created_at, GalleryItem.id),
        page,
        is_descending=True,
        parameters={"viewer_id": viewer_id, "event_id": event_id},
    )
    items = [item for (item,) in rows]
    photos = build_photos(session, viewer_id, items, is_manager=is_manager)
    return Page(items=photos, next_cursor=next_cursor)


def add_photo(session: Session, viewer_id: UUID, event_id: UUID, media_key: UUID) -> GalleryPhoto:
    """A repeated `media_key` returns the existing photo, so a retry is safe."""
    _, is_manager = get_visible_event(session, viewer_id, event_id)
    if not session.scalar(select(can_add_gallery_items(viewer_id)).where(Event.id == event_id)):
        raise ForbiddenError(
            "gallery_guests_only", "Only the organiser and members who are going can add photos."
        )
    columns = {"event_id": event_id, "uploader_id": viewer_id, "media_key": media_key}
    item = session.scalar(select(GalleryItem).filter_by(**columns))
    if item is None:
        attach_media(session, uploader_id=viewer_id, keys=[media_key], kinds=[MediaKind.IMAGE])
        item = GalleryItem(**columns)
        session.add(item)
        session.flush()
    return build_photos(session, viewer_id, [item], is_manager=is_manager)[0]


def remove_photo(session: Session, viewer_id: UUID, item_id: UUID) -> None:
    item = session.scalar(
        select(GalleryItem).where(GalleryItem.id == item_id, can_see_gallery_item(viewer_id))
    )
    if item is None:
        raise NotFoundError("Photo")
    if item.uploader_id != viewer_id:
        _, is_manager = get_visible_event(session, viewer_id, item.event_id)
        check_manager(is_manager)
    # The foreign key cascades from the media to the item.
    delete_media(session, [item.media_key])

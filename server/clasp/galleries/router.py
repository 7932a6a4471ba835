from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from clasp.auth.dependencies import Viewer
from clasp.dependencies import RequestSession
from clasp.events.dependencies import EventId
from clasp.galleries import service
from clasp.galleries.schemas import GalleryItemCreation, GalleryPhoto
from clasp.pagination import Page, Paging
from clasp.reports.service import request_gallery_review

router = APIRouter(tags=["galleries"])

ItemId = Annotated[UUID, Path(alias="itemId")]


@router.get("/events/{eventId}/gallery")
def list_gallery_photos(
    session: RequestSession, viewer: Viewer, event_id: EventId, page: Paging
) -> Page[GalleryPhoto]:
    return service.list_photos(session, viewer.id, event_id, page)


@router.post("/events/{eventId}/gallery", status_code=201)
def add_gallery_photo(
    session: RequestSession, viewer: Viewer, event_id: EventId, body: GalleryItemCreation
) -> GalleryPhoto:
    return service.add_photo(session, viewer.id, event_id, body.media_key)


@router.delete("/gallery/{itemId}", status_code=204)
def remove_gallery_photo(session: RequestSession, viewer: Viewer, item_id: ItemId) -> None:
    service.remove_photo(session, viewer.id, item_id)


@router.post("/gallery/{itemId}/review-request", status_code=204)
def request_photo_review(session: RequestSession, viewer: Viewer, item_id: ItemId) -> None:
    """Hide a photo at once for a member who appears in it, until a moderator decides."""
    request_gallery_review(session, requester_id=viewer.id, item_id=item_id)

from datetime import datetime
from uuid import UUID

from clasp.galleries.models import GalleryItemState
from clasp.media.schemas import MediaObject
from clasp.reports.models import ReportReason
from clasp.schemas import ApiModel, Omittable
from clasp.users.schemas import UserSummary


class GalleryItemCreation(ApiModel):
    media_key: UUID


class GalleryPhoto(ApiModel):
    """`uploader` is for managers. A hidden or removed photo is for its uploader."""

    id: UUID
    media: MediaObject
    state: GalleryItemState
    created_at: datetime
    is_own: bool
    can_remove: bool
    uploader: Omittable[UserSummary] = None
    removal_reason: Omittable[ReportReason] = None

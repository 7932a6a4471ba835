from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field

from clasp.notifications.models import NotificationCategory, NotificationKind
from clasp.schemas import ApiModel, remove_duplicates
from clasp.users.schemas import UserSummary


class InboxItem(ApiModel):
    id: UUID
    kind: NotificationKind
    category: NotificationCategory | None
    actor: UserSummary | None
    target_id: UUID
    subject: str
    is_read: bool
    created_at: datetime


class InboxStatus(ApiModel):
    unread_count: int


class InboxReadRequest(ApiModel):
    """`until` is the `createdAt` of the newest item that the member has seen."""

    until: AwareDatetime


class NotificationEvent(ApiModel):
    category: NotificationCategory | None


class NotificationSettings(ApiModel):
    shows_previews: bool
    muted_categories: Annotated[list[NotificationCategory], AfterValidator(remove_duplicates)]


class DeviceRegistration(ApiModel):
    token: Annotated[str, Field(pattern=r"^[!-~]+$", max_length=2048)]

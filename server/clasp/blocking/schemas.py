from datetime import datetime
from uuid import UUID

from clasp.schemas import ApiModel, Omittable


class BlockedMember(ApiModel):
    """`display_name` is absent when the member would be hidden even without the viewer's block."""

    user_id: UUID
    display_name: Omittable[str] = None
    blocked_at: datetime
    conversation_id: UUID | None

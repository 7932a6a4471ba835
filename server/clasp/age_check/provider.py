from typing import Protocol
from uuid import UUID

from clasp.users.models import AgeStatus


class AgeCheckService(Protocol):
    """An independent age-check provider. Methods may block and may raise on failure."""

    def start_check(self, user_id: UUID) -> str:
        """Return the URL of the provider's hand-off page for `user_id`."""

    def get_status(self, user_id: UUID) -> AgeStatus:
        """Return the provider's result, or `pending` while there is none."""

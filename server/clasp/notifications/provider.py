from dataclasses import dataclass
from typing import Protocol
from uuid import UUID


@dataclass(frozen=True)
class PushMessage:
    notification_id: UUID
    title: str
    body: str


class PushSender(Protocol):
    def send_push(self, device_token: str, message: PushMessage) -> None:
        """Deliver `message` to one device. Raise to have the delivery retried."""

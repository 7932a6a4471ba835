from dataclasses import dataclass
from datetime import datetime
from typing import Protocol


@dataclass(frozen=True)
class BillingEvent:
    """A purchase, renewal or refund, as confirmed by the store."""

    subscription_id: str
    occurred_at: datetime
    member_until: datetime


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> BillingEvent | None:
        """Return the event that `receipt` proves, or None when the receipt is not authentic."""

"""A stand-in store. Its receipts are JSON, as the app's fake Billing writes them."""

from datetime import timedelta
from typing import Literal

from pydantic import AwareDatetime, ValidationError

from clasp.billing.provider import BillingEvent
from clasp.schemas import ApiModel, ClientId

DURATIONS = {"monthly": timedelta(days=30), "yearly": timedelta(days=365), "refund": timedelta()}


class FakeReceipt(ApiModel):
    subscription_id: ClientId
    kind: Literal["monthly", "yearly", "refund"]
    occurred_at: AwareDatetime


class FakeReceiptVerifier:
    def verify_receipt(self, receipt: str) -> BillingEvent | None:
        try:
            content = FakeReceipt.model_validate_json(receipt)
        except ValidationError:
            return None
        return BillingEvent(
            subscription_id=content.subscription_id,
            occurred_at=content.occurred_at,
            member_until=content.occurred_at + DURATIONS[content.kind],
        )

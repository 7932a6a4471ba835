from clasp.billing.provider import BillingEvent


class FakeReceiptVerifier:
    def verify_receipt(self, receipt: str) -> BillingEvent | None:
        return None

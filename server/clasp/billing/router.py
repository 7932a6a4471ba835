import hmac

from fastapi import APIRouter, Depends

from clasp.auth.dependencies import Credentials, DetachedViewer
from clasp.billing import service
from clasp.billing.schemas import Membership, ReceiptSubmission
from clasp.dependencies import AppRuntime
from clasp.errors import UnauthorizedError

self_gated_router = APIRouter(prefix="/billing", tags=["billing"])


async def require_events_token(runtime: AppRuntime, credentials: Credentials) -> None:
    expected_token = runtime.settings.billing_events_token
    if not (
        expected_token
        and credentials
        and hmac.compare_digest(
            expected_token.get_secret_value().encode(), credentials.credentials.encode()
        )
    ):
        raise UnauthorizedError


@self_gated_router.post("/receipts")
async def submit_receipt(
    runtime: AppRuntime, viewer: DetachedViewer, body: ReceiptSubmission
) -> Membership:
    event = await service.verify_receipt(runtime, body.receipt)
    return await runtime.run_transaction(
        lambda session: service.apply_event(session, viewer.id, event)
    )


@self_gated_router.post("/events", status_code=204, dependencies=[Depends(require_events_token)])
async def receive_store_event(runtime: AppRuntime, body: ReceiptSubmission) -> None:
    """Receives a store's renewal or refund notification, authorized by BILLING_EVENTS_TOKEN."""
    event = await service.verify_receipt(runtime, body.receipt)
    await runtime.run_transaction(lambda session: service.apply_store_event(session, event))

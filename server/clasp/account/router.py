from functools import partial

from fastapi import APIRouter
from fastapi.responses import StreamingResponse
from starlette.background import BackgroundTask
from starlette.concurrency import run_in_threadpool

from clasp.account import service
from clasp.account.export import load_export_content, write_archive
from clasp.account.schemas import EmailChange, EmailChangeRequest
from clasp.auth.codes import send_code
from clasp.auth.dependencies import Account, ClientIp, DetachedAccount, DetachedViewer, Viewer
from clasp.auth.service import revoke_all_auth_sessions
from clasp.dependencies import AppRuntime, RequestSession

CHUNK_BYTES = 1 << 20

account_router = APIRouter(prefix="/me", tags=["account"])
self_gated_router = APIRouter(prefix="/me", tags=["account"])
router = APIRouter(prefix="/me", tags=["account"])


class ZipResponse(StreamingResponse):
    media_type = "application/zip"


@account_router.delete("", status_code=204)
def delete_account(session: RequestSession, user: Account) -> None:
    service.delete_account(session, user)


@account_router.delete("/sessions", status_code=204)
def sign_out_everywhere(session: RequestSession, user: Account) -> None:
    revoke_all_auth_sessions(session, user.id)


@self_gated_router.get("/export", responses={200: {"content": {"application/zip": {}}}})
async def export_data(runtime: AppRuntime, user: DetachedAccount) -> ZipResponse:
    content = await runtime.run_transaction(lambda session: load_export_content(session, user.id))
    archive_file = await run_in_threadpool(write_archive, content)
    return ZipResponse(
        iter(partial(archive_file.read, CHUNK_BYTES), b""),
        headers={"Content-Disposition": 'attachment; filename="clasp-data.zip"'},
        background=BackgroundTask(archive_file.close),
    )


@self_gated_router.post("/email/code", status_code=204)
async def request_email_change(
    runtime: AppRuntime, viewer: DetachedViewer, client_ip: ClientIp, body: EmailChangeRequest
) -> None:
    await send_code(
        runtime,
        email=body.email,
        purpose=service.get_email_change_purpose(viewer.id),
        language=viewer.language,
        client_ip=client_ip,
    )


@router.post("/email", status_code=204)
def change_email(session: RequestSession, viewer: Viewer, body: EmailChange) -> None:
    service.change_email(session, viewer, body)

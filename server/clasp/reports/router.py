from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Request
from starlette.concurrency import run_in_threadpool

from clasp.auth.dependencies import DetachedViewer, Viewer
from clasp.dependencies import AppRuntime, RequestSession
from clasp.media.limits import MAX_VIDEO_BYTES
from clasp.media.multipart import FILE_REQUEST_BODY, receive_file
from clasp.pagination import Page, Paging
from clasp.rate_limits.service import consume_rate_limit
from clasp.reports import service, uploads
from clasp.reports.schemas import OwnReport, ReportCreation

router = APIRouter(tags=["reports"])
self_gated_router = APIRouter(tags=["reports"], max_body_size=MAX_VIDEO_BYTES)


@router.post("/reports", status_code=201)
def create_report(session: RequestSession, viewer: Viewer, creation: ReportCreation) -> OwnReport:
    return OwnReport.model_validate(service.create_report(session, viewer.id, creation))


@router.get("/reports")
def list_own_reports(session: RequestSession, viewer: Viewer, paging: Paging) -> Page[OwnReport]:
    return service.list_own_reports(session, viewer.id, paging)


@self_gated_router.put(
    "/reports/{reportId}/evidence", status_code=204, openapi_extra=FILE_REQUEST_BODY
)
async def upload_report_evidence(
    request: Request,
    runtime: AppRuntime,
    user: DetachedViewer,
    report_id: Annotated[UUID, Path(alias="reportId")],
) -> None:
    """Add the bytes of viewed disappearing media to the report on its message."""
    message = await runtime.run_transaction(
        lambda session: uploads.get_reported_message(session, user.id, report_id)
    )
    await runtime.run_transaction(
        lambda session: consume_rate_limit(session, service.REPORT_LIMIT, user.id)
    )
    async with receive_file(request) as source:
        media = await run_in_threadpool(uploads.store_evidence, runtime.settings, message, source)
    await runtime.run_transaction(
        lambda session: uploads.attach_evidence(session, message.id, media)
    )

from fastapi import APIRouter

from clasp.auth.dependencies import Viewer
from clasp.dependencies import RequestSession
from clasp.pagination import Page, Paging
from clasp.reports import service
from clasp.reports.schemas import OwnReport, ReportCreation

router = APIRouter(tags=["reports"])
self_gated_router = APIRouter(tags=["reports"])


@router.post("/reports", status_code=201)
def create_report(session: RequestSession, viewer: Viewer, creation: ReportCreation) -> OwnReport:
    return OwnReport.model_validate(service.create_report(session, viewer.id, creation))


@router.get("/reports")
def list_own_reports(session: RequestSession, viewer: Viewer, paging: Paging) -> Page[OwnReport]:
    return service.list_own_reports(session, viewer.id, paging)

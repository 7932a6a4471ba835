from fastapi import APIRouter
from sqlalchemy import select

from clasp.dependencies import RequestSession
from clasp.kinks.models import Kink
from clasp.kinks.schemas import KinkResponse
from clasp.pagination import Page

adult_router = APIRouter(tags=["kinks"])


@adult_router.get("/kinks")
def list_kinks(session: RequestSession) -> Page[KinkResponse]:
    kinks = session.scalars(select(Kink).order_by(Kink.sort_index))
    return Page(items=[KinkResponse.model_validate(kink) for kink in kinks], next_cursor=None)

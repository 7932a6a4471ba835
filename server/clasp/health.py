from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from clasp.dependencies import RequestSession
from clasp.schemas import ApiModel

public_router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@public_router.get("/health")
def get_health(session: RequestSession) -> Health:
    session.execute(select(1))
    return Health(status="ok")

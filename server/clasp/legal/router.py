from fastapi import APIRouter

from clasp.dependencies import AppRuntime
from clasp.legal.schemas import OperatorContact

public_router = APIRouter(tags=["legal"])


@public_router.get("/operator")
async def get_operator_contact(runtime: AppRuntime) -> OperatorContact:
    settings = runtime.settings
    return OperatorContact(
        name=settings.operator_name,
        email=settings.operator_email,
        address=settings.operator_address,
    )

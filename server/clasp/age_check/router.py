from fastapi import APIRouter

from clasp.age_check import service
from clasp.age_check.schemas import AgeCheckHandOff, AgeCheckResult
from clasp.auth.dependencies import DetachedAccount
from clasp.auth.policy import check_not_suspended
from clasp.dependencies import AppRuntime

self_gated_router = APIRouter(prefix="/age-check", tags=["age-check"])


@self_gated_router.post("")
async def start_age_check(runtime: AppRuntime, user: DetachedAccount) -> AgeCheckHandOff:
    check_not_suspended(user)
    return AgeCheckHandOff(url=await service.start_age_check(runtime, user))


@self_gated_router.get("")
async def get_age_status(runtime: AppRuntime, user: DetachedAccount) -> AgeCheckResult:
    check_not_suspended(user)
    return AgeCheckResult(status=await service.poll_age_status(runtime, user))

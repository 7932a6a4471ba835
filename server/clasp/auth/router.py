from fastapi import APIRouter

from clasp.auth import service
from clasp.auth.codes import SIGN_IN_PURPOSE, send_code
from clasp.auth.dependencies import ClientIp
from clasp.auth.schemas import CodeRequest, RefreshRequest, TokenPair, VerifyRequest
from clasp.dependencies import AppRuntime, RequestSession

public_router = APIRouter(prefix="/auth", tags=["auth"])


@public_router.post("/code", status_code=204)
async def request_code(runtime: AppRuntime, client_ip: ClientIp, body: CodeRequest) -> None:
    await send_code(
        runtime,
        email=body.email,
        purpose=SIGN_IN_PURPOSE,
        language=body.language,
        client_ip=client_ip,
    )


@public_router.post("/verify")
def verify_code(session: RequestSession, body: VerifyRequest) -> TokenPair:
    return service.sign_in(session, body)


@public_router.post("/refresh")
def refresh_tokens(session: RequestSession, body: RefreshRequest) -> TokenPair:
    return service.refresh_tokens(session, body.refresh_token)


@public_router.post("/sign-out", status_code=204)
def sign_out(session: RequestSession, body: RefreshRequest) -> None:
    service.sign_out(session, body.refresh_token)

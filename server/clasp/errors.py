"""API errors. Every error response is `{code, message}`; the app translates `code`."""

from http import HTTPStatus
from typing import ClassVar

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from clasp.schemas import ApiModel

logger = structlog.get_logger()


class ErrorResponse(ApiModel):
    code: str
    message: str


class ApiError(Exception):
    status_code: ClassVar[int] = 400

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status_code = 401

    def __init__(self) -> None:
        super().__init__("unauthorized", "The token is missing, invalid or expired.")
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(ApiError):
    status_code = 403


class MembershipRequiredError(ForbiddenError):
    def __init__(self, feature: str) -> None:
        super().__init__("membership_required", f"{feature} requires a paid membership.")


class NotFoundError(ApiError):
    """Raised alike for what does not exist and for what the viewer may not see."""

    status_code = 404

    def __init__(self, resource: str) -> None:
        super().__init__("not_found", f"{resource} not found.")


class ConflictError(ApiError):
    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__("rate_limited", f"Too many requests; retry in {retry_after_seconds} s.")
        self.headers["Retry-After"] = str(retry_after_seconds)


class UnavailableError(ApiError):
    status_code = 503


def build_error_response(error: ApiError) -> JSONResponse:
    body = {"code": error.code, "message": error.message}
    return JSONResponse(body, error.status_code, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        message = "; ".join(
            f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}" for detail in error.errors()
        )
        return build_error_response(InvalidInputError("invalid_request", message))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        body = {"code": HTTPStatus(error.status_code).name.lower(), "message": error.detail}
        return JSONResponse(body, error.status_code, error.headers)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_failure(request: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", error_type=type(error.__cause__ or error).__name__)
        return build_error_response(
            UnavailableError("service_unavailable", "The database is unavailable; retry later.")
        )

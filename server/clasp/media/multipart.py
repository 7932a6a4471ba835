"""Reads the `file` part of a request inside a route, which is after its access checks.

FastAPI's own `UploadFile` parameter receives the whole body before any dependency runs.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import BinaryIO

from fastapi import Request
from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect

from clasp.errors import ApiError, InvalidInputError

FILE_REQUEST_BODY = {
    "requestBody": {
        "required": True,
        "content": {
            "multipart/form-data": {
                "schema": {
                    "type": "object",
                    "required": ["file"],
                    "properties": {"file": {"type": "string", "format": "binary"}},
                }
            }
        },
    }
}


@asynccontextmanager
async def receive_file(request: Request) -> AsyncIterator[BinaryIO]:
    """Stream the part to a temporary file, which is deleted on exit."""
    try:
        async with request.form(max_files=1, max_fields=8) as form:
            upload = form.get("file")
            if not isinstance(upload, UploadFile):
                raise InvalidInputError("invalid_request", "body.file: a file is required")
            yield upload.file
    except ClientDisconnect as error:
        raise ApiError("upload_cancelled", "The client closed the connection.") from error

import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import UUID

import structlog
from fastapi import APIRouter, Request
from fastapi.responses import FileResponse
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from clasp.auth.dependencies import Adult, DetachedAccount
from clasp.auth.policy import check_age_passed
from clasp.clock import get_current_time
from clasp.dependencies import AppRuntime, RequestSession
from clasp.errors import NotFoundError
from clasp.media.limits import MAX_VIDEO_BYTES, StorageUnavailableError
from clasp.media.models import Media, MediaState
from clasp.media.multipart import FILE_REQUEST_BODY, receive_file
from clasp.media.objects import build_uploaded_media
from clasp.media.schemas import UploadedMedia
from clasp.media.storage import MediaVariant, get_content_type, get_media_path, is_valid_signature
from clasp.media.transcoding import enqueue_transcoding
from clasp.media.uploads import store_upload
from clasp.rate_limits.service import RateLimit, consume_rate_limit, refund_rate_limit
from clasp.settings import Settings

UPLOAD_RATE_LIMIT = RateLimit("uploads", max_count=300, window=timedelta(hours=1))
MULTIPART_OVERHEAD_BYTES = 64_000
# Decoding an image at the pixel limit takes 1 GB of memory.
conversion_pool = ThreadPoolExecutor(max_workers=2, thread_name_prefix="media")

SELECT_SERVED_KIND = select(Media.kind).where(Media.key == bindparam("key"), Media.is_served)

logger = structlog.get_logger()
public_router = APIRouter(tags=["media"])
self_gated_router = APIRouter(
    tags=["media"], max_body_size=MAX_VIDEO_BYTES + MULTIPART_OVERHEAD_BYTES
)


async def receive_upload(request: Request, settings: Settings, uploader_id: UUID) -> Media:
    async with receive_file(request) as source:
        loop = asyncio.get_running_loop()
        return await loop.run_in_executor(
            conversion_pool, store_upload, settings, uploader_id, source
        )


def save_upload(session: Session, media: Media) -> None:
    session.add(media)
    if media.state is MediaState.PROCESSING:
        enqueue_transcoding(session, media.key)


@self_gated_router.post("/media", status_code=201, openapi_extra=FILE_REQUEST_BODY)
async def upload_media(
    request: Request, runtime: AppRuntime, user: DetachedAccount
) -> UploadedMedia:
    """A video answers with the state `processing`; every other kind is ready at once."""
    check_age_passed(user)
    await runtime.run_transaction(
        lambda session: consume_rate_limit(session, UPLOAD_RATE_LIMIT, user.id)
    )
    try:
        media = await receive_upload(request, runtime.settings, user.id)
    except OSError as error:
        logger.error("media_write_failed", errno=error.errno)
        await runtime.run_transaction(
            lambda session: refund_rate_limit(session, UPLOAD_RATE_LIMIT, user.id)
        )
        raise StorageUnavailableError from error
    await runtime.run_transaction(lambda session: save_upload(session, media))
    return build_uploaded_media(runtime.settings, media)


@self_gated_router.get("/media/{key}")
def get_upload(
    runtime: AppRuntime, session: RequestSession, user: Adult, key: UUID
) -> UploadedMedia:
    """The state of one's own upload."""
    media = session.get(Media, key)
    if media is None or media.uploader_id != user.id:
        raise NotFoundError("Media")
    return build_uploaded_media(runtime.settings, media)


@public_router.get("/files/{key}/{variant}", response_class=FileResponse)
def get_file(
    runtime: AppRuntime,
    session: RequestSession,
    key: UUID,
    variant: MediaVariant,
    expires: int,
    signature: str,
) -> FileResponse:
    """The target of a signed path. Supports `Range`."""
    remaining_seconds = expires - int(get_current_time().timestamp())
    if remaining_seconds <= 0 or not is_valid_signature(
        runtime.settings, key, variant, expires, signature
    ):
        raise NotFoundError("File")
    kind = session.scalar(SELECT_SERVED_KIND, {"key": key})
    path = get_media_path(runtime.settings, key, variant)
    if kind is None or not path.is_file():
        raise NotFoundError("File")
    return FileResponse(
        path,
        media_type=get_content_type(kind, variant),
        headers={"Cache-Control": f"private, max-age={remaining_seconds}, immutable"},
    )

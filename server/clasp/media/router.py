import hmac
from uuid import UUID

from fastapi import APIRouter, UploadFile
from fastapi.responses import FileResponse

from clasp.auth.dependencies import Adult
from clasp.clock import get_current_time
from clasp.dependencies import AppRuntime, RequestSession
from clasp.errors import NotFoundError
from clasp.media.models import Media
from clasp.media.schemas import UploadedMedia
from clasp.media.service import build_media_object
from clasp.media.storage import MediaVariant, compute_signature, get_media_path
from clasp.media.uploads import store_upload

public_router = APIRouter(tags=["media"])
self_gated_router = APIRouter(tags=["media"], max_body_size=101_000_000)


@self_gated_router.post("/media", status_code=201)
def upload_media(
    runtime: AppRuntime, session: RequestSession, user: Adult, file: UploadFile
) -> UploadedMedia:
    media = store_upload(runtime.settings, user.id, file.file)
    session.add(media)
    return UploadedMedia(
        media_key=media.key, failure_code=None, **dict(build_media_object(runtime.settings, media))
    )


@public_router.get("/files/{key}/{variant}")
def get_file(
    runtime: AppRuntime,
    session: RequestSession,
    key: UUID,
    variant: MediaVariant,
    expires: int,
    signature: str,
) -> FileResponse:
    expected_signature = compute_signature(runtime.settings, key, variant, expires)
    is_signed = hmac.compare_digest(expected_signature.encode(), signature.encode())
    media = session.get(Media, key) if is_signed else None
    if media is None or not media.is_served or expires < get_current_time().timestamp():
        raise NotFoundError("File")
    return FileResponse(get_media_path(runtime.settings, key, variant), media_type="image/webp")

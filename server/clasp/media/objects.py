"""Describes media in responses. The caller has checked that the viewer may see it."""

from collections.abc import Iterable
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import JSON, ScalarSelect, SQLColumnExpression, any_, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Session

from clasp.database import is_in_parameter
from clasp.media.models import Media, MediaKind, MediaState
from clasp.media.schemas import MediaObject, UploadedMedia
from clasp.media.storage import MediaVariant, build_signed_path
from clasp.runtime import get_runtime
from clasp.settings import Settings


class MediaRecord(NamedTuple):
    """The columns of `Media` that a response needs, as JSON values."""

    key: str
    kind: str
    state: str
    is_served: bool
    width: int | None
    height: int | None
    duration_ms: int | None
    waveform: list[int] | None


# One JSON column nests in any statement, and loads several times faster than a `Media` instance.
MEDIA_JSON = func.json_build_array(
    *(getattr(Media, name) for name in MediaRecord._fields), type_=JSON
)
SELECT_MEDIA = select(Media.key, MEDIA_JSON).where(is_in_parameter(Media.key, "keys"))


def select_media_json(key: SQLColumnExpression[Any]) -> ScalarSelect[Any]:
    """Select the argument of `decode_media_object`, or NULL if `key` is NULL."""
    return select(MEDIA_JSON).where(Media.key == key).correlate_except(Media).scalar_subquery()


def select_media_json_list(keys: SQLColumnExpression[Any]) -> ScalarSelect[Any]:
    """Select a list in the order of `keys`, or NULL if `keys` is empty."""
    ordered_json = aggregate_order_by(MEDIA_JSON, func.array_position(keys, Media.key))
    return (
        select(func.json_agg(ordered_json, type_=JSON))
        .where(Media.key == any_(keys))
        .correlate_except(Media)
        .scalar_subquery()
    )


def build_media_object(settings: Settings, media: Media | MediaRecord) -> MediaObject:
    key = str(media.key)
    has_file = media.state == MediaState.READY and media.is_served
    has_thumbnail = has_file and media.kind != MediaKind.AUDIO
    return MediaObject.model_validate(
        {
            "key": key,
            "kind": media.kind,
            "state": media.state,
            "url": build_signed_path(settings, key, MediaVariant.DISPLAY) if has_file else None,
            "thumbnail_url": (
                build_signed_path(settings, key, MediaVariant.THUMBNAIL) if has_thumbnail else None
            ),
            "width": media.width,
            "height": media.height,
            "duration_ms": media.duration_ms,
            "waveform": media.waveform if has_file else None,
        }
    )


def decode_media_object(settings: Settings, media_json: list[Any]) -> MediaObject:
    return build_media_object(settings, MediaRecord(*media_json))


def build_uploaded_media(settings: Settings, media: Media) -> UploadedMedia:
    media_object = build_media_object(settings, media)
    return UploadedMedia(media_key=media.key, failure_code=media.failure_code, **dict(media_object))


def load_media_objects(session: Session, keys: Iterable[UUID | None]) -> dict[UUID, MediaObject]:
    present_keys = [key for key in keys if key is not None]
    if not present_keys:
        return {}
    settings = get_runtime(session).settings
    return {
        key: decode_media_object(settings, media_json)
        for key, media_json in session.execute(SELECT_MEDIA, {"keys": present_keys})
    }

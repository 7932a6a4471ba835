"""Socket access, under the same rules as the routes for full members."""

from collections.abc import Collection
from urllib.parse import urlsplit
from uuid import UUID

from sqlalchemy.orm import Session

from clasp.auth.policy import check_community_access
from clasp.auth.service import authenticate_session
from clasp.auth.tokens import decode_token
from clasp.errors import ApiError, UnauthorizedError
from clasp.settings import Settings
from clasp.users.models import User


def is_allowed_origin(settings: Settings, origin: str | None, environ: dict[str, str]) -> bool:
    """React Native sends the API's own address as the origin."""
    return origin in settings.web_origins or urlsplit(origin or "").netloc == environ.get(
        "HTTP_HOST"
    )


def decode_auth_session_id(settings: Settings, auth: object) -> UUID:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str):
        raise UnauthorizedError
    return decode_token(settings, token, "access").auth_session_id


def authenticate_viewer(session: Session, auth_session_id: UUID) -> User:
    user = authenticate_session(session, auth_session_id)
    check_community_access(user)
    return user


def find_revoked_sessions(session: Session, auth_session_ids: Collection[UUID]) -> set[UUID]:
    revoked_ids = set()
    for auth_session_id in auth_session_ids:
        try:
            authenticate_viewer(session, auth_session_id)
        except ApiError:
            revoked_ids.add(auth_session_id)
    return revoked_ids

"""Encoding and validation of access and refresh tokens."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

from jose import JWTError, jwt

from clasp.auth.models import AuthSession
from clasp.auth.schemas import TokenPair
from clasp.clock import get_current_time
from clasp.errors import UnauthorizedError
from clasp.settings import Settings

ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
MAX_TOKEN_LENGTH = 512

TokenAudience = Literal["access", "refresh"]


@dataclass(frozen=True)
class TokenClaims:
    auth_session_id: UUID
    refresh_generation: int


def encode_token(
    settings: Settings, auth_session: AuthSession, audience: TokenAudience, expires_at: datetime
) -> str:
    claims = {
        "sub": str(auth_session.user_id),
        "sid": str(auth_session.id),
        "gen": auth_session.refresh_generation,
        "aud": audience,
        "exp": expires_at,
    }
    return jwt.encode(claims, settings.secret_key.get_secret_value(), ALGORITHM)


def create_token_pair(settings: Settings, auth_session: AuthSession) -> TokenPair:
    access_expiry = get_current_time() + ACCESS_TOKEN_LIFETIME
    return TokenPair(
        access_token=encode_token(settings, auth_session, "access", access_expiry),
        refresh_token=encode_token(settings, auth_session, "refresh", auth_session.expires_at),
    )


def decode_token(settings: Settings, token: str, audience: TokenAudience) -> TokenClaims:
    # python-jose raises more than JWTError for non-ASCII or deeply nested input.
    if not token.isascii() or len(token) > MAX_TOKEN_LENGTH:
        raise UnauthorizedError
    try:
        claims = jwt.decode(
            token,
            settings.secret_key.get_secret_value(),
            algorithms=[ALGORITHM],
            audience=audience,
            options={"require_exp": True, "require_sub": True, "require_aud": True},
        )
    except JWTError as error:
        raise UnauthorizedError from error
    return TokenClaims(UUID(claims["sid"]), claims["gen"])

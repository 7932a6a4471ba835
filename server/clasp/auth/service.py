"""Auth sessions: sign-in, token rotation, authentication and sign-out."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from clasp.auth.bans import check_address_not_banned
from clasp.auth.codes import SIGN_IN_PURPOSE, consume_code
from clasp.auth.models import AuthSession
from clasp.auth.schemas import TokenPair, VerifyRequest
from clasp.auth.tokens import create_token_pair, decode_token
from clasp.clock import get_current_time
from clasp.database import inline_constant
from clasp.errors import UnauthorizedError
from clasp.realtime.publisher import publish_access_change
from clasp.runtime import get_runtime
from clasp.users.models import User, UserActivity, UserStatus

AUTH_SESSION_LIFETIME = timedelta(days=60)
REFRESH_REUSE_WINDOW = timedelta(seconds=60)
ACTIVITY_RESOLUTION = timedelta(minutes=1)

# With the status as a parameter, PostgreSQL would plan this statement anew for every request.
SELECT_SESSION_USER = (
    select(User, UserActivity.last_active_at)
    .join(AuthSession, AuthSession.user_id == User.id)
    .outerjoin(UserActivity, UserActivity.user_id == User.id)
    .where(
        AuthSession.id == bindparam("auth_session_id"),
        User.status != inline_constant(UserStatus.DELETED),
    )
)


def start_auth_session(session: Session, user_id: UUID) -> TokenPair:
    auth_session = AuthSession(
        user_id=user_id, expires_at=get_current_time() + AUTH_SESSION_LIFETIME
    )
    session.add(auth_session)
    session.flush()
    return create_token_pair(get_runtime(session).settings, auth_session)


def sign_in(session: Session, request: VerifyRequest) -> TokenPair:
    consume_code(session, email=request.email, purpose=SIGN_IN_PURPOSE, code=request.code)
    user = session.scalar(select(User).where(User.email == request.email))
    if user is None:
        check_address_not_banned(session, request.email)
        user = User(email=request.email, language=request.language)
        session.add(user)
        session.flush()
    return start_auth_session(session, user.id)


def refresh_tokens(session: Session, refresh_token: str) -> TokenPair:
    """Rotate the refresh token. Reuse after REFRESH_REUSE_WINDOW revokes the auth session."""
    settings = get_runtime(session).settings
    claims = decode_token(settings, refresh_token, "refresh")
    auth_session = session.get(AuthSession, claims.auth_session_id, with_for_update=True)
    if auth_session is None:
        raise UnauthorizedError

    now = get_current_time()
    generation_lag = auth_session.refresh_generation - claims.refresh_generation
    if generation_lag == 0:
        auth_session.refresh_generation += 1
        auth_session.rotated_at = now
        auth_session.expires_at = now + AUTH_SESSION_LIFETIME
    elif generation_lag > 1 or now - auth_session.rotated_at > REFRESH_REUSE_WINDOW:
        revoke_auth_session(session, auth_session.id)
        session.commit()
        raise UnauthorizedError
    return create_token_pair(settings, auth_session)


def revoke_auth_session(session: Session, auth_session_id: UUID) -> None:
    user_id = session.scalar(
        delete(AuthSession).where(AuthSession.id == auth_session_id).returning(AuthSession.user_id)
    )
    if user_id is not None:
        publish_access_change(session, user_id)


def revoke_all_auth_sessions(session: Session, user_id: UUID) -> None:
    session.execute(delete(AuthSession).where(AuthSession.user_id == user_id))
    publish_access_change(session, user_id)


def sign_out(session: Session, refresh_token: str) -> None:
    claims = decode_token(get_runtime(session).settings, refresh_token, "refresh")
    revoke_auth_session(session, claims.auth_session_id)


def authenticate_session(session: Session, auth_session_id: UUID) -> User:
    """Return the auth session's user. Their activity is stored later, by clasp.auth.activity."""
    row = session.execute(SELECT_SESSION_USER, {"auth_session_id": auth_session_id}).first()
    if row is None:
        raise UnauthorizedError
    user, last_active_at = row
    if last_active_at is None or get_current_time() - last_active_at >= ACTIVITY_RESOLUTION:
        get_runtime(session).active_user_ids.add(user.id)
    return user

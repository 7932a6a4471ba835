"""Route parameters for the signed-in user, from the weakest access level to the strongest."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from clasp.auth import policy
from clasp.auth.service import authenticate_session
from clasp.auth.tokens import decode_token
from clasp.dependencies import AppRuntime, RequestSession
from clasp.errors import UnauthorizedError
from clasp.users.models import User

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_client_ip(request: Request) -> str:
    return request.client.host if request.client else ""


class AccessTokenScheme(HTTPBearer):
    """Declares the bearer scheme in the OpenAPI document and decodes the access token."""

    async def __call__(self, request: Request) -> UUID:  # type: ignore[override]
        credentials = await super().__call__(request)
        if credentials is None:
            raise UnauthorizedError
        settings = request.app.state.runtime.settings
        return decode_token(settings, credentials.credentials, "access").auth_session_id


ClientIp = Annotated[str, Depends(get_client_ip)]
AuthSessionId = Annotated[
    UUID, Depends(AccessTokenScheme(scheme_name="HTTPBearer", auto_error=False))
]


def require_account(auth_session_id: AuthSessionId, session: RequestSession) -> User:
    return authenticate_session(session, auth_session_id)


# Any signed-in user, including one who is suspended or has not passed the age check.
Account = Annotated[User, Depends(require_account)]


async def require_detached_account(auth_session_id: AuthSessionId, runtime: AppRuntime) -> User:
    return await runtime.run_transaction(
        lambda session: authenticate_session(session, auth_session_id)
    )


# As Account, but holds no database connection: for routes that wait on a client or a provider.
DetachedAccount = Annotated[User, Depends(require_detached_account)]


async def require_adult(user: Account) -> User:
    policy.check_age_passed(user)
    return user


async def require_viewer(request: Request, user: Account) -> None:
    policy.check_community_access(user)
    request.state.viewer = user


async def get_viewer(request: Request) -> User:
    """Return the user whom the router's `require_viewer` admitted.

    FastAPI would walk the dependencies of `require_viewer` again, although it caches their values.
    """
    viewer: User = request.state.viewer
    return viewer


async def require_detached_viewer(user: DetachedAccount) -> User:
    policy.check_community_access(user)
    return user


async def require_moderator(user: Account) -> User:
    policy.check_moderator(user)
    return user


Adult = Annotated[User, Depends(require_adult)]
Viewer = Annotated[User, Depends(get_viewer)]
DetachedViewer = Annotated[User, Depends(require_detached_viewer)]
Moderator = Annotated[User, Depends(require_moderator)]

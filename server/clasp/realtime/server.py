"""The Socket.IO server of one API process."""

import asyncio
from collections.abc import AsyncIterator, Callable, Iterable
from contextlib import asynccontextmanager, suppress
from functools import partial
from typing import Any, TypeVar
from uuid import UUID

import socketio
import structlog
from pydantic import ValidationError
from sqlalchemy.orm import Session
from starlette.types import ASGIApp

from clasp.chat.socket_events import CLIENT_EVENTS, PAYLOAD_LOADERS
from clasp.errors import ApiError, InvalidInputError, UnavailableError
from clasp.realtime import access
from clasp.realtime.events import Acknowledgement, ClientEvent
from clasp.realtime.listener import run_listener
from clasp.realtime.publisher import ACCESS_CHANGED_EVENT, PublishedEvent
from clasp.realtime.router import RESYNC_EVENT
from clasp.runtime import Runtime

Result = TypeVar("Result")

MAX_PACKET_BYTES = 256_000
# With the listener's one transaction, this is the part of the pool that requests leave free.
MAX_CONCURRENT_HANDLERS = 4
LISTENER_STARTUP_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


def describe_error(error: Exception) -> dict[str, str]:
    if isinstance(error, ValidationError):
        problems = (f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in error.errors())
        error = InvalidInputError("invalid_request", "; ".join(problems))
    if not isinstance(error, ApiError):
        logger.error("socket_handler_failed", exc_info=error)
        error = UnavailableError("service_unavailable", "The event failed; retry later.")
    return {"code": error.code, "message": error.message}


class SocketServer:
    """Every socket joins the room named by its user's id."""

    def __init__(self, runtime: Runtime) -> None:
        self.runtime = runtime
        self.auth_session_ids: dict[str, UUID] = {}
        self.handler_semaphore = asyncio.Semaphore(MAX_CONCURRENT_HANDLERS)
        self.is_listening = asyncio.Event()
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            transports=["websocket"],
            # Handles one socket's events in sequence, which keeps a burst of messages in order.
            async_handlers=False,
            max_http_buffer_size=MAX_PACKET_BYTES,
            cors_allowed_origins=partial(access.is_allowed_origin, runtime.settings),
        )
        self.server.on("connect", self.handle_connect)
        self.server.on("disconnect", self.handle_disconnect)
        for event in CLIENT_EVENTS:
            self.server.on(event.name, partial(self.handle_client_event, event))

    def wrap_app(self, app: ASGIApp) -> ASGIApp:
        """Return an application that serves /socket.io and passes other paths to `app`."""
        socket_app: ASGIApp = socketio.ASGIApp(self.server, other_asgi_app=app)
        return socket_app

    @asynccontextmanager
    async def listen_for_events(self) -> AsyncIterator[None]:
        task = asyncio.create_task(
            run_listener(
                self.runtime.settings.database_url,
                on_listening=self.resync_sockets,
                on_event=self.deliver_event,
            )
        )
        # The API also starts while the database is down; sockets then resync later.
        with suppress(TimeoutError):
            await asyncio.wait_for(self.is_listening.wait(), LISTENER_STARTUP_TIMEOUT_SECONDS)
        try:
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])

    async def run_handler(self, operation: Callable[[Session], Result]) -> Result:
        async with self.handler_semaphore:
            return await self.runtime.run_transaction(operation)

    async def handle_connect(self, sid: str, environ: dict[str, Any], auth: object) -> None:
        try:
            auth_session_id = access.decode_auth_session_id(self.runtime.settings, auth)
            authenticate = partial(access.authenticate_viewer, auth_session_id=auth_session_id)
            user = await self.run_handler(authenticate)
            self.auth_session_ids[sid] = auth_session_id
            await self.server.enter_room(sid, str(user.id))
            # A revocation between the first check and joining the room would have been missed.
            await self.run_handler(authenticate)
        except Exception as error:
            self.auth_session_ids.pop(sid, None)
            details = describe_error(error)
            raise socketio.exceptions.ConnectionRefusedError(details["message"], details) from error

    async def handle_disconnect(self, sid: str, reason: str) -> None:
        self.auth_session_ids.pop(sid, None)

    async def handle_client_event(
        self, event: ClientEvent, sid: str, payload: object = None, *extra_arguments: object
    ) -> dict[str, Any]:
        """Return the acknowledgement, after the commit. A raising handler would send none."""
        auth_session_id = self.auth_session_ids[sid]

        def run_event(session: Session) -> Acknowledgement:
            user = access.authenticate_viewer(session, auth_session_id)
            return event.handler(session, user, event.payload_type.model_validate(payload))

        try:
            return (await self.run_handler(run_event)).model_dump(mode="json")
        except Exception as error:
            return {"error": describe_error(error)}

    def list_socket_ids(self, user_ids: Iterable[UUID]) -> list[str]:
        return [
            sid
            for user_id in user_ids
            for sid, _ in self.server.manager.get_participants("/", str(user_id))
        ]

    async def deliver_event(self, event: PublishedEvent) -> None:
        socket_ids = self.list_socket_ids(event.user_ids)
        if not socket_ids:
            return
        if event.name == ACCESS_CHANGED_EVENT:
            await self.disconnect_revoked_sockets(socket_ids)
        elif load_payload := PAYLOAD_LOADERS.get(event.name):
            content = await self.runtime.run_read(
                lambda session: load_payload(session, event.payload)
            )
            if content is not None:
                await self.server.emit(event.name, content.model_dump(mode="json"), to=socket_ids)
        else:
            await self.server.emit(event.name, event.payload, to=socket_ids)

    async def disconnect_revoked_sockets(self, socket_ids: Iterable[str]) -> None:
        session_ids = {
            sid: self.auth_session_ids[sid] for sid in socket_ids if sid in self.auth_session_ids
        }
        revoked_ids = await self.runtime.run_transaction(
            lambda session: access.find_revoked_sessions(session, set(session_ids.values()))
        )
        for sid, auth_session_id in session_ids.items():
            if auth_session_id in revoked_ids:
                await self.server.disconnect(sid)

    async def resync_sockets(self) -> None:
        """Recover from the events that were published while nothing listened."""
        await self.disconnect_revoked_sockets(list(self.auth_session_ids))
        await self.server.emit(RESYNC_EVENT)
        self.is_listening.set()

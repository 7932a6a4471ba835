"""The Socket.IO server of one API process."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import socketio

from clasp.runtime import Runtime


class SocketServer:
    def __init__(self, runtime: Runtime) -> None:
        self.server = socketio.AsyncServer(async_mode="asgi", transports=["websocket"])
        self.asgi_app = socketio.ASGIApp(self.server)

    @asynccontextmanager
    async def listen_for_events(self) -> AsyncIterator[None]:
        yield

"""Builds the ASGI application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from clasp.auth.activity import store_activity_periodically
from clasp.errors import register_error_handlers
from clasp.headers import SecurityHeadersMiddleware
from clasp.logs import configure_logging
from clasp.providers import Providers
from clasp.realtime.router import webhook_router
from clasp.realtime.server import SocketServer
from clasp.routes import create_api_router
from clasp.runtime import Runtime
from clasp.settings import Settings


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    activity_task = asyncio.create_task(store_activity_periodically(app.state.runtime))
    async with app.state.socket_server.listen_for_events():
        yield
    activity_task.cancel()
    app.state.runtime.close_connections()


def create_api() -> FastAPI:
    """Return the routes without a runtime, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Clasp",
        version=version("clasp"),
        openapi_url=None,
        lifespan=run_lifespan,
        # Traces would carry URLs, which hold search terms and coordinates.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
    )
    app.include_router(create_api_router())
    app.webhooks.include_router(webhook_router)
    register_error_handlers(app)
    return app


def create_app(settings: Settings, providers: Providers) -> FastAPI:
    configure_logging()
    app = create_api()
    app.state.runtime = Runtime(settings, providers)
    app.state.socket_server = SocketServer(app.state.runtime)
    app.add_middleware(SecurityHeadersMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.web_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After", "Content-Disposition"],
        max_age=7200,
    )
    # Added last and so outermost: an open socket then keeps no frames of the HTTP stack in memory.
    app.add_middleware(app.state.socket_server.wrap_app)
    return app

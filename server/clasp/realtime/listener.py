"""Receives the events that any process publishes, on a dedicated database connection."""

import asyncio
from collections.abc import Awaitable, Callable

import psycopg
import structlog
from sqlalchemy import make_url

from clasp.realtime.publisher import CHANNEL, PublishedEvent

RECONNECT_DELAY_SECONDS = 0.5
APPLICATION_NAME = "clasp_listener"

logger = structlog.get_logger()


async def connect_listener(database_url: str) -> psycopg.AsyncConnection:
    url = make_url(database_url).set(drivername="postgresql")
    return await psycopg.AsyncConnection.connect(
        url.render_as_string(hide_password=False),
        autocommit=True,
        application_name=APPLICATION_NAME,
        connect_timeout=5,
        # The connection never writes, so only keepalives detect a peer that has vanished.
        keepalives_idle=15,
        keepalives_interval=5,
        keepalives_count=3,
    )


async def run_listener(
    database_url: str,
    *,
    on_listening: Callable[[], Awaitable[None]],
    on_event: Callable[[PublishedEvent], Awaitable[None]],
) -> None:
    """Handle events in commit order until cancelled. Any failure restarts at `on_listening`."""
    while True:
        try:
            async with await connect_listener(database_url) as connection:
                await connection.execute(f"LISTEN {CHANNEL}")
                await on_listening()
                async for notification in connection.notifies():
                    await on_event(PublishedEvent.model_validate_json(notification.payload))
        except Exception as error:
            logger.error("event_listener_failed", error_type=type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

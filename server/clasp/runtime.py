"""Per-process resources. Services reach them through their session: `get_runtime(session)`."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import TypeVar
from uuid import UUID

from sqlalchemy.orm import Session, sessionmaker
from starlette.concurrency import run_in_threadpool

from clasp.broker import create_celery
from clasp.database import create_database_engine
from clasp.providers import Providers
from clasp.settings import Settings

Result = TypeVar("Result")


class Runtime:
    def __init__(self, settings: Settings, providers: Providers) -> None:
        self.settings = settings
        self.providers = providers
        self.engine = create_database_engine(settings.database_url)
        self.autocommit_engine = create_database_engine(settings.database_url, is_autocommit=True)
        self.celery = create_celery(settings)
        # Users who made a request since their activity was last stored.
        self.active_user_ids: set[UUID] = set()
        self.create_session = sessionmaker(
            self.engine, expire_on_commit=False, info={"runtime": self}
        )
        # For reads: under READ COMMITTED, a transaction only adds two round trips to them.
        self.create_autocommit_session = sessionmaker(
            self.autocommit_engine, expire_on_commit=False, info={"runtime": self}
        )

    @contextmanager
    def open_transaction(self) -> Iterator[Session]:
        """Yield a session that commits on success and rolls back on an exception."""
        with self.create_session() as session:
            yield session
            session.commit()

    async def run_transaction(self, operation: Callable[[Session], Result]) -> Result:
        """Run `operation` in the thread pool, in a transaction of its own."""

        def run_operation() -> Result:
            with self.open_transaction() as session:
                return operation(session)

        return await run_in_threadpool(run_operation)

    async def run_read(self, operation: Callable[[Session], Result]) -> Result:
        """Run `operation` in the thread pool, without a transaction. It must not write."""

        def run_operation() -> Result:
            with self.create_autocommit_session() as session:
                return operation(session)

        return await run_in_threadpool(run_operation)

    def close_connections(self) -> None:
        self.engine.dispose()
        self.autocommit_engine.dispose()


def get_runtime(session: Session) -> Runtime:
    runtime: Runtime = session.info["runtime"]
    return runtime

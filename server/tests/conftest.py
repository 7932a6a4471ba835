"""Fixtures: a migrated database per test process, the API, a mail inbox and members."""

import os
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from aiosmtpd.controller import Controller
from fastapi.testclient import TestClient
from sqlalchemy import event, text

from clasp.database import Base
from clasp.main import create_app
from clasp.migrate import migrate_database
from clasp.worker import JOBS
from dev.databases import create_database, drop_database, replace_database_name
from dev.inbox import Inbox
from dev.providers import create_fake_providers
from dev.settings import DevSettings
from tests.support.members import insert_member
from tests.support.servers import find_free_port, run_server

pytest_plugins = ["tests.support.sockets"]

REFERENCE_TABLES = {"kinks", "cities", "city_aliases"}


@pytest.fixture(scope="session")
def database_url():
    url = replace_database_name(DevSettings().database_url, f"clasp_test_{os.getpid()}")
    create_database(url)
    try:
        migrate_database(url)
        yield url
    finally:
        drop_database(url)


@pytest.fixture(scope="session")
def smtp_server():
    controller = Controller(Inbox(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def inbox(smtp_server):
    smtp_server.handler.messages.clear()
    return smtp_server.handler


@pytest.fixture(scope="session")
def settings(database_url, smtp_server, tmp_path_factory):
    return DevSettings(
        database_url=database_url,
        media_directory=tmp_path_factory.mktemp("media"),
        smtp_port=smtp_server.port,
    )


@pytest.fixture(scope="session")
def app(settings):
    return create_app(settings, create_fake_providers(settings))


@pytest.fixture
def runtime(app):
    """The app's runtime, on an emptied database. `runtime.open_transaction()` gives a session."""
    runtime = app.state.runtime
    # DELETE on near-empty tables is much faster than TRUNCATE.
    table_names = [table.name for table in reversed(Base.metadata.sorted_tables)]
    with runtime.engine.begin() as connection:
        for name in [*table_names, "kombu_message"]:
            if name not in REFERENCE_TABLES:
                connection.execute(text(f"DELETE FROM {name}"))
    return runtime


@pytest.fixture(scope="session")
def shared_client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def client(shared_client, runtime):
    """An HTTP client without a token."""
    return shared_client


@pytest.fixture
def create_member(client, runtime):
    """Create a signed-in member with the open preset; keyword arguments set User columns."""
    return lambda display_name="Member", **columns: insert_member(
        client, runtime, display_name=display_name, **columns
    )


@pytest.fixture
def alice(create_member):
    return create_member("Alice")


@pytest.fixture
def bob(create_member):
    return create_member("Bob")


@pytest.fixture
def carol(create_member):
    return create_member("Carol")


@pytest.fixture
def moderator(create_member):
    return create_member("Moderator", is_moderator=True)


@pytest.fixture
def clock():
    """Controls the server's time: `clock.shift(timedelta)` or `clock.move_to(datetime)`."""
    with time_machine.travel(datetime.now(UTC)) as traveller:
        yield traveller


@pytest.fixture
def run_job(runtime):
    """Run a background job by name, as the worker would."""

    def run_named_job(name, *ids):
        job = next(job for job in JOBS if job.name == name)
        with runtime.open_transaction() as session:
            job.function(session, *map(str, ids))

    return run_named_job


@pytest.fixture
def purge_account(clock, run_job):
    """Delete a member's account and run its purge once that is due."""

    def delete_and_purge(member):
        member.delete("/me").raise_for_status()
        clock.shift(timedelta(days=8))
        run_job("account.purge_due_accounts")

    return delete_and_purge


@pytest.fixture
def count_statements(runtime):
    """Return how many SQL statements a callable executes."""

    def count_executed_statements(operation):
        statements = []

        def record_statement(connection, cursor, statement, *arguments):
            statements.append(statement)

        engines = [runtime.engine, runtime.autocommit_engine]
        for engine in engines:
            event.listen(engine, "before_cursor_execute", record_statement)
        try:
            operation()
        finally:
            for engine in engines:
                event.remove(engine, "before_cursor_execute", record_statement)
        return len(statements)

    return count_executed_statements


@pytest.fixture(scope="session")
def server_url(settings):
    """The address of a second, listening API on the same database, for real socket clients."""
    with run_server(create_app(settings, create_fake_providers(settings))) as url:
        yield url

"""Brings a database to the current schema and reference data."""

from pathlib import Path

from alembic import command
from alembic.config import Config

from clasp.broker import declare_database_queues
from clasp.cities.importer import import_cities
from clasp.database import create_database_engine
from clasp.kinks.catalog import import_kinks

ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"


def migrate_database(database_url: str) -> None:
    engine = create_database_engine(database_url)
    with engine.begin() as connection:
        command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"connection": connection}), "head")
        import_kinks(connection)
        import_cities(connection)
    engine.dispose()
    declare_database_queues(database_url)

"""Alembic environment. Migrations only go forward; a rollback restores a backup."""

from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import Connection

import clasp
from clasp.database import Base, create_database_engine
from clasp.settings import DatabaseSettings

for models_path in Path(clasp.__file__).parent.glob("*/models.py"):
    import_module(f"clasp.{models_path.parent.name}.models")


def include_name(name: str | None, object_type: str, parent_names: object) -> bool:
    """Leave out the tables that Celery's database broker owns."""
    return not (object_type == "table" and name is not None and name.startswith("kombu_"))


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=Base.metadata, include_name=include_name)
    context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(DatabaseSettings().database_url).begin() as new_connection:
        run_migrations(new_connection)

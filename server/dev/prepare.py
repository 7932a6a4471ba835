"""Creates, migrates and seeds the development database: `python -m dev.prepare`."""

import shutil
import sys

import psycopg
import typer
from sqlalchemy import make_url, select

from clasp.migrate import migrate_database
from clasp.runtime import Runtime
from clasp.users.models import User
from dev.databases import create_database, drop_database
from dev.providers import create_fake_providers
from dev.seed import seed_demo_data
from dev.settings import DevSettings


def prepare_database(reset: bool = False, seed: bool = True) -> None:
    settings = DevSettings()
    try:
        if reset:
            drop_database(settings.database_url)
            shutil.rmtree(settings.media_directory, ignore_errors=True)
        create_database(settings.database_url)
    except psycopg.OperationalError:
        sys.exit(
            f"Cannot connect to PostgreSQL at {make_url(settings.database_url)}: start it, or set "
            "DATABASE_URL to postgresql://user:password@host:port/clasp."
        )
    migrate_database(settings.database_url)
    with Runtime(settings, create_fake_providers(settings)).open_transaction() as session:
        if seed and session.scalar(select(User.id).limit(1)) is None:
            print("Seeding the demo community...", flush=True)
            seed_demo_data(session)


if __name__ == "__main__":
    typer.run(prepare_database)

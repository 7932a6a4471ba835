"""The `clasp` command."""

import json
from pathlib import Path

import typer
from sqlalchemy import update

from clasp.database import create_database_engine
from clasp.logs import configure_logging
from clasp.main import create_api
from clasp.migrate import migrate_database
from clasp.providers import load_providers
from clasp.schemas import normalize_email
from clasp.settings import DatabaseSettings, Settings
from clasp.users.models import User
from clasp.worker import create_worker

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command("migrate")
def run_migrations() -> None:
    """Apply the migrations and import the kink and city lists."""
    migrate_database(DatabaseSettings().database_url)


@cli.command("celery", context_settings={"allow_extra_args": True, "ignore_unknown_options": True})
def run_celery(context: typer.Context) -> None:
    """Run a Celery command, such as `worker --beat`."""
    configure_logging()
    settings = Settings()
    create_worker(settings, load_providers(settings)).start(context.args)


@cli.command("moderator")
def set_moderator_role(email: str, revoke: bool = False) -> None:
    """Grant the moderator role to the account with this address, or revoke it."""
    statement = update(User).where(User.email == normalize_email(email))
    with create_database_engine(DatabaseSettings().database_url).begin() as connection:
        if connection.execute(statement.values(is_moderator=not revoke)).rowcount == 0:
            raise typer.BadParameter(f"no account has the address {email}")


@cli.command("openapi")
def write_openapi(output_path: Path) -> None:
    """Write the OpenAPI document."""
    output_path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n", encoding="utf-8")

"""Prints a token pair for a seeded member: `python -m dev.tokens free@example.com`."""

import typer
from sqlalchemy import select

from clasp.auth.service import start_auth_session
from clasp.runtime import Runtime
from clasp.users.models import User
from dev.providers import create_fake_providers
from dev.settings import DevSettings


def print_tokens(email: str) -> None:
    settings = DevSettings()
    with Runtime(settings, create_fake_providers(settings)).open_transaction() as session:
        user_id = session.scalars(select(User.id).where(User.email == email)).one()
        print(start_auth_session(session, user_id).model_dump_json())


if __name__ == "__main__":
    typer.run(print_tokens)

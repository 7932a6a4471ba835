import json
from io import StringIO
from pathlib import Path

from alembic import command
from alembic.config import Config

from clasp.main import create_api
from clasp.migrate import ALEMBIC_CONFIG_PATH


def test_openapi_file_is_current():
    stored_document = json.loads((Path(__file__).parents[1] / "openapi.json").read_text())

    assert stored_document == create_api().openapi(), "run `npm run generate:api`"


def test_migrations_build_the_schema_of_the_models(runtime):
    output = StringIO()
    with runtime.engine.connect() as connection:
        config = Config(ALEMBIC_CONFIG_PATH, stdout=output, attributes={"connection": connection})
        command.check(config)

    assert "No new upgrade operations detected" in output.getvalue()

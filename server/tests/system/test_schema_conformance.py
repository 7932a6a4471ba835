"""Generated requests never produce a 5xx or a response outside the OpenAPI document."""

from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

schema = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
schema.config.phases.coverage.enabled = False


@pytest.fixture
def headers(create_member):
    caller = create_member(is_moderator=True, is_member=True)
    return {"Authorization": f"Bearer {caller.access_token}"}


@schema.parametrize()
@settings(
    max_examples=8,
    derandomize=True,
    database=None,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_route_answers_within_its_schema(case, server_url, headers):
    case.call_and_validate(
        base_url=server_url,
        headers=headers,
        checks=[not_a_server_error, status_code_conformance, response_schema_conformance],
    )

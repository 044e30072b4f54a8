"""Schemathesis sends valid and invalid requests, generated from openapi.json, to every route."""

import json
from pathlib import Path

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from tests.support.rate_limits import RELAXED_RATE_LIMITS

DOCUMENT = json.loads((Path(__file__).parents[1] / "openapi.json").read_text(encoding="utf-8"))
OPERATIONS = [(method, path) for path, methods in DOCUMENT["paths"].items() for method in methods]
CHECKS = [not_a_server_error, status_code_conformance, response_schema_conformance]

schemathesis.serializer.alias("audio/*", "application/octet-stream")


def test_committed_document_is_current(app):
    assert app.api_doc == DOCUMENT


@pytest.mark.settings(**RELAXED_RATE_LIMITS)
@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_route_answers_generated_requests_as_documented(app, signed_in_client, method, path):
    schema = schemathesis.openapi.from_dict(DOCUMENT)
    schema.app = app
    operation = schema[path][method]

    @hypothesis.settings(
        max_examples=40,
        derandomize=True,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(
        operation.as_strategy(generation_mode=schemathesis.GenerationMode.POSITIVE)
        | operation.as_strategy(generation_mode=schemathesis.GenerationMode.NEGATIVE)
    )
    def check_case(case):
        headers = {"Authorization": f"Bearer {signed_in_client.token}"}
        case.call_and_validate(headers=headers, checks=CHECKS)

    check_case()

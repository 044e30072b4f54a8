from unittest.mock import patch

import pytest

from dawr_server.settings import MEBIBYTE
from tests.support.responses import get_error
from tests.support.sign_in import verify_code


def post_body(client, body):
    return client.post("/auth/code", data=body, content_type="application/json")


def test_unknown_route_has_the_error_shape(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_http_error_keeps_its_headers(client):
    assert "POST" in client.get("/auth/code").allow


@pytest.mark.parametrize(
    "body",
    [
        b"",
        b"{",
        b"[]",
        b"\xff\xfe\x00",
        b'"\\ud800"',
        b'{"email": "a@example.com", "\\ud800": 1}',
        pytest.param(b"9" * 5_000, id="huge-integer"),
        pytest.param(b"[" * 100_000, id="deep-nesting"),
    ],
)
def test_malformed_json_is_a_validation_error(client, body):
    assert get_error(post_body(client, body)) == (422, "invalid_request")


def test_body_of_another_content_type_names_the_expected_one(client):
    response = client.post("/auth/code", data={"email": "a@example.com"})

    assert "application/json" in response.json["message"]


def test_unknown_field_is_named(client):
    response = post_body(client, b'{"email": "a@example.com", "lat": 51.5}')

    assert response.json["message"] == "lat: Extra inputs are not permitted"


def test_oversized_body_names_the_limit(client):
    response = post_body(client, bytes(MEBIBYTE + 1))

    assert response.status_code == 413
    assert response.json["message"] == "body: must have at most 1048576 bytes"


@pytest.mark.parametrize("error", [RuntimeError("internal detail"), OSError("internal detail")])
def test_unexpected_error_hides_its_details(client, clock, error):
    with patch.object(clock, "get_epoch_ms", side_effect=error):
        response = verify_code(client, "000000")

    assert get_error(response) == (500, "internal_server_error")
    assert "internal detail" not in response.text

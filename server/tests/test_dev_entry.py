import pytest

import dev.app
from tests.support.sign_in import DEFAULT_EMAIL, verify_code


@pytest.fixture
def dev_client(tmp_path, monkeypatch):
    monkeypatch.setenv("DATA_DIRECTORY", str(tmp_path))
    return dev.app.create_app().test_client()


def test_last_code_route_signs_in_on_a_new_data_directory(dev_client):
    dev_client.post("/auth/code", json={"email": DEFAULT_EMAIL})

    code = dev_client.get("/dev/last-code", query_string={"email": DEFAULT_EMAIL}).json["code"]

    assert verify_code(dev_client, code).status_code == 200


def test_preflight_from_the_browser_preview_needs_no_token(dev_client):
    headers = {"Origin": "http://localhost:8081", "Access-Control-Request-Method": "POST"}

    response = dev_client.options("/sync", headers=headers)

    assert (response.status_code, response.access_control_allow_origin) == (200, headers["Origin"])


def test_factory_alone_has_no_dev_route(app):
    assert [rule for rule in app.url_map.iter_rules() if rule.rule.startswith("/dev")] == []

import jwt
import pytest

from tests.support.changes import build_sync_body
from tests.support.recordings import RECORDING_URL
from tests.support.responses import get_error


def post_sync(client, **options):
    return client.post("/sync", json=build_sync_body(), **options)


@pytest.mark.parametrize(
    ("method", "url"),
    [
        ("DELETE", "/account"),
        ("DELETE", "/auth/session"),
        ("POST", "/sync"),
        ("PUT", RECORDING_URL),
        ("GET", RECORDING_URL),
        ("DELETE", RECORDING_URL),
    ],
)
def test_route_requires_a_token(client, method, url):
    response = client.open(url, method=method)

    assert get_error(response) == (401, "invalid_token")
    assert response.headers["WWW-Authenticate"] == "Bearer"


@pytest.mark.parametrize("header", ["Bearer", "Bearer abc", "Bearer é", "Bearer a=b", "Basic YTpi"])
def test_malformed_authorization_is_refused(client, header):
    response = post_sync(client, headers={"Authorization": header})

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("x" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_the_server_signature_is_refused(client, signed_in_client, key, algorithm):
    claims = jwt.decode(signed_in_client.token, options={"verify_signature": False})
    token = jwt.encode(claims, key, algorithm)

    response = post_sync(client, headers={"Authorization": f"Bearer {token}"})

    assert get_error(response) == (401, "invalid_token")


def test_sign_out_revokes_the_token(signed_in_client):
    assert signed_in_client.delete("/auth/session").status_code == 204

    assert get_error(post_sync(signed_in_client)) == (401, "invalid_token")


def test_revocation_token_revokes_its_session(client, signed_in_client):
    headers = {"Authorization": f"Bearer {signed_in_client.revocation_token}"}

    client.delete("/auth/session", headers=headers)

    assert get_error(post_sync(signed_in_client)) == (401, "invalid_token")


def test_revocation_token_gives_no_access_to_the_account(client, signed_in_client):
    headers = {"Authorization": f"Bearer {signed_in_client.revocation_token}"}

    assert get_error(post_sync(client, headers=headers)) == (401, "invalid_token")


def test_repeated_sign_out_succeeds(signed_in_client):
    signed_in_client.delete("/auth/session")

    assert signed_in_client.delete("/auth/session").status_code == 204


def test_sign_out_keeps_other_devices_signed_in(sign_in):
    phone, tablet = sign_in(), sign_in()

    phone.delete("/auth/session")

    assert post_sync(tablet).status_code == 200

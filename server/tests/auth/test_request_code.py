import pytest
from sqlalchemy import select

from dawr_server.auth.models import SignInCode
from dawr_server.database import db
from tests.support.responses import get_error
from tests.support.sign_in import DEFAULT_EMAIL, request_code


def post_code_request(client, email=DEFAULT_EMAIL, **options):
    return client.post("/auth/code", json={"email": email}, **options)


def test_each_request_mails_a_random_code(client, mailer):
    codes = {request_code(client, mailer) for _ in range(5)}

    assert len(codes) > 1


def test_mail_uses_the_requested_language(client, mailer):
    client.post("/auth/code", json={"email": DEFAULT_EMAIL, "language": "ar"})

    assert mailer.last_mail_by_recipient[DEFAULT_EMAIL].subject.startswith("رمز تسجيل الدخول")


@pytest.mark.parametrize("email", [" Name@Example.COM ", "\u200fname@example.com\u200e\n"])
def test_address_is_normalized(client, mailer, email):
    post_code_request(client, email)

    assert list(mailer.last_mail_by_recipient) == ["name@example.com"]


@pytest.mark.parametrize(
    "email",
    [
        "",
        "name",
        "name@example",
        "a@example.com\r\nBcc: b@example.com",
        "a@example.com, b@example.com",
        "a\0@example.com",
        "\ud800@example.com",
        pytest.param("a" * 400 + "@example.com", id="overlong"),
        7,
    ],
)
def test_invalid_address_is_refused_by_field_name(client, email):
    response = post_code_request(client, email)

    assert get_error(response) == (422, "invalid_request")
    assert response.json["message"].startswith("email: ")


def test_response_does_not_reveal_whether_the_account_exists(client, signed_in_client):
    known = post_code_request(client, DEFAULT_EMAIL)
    unknown = post_code_request(client, "unknown@example.com")

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data) == (204, b"")


def test_database_holds_neither_the_code_nor_the_address(app, client, mailer):
    code = request_code(client, mailer)

    with app.app_context():
        stored_values = db.session.execute(select(SignInCode.__table__)).one()
    assert {code, DEFAULT_EMAIL}.isdisjoint(stored_values)


def test_sixth_request_for_an_address_is_rate_limited(client):
    for index in range(5):
        post_code_request(client, environ_base={"REMOTE_ADDR": f"192.0.2.{index}"})

    response = post_code_request(client, DEFAULT_EMAIL.upper())

    assert get_error(response) == (429, "too_many_requests")
    assert 0 < int(response.headers["Retry-After"]) <= 15 * 60


@pytest.mark.settings(code_rate_limit_per_address="1 per hour")
def test_address_limit_does_not_affect_other_addresses(client):
    post_code_request(client, "first@example.com")

    assert post_code_request(client, "second@example.com").status_code == 204


@pytest.mark.settings(code_rate_limit_per_ip="1 per hour")
def test_ip_limit_ignores_an_untrusted_forwarded_header(client):
    post_code_request(client, "first@example.com", headers={"X-Forwarded-For": "192.0.2.1"})

    response = post_code_request(client, headers={"X-Forwarded-For": "192.0.2.2"})

    assert get_error(response) == (429, "too_many_requests")


@pytest.mark.settings(code_rate_limit_per_ip="1 per hour", trusted_proxy_count=1)
def test_ip_limit_separates_the_clients_of_a_trusted_proxy(client):
    post_code_request(client, "first@example.com", headers={"X-Forwarded-For": "192.0.2.1"})

    response = post_code_request(client, headers={"X-Forwarded-For": "192.0.2.2"})

    assert response.status_code == 204

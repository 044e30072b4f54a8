import pytest

from dawr_server.database import get_database_url
from dawr_server.production_settings import load_production_settings
from dev.settings import DevSettings

SECRET_KEY = "3f9c1b7e5a2d48c6901e7b3a5d8f2c4e"
ENVIRONMENT = {
    "SECRET_KEY": SECRET_KEY,
    "DATA_DIRECTORY": "/var/lib/dawr",
    "DATABASE_URL": "",
    "REDIS_URL": "redis://localhost",
    "SMTP_HOST": "localhost",
    "SMTP_USERNAME": "dawr",
    "SMTP_PASSWORD": "password",
    "SMTP_SENDER": "dawr@example.com",
}


@pytest.fixture(autouse=True)
def set_valid_environment(monkeypatch, clear_settings_environment):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", ""),
        ("SECRET_KEY", SECRET_KEY[:31]),
        ("SECRET_KEY", DevSettings.model_fields["secret_key"].default.get_secret_value()),
        ("DATA_DIRECTORY", "data"),
        ("DATABASE_URL", "sqlite:///dawr.db"),
        ("DATABASE_URL", "postgresql://dawr:p@ssword@localhost/dawr"),
        ("REDIS_URL", ""),
        ("SMTP_HOST", ""),
        ("SMTP_USERNAME", ""),
        ("SMTP_PASSWORD", "pässword"),
        ("CODE_RATE_LIMIT_PER_IP", "often"),
    ],
)
def test_invalid_setting_is_refused_by_name(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name):
        load_production_settings()


def test_error_does_not_print_a_secret(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "mysql://dawr:s3cret@localhost")

    with pytest.raises(SystemExit) as error:
        load_production_settings()

    assert "s3cret" not in str(error.value)


@pytest.mark.parametrize("suffix", ["\r", " "])
def test_white_space_after_a_value_is_ignored(monkeypatch, suffix):
    expected_settings = load_production_settings()

    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value + suffix)

    assert load_production_settings() == expected_settings


@pytest.mark.parametrize(
    ("security", "port", "expected"),
    [
        ("", "", ("starttls", 587)),
        ("TLS", "", ("tls", 465)),
        ("", "465", ("tls", 465)),
        ("tls", "2465", ("tls", 2465)),
    ],
)
def test_smtp_port_and_security_default_to_a_matching_pair(monkeypatch, security, port, expected):
    monkeypatch.setenv("SMTP_SECURITY", security)
    monkeypatch.setenv("SMTP_PORT", port)

    settings = load_production_settings()

    assert (settings.smtp_security, settings.smtp_port) == expected


def test_default_database_is_in_the_data_directory():
    assert (
        str(get_database_url(load_production_settings())) == "sqlite:////var/lib/dawr/dawr.sqlite3"
    )


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_postgresql_url_selects_the_installed_driver(monkeypatch, scheme):
    monkeypatch.setenv("DATABASE_URL", f"{scheme}://localhost/dawr")

    assert (
        str(get_database_url(load_production_settings())) == "postgresql+psycopg://localhost/dawr"
    )

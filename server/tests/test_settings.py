import pytest
from pydantic import ValidationError

from dawr_server.database import get_database_url
from dawr_server.settings import ProductionSettings
from dev.settings import DevSettings

SECRET_KEY = "3f9c1b7e5a2d48c6901e7b3a5d8f2c4e"


@pytest.fixture(autouse=True)
def set_valid_environment(monkeypatch, clear_settings_environment):
    monkeypatch.setenv("SECRET_KEY", SECRET_KEY)
    monkeypatch.setenv("DATA_DIRECTORY", "/var/lib/dawr")
    monkeypatch.setenv("REDIS_URL", "redis://localhost")


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", ""),
        ("SECRET_KEY", SECRET_KEY[:31]),
        ("SECRET_KEY", DevSettings.model_fields["secret_key"].default.get_secret_value()),
        ("DATA_DIRECTORY", "data"),
        ("DATABASE_URL", "sqlite:///dawr.db"),
        ("REDIS_URL", ""),
        ("CODE_RATE_LIMIT_PER_IP", "often"),
    ],
)
def test_invalid_setting_is_refused_by_name(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name.lower()):
        ProductionSettings()


def test_error_does_not_print_a_secret(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "mysql://dawr:s3cret@localhost")

    with pytest.raises(ValidationError) as error:
        ProductionSettings()

    assert "s3cret" not in str(error.value)


def test_default_database_is_in_the_data_directory():
    assert str(get_database_url(ProductionSettings())) == "sqlite:////var/lib/dawr/dawr.sqlite3"


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_postgresql_url_selects_the_installed_driver(monkeypatch, scheme):
    monkeypatch.setenv("DATABASE_URL", f"{scheme}://localhost/dawr")

    assert str(get_database_url(ProductionSettings())) == "postgresql+psycopg://localhost/dawr"

from functools import partial

import flask_migrate
import pytest

from dawr_server.app import create_app
from dawr_server.database import db
from dawr_server.production_settings import ProductionSettings
from dawr_server.services import Services
from dawr_server.settings import Settings
from dawr_server.task_queue import get_celery
from dev.fake_coach_model import FakeCoachModel
from dev.fake_mailer import FakeMailer
from tests.support.databases import create_temporary_database
from tests.support.fake_clock import FakeClock
from tests.support.sign_in import create_signed_in_client


@pytest.fixture(autouse=True)
def clear_settings_environment(monkeypatch):
    """Keep a developer's DATABASE_URL, REDIS_URL and other settings out of the tests."""
    for field_name in ProductionSettings.model_fields:
        monkeypatch.delenv(field_name.upper(), raising=False)


@pytest.fixture
def database_url():
    """None, which selects SQLite, unless TEST_DATABASE_URL names a PostgreSQL database."""
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def settings(request, tmp_path, database_url):
    """Default settings, with the overrides of the test's `settings` marker."""
    marker = request.node.get_closest_marker("settings")
    return Settings(
        secret_key="test-secret-key-0123456789-abcdefghij",
        data_directory=tmp_path / "data",
        database_url=database_url,
        **(marker.kwargs if marker else {}),
    )


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def services(clock, mailer):
    return Services(clock=clock, mailer=mailer, coach_model=FakeCoachModel())


@pytest.fixture
def app(settings, services):
    app = create_app(settings, services)
    get_celery(app).conf.task_always_eager = True
    with app.app_context():
        flask_migrate.upgrade()
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def sign_in(app, mailer):
    """A function that signs in one more device, and optionally takes an e-mail address."""
    return partial(create_signed_in_client, app, mailer)


@pytest.fixture
def signed_in_client(sign_in):
    return sign_in()

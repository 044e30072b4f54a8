import pytest

from tests.support.databases import create_temporary_database
from tests.support.deployment import Deployment, create_unique_email


@pytest.fixture(scope="module")
def extra_environment():
    return {}


@pytest.fixture(scope="module")
def deployment(tmp_path_factory, extra_environment):
    directory = tmp_path_factory.mktemp("deployment")
    with (
        create_temporary_database() as database_url,
        Deployment(directory, database_url, **extra_environment) as deployment,
    ):
        yield deployment


@pytest.fixture
def email():
    return create_unique_email()


@pytest.fixture
def device(deployment, email):
    return deployment.sign_in(email)

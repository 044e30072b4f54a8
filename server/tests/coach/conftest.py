from dataclasses import replace

import pytest

from dawr_server.coach.chat_completions import create_coach_model
from tests.support.mock_model_server import MockModelServer


@pytest.fixture
def model_server():
    with MockModelServer().serve_requests() as server:
        yield server


@pytest.fixture
def coach_model(settings, model_server):
    overrides = {"coach_model_url": model_server.origin, "coach_model_name": "test-model"}
    return create_coach_model(settings.model_copy(update=overrides))


@pytest.fixture
def services(services, coach_model):
    return replace(services, coach_model=coach_model)

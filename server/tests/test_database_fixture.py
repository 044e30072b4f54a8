"""Every release must open the data of version 0.1.0. Never regenerate its fixture."""

import json
import shutil
from pathlib import Path

import pytest

from tests.support.changes import build_sync_body, pull_all_changes, sync_changes
from tests.support.responses import get_error
from tests.support.sign_in import verify_code

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures" / "version-0.1.0"
EXPECTED = json.loads((FIXTURE_DIRECTORY / "expected.json").read_text(encoding="utf-8"))


@pytest.fixture
def database_url():
    """Always SQLite, the fixture's format."""
    return


@pytest.fixture
def settings(settings):
    shutil.copytree(FIXTURE_DIRECTORY / "data", settings.data_directory)
    return settings


@pytest.fixture
def client(client):
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {EXPECTED['token']}"
    return client


def test_new_device_pulls_every_row(sign_in):
    assert pull_all_changes(sign_in(EXPECTED["email"])) == EXPECTED["sync"]["changes"]


def test_signed_in_device_continues_from_its_cursor(client):
    assert sync_changes(client, after=EXPECTED["sync"])["changes"] == []


def test_recording_is_served(client):
    assert client.get(EXPECTED["recordingUrl"], buffered=True).data == b"audio"


def test_pending_code_signs_in(client):
    assert verify_code(client, EXPECTED["pendingCode"], EXPECTED["email"]).status_code == 200


def test_deleted_account_stays_deleted(client):
    headers = {"Authorization": f"Bearer {EXPECTED['deletedAccountToken']}"}

    response = client.post("/sync", json=build_sync_body(), headers=headers)

    assert get_error(response) == (401, "account_deleted")

import io
from unittest.mock import patch

import pytest
from sqlalchemy import select

from dawr_server.account.tasks import retry_pending_deletions
from dawr_server.database import Base, db
from tests.support.changes import (
    ROW_BY_TABLE,
    build_change,
    build_sync_body,
    pull_all_changes,
    sync_changes,
)
from tests.support.concurrency import map_concurrently
from tests.support.recordings import OTHER_RECORDING_URL, RECORDING_URL, list_stored_files
from tests.support.responses import get_error
from tests.support.sockets import connect_socket, list_event_names


@pytest.fixture(autouse=True)
def populate_account(signed_in_client):
    sync_changes(signed_in_client, [build_change(table) for table in ROW_BY_TABLE])
    assert signed_in_client.put(RECORDING_URL, data=b"audio").status_code == 200


def test_only_the_user_id_remains_in_the_database(app, signed_in_client):
    assert signed_in_client.delete("/account").status_code == 204

    with app.app_context():
        tables = Base.metadata.sorted_tables
        rows = [(table.name, *row) for table in tables for row in db.session.execute(select(table))]
    assert rows == [("deleted_users", signed_in_client.user_id, False)]


def test_recording_files_are_deleted(signed_in_client, settings):
    signed_in_client.delete("/account")

    assert list_stored_files(settings.data_directory) == []


def test_other_device_is_told_that_the_account_was_deleted(sign_in, signed_in_client):
    tablet = sign_in()

    signed_in_client.delete("/account")

    assert get_error(tablet.post("/sync", json=build_sync_body())) == (401, "account_deleted")


def test_connected_device_is_prompted_to_sync(app, sign_in, signed_in_client):
    socket = connect_socket(app, sign_in().token)

    signed_in_client.delete("/account")

    assert list_event_names(socket) == ["sync_required"]


def test_signing_in_again_creates_a_new_empty_account(sign_in, signed_in_client):
    signed_in_client.delete("/account")

    new_client = sign_in()

    assert new_client.user_id != signed_in_client.user_id
    assert pull_all_changes(new_client) == []


def test_failed_file_deletion_is_retried(signed_in_client, settings):
    with patch("shutil.rmtree", side_effect=PermissionError):
        assert signed_in_client.delete("/account").status_code == 204
    assert list_stored_files(settings.data_directory) != []

    retry_pending_deletions.delay().get()

    assert list_stored_files(settings.data_directory) == []


def test_upload_in_progress_leaves_no_file(sign_in, signed_in_client, settings):
    class AccountDeletingStream(io.BytesIO):
        def readinto(self, buffer):
            map_concurrently(signed_in_client.delete, ["/account"])
            return super().readinto(buffer)

    response = sign_in().put(OTHER_RECORDING_URL, input_stream=AccountDeletingStream(b"audio"))

    assert get_error(response) == (401, "account_deleted")
    assert list_stored_files(settings.data_directory) == []

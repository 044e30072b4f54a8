"""The database is replaced by an older backup."""

from contextlib import contextmanager

import pytest
from sqlalchemy import delete, insert, select

from dawr_server.database import Base, db
from tests.support.changes import build_entry_changes, build_sync_body, sync_changes
from tests.support.recordings import RECORDING_URL, list_stored_files
from tests.support.responses import get_error


@contextmanager
def restore_backup_on_exit(app):
    """Back up every table on entry, and restore them on exit. Files are left as they are."""
    tables = Base.metadata.sorted_tables
    with app.app_context():
        backup = {table: db.session.execute(select(table)).mappings().all() for table in tables}
    yield
    with app.app_context():
        for table, rows in backup.items():
            db.session.execute(delete(table))
            if rows:
                db.session.execute(insert(table), rows)
        db.session.commit()


def test_epoch_is_stable_without_a_restore(signed_in_client):
    first_response = sync_changes(signed_in_client, build_entry_changes(1))

    assert sync_changes(signed_in_client, after=first_response)["epoch"] == first_response["epoch"]


def test_reset_command_makes_a_device_pull_reused_versions(app, sign_in):
    phone, tablet = sign_in(), sign_in()
    with restore_backup_on_exit(app):
        lost_response = sync_changes(phone, build_entry_changes(2))
    assert app.test_cli_runner().invoke(args=["sync", "reset-epoch"]).exit_code == 0
    tablet_changes = build_entry_changes(3)
    sync_changes(tablet, tablet_changes)

    response = sync_changes(phone, after=lost_response)

    assert response["epoch"] != lost_response["epoch"]
    assert response["changes"] == tablet_changes


def test_cursor_ahead_of_the_counter_changes_every_devices_epoch(app, sign_in):
    phone, tablet = sign_in(), sign_in()
    with restore_backup_on_exit(app):
        lost_response = sync_changes(phone, build_entry_changes(2))

    response = sync_changes(phone, build_entry_changes(5), after=lost_response)

    assert sync_changes(tablet)["epoch"] == response["epoch"] != lost_response["epoch"]


def test_account_that_the_backup_lacks_is_not_reported_as_deleted(app, sign_in):
    with restore_backup_on_exit(app):
        phone = sign_in()

    assert get_error(phone.post("/sync", json=build_sync_body())) == (401, "invalid_token")


def test_account_that_the_backup_lacks_returns_with_its_id_and_a_new_epoch(app, sign_in):
    with restore_backup_on_exit(app):
        lost_client = sign_in()
        lost_epoch = sync_changes(lost_client)["epoch"]

    client = sign_in()

    assert client.user_id == lost_client.user_id
    assert sync_changes(client)["epoch"] != lost_epoch


def test_recording_deleted_after_the_backup_is_not_found(app, signed_in_client):
    signed_in_client.put(RECORDING_URL, data=b"audio")
    with restore_backup_on_exit(app):
        signed_in_client.delete(RECORDING_URL)

    assert get_error(signed_in_client.get(RECORDING_URL)) == (404, "not_found")


@pytest.mark.parametrize("url", [RECORDING_URL, "/account"])
def test_file_uploaded_after_the_backup_can_be_deleted(app, signed_in_client, settings, url):
    with restore_backup_on_exit(app):
        assert signed_in_client.put(RECORDING_URL, data=b"audio").status_code == 200

    signed_in_client.delete(url)

    assert list_stored_files(settings.data_directory) == []

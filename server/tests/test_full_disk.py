import errno
from contextlib import contextmanager
from unittest.mock import patch

import pytest
from sqlalchemy import event

from dawr_server.database import db
from tests.support.changes import (
    build_change,
    build_entry_changes,
    build_sync_body,
    pull_all_changes,
    sync_changes,
)
from tests.support.recordings import RECORDING_URL, list_stored_files
from tests.support.responses import get_error


@pytest.fixture
def database_url():
    """Always SQLite, because a test cannot fill a PostgreSQL server's disk."""
    return


@contextmanager
def prevent_database_growth(app):
    """Make SQLite raise SQLITE_FULL for a write that needs a new page, as a full disk does."""

    def limit_page_count(connection, _record):
        connection.execute("PRAGMA max_page_count = 1")

    with app.app_context():
        engine = db.engine
    engine.dispose()
    event.listen(engine, "connect", limit_page_count)
    yield
    event.remove(engine, "connect", limit_page_count)
    engine.dispose()


def test_failed_upload_keeps_only_the_acknowledged_file(signed_in_client, settings):
    signed_in_client.put(RECORDING_URL, data=b"first")

    with patch("os.fsync", side_effect=OSError(errno.ENOSPC, "No space left on device")):
        response = signed_in_client.put(RECORDING_URL, data=b"second")

    assert get_error(response) == (507, "insufficient_storage")
    assert [path.read_bytes() for path in list_stored_files(settings.data_directory)] == [b"first"]


def test_failed_push_keeps_only_the_acknowledged_rows(app, signed_in_client):
    acknowledged_changes = build_entry_changes(3)
    sync_changes(signed_in_client, acknowledged_changes)

    with prevent_database_growth(app):
        response = signed_in_client.post("/sync", json=build_sync_body(build_entry_changes(500)))

    assert get_error(response) == (503, "service_unavailable")
    assert pull_all_changes(signed_in_client) == acknowledged_changes


def test_failed_push_logs_no_row_values(app, signed_in_client, caplog):
    change = build_change("coachMessages", role="assistant", text="private " * 1_000)

    with prevent_database_growth(app):
        signed_in_client.post("/sync", json=build_sync_body([change]))

    assert "disk is full" in caplog.text
    assert "private" not in caplog.text

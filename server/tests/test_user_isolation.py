"""No route reads or changes another user's data."""

import pytest

from tests.support.changes import ROW_BY_TABLE, build_change, pull_all_changes, sync_changes
from tests.support.recordings import OTHER_RECORDING_URL, RECORDING_URL
from tests.support.responses import get_error
from tests.support.sockets import connect_socket, list_event_names

OWNER_CHANGES = [build_change(table, updatedAt=2) for table in ROW_BY_TABLE]
OWNER_AUDIO = b"owner"


@pytest.fixture(autouse=True)
def owner(sign_in):
    client = sign_in("owner@example.com")
    sync_changes(client, OWNER_CHANGES)
    assert client.put(RECORDING_URL, data=OWNER_AUDIO).status_code == 200
    return client


@pytest.fixture
def other_user(sign_in):
    return sign_in("other@example.com")


def assert_data_is_unchanged(owner):
    assert pull_all_changes(owner) == OWNER_CHANGES
    assert owner.get(RECORDING_URL, buffered=True).data == OWNER_AUDIO


def test_pull_returns_only_the_users_own_rows(other_user):
    change = build_change("pauses", startDate="2030-01-01")
    sync_changes(other_user, [change])

    assert pull_all_changes(other_user) == [change]


def test_losing_change_is_answered_with_the_users_own_row(other_user):
    changes = [build_change(table, updatedAt=1) for table in reversed(ROW_BY_TABLE)]
    previous_response = sync_changes(other_user, changes)

    winners = sync_changes(other_user, changes, after=previous_response)["changes"]

    assert [winner["row"]["updatedAt"] for winner in winners] == [1] * len(changes)


def test_push_does_not_change_another_users_rows(owner, other_user):
    tombstones = [build_change(table, updatedAt=3, deletedAt=3) for table in ROW_BY_TABLE]

    sync_changes(other_user, tombstones)

    assert_data_is_unchanged(owner)


def test_push_does_not_notify_another_user(app, owner, other_user):
    socket = connect_socket(app, owner.token)

    sync_changes(other_user, [build_change("settings")])

    assert list_event_names(socket) == []


@pytest.mark.parametrize("method", ["GET", "DELETE"])
def test_another_users_recording_is_not_found(owner, other_user, method):
    assert get_error(other_user.open(RECORDING_URL, method=method)) == (404, "not_found")
    assert_data_is_unchanged(owner)


def test_upload_does_not_replace_another_users_recording(owner, other_user):
    other_user.put(RECORDING_URL, data=b"other")

    assert_data_is_unchanged(owner)


@pytest.mark.settings(max_recording_bytes_per_user=len(OWNER_AUDIO))
def test_quota_is_per_user(other_user):
    assert other_user.put(OTHER_RECORDING_URL, data=OWNER_AUDIO).status_code == 200


@pytest.mark.parametrize("url", ["/account", "/auth/session"])
def test_deletion_does_not_affect_another_user(owner, other_user, url):
    assert other_user.delete(url).status_code == 204

    assert_data_is_unchanged(owner)

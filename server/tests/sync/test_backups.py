import pytest

from tests.support.changes import build_change, pull_all_changes, sync_changes
from tests.support.recordings import RECORDING_ID, RECORDING_URL
from tests.support.responses import get_error


def build_backup_change(**overrides):
    return build_change("recordings", **{"id": RECORDING_ID, "remoteKey": "key", **overrides})


@pytest.fixture
def store_backup(signed_in_client):
    signed_in_client.put(RECORDING_URL, data=b"audio")
    sync_changes(signed_in_client, [build_backup_change()])


@pytest.mark.usefixtures("store_backup")
def test_key_of_an_uploaded_file_is_stored(signed_in_client):
    assert pull_all_changes(signed_in_client) == [build_backup_change()]


def test_key_of_a_missing_file_is_rejected(signed_in_client):
    response = sync_changes(signed_in_client, [build_change("pauses"), build_backup_change()])

    [rejected] = response["rejectedChanges"]
    assert (rejected["index"], rejected["code"]) == (1, "recording_not_found")
    assert pull_all_changes(signed_in_client) == [build_change("pauses")]


@pytest.mark.usefixtures("store_backup")
def test_file_whose_key_is_synced_is_not_deleted(signed_in_client):
    assert get_error(signed_in_client.delete(RECORDING_URL)) == (409, "recording_in_use")
    assert signed_in_client.get(RECORDING_URL, buffered=True).data == b"audio"


@pytest.mark.usefixtures("store_backup")
@pytest.mark.parametrize("overrides", [{"remoteKey": None}, {"deletedAt": 2_000}])
def test_file_is_deleted_after_its_removal_is_synced(signed_in_client, overrides):
    sync_changes(signed_in_client, [build_backup_change(updatedAt=2_000, **overrides)])

    assert signed_in_client.delete(RECORDING_URL).status_code == 204

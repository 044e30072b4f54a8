import io
import os
import uuid
from collections import Counter

import pytest

from dawr_server.recordings.tasks import delete_abandoned_uploads
from dawr_server.settings import MEBIBYTE
from tests.support.concurrency import map_concurrently
from tests.support.recordings import (
    OTHER_RECORDING_URL,
    RECORDING_ID,
    RECORDING_URL,
    list_stored_files,
)
from tests.support.responses import get_error


def test_upload_returns_the_remote_key(signed_in_client):
    response = signed_in_client.put(RECORDING_URL, data=b"audio")

    assert response.json == {"remoteKey": f"{signed_in_client.user_id}/{RECORDING_ID}"}


def test_upload_may_exceed_the_json_body_limit(signed_in_client):
    assert signed_in_client.put(RECORDING_URL, data=bytes(2 * MEBIBYTE)).status_code == 200


def test_repeated_upload_replaces_the_file(signed_in_client, settings):
    signed_in_client.put(RECORDING_URL, data=b"first")
    signed_in_client.put(RECORDING_URL, data=b"second")

    assert [path.read_bytes() for path in list_stored_files(settings.data_directory)] == [b"second"]


@pytest.mark.parametrize("recording_id", ["..", "1", RECORDING_ID.upper(), f"{RECORDING_ID}%0A"])
def test_id_must_be_a_lower_case_uuid(signed_in_client, recording_id):
    response = signed_in_client.put(f"/recordings/{recording_id}", data=b"audio")

    assert get_error(response) == (422, "invalid_request")


def test_empty_upload_is_refused(signed_in_client):
    response = signed_in_client.put(RECORDING_URL, environ_overrides={"CONTENT_LENGTH": "0"})

    assert get_error(response) == (422, "invalid_request")


def test_upload_of_unknown_length_is_refused(signed_in_client):
    headers = {"Transfer-Encoding": "chunked"}

    response = signed_in_client.put(RECORDING_URL, data=b"audio", headers=headers)

    assert get_error(response) == (411, "length_required")


@pytest.mark.settings(max_recording_bytes=10, max_recording_bytes_per_user=10)
def test_file_exactly_at_the_limits_is_accepted(signed_in_client):
    assert signed_in_client.put(RECORDING_URL, data=bytes(10)).status_code == 200


@pytest.mark.settings(max_recording_bytes=10)
def test_oversized_file_is_refused_before_it_is_read(signed_in_client):
    stream = io.BytesIO(bytes(11))

    response = signed_in_client.put(RECORDING_URL, input_stream=stream)

    assert stream.tell() == 0
    assert get_error(response) == (413, "recording_too_large")


@pytest.mark.settings(max_recording_bytes_per_user=10)
def test_upload_over_the_quota_is_refused(signed_in_client):
    signed_in_client.put(RECORDING_URL, data=bytes(6))

    response = signed_in_client.put(OTHER_RECORDING_URL, data=bytes(5))

    assert get_error(response) == (413, "storage_quota_exceeded")


@pytest.mark.settings(max_recording_bytes_per_user=10)
def test_replaced_file_does_not_count_towards_the_quota(signed_in_client):
    signed_in_client.put(RECORDING_URL, data=bytes(6))

    assert signed_in_client.put(RECORDING_URL, data=bytes(6)).status_code == 200


@pytest.mark.settings(max_recording_bytes_per_user=10)
def test_concurrent_uploads_cannot_exceed_the_quota(sign_in):
    def upload_recording(client):
        return client.put(f"/recordings/{uuid.uuid4()}", data=bytes(5)).status_code

    statuses = map_concurrently(upload_recording, [sign_in() for _ in range(5)])

    assert Counter(statuses) == {200: 2, 413: 3}


@pytest.mark.settings(recording_rate_limit_per_user="1 per hour")
def test_uploads_are_rate_limited(signed_in_client):
    signed_in_client.put(RECORDING_URL, data=b"audio")

    response = signed_in_client.put(OTHER_RECORDING_URL, data=b"audio")

    assert get_error(response) == (429, "too_many_requests")


@pytest.mark.parametrize(("age_minutes", "is_kept"), [(59, True), (61, False)])
def test_temporary_file_is_deleted_after_an_hour(app, settings, clock, age_minutes, is_kept):
    path = settings.data_directory / "uploads" / "partial"
    path.parent.mkdir()
    path.touch()
    modified_at = clock.epoch_ms / 1000 - age_minutes * 60
    os.utime(path, (modified_at, modified_at))

    delete_abandoned_uploads.delay().get()

    assert path.exists() is is_kept

import pytest

from tests.support.recordings import OTHER_RECORDING_URL, RECORDING_URL, list_stored_files
from tests.support.responses import get_error


def test_another_device_downloads_the_recording(sign_in):
    sign_in().put(RECORDING_URL, data=b"audio", content_type="audio/mp4")

    response = sign_in().get(RECORDING_URL, buffered=True)

    assert (response.data, response.content_type) == (b"audio", "audio/mp4")


def test_download_supports_a_byte_range(signed_in_client):
    signed_in_client.put(RECORDING_URL, data=b"0123456789")

    response = signed_in_client.get(RECORDING_URL, headers={"Range": "bytes=2-4"}, buffered=True)

    assert (response.status_code, response.data) == (206, b"234")


def test_download_is_never_served_as_html(signed_in_client):
    signed_in_client.put(RECORDING_URL, data=b"<p>text</p>", content_type="text/html")

    response = signed_in_client.get(RECORDING_URL, buffered=True)

    assert response.content_type == "application/octet-stream"
    assert response.headers["X-Content-Type-Options"] == "nosniff"


def test_shared_caches_may_not_store_a_download(signed_in_client):
    signed_in_client.put(RECORDING_URL, data=b"audio")

    assert signed_in_client.get(RECORDING_URL, buffered=True).cache_control.private


@pytest.mark.parametrize("method", ["GET", "DELETE"])
def test_unknown_recording_is_not_found(signed_in_client, method):
    assert get_error(signed_in_client.open(RECORDING_URL, method=method)) == (404, "not_found")


def test_delete_removes_only_the_named_file(signed_in_client, settings):
    signed_in_client.put(RECORDING_URL, data=b"deleted")
    signed_in_client.put(OTHER_RECORDING_URL, data=b"kept")

    assert signed_in_client.delete(RECORDING_URL).status_code == 204

    assert [path.read_bytes() for path in list_stored_files(settings.data_directory)] == [b"kept"]


@pytest.mark.settings(max_recording_bytes_per_user=10)
def test_delete_frees_quota(signed_in_client):
    signed_in_client.put(RECORDING_URL, data=bytes(10))

    signed_in_client.delete(RECORDING_URL)

    assert signed_in_client.put(OTHER_RECORDING_URL, data=bytes(10)).status_code == 200

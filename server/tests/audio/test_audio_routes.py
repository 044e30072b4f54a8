import pytest

from dawr_server.audio.library import get_reciter_library
from dawr_server.audio.tracks import build_timings, list_page_tracks
from tests.support.responses import get_error

AUDIO = bytes(range(100))

for_both_routes = pytest.mark.parametrize("suffix", ["", "/timings"])


@pytest.fixture(autouse=True)
def install_page_604(app):
    with app.app_context():
        directory = get_reciter_library().create_directory("Test Reciter")
    directory.write_page(604, AUDIO, build_timings(list_page_tracks(604)[:2], [500, 700]))


def test_audio_is_served_as_mp3_without_sign_in(client):
    response = client.get("/audio/1/604")

    assert (response.mimetype, response.content_length, response.data) == ("audio/mpeg", 100, AUDIO)


def test_a_range_request_gives_those_bytes(client):
    response = client.get("/audio/1/604", headers={"Range": "bytes=10-19"})

    assert (response.status_code, response.data) == (206, AUDIO[10:20])
    assert response.headers["Content-Range"] == "bytes 10-19/100"


def test_a_range_past_the_end_gives_416_with_the_size(client):
    response = client.get("/audio/1/604", headers={"Range": "bytes=100-"})

    assert (response.status_code, response.headers["Content-Range"]) == (416, "bytes */100")


def test_timings_tell_an_inserted_basmala_from_its_ayah(client):
    assert client.get("/audio/1/604/timings").json == {
        "segments": [
            {"kind": "basmala", "verseKey": "112:1", "startMs": 0, "endMs": 500},
            {"kind": "ayah", "verseKey": "112:1", "startMs": 500, "endMs": 1200},
        ]
    }


@for_both_routes
def test_a_matching_etag_gives_304(client, suffix):
    etag = client.get(f"/audio/1/604{suffix}").headers["ETag"]

    assert client.get(f"/audio/1/604{suffix}", headers={"If-None-Match": etag}).status_code == 304


@for_both_routes
@pytest.mark.parametrize(
    ("path", "status", "code"),
    [
        ("/audio/2/604", 404, "reciter_not_found"),
        ("/audio/1/603", 404, "audio_not_found"),
        ("/audio/1/605", 422, "invalid_request"),
        (f"/audio/{2**31}/604", 422, "invalid_request"),
    ],
)
def test_an_unavailable_file_has_a_code_for_its_cause(client, suffix, path, status, code):
    response = client.get(path + suffix)

    assert get_error(response) == (status, code)

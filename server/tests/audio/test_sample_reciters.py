import os
from unittest.mock import patch

import pytest

from dawr_server.mushaf.source import PAGE_NUMBERS
from dev.sample_reciters import install_sample_reciters
from tests.support.tones import measure_duration_ms


@pytest.fixture(autouse=True)
def install_samples_without_ffmpeg(app):
    with app.app_context(), patch.dict(os.environ, PATH=""):
        install_sample_reciters()


def test_a_second_start_keeps_the_same_two_reciters(app, client):
    with app.app_context():
        install_sample_reciters()

    assert client.get("/reciters").json["reciters"] == [
        {"id": 1, "name": "Sample (short tones)"},
        {"id": 2, "name": "Sample (long tones)"},
    ]


def test_every_page_has_audio(client):
    assert {client.head(f"/audio/2/{page}").status_code for page in PAGE_NUMBERS} == {200}


@pytest.mark.parametrize("reciter_id", [1, 2])
def test_timings_end_where_the_audio_ends(client, reciter_id):
    duration_ms = measure_duration_ms(client.get(f"/audio/{reciter_id}/604").data)

    segments = client.get(f"/audio/{reciter_id}/604/timings").json["segments"]

    assert segments[-1]["endMs"] == duration_ms

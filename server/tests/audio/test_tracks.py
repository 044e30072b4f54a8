import pytest

from dawr_server.audio.tracks import Track, build_timings, list_page_tracks
from dawr_server.mushaf.source import PAGE_NUMBERS


def test_a_basmala_carries_the_key_of_the_ayah_that_it_precedes():
    assert list_page_tracks(293)[6:9] == [
        Track("ayah", "17:111", "017111.mp3"),
        Track("basmala", "18:1", "001001.mp3"),
        Track("ayah", "18:1", "018001.mp3"),
    ]


@pytest.mark.parametrize("page", [1, 187])
def test_surahs_1_and_9_get_no_inserted_basmala(page):
    assert {track.kind for track in list_page_tracks(page)} == {"ayah"}


def test_the_mushaf_has_6236_ayah_tracks_and_112_basmalas():
    kinds = [track.kind for page in PAGE_NUMBERS for track in list_page_tracks(page)]

    assert (kinds.count("ayah"), kinds.count("basmala")) == (6_236, 112)


def test_rounding_does_not_accumulate_across_segments():
    segments = build_timings(list_page_tracks(1)[:3], [10.4] * 3).segments

    offsets_ms = [(segment.start_ms, segment.end_ms) for segment in segments]

    assert offsets_ms == [(0, 10), (10, 21), (21, 31)]

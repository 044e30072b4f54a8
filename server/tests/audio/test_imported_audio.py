import pytest

from tests.support.tones import (
    decode_samples,
    encode_tone,
    list_packet_sizes,
    measure_duration_ms,
    measure_hertz,
)

OTHER_ENCODINGS = {
    "variable bitrate": "-ar 44100 -q:a 2",
    "higher bitrate": "-ar 44100 -b:a 128k",
    "stereo": "-ar 44100 -b:a 64k -ac 2",
    "ID3 tags": "-ar 44100 -b:a 64k -write_id3v1 1 -metadata title=Tone",
}
for_each_encoding = pytest.mark.parametrize(
    "options", OTHER_ENCODINGS.values(), ids=OTHER_ENCODINGS.keys()
)


def measure_edge_hertz(client, page, segment_index):
    """Return the frequencies heard just after a segment starts and just before it ends."""
    samples = decode_samples(client.get(f"/audio/1/{page}").data)
    segment = client.get(f"/audio/1/{page}/timings").json["segments"][segment_index]
    start_ms, end_ms = segment["startMs"], segment["endMs"]
    return [
        measure_hertz(samples, start_ms + 50, start_ms + 150),
        measure_hertz(samples, end_ms - 150, end_ms - 50),
    ]


def test_offsets_do_not_drift_over_a_page_of_40_ayahs(client, run_import, source_directory):
    (source_directory / "080039.mp3").write_bytes(encode_tone(880))

    run_import(pages="585")

    assert measure_edge_hertz(client, 585, segment_index=39) == pytest.approx([880, 880], abs=15)


@for_each_encoding
def test_a_differently_encoded_ayah_plays_at_its_offsets(
    client, run_import, source_directory, options
):
    (source_directory / "002004.mp3").write_bytes(encode_tone(880, options))

    run_import(pages="2")

    assert measure_edge_hertz(client, 2, segment_index=4) == pytest.approx([880, 880], abs=15)


def test_variable_bitrate_input_becomes_constant_bitrate(client, run_import, source_directory):
    (source_directory / "002282.mp3").write_bytes(encode_tone(options="-q:a 2"))

    run_import(pages="48")

    packet_sizes = list_packet_sizes(client.get("/audio/1/48").data)
    assert max(packet_sizes) - min(packet_sizes) <= 1


def test_constant_bitrate_input_is_copied_without_loss(client, run_import):
    run_import(pages="48")

    audio_byte_count = sum(list_packet_sizes(encode_tone()))
    assert client.get("/audio/1/48").data == encode_tone()[-audio_byte_count:]


@pytest.mark.parametrize("sample_rate", [11_025, 22_050, 32_000, 48_000])
def test_timings_end_where_the_audio_ends(client, run_import, source_directory, sample_rate):
    tone = encode_tone(options=f"-ar {sample_rate} -b:a 32k")
    (source_directory / "002282.mp3").write_bytes(tone)

    run_import(pages="48")

    [segment] = client.get("/audio/1/48/timings").json["segments"]
    duration_ms = measure_duration_ms(client.get("/audio/1/48").data)
    assert segment["endMs"] == pytest.approx(duration_ms, abs=2)

import pytest

from tests.support.tones import encode_tone

CORRUPTIONS = {
    "empty": (lambda tone: b"", "not readable as MP3"),
    "error page": (lambda tone: b"<html>404 Not Found</html>", "not readable as MP3"),
    "renamed WAV": (lambda tone: encode_tone(options="-f wav"), "not readable as MP3"),
    "renamed MP2": (lambda tone: encode_tone(options="-f mp2"), "not readable as MP3"),
    "partial download": (lambda tone: tone[: len(tone) // 2], "truncated"),
    "zeroed block": (lambda tone: tone[:1500] + bytes(2000) + tone[3500:], "damaged frames"),
}


def test_an_incomplete_set_names_its_missing_files(run_import, source_directory):
    (source_directory / "001003.mp3").unlink()

    result = run_import(pages="1-2")

    assert result.exit_code == 1
    assert result.stderr.endswith(f"Missing from {source_directory}:\n  001003.mp3\n")


def test_at_most_50_missing_files_are_named(run_import):
    assert run_import(pages="1-20").stderr.count(".mp3") == 50


def test_all_pages_are_required_by_default(run_import, source_directory):
    missing_count = 6_236 - len(list(source_directory.iterdir()))

    assert run_import(pages=None).stderr.endswith(f"and {missing_count - 50} more\n")


def test_subdirectories_are_not_searched(run_import, source_directory):
    assert "002282.mp3" in run_import(directory=source_directory.parent).stderr


@pytest.mark.parametrize(("corrupt_tone", "reason"), CORRUPTIONS.values(), ids=CORRUPTIONS.keys())
def test_a_corrupt_file_is_named_with_the_reason(
    run_import, source_directory, corrupt_tone, reason
):
    (source_directory / "002282.mp3").write_bytes(corrupt_tone(encode_tone()))

    assert f"002282.mp3 ({reason})" in run_import().stderr


def test_mixed_sample_rates_name_the_files_to_resample(run_import, source_directory):
    (source_directory / "002001.mp3").write_bytes(encode_tone(options="-ar 22050"))

    assert run_import(pages="2").stderr.endswith(
        "Resample these files to 44100 Hz, the sample rate of the others:\n"
        "  002001.mp3 (22050 Hz)\n"
    )


def test_a_refused_import_writes_no_page(run_import, source_directory, settings):
    (source_directory / "002005.mp3").write_bytes(b"")

    run_import(pages="1-2")

    assert not (settings.data_directory / "reciters").exists()


@pytest.mark.parametrize("file_name", ["002282.MP3", "002282.Mp3"])
def test_file_names_match_in_any_letter_case(client, run_import, source_directory, file_name):
    (source_directory / "002282.mp3").rename(source_directory / file_name)

    run_import()

    assert client.get("/audio/1/48").status_code == 200


def test_names_that_differ_only_in_letter_case_are_refused(run_import, source_directory):
    duplicate_path = source_directory / "002282.MP3"
    if duplicate_path.exists():
        pytest.skip("The file system ignores letter case.")
    duplicate_path.write_bytes(encode_tone())

    assert run_import().stderr.endswith("letter case:\n  002282.MP3\n  002282.mp3\n")


@pytest.mark.parametrize("directory_name", ['Sa\'d "64 kbps" 100%d', "-i", "concat:set", "تلاوة"])
def test_the_directory_name_is_never_read_as_syntax(
    client, run_import, source_directory, monkeypatch, directory_name
):
    (source_directory / "002282.mp3").write_bytes(encode_tone(options="-q:a 2"))
    monkeypatch.chdir(source_directory.parent)
    source_directory.rename(directory_name)

    run_import(directory=directory_name)

    assert client.get("/audio/1/48").status_code == 200


@pytest.mark.parametrize("pages", ["48-48", " 48 – 48 ", "٤٨"])
def test_a_page_range_is_read_as_people_type_it(run_import, pages):
    assert "Pages written: 1;" in run_import(pages=pages).stdout


@pytest.mark.parametrize("pages", ["0", "605", "5-2", "1-", "1,2", "juz 30"])
def test_an_invalid_page_range_names_the_limits(run_import, pages):
    assert "ascending range within 1-604" in run_import(pages=pages).stderr


def test_a_missing_ffmpeg_is_named(run_import, monkeypatch):
    monkeypatch.setenv("PATH", "")

    assert "needs ffmpeg and ffprobe" in run_import().stderr

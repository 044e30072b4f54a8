import pytest

from dawr_server.audio.tracks import list_page_tracks
from tests.support.tones import encode_tone


@pytest.fixture
def source_directory(tmp_path):
    """Holds the files of pages 1, 2, 48 (a single ayah) and 585 (40 ayahs)."""
    directory = tmp_path / "source"
    directory.mkdir()
    for page in (1, 2, 48, 585):
        for track in list_page_tracks(page):
            (directory / track.file_name).write_bytes(encode_tone())
    return directory


@pytest.fixture
def run_import(app, source_directory):
    def run_command(pages="48", name="Test Reciter", directory=source_directory):
        page_arguments = ["--pages", pages] if pages else []
        arguments = ["audio", "import", "--name", name, *page_arguments, "--", str(directory)]
        return app.test_cli_runner().invoke(args=arguments, catch_exceptions=False)

    return run_command

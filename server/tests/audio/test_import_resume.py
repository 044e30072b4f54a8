import errno
from unittest.mock import patch

import pytest

from dawr_server.audio.library import ReciterDirectory
from tests.support.tones import encode_tone


@pytest.fixture
def interrupted_result(run_import):
    """The result of an import of pages 1 and 2 whose disk filled up after page 1."""
    write_page = ReciterDirectory.write_page

    def write_first_page_only(directory, page, *arguments):
        if page > 1:
            raise OSError(errno.ENOSPC, "No space left on device")
        write_page(directory, page, *arguments)

    with patch.object(ReciterDirectory, "write_page", write_first_page_only):
        return run_import(pages="1-2")


def test_an_interrupted_import_gives_the_cause(interrupted_result):
    assert "No space left on device. Run the command again" in interrupted_result.stderr


@pytest.mark.usefixtures("interrupted_result")
def test_a_half_imported_reciter_is_not_listed(client):
    assert client.get("/reciters").json == {"reciters": []}


@pytest.mark.usefixtures("interrupted_result")
def test_a_second_run_writes_only_the_remaining_pages(client, run_import):
    result = run_import(pages="1-2")

    assert "Pages written: 1; already current: 1." in result.stdout
    assert client.get("/reciters").json == {"reciters": [{"id": 1, "name": "Test Reciter"}]}


def test_an_unchanged_page_is_not_rewritten(client, run_import):
    run_import()
    etag = client.get("/audio/1/48").headers["ETag"]

    run_import()

    assert client.get("/audio/1/48").headers["ETag"] == etag


def test_a_replaced_source_file_rebuilds_its_page(client, run_import, source_directory):
    run_import()
    (source_directory / "002282.mp3").write_bytes(encode_tone(880))

    run_import()

    assert encode_tone(880).endswith(client.get("/audio/1/48").data)

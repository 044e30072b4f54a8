import json
from hashlib import sha256
from pathlib import Path

import pytest

from dawr_server.mushaf.export import DATA_DIRECTORY, FONT_DIRECTORY, build_index, get_juz_pages
from dawr_server.mushaf.source import load_mushaf

APP_DIRECTORY = Path(__file__).resolve().parents[3]


def test_the_committed_export_is_current(app, tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("export")

    app.test_cli_runner().invoke(args=["mushaf", "export", str(output_directory)])

    paths = [path.relative_to(output_directory) for path in output_directory.rglob("*.*")]
    stale_paths = [
        path
        for path in paths
        if (APP_DIRECTORY / path).read_bytes() != (output_directory / path).read_bytes()
    ]
    assert len(paths) == 34
    assert stale_paths == [], "Run `npm run generate`."


def test_a_bundled_page_equals_the_routes_payload(client):
    bundled_pages = json.loads((APP_DIRECTORY / DATA_DIRECTORY / "juz-30.json").read_bytes())

    assert bundled_pages[-1] == client.get("/pages/604").json


def test_the_bundled_font_has_the_publishers_checksum():
    font = load_mushaf().font
    content = (APP_DIRECTORY / FONT_DIRECTORY / font.file).read_bytes()

    assert sha256(content).hexdigest() == font.sha256


@pytest.mark.parametrize(
    ("juz", "first_page", "last_page"), [(1, 1, 21), (2, 22, 41), (29, 562, 581), (30, 582, 604)]
)
def test_a_juz_covers_its_page_range(juz, first_page, last_page):
    assert get_juz_pages(juz) == range(first_page, last_page + 1)


def test_the_index_gives_a_surahs_ayah_count_and_pages():
    surah = build_index().surahs[17]

    assert (surah.number, surah.name, surah.ayah_count) == (18, "Al-Kahf", 110)
    assert (surah.first_page, surah.last_page) == (293, 304)


def test_the_arabic_name_of_surah_42_ends_without_dots():
    assert build_index().surahs[41].arabic_name.endswith("\N{ARABIC LETTER ALEF MAKSURA}")

"""Builds the Mushaf files that ship inside the app."""

from pathlib import Path

from pydantic_core import to_json

from dawr_server.mushaf.font import read_font_license
from dawr_server.mushaf.schemas import MushafIndex, SurahSummary
from dawr_server.mushaf.service import build_page
from dawr_server.mushaf.similar_verses import build_similar_verse_index
from dawr_server.mushaf.source import DATA_VERSION, FONT_FILE, load_mushaf
from dawr_server.schemas import PAGE_COUNT

JUZ_COUNT = 30
DATA_DIRECTORY = Path("src/mushaf/generated")
FONT_DIRECTORY = Path("assets/fonts")


def build_export_files() -> dict[Path, bytes]:
    """Return the content of each generated file by its path relative to the app's root."""
    export_files = {
        DATA_DIRECTORY / "index.json": to_json(build_index()),
        DATA_DIRECTORY / "similar-verses.json": to_json(build_similar_verse_index()),
        # The font's terms forbid subsetting or converting it.
        FONT_DIRECTORY / FONT_FILE.name: FONT_FILE.read_bytes(),
        FONT_DIRECTORY / "UthmanicHafs-LICENSE.txt": read_font_license().encode(),
    }
    for juz in range(1, JUZ_COUNT + 1):
        pages = [build_page(page_number) for page_number in get_juz_pages(juz)]
        export_files[DATA_DIRECTORY / f"juz-{juz:02}.json"] = to_json(pages)
    return export_files


def get_juz_pages(juz: int) -> range:
    """Return the page numbers of `juz`: 20 each, except 21 in the first and 23 in the last."""
    first_page = 1 if juz == 1 else 20 * juz - 18
    last_page = PAGE_COUNT if juz == JUZ_COUNT else 20 * juz + 1
    return range(first_page, last_page + 1)


def build_index() -> MushafIndex:
    return MushafIndex(
        data_version=DATA_VERSION,
        surahs=[
            SurahSummary(
                number=surah.number,
                name=surah.name_en,
                arabic_name=surah.name_ar,
                ayah_count=surah.ayah_count,
                first_page=surah.first_page.number,
                last_page=surah.last_page.number,
            )
            for surah in load_mushaf().surahs
        ],
    )

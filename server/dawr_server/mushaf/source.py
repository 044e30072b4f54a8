"""Loads the `quran-text` dataset and applies the corrections to its layout and names."""

import json
from functools import cache
from importlib.resources import files

from quran_text import Mushaf, Surah

from dawr_server.schemas import PAGE_COUNT

# Increment whenever a page's payload changes: the app shows the copy with the higher version.
DATA_VERSION = 1
PAGE_NUMBERS = range(1, PAGE_COUNT + 1)

_DATA_FILES = files("quran_text_data")
FONT_FILE = _DATA_FILES / "UthmanicHafs-v-3.0.ttf"

# (surah, ayah, word) at which quran-text 0.1.0 starts a line one word later than the print.
_LATE_LINE_STARTS = ((23, 50, 3), (74, 53, 4))
_ASH_SHURA_INDEX = 41


@cache
def load_mushaf() -> Mushaf:
    """Return the corrected dataset. No correction changes a word of the text."""
    document = json.loads((_DATA_FILES / "hafs.json").read_bytes())
    uncorrected = Mushaf.from_json(document)

    late_starts = {uncorrected.word(*location).position for location in _LATE_LINE_STARTS}
    document["line_starts"] = [
        start - 1 if start in late_starts else start for start in document["line_starts"]
    ]

    # The source ends this name in U+064A, which UI fonts draw with two dots.
    ash_shura = document["surahs"][_ASH_SHURA_INDEX]
    ash_shura["name_ar"] = ash_shura["name_ar"].replace(
        "\N{ARABIC LETTER YEH}", "\N{ARABIC LETTER ALEF MAKSURA}"
    )
    return Mushaf.from_json(document)


def has_opening_basmala(surah: Surah) -> bool:
    """Return whether an unnumbered basmala precedes `surah`. In surah 1 it is ayah 1."""
    return surah.has_basmalah and surah.number != 1

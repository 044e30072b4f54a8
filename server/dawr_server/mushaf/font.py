"""Reads metrics and terms from the Mushaf font with HarfBuzz."""

from functools import cache

import uharfbuzz as harfbuzz

from dawr_server.mushaf.source import FONT_FILE


@cache
def _load_font() -> harfbuzz.Font:
    return harfbuzz.Font(harfbuzz.Face(FONT_FILE.read_bytes()))


def measure_width_em(text: str) -> float:
    """Return the horizontal advance of `text` after Arabic shaping, in em."""
    font = _load_font()
    buffer = harfbuzz.Buffer()
    buffer.add_str(text)
    buffer.direction, buffer.script, buffer.language = "rtl", "Arab", "ar"
    harfbuzz.shape(font, buffer)
    return float(sum(position.x_advance for position in buffer.glyph_positions) / font.face.upem)


def read_font_license() -> str:
    """Return the terms in the font's `name` table (record 13), with Unix line endings."""
    terms: str = _load_font().face.get_name(harfbuzz.OTNameIdPredefined.LICENSE)
    return "\n".join(terms.splitlines()) + "\n"

"""Builds a page. The route and the app's bundled copy both come from `build_page`."""

from functools import cache

from quran_text import Line, Page, Surah, Word

from dawr_server.mushaf.font import measure_width_em
from dawr_server.mushaf.schemas import (
    BannerLine,
    BasmalaLine,
    MushafPage,
    PageLine,
    TextLine,
    Verse,
)
from dawr_server.mushaf.source import DATA_VERSION, has_opening_basmala, load_mushaf

_BANNER_PREFIX = "سُورَةُ"
# The previous surah ends in the letter that opens the basmala, so the print doubles that letter.
_SURAHS_WITH_BASMALA_SHADDA = {95, 97}

_CENTERED_PAGES = {1, 2}
# Page number to the one-based rows that the print centres instead of justifying.
_CENTERED_ROWS = {
    255: {2},
    528: {9},
    534: {6},
    545: {6},
    586: {1},
    593: {2},
    594: {5},
    600: {10},
    602: {5, 15},
    603: {10, 15},
    604: {4, 9, 14, 15},
}


@cache
def build_page(page_number: int) -> MushafPage:
    page = load_mushaf().page(page_number)
    return MushafPage(
        page=page_number,
        data_version=DATA_VERSION,
        verses=[
            Verse(verse_key=ayah.key, text=" ".join(map(_render_word, ayah.word_list)))
            for ayah in page.ayahs
        ],
        lines=_build_lines(page),
    )


def _render_word(word: Word) -> str:
    """Return `word` with its signs, free of U+0020 so that a verse splits back into its words."""
    return word.render().replace(" ", "\N{NO-BREAK SPACE}")


def _build_lines(page: Page) -> list[PageLine]:
    lines: list[PageLine] = []
    for line in page.lines:
        surah = line.surahs[0]
        if line.start == surah.start:
            lines.append(_build_banner_line(surah))
            if has_opening_basmala(surah):
                lines.append(_build_basmala_line(surah))
        lines.append(_build_text_line(line, row_number=len(lines) + 1))
    return lines


def _build_banner_line(surah: Surah) -> BannerLine:
    # The font has no glyph for the precomposed letter, which a phone would draw in another font.
    name = surah.name_ar.replace(
        "\N{ARABIC LETTER ALEF WITH MADDA ABOVE}", "\N{ARABIC LETTER ALEF}\N{ARABIC MADDAH ABOVE}"
    )
    return BannerLine(kind="banner", surah=surah.number, title=f"{_BANNER_PREFIX} {name}")


def _build_basmala_line(surah: Surah) -> BasmalaLine:
    text = load_mushaf().ayah(1, 1).text
    if surah.number in _SURAHS_WITH_BASMALA_SHADDA:
        text = text[0] + "\N{ARABIC SHADDA}" + text[1:]
    return BasmalaLine(kind="basmala", surah=surah.number, text=text)


def _build_text_line(line: Line, row_number: int) -> TextLine:
    page = line.page
    words = [_render_word(word) for word in line.word_list]
    markers = [ayah.marker for ayah in line.ayahs if ayah.end <= line.end]
    return TextLine(
        kind="text",
        start=line.start - page.start,
        end=line.end - page.start,
        # The app draws each word and marker in its own text node, so each is shaped alone.
        width_em=round(sum(map(measure_width_em, words + markers)), 2),
        is_centered=(
            page.number in _CENTERED_PAGES or row_number in _CENTERED_ROWS.get(page.number, ())
        ),
    )

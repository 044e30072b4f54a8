from hashlib import sha256

import uharfbuzz as harfbuzz

from dawr_server.mushaf.source import FONT_FILE, load_mushaf


def test_pages_hold_114_surahs(verses):
    assert len({verse.verse_key.split(":")[0] for verse in verses}) == 114


def test_each_of_6236_ayahs_is_on_exactly_one_page(verses):
    assert len(verses) == len({verse.verse_key for verse in verses}) == 6_236


def test_verses_split_at_spaces_into_77432_words(verses):
    assert sum(len(verse.text.split(" ")) for verse in verses) == 77_432


def test_words_without_marks_match_the_known_digest():
    digest = sha256("\n".join(load_mushaf().words).encode()).hexdigest()

    assert digest == "e83dc4584ca675086c37b6dacf89406beffb431e9c0623d6b513900d4f92bd6b"


def test_verse_texts_match_the_known_digest(verses):
    digest = sha256("\n".join(verse.text for verse in verses).encode()).hexdigest()

    assert digest == "71664f0a73ee021ce0ca31e28a7ec1d28d6ae4224cc9e6f2482cdafa32aed101"


def test_a_no_break_space_joins_each_hizb_sign_to_its_word(verses):
    joined_sign = "\N{ARABIC START OF RUB EL HIZB}\N{NO-BREAK SPACE}"

    assert sum(verse.text.count(joined_sign) for verse in verses) == 199


def test_the_font_has_every_character_of_the_verses_and_banners(pages, verses):
    titles = [line.title for page in pages for line in page.lines if line.kind == "banner"]
    characters = set("".join([*titles, *(verse.text for verse in verses)]))

    assert characters <= set(map(chr, harfbuzz.Face(FONT_FILE.read_bytes()).unicodes))

from hashlib import sha256

import pytest

from dawr_server.mushaf.font import measure_width_em
from dawr_server.mushaf.service import build_page


def list_words(page):
    return [word for verse in page.verses for word in verse.text.split(" ")]


def list_lines(pages, kind):
    return [line for page in pages for line in page.lines if line.kind == kind]


def test_pages_hold_8820_text_lines(pages):
    assert len(list_lines(pages, "text")) == 8_820


def test_line_starts_match_the_known_digest(pages):
    line_starts, page_start = [], 0
    for page in pages:
        line_starts += [page_start + line.start for line in list_lines([page], "text")]
        page_start += len(list_words(page))

    digest = sha256(",".join(map(str, line_starts)).encode()).hexdigest()

    assert digest == "fb934ab0ebac182f4cc35d5b8d4c0b45aa87ddd669296f1ce41c501afc024863"


def test_lines_cover_each_word_of_their_page_once_in_order(pages):
    for page in pages:
        lines = list_lines([page], "text")
        word_indices = [index for line in lines for index in range(line.start, line.end)]

        assert word_indices == list(range(len(list_words(page))))


def test_the_first_two_pages_have_8_rows_and_the_others_15(pages):
    assert [len(page.lines) for page in pages] == [8, 8] + [15] * 602


def test_every_surah_has_a_banner(pages):
    assert [line.surah for line in list_lines(pages, "banner")] == list(range(1, 115))


def test_every_surah_but_1_and_9_has_a_basmala_row(pages):
    expected_surahs = [surah for surah in range(1, 115) if surah not in (1, 9)]

    assert [line.surah for line in list_lines(pages, "basmala")] == expected_surahs


def test_a_surah_that_starts_mid_page_opens_with_its_banner_and_basmala():
    kinds = [line.kind for line in build_page(293).lines]

    assert kinds == ["text"] * 9 + ["banner", "basmala"] + ["text"] * 4


def test_the_basmala_row_is_the_first_ayah_except_before_surahs_95_and_97(pages, verses):
    first_ayah = verses[0].text
    with_shadda = f"{first_ayah[0]}\N{ARABIC SHADDA}{first_ayah[1:]}"

    lines = list_lines(pages, "basmala")
    variants = {line.surah: line.text for line in lines if line.text != first_ayah}

    assert variants == {95: with_shadda, 97: with_shadda}


def test_the_first_two_pages_are_centered(pages):
    assert all(line.is_centered for line in list_lines(pages[:2], "text"))


def test_later_pages_center_only_the_rows_that_the_print_centers(pages):
    centered_rows = " ".join(
        f"{page.page}:{row_number}"
        for page in pages[2:]
        for row_number, line in enumerate(page.lines, start=1)
        if line.kind == "text" and line.is_centered
    )

    assert centered_rows == (
        "255:2 528:9 534:6 545:6 586:1 593:2 594:5 600:10 "
        "602:5 602:15 603:10 603:15 604:4 604:9 604:14 604:15"
    )


def test_justified_lines_are_9_to_20_em_wide(pages):
    widths_em = [line.width_em for line in list_lines(pages, "text") if not line.is_centered]

    assert (round(min(widths_em)), round(max(widths_em))) == (9, 20)


def test_a_line_width_includes_its_ayah_marker():
    page = build_page(1)
    words_width_em = sum(map(measure_width_em, page.verses[0].text.split(" ")))
    marker_width_em = measure_width_em("\N{ARABIC END OF AYAH}\N{ARABIC-INDIC DIGIT ONE}")

    assert page.lines[1].width_em == pytest.approx(words_width_em + marker_width_em, abs=0.005)

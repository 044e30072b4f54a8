import pytest

from dawr_server.mushaf.similar_verses import SimilarVerse, build_similar_verse_index


@pytest.fixture(scope="module")
def index():
    return build_similar_verse_index()


def count_words(ranges):
    return sum(ranges[1::2]) - sum(ranges[::2])


def test_1775_ayahs_have_a_match(index):
    assert len(index) == 1_775


def test_matches_are_mutual(index):
    pairs = {(key, match.verse_key) for key, matches in index.items() for match in matches}

    assert pairs == {(second, first) for first, second in pairs}


def test_a_repeated_ayah_of_four_words_is_not_indexed(index):
    assert "55:13" not in index


def test_a_repeated_ayah_of_five_words_is_indexed(index):
    assert [match.verse_key for match in index["109:3"]] == ["109:5"]


def test_an_identical_ayah_has_its_page_and_no_differing_words(index):
    assert index["2:5"] == [SimilarVerse("31:5", 411, differing_ranges=[], own_differing_ranges=[])]


def test_differing_words_are_given_for_both_ayahs(index):
    # The ayahs differ only in their openings: one word in 36:10, and four in 2:6.
    expected = SimilarVerse("36:10", 440, differing_ranges=[0, 1], own_differing_ranges=[0, 4])

    assert index["2:6"] == [expected]


def test_the_closest_match_comes_first(index):
    assert [match.verse_key for match in index["61:9"]] == ["9:33", "48:28"]
    assert [match.verse_key for match in index["9:33"]] == ["61:9", "48:28"]


def test_both_ayahs_leave_the_same_five_or_more_words_unhighlighted(index, verses):
    word_counts = {verse.verse_key: len(verse.text.split(" ")) for verse in verses}

    for verse_key, matches in index.items():
        for match in matches:
            own_shared_count = word_counts[verse_key] - count_words(match.own_differing_ranges)
            shared_count = word_counts[match.verse_key] - count_words(match.differing_ranges)

            assert own_shared_count == shared_count >= 5

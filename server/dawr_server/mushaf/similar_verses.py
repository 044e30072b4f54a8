"""Indexes the ayahs that share a run of words, which memorizers tend to confuse."""

from collections import defaultdict
from difflib import SequenceMatcher
from itertools import combinations
from typing import NamedTuple

from quran_text import Ayah, match_fold

from dawr_server.mushaf.source import load_mushaf

MIN_SHARED_WORD_COUNT = 5


class SimilarVerse(NamedTuple):
    """A match of an indexed ayah, exported as a JSON array.

    Both lists hold half-open ranges of word indices, flattened: `[start, end, start, end, ...]`.
    """

    verse_key: str
    page: int
    differing_ranges: list[int]
    """Words of this match that the indexed ayah lacks."""
    own_differing_ranges: list[int]
    """Words of the indexed ayah that this match lacks."""


def build_similar_verse_index() -> dict[str, list[SimilarVerse]]:
    """Return each ayah's matches by verse key, closest first. Ayahs without any are omitted."""
    words_by_ayah = _normalize_ayahs()
    matches_by_ayah = _find_matches(words_by_ayah)
    return {
        ayah.key: _rank_matches(ayah, matches_by_ayah[ayah], words_by_ayah)
        for ayah in words_by_ayah
        if ayah in matches_by_ayah
    }


def _normalize_ayahs() -> dict[Ayah, list[str]]:
    """Return each ayah's words in modern spelling without diacritics, for comparison only.

    The Uthmani spelling writes many long vowels as diacritics, so stripping it directly would
    equate different words.
    """
    mushaf = load_mushaf()
    spellings = {word.text: word.rasm_imlai for word in mushaf.all.word_list if word.rasm_imlai}
    folded = {word: match_fold(spellings.get(word, word)) for word in set(mushaf.words)}
    return {ayah: [folded[word] for word in ayah.words] for ayah in mushaf.ayahs}


def _find_matches(words_by_ayah: dict[Ayah, list[str]]) -> dict[Ayah, set[Ayah]]:
    ayahs_by_run: dict[tuple[str, ...], set[Ayah]] = defaultdict(set)
    for ayah, words in words_by_ayah.items():
        for start in range(len(words) - MIN_SHARED_WORD_COUNT + 1):
            ayahs_by_run[tuple(words[start : start + MIN_SHARED_WORD_COUNT])].add(ayah)

    matches_by_ayah: dict[Ayah, set[Ayah]] = defaultdict(set)
    for ayahs in ayahs_by_run.values():
        for first, second in combinations(ayahs, 2):
            matches_by_ayah[first].add(second)
            matches_by_ayah[second].add(first)
    return matches_by_ayah


def _rank_matches(
    ayah: Ayah, matches: set[Ayah], words_by_ayah: dict[Ayah, list[str]]
) -> list[SimilarVerse]:
    """Order `matches` by their share of words in common with `ayah`, then in Mushaf order."""
    matchers = {
        match: SequenceMatcher(a=words_by_ayah[ayah], b=words_by_ayah[match], autojunk=False)
        for match in matches
    }
    ranked = sorted(matches, key=lambda match: (-matchers[match].ratio(), match.index))
    return [_describe_match(match, matchers[match]) for match in ranked]


def _describe_match(match: Ayah, matcher: SequenceMatcher[str]) -> SimilarVerse:
    differing_ranges: list[int] = []
    own_differing_ranges: list[int] = []
    for operation, own_start, own_end, start, end in matcher.get_opcodes():
        if operation in ("replace", "insert"):
            differing_ranges += [start, end]
        if operation in ("replace", "delete"):
            own_differing_ranges += [own_start, own_end]
    return SimilarVerse(match.key, match.page.number, differing_ranges, own_differing_ranges)

"""Defines which per-ayah recordings make up a page's audio, and where each starts."""

from collections.abc import Iterable
from dataclasses import dataclass
from itertools import accumulate, pairwise

from dawr_server.audio.schemas import AudioSegment, PageTimings, SegmentKind
from dawr_server.mushaf.source import has_opening_basmala, load_mushaf

BASMALA_FILE_NAME = "001001.mp3"


@dataclass(frozen=True)
class Track:
    kind: SegmentKind
    verse_key: str
    file_name: str


def list_page_tracks(page: int) -> list[Track]:
    tracks = []
    for ayah in load_mushaf().page(page).ayahs:
        if ayah.number == 1 and has_opening_basmala(ayah.surah):
            tracks.append(Track("basmala", ayah.key, BASMALA_FILE_NAME))
        tracks.append(Track("ayah", ayah.key, f"{ayah.surah.number:03}{ayah.number:03}.mp3"))
    return tracks


def build_timings(tracks: list[Track], durations_ms: Iterable[float]) -> PageTimings:
    """Return the segments of `tracks` played in order. Only sums are rounded, so none drifts."""
    offsets_ms = map(round, accumulate(durations_ms, initial=0.0))
    return PageTimings(
        segments=[
            AudioSegment(kind=track.kind, verse_key=track.verse_key, start_ms=start, end_ms=end)
            for track, (start, end) in zip(tracks, pairwise(offsets_ms), strict=True)
        ]
    )

"""Two reciters that play one tone per ayah, so that every page has audio without ffmpeg.

The files in `tones/` are bare MP3 frames, which join by concatenation. They were made with:

    ffmpeg -f lavfi -i "sine=$HERTZ:d=$DURATION,afade=d=0.05,afade=out:d=$DURATION" \\
        -ar 16000 -b:a 8k -write_xing 0 -id3v2_version 0 tone.mp3
"""

from pathlib import Path

from dawr_server.audio.library import ReciterDirectory, ReciterManifest, get_reciter_library
from dawr_server.audio.tracks import build_timings, list_page_tracks
from dawr_server.mushaf.source import PAGE_NUMBERS

TONE_DIRECTORY = Path(__file__).parent / "tones"
TONE_KBPS = 8
TONE_FILE_BY_RECITER = {"Sample (short tones)": "short.mp3", "Sample (long tones)": "long.mp3"}


def install_sample_reciters() -> None:
    """Write the sample reciters into the current app's data directory, unless they are there."""
    library = get_reciter_library()
    for name, tone_file_name in TONE_FILE_BY_RECITER.items():
        directory = library.find_directory(name) or library.create_directory(name)
        if not directory.read_manifest().is_published:
            _write_pages(directory, (TONE_DIRECTORY / tone_file_name).read_bytes())
            directory.write_manifest(ReciterManifest(name=name, is_published=True))


def _write_pages(directory: ReciterDirectory, tone: bytes) -> None:
    duration_ms = 8 * len(tone) / TONE_KBPS
    for page in PAGE_NUMBERS:
        tracks = list_page_tracks(page)
        timings = build_timings(tracks, [duration_ms] * len(tracks))
        directory.write_page(page, tone * len(tracks), timings)

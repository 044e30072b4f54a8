"""Builds a reciter's page files from per-ayah files."""

import hashlib
from dataclasses import dataclass
from functools import partial
from pathlib import Path

from dawr_server.audio.library import ReciterDirectory, ReciterLibrary
from dawr_server.audio.mp3 import Mp3File, join_mp3_files
from dawr_server.audio.parallel import run_in_parallel
from dawr_server.audio.source_files import find_source_paths, probe_source_files
from dawr_server.audio.tracks import Track, build_timings, list_page_tracks


@dataclass(frozen=True)
class ImportResult:
    reciter_id: int
    written_page_count: int


@dataclass(frozen=True)
class _PageSource:
    page: int
    tracks: list[Track]
    paths: list[Path]
    fingerprint: str


def import_reciter(
    library: ReciterLibrary, name: str, source_directory: Path, pages: range
) -> ImportResult:
    """Write `pages` for the reciter called `name`, skipping those whose sources are unchanged."""
    directory = library.find_directory(name)
    imported_fingerprints = directory.read_manifest().source_fingerprints if directory else {}
    pending_sources = [
        source
        for source in _find_page_sources(source_directory, pages)
        if source.fingerprint != imported_fingerprints.get(source.page)
    ]
    files = probe_source_files({path for source in pending_sources for path in source.paths})

    directory = directory or library.create_directory(name)
    manifest = directory.read_manifest()
    write_page = partial(_write_page, directory, files)
    with run_in_parallel(write_page, pending_sources, label="Joining pages") as results:
        for source, future in results:
            future.result()
            # Saved after every page, so that an interrupted import resumes from here.
            manifest.source_fingerprints[source.page] = source.fingerprint
            directory.write_manifest(manifest)
    directory.write_manifest(manifest.model_copy(update={"is_published": True}))
    return ImportResult(directory.reciter_id, len(pending_sources))


def _write_page(
    directory: ReciterDirectory, files: dict[Path, Mp3File], source: _PageSource
) -> None:
    audio = join_mp3_files([files[path] for path in source.paths])
    timings = build_timings(source.tracks, audio.durations_ms)
    directory.write_page(source.page, audio.content, timings)


def _find_page_sources(source_directory: Path, pages: range) -> list[_PageSource]:
    tracks_by_page = {page: list_page_tracks(page) for page in pages}
    file_names = {track.file_name for tracks in tracks_by_page.values() for track in tracks}
    paths_by_name = find_source_paths(source_directory, file_names)
    sources = []
    for page, tracks in tracks_by_page.items():
        paths = [paths_by_name[track.file_name] for track in tracks]
        sources.append(_PageSource(page, tracks, paths, _compute_fingerprint(paths)))
    return sources


def _compute_fingerprint(paths: list[Path]) -> str:
    """Return a digest of the sizes and modification times of `paths`."""
    metadata = [(status.st_size, status.st_mtime_ns) for status in map(Path.stat, paths)]
    return hashlib.blake2b(repr(metadata).encode(), digest_size=8).hexdigest()

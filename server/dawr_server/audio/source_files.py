"""Finds and validates the operator's per-ayah files before an import writes anything."""

from collections import Counter, defaultdict
from pathlib import Path

import click

from dawr_server.audio.mp3 import InvalidMp3Error, Mp3File, probe_mp3
from dawr_server.audio.parallel import run_in_parallel

_MAX_LISTED_FILE_COUNT = 50


class SourceFilesError(click.ClickException):
    def __init__(self, problem: str, file_descriptions: list[str]) -> None:
        lines = sorted(file_descriptions)[:_MAX_LISTED_FILE_COUNT]
        if len(file_descriptions) > len(lines):
            lines.append(f"and {len(file_descriptions) - len(lines)} more")
        super().__init__("\n  ".join([f"Nothing was imported. {problem}:", *lines]))


def find_source_paths(source_directory: Path, file_names: set[str]) -> dict[str, Path]:
    """Return the path of each of the lower-case `file_names`, matched in any letter case."""
    paths_by_name: dict[str, list[Path]] = defaultdict(list)
    for path in source_directory.iterdir():
        if path.name.lower() in file_names and path.is_file():
            paths_by_name[path.name.lower()].append(path)

    if missing_names := file_names - paths_by_name.keys():
        raise SourceFilesError(f"Missing from {source_directory}", list(missing_names))
    duplicates = [path.name for paths in paths_by_name.values() if len(paths) > 1 for path in paths]
    if duplicates:
        raise SourceFilesError("These names differ only in letter case", duplicates)
    return {name: paths[0] for name, paths in paths_by_name.items()}


def probe_source_files(paths: set[Path]) -> dict[Path, Mp3File]:
    """Probe `paths`, requiring each to be a valid MP3 file and all to share a sample rate."""
    files: dict[Path, Mp3File] = {}
    failures = []
    with run_in_parallel(probe_mp3, sorted(paths), label="Checking files") as results:
        for path, future in results:
            try:
                files[path] = future.result()
            except InvalidMp3Error as error:
                failures.append(f"{path.name} ({error})")
    if failures:
        raise SourceFilesError("These files are corrupt", failures)
    _check_sample_rates(list(files.values()))
    return files


def _check_sample_rates(files: list[Mp3File]) -> None:
    rate_counts = Counter(file.sample_rate for file in files)
    if len(rate_counts) <= 1:
        return
    [(common_rate, _)] = rate_counts.most_common(1)
    raise SourceFilesError(
        f"Resample these files to {common_rate} Hz, the sample rate of the others",
        [
            f"{file.path.name} ({file.sample_rate} Hz)"
            for file in files
            if file.sample_rate != common_rate
        ],
    )

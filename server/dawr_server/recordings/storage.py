"""Recording files, at <data directory>/recordings/<user ID>/<recording ID>."""

import os
import shutil
import uuid
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import IO

from dawr_server.services import get_epoch_ms
from dawr_server.settings import get_settings

ABANDONED_UPLOAD_AGE_MS = 60 * 60 * 1000


def get_user_directory(user_id: str) -> Path:
    return get_settings().data_directory / "recordings" / user_id


def get_recording_path(user_id: str, recording_id: str) -> Path:
    return get_user_directory(user_id) / recording_id


def get_upload_directory() -> Path:
    return get_settings().data_directory / "uploads"


@contextmanager
def write_temporary_file(stream: IO[bytes]) -> Iterator[Path]:
    """Copy `stream` to disk in chunks. On exit, the file is deleted unless it was moved."""
    path = get_upload_directory() / str(uuid.uuid4())
    path.parent.mkdir(exist_ok=True)
    try:
        with path.open("xb") as file:
            shutil.copyfileobj(stream, file)
            file.flush()
            os.fsync(file.fileno())
        yield path
    finally:
        path.unlink(missing_ok=True)


def move_file(source_path: Path, target_path: Path) -> None:
    """Rename atomically, and sync the directory so that the rename survives a power failure."""
    target_path.parent.mkdir(parents=True, exist_ok=True)
    source_path.replace(target_path)
    directory_descriptor = os.open(target_path.parent, os.O_RDONLY)
    try:
        os.fsync(directory_descriptor)
    finally:
        os.close(directory_descriptor)


def delete_user_directory(user_id: str) -> None:
    directory = get_user_directory(user_id)
    if directory.exists():
        shutil.rmtree(directory)


def delete_abandoned_uploads() -> None:
    """Delete the temporary files that a killed process left."""
    cutoff_seconds = (get_epoch_ms() - ABANDONED_UPLOAD_AGE_MS) / 1000
    for path in get_upload_directory().glob("*"):
        # An upload in progress can move its file at any time.
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < cutoff_seconds:
                path.unlink()

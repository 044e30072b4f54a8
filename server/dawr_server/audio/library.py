"""Stores reciters as files: `<reciter ID>/manifest.json`, `<page>.mp3` and `<page>.json`."""

from dataclasses import dataclass
from pathlib import Path

from pydantic import Field

from dawr_server.audio.schemas import PageTimings, Reciter
from dawr_server.schemas import ApiModel
from dawr_server.settings import get_settings


class ReciterManifest(ApiModel):
    name: str
    is_published: bool = False
    """Set when the first import finishes, so that the app never lists a half-imported reciter."""
    source_fingerprints: dict[int, str] = Field(default_factory=dict)
    """Identifies the source files of each imported page, by page number."""


@dataclass(frozen=True)
class ReciterDirectory:
    path: Path

    @property
    def reciter_id(self) -> int:
        return int(self.path.name)

    @property
    def manifest_path(self) -> Path:
        return self.path / "manifest.json"

    def get_audio_path(self, page: int) -> Path:
        return self.path / f"{page:03}.mp3"

    def get_timings_path(self, page: int) -> Path:
        return self.path / f"{page:03}.json"

    def read_manifest(self) -> ReciterManifest:
        return ReciterManifest.model_validate_json(self.manifest_path.read_bytes())

    def write_manifest(self, manifest: ReciterManifest) -> None:
        _write_atomically(self.manifest_path, manifest.model_dump_json(indent=2).encode())

    def write_page(self, page: int, audio: bytes, timings: PageTimings) -> None:
        _write_atomically(self.get_audio_path(page), audio)
        _write_atomically(self.get_timings_path(page), timings.model_dump_json().encode())

    def delete_files(self) -> None:
        """Empty the directory. It stays to reserve its ID, under which devices cache audio."""
        for path in self.path.iterdir():
            path.unlink()


@dataclass(frozen=True)
class ReciterLibrary:
    root_directory: Path

    def list_reciters(self) -> list[Reciter]:
        """Return the published reciters in ID order."""
        return [
            Reciter(id=reciter_id, name=manifest.name)
            for reciter_id, manifest in self._read_manifests().items()
            if manifest.is_published
        ]

    def get_directory(self, reciter_id: int) -> ReciterDirectory:
        return ReciterDirectory(self.root_directory / str(reciter_id))

    def find_directory(self, name: str) -> ReciterDirectory | None:
        """Return the directory of the reciter called `name` in any letter case."""
        for reciter_id, manifest in self._read_manifests().items():
            if manifest.name.casefold() == name.casefold():
                return self.get_directory(reciter_id)
        return None

    def create_directory(self, name: str) -> ReciterDirectory:
        """Add an unpublished reciter with the next unused ID."""
        directory = self.get_directory(max(self._list_used_ids(), default=0) + 1)
        directory.path.mkdir(parents=True)
        directory.write_manifest(ReciterManifest(name=name))
        return directory

    def _list_used_ids(self) -> list[int]:
        names = (path.name for path in self.root_directory.glob("*"))
        return sorted(int(name) for name in names if name.isdecimal())

    def _read_manifests(self) -> dict[int, ReciterManifest]:
        return {
            directory.reciter_id: directory.read_manifest()
            for directory in map(self.get_directory, self._list_used_ids())
            if directory.manifest_path.exists()
        }


def get_reciter_library() -> ReciterLibrary:
    return ReciterLibrary(get_settings().data_directory / "reciters")


def _write_atomically(path: Path, content: bytes) -> None:
    """Replace `path` in one step, because a running server may be reading it."""
    temporary_path = path.with_name(f"{path.name}.tmp")
    temporary_path.write_bytes(content)
    temporary_path.replace(path)

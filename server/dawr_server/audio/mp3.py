"""Inspects and joins MP3 files with ffprobe and ffmpeg."""

import json
import shutil
import subprocess
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

# The largest valid Layer III frame: 320 kbit/s at 32 kHz, with its padding byte.
_MAX_PACKET_BYTES = 1441
# ffprobe's warning for a file that is shorter than its own header states.
_TRUNCATION_WARNING = "filesize and duration do not match"


class InvalidMp3Error(Exception):
    """The file is not a complete MP3 stream. The message gives the reason."""


@dataclass(frozen=True)
class Mp3File:
    path: Path
    sample_rate: int
    channel_count: int
    packet_count: int
    packet_sizes: frozenset[int]
    audio_bytes: int

    @property
    def duration_ms(self) -> float:
        """The length inside a joined stream. A container's duration omits the encoder's padding."""
        samples_per_packet = 1152 if self.sample_rate >= 32_000 else 576
        return 1000 * self.packet_count * samples_per_packet / self.sample_rate

    @property
    def average_kbps(self) -> int:
        return round(8 * self.audio_bytes / self.duration_ms)


@dataclass(frozen=True)
class JoinedAudio:
    content: bytes
    durations_ms: list[float]


def probe_mp3(path: Path) -> Mp3File:
    # An absolute path cannot be read as an option or as a protocol name.
    path = path.absolute()
    entries = "stream=codec_name,sample_rate,channels:packet=size"
    options = f"-v warning -f mp3 -select_streams a:0 -of json -show_entries {entries}"
    command = ["ffprobe", *options.split(), str(path)]
    result = subprocess.run(command, capture_output=True, text=True, errors="replace", check=False)
    report = json.loads(result.stdout) if result.returncode == 0 else {}
    sizes = [int(packet["size"]) for packet in report.get("packets", [])]
    stream = report["streams"][0] if sizes else {}
    if stream.get("codec_name") != "mp3" or stream["channels"] == 0:
        raise InvalidMp3Error("not readable as MP3")
    if _TRUNCATION_WARNING in result.stderr:
        raise InvalidMp3Error("truncated")
    if max(sizes) > _MAX_PACKET_BYTES:
        raise InvalidMp3Error("damaged frames")
    return Mp3File(
        path=path,
        sample_rate=int(stream["sample_rate"]),
        channel_count=stream["channels"],
        packet_count=len(sizes),
        packet_sizes=frozenset(sizes),
        audio_bytes=sum(sizes),
    )


def join_mp3_files(files: list[Mp3File]) -> JoinedAudio:
    """Join `files`, which share a sample rate, into one constant-bitrate stream.

    Players seek in an MP3 by byte offset, which is exact only at a constant bitrate. Files that
    already share one are copied without loss; otherwise all are re-encoded.
    """
    with TemporaryDirectory() as directory_name:
        directory = Path(directory_name)
        # Numbered copies keep the operator's paths out of ffmpeg's list syntax.
        part_paths = [directory / f"{index}.mp3" for index in range(len(files))]
        if _have_same_encoding(files):
            for file, part_path in zip(files, part_paths, strict=True):
                shutil.copyfile(file.path, part_path)
        else:
            files = _encode_at_constant_bitrate(files, part_paths)

        list_path, joined_path = directory / "parts.txt", directory / "joined.mp3"
        list_path.write_text("".join(f"file {path.name}\n" for path in part_paths))
        # Some players seek by the Xing header's table, which has only 100 entries.
        _run_ffmpeg("concat", list_path, "-c copy -write_xing 0 -id3v2_version 0", joined_path)
        return JoinedAudio(joined_path.read_bytes(), [file.duration_ms for file in files])


def _have_same_encoding(files: list[Mp3File]) -> bool:
    sizes = {size for file in files for size in file.packet_sizes}
    # At a constant bitrate, frames differ only by an optional padding byte.
    return max(sizes) - min(sizes) <= 1 and len({file.channel_count for file in files}) == 1


def _encode_at_constant_bitrate(files: list[Mp3File], output_paths: list[Path]) -> list[Mp3File]:
    kbps = max(file.average_kbps for file in files)
    channel_count = max(file.channel_count for file in files)
    options = f"-c:a libmp3lame -b:a {kbps}k -ac {channel_count}"
    for file, output_path in zip(files, output_paths, strict=True):
        _run_ffmpeg("mp3", file.path, options, output_path)
    return [probe_mp3(path) for path in output_paths]


def _run_ffmpeg(input_format: str, input_path: Path, options: str, output_path: Path) -> None:
    input_arguments = ["-f", input_format, "-i", str(input_path)]
    output_arguments = ["-map", "0:a:0", *options.split(), str(output_path)]
    subprocess.run(
        ["ffmpeg", "-nostdin", "-v", "error", *input_arguments, *output_arguments],
        capture_output=True,
        text=True,
        errors="replace",
        check=True,
    )

import re
import shutil
import subprocess
from pathlib import Path

import click
from flask.cli import AppGroup

from dawr_server.audio.importer import import_reciter
from dawr_server.audio.library import get_reciter_library
from dawr_server.schemas import PAGE_COUNT

MAX_NAME_LENGTH = 80

audio_cli = AppGroup("audio", help="Manage the reciters.")


def _parse_name(value: str) -> str:
    name = " ".join(value.split())
    if not 1 <= len(name) <= MAX_NAME_LENGTH:
        raise ValueError(f"must have 1 to {MAX_NAME_LENGTH} characters")
    return name


def _parse_page_range(value: str) -> range:
    if match := re.fullmatch(r"(\d+)(?:\s*[-–]\s*(\d+))?", value.strip()):
        first_page, last_page = int(match[1]), int(match[2] or match[1])
        if 1 <= first_page <= last_page <= PAGE_COUNT:
            return range(first_page, last_page + 1)
    raise ValueError(f"{value!r} is not a page or an ascending range within 1-{PAGE_COUNT}")


_name_option = click.option(
    "--name", required=True, type=_parse_name, metavar="TEXT", help="The name that the app shows."
)


@audio_cli.command("import")
@click.argument("source_directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
@_name_option
@click.option(
    "--pages",
    default=f"1-{PAGE_COUNT}",
    show_default=True,
    type=_parse_page_range,
    metavar="RANGE",
    help="The page or page range to import.",
)
def import_audio(source_directory: Path, name: str, pages: range) -> None:
    """Add or update a reciter from the per-ayah files (SSSAAA.mp3) in SOURCE_DIRECTORY."""
    if not (shutil.which("ffmpeg") and shutil.which("ffprobe")):
        raise click.ClickException("Importing audio needs ffmpeg and ffprobe on PATH.")
    try:
        result = import_reciter(get_reciter_library(), name, source_directory, pages)
    except subprocess.CalledProcessError as error:
        raise click.ClickException(f"ffmpeg failed: {error.stderr.strip()}") from error
    except OSError as error:
        raise click.ClickException(f"{error}. Run the command again to resume.") from error
    click.echo(
        f"{name} is reciter {result.reciter_id}. Pages written: {result.written_page_count}; "
        f"already current: {len(pages) - result.written_page_count}."
    )


@audio_cli.command("remove")
@_name_option
@click.confirmation_option(prompt="Delete this reciter's audio from the server?")
def remove_audio(name: str) -> None:
    """Delete a reciter and its audio."""
    directory = get_reciter_library().find_directory(name)
    if directory is None:
        raise click.ClickException(f"No reciter is named {name!r}.")
    directory.delete_files()
    click.echo(f"Removed reciter {directory.reciter_id}.")

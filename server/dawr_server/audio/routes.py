from pathlib import Path

from flask import Response, send_file

from dawr_server.api import create_blueprint
from dawr_server.audio.library import ReciterDirectory, get_reciter_library
from dawr_server.audio.schemas import AudioPath, PageTimings, ReciterList
from dawr_server.errors import ApiError

MP3_RESPONSE = {"content": {"audio/mpeg": {"schema": {"type": "string", "format": "binary"}}}}

blueprint = create_blueprint("audio")


@blueprint.get("/reciters", responses={200: ReciterList})
def list_reciters() -> ReciterList:
    """List the installed reciters."""
    return ReciterList(reciters=get_reciter_library().list_reciters())


@blueprint.get(
    "/audio/<int:reciterId>/<int:page>",
    responses={
        200: {"description": "The whole file", **MP3_RESPONSE},
        206: {"description": "The requested byte range", **MP3_RESPONSE},
        304: None,
    },
)
def get_page_audio(path: AudioPath) -> Response:
    """Return a reciter's recitation of a page, as a constant-bitrate MP3 file."""
    directory = _require_reciter(path.reciter_id)
    return _send_page_file(directory.get_audio_path(path.page), "audio/mpeg")


@blueprint.get("/audio/<int:reciterId>/<int:page>/timings", responses={200: PageTimings, 304: None})
def get_page_timings(path: AudioPath) -> Response:
    """Return the offset of each ayah and basmala in the page's audio."""
    directory = _require_reciter(path.reciter_id)
    return _send_page_file(directory.get_timings_path(path.page), "application/json")


def _require_reciter(reciter_id: int) -> ReciterDirectory:
    directory = get_reciter_library().get_directory(reciter_id)
    if not directory.manifest_path.exists():
        raise ApiError(404, "reciter_not_found", f"reciterId: no reciter has the ID {reciter_id}")
    return directory


def _send_page_file(file_path: Path, media_type: str) -> Response:
    if not file_path.exists():
        raise ApiError(404, "audio_not_found", "page: not imported for this reciter")
    return send_file(file_path, mimetype=media_type)

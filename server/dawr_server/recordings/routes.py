import re

from flask import Response, request, send_file

from dawr_server.auth.guard import create_authenticated_blueprint, get_current_user_id
from dawr_server.errors import ApiError
from dawr_server.rate_limits import limiter
from dawr_server.recordings import service
from dawr_server.recordings.models import RecordingFile
from dawr_server.recordings.schemas import RecordingPath, UploadResponse
from dawr_server.recordings.storage import get_recording_path
from dawr_server.settings import get_settings

AUDIO_TYPE_PATTERN = re.compile(r"audio/[a-z0-9.-]{1,64}")
AUDIO_CONTENT = {"audio/*": {"schema": {"type": "string", "format": "binary"}}}

blueprint = create_authenticated_blueprint("recordings")

user_rate_limit = limiter.limit(
    lambda: get_settings().recording_rate_limit_per_user, key_func=get_current_user_id
)


def get_upload_content_type() -> str:
    """Keep only an audio type, so that a download is never served as a page or a script."""
    is_audio = AUDIO_TYPE_PATTERN.fullmatch(request.mimetype)
    return request.mimetype if is_audio else "application/octet-stream"


@blueprint.put(
    "/recordings/<id>",
    request_body={"required": True, "content": AUDIO_CONTENT},
    responses={200: UploadResponse},
)
@user_rate_limit
def upload_recording(path: RecordingPath) -> UploadResponse:
    """Store a recording, replacing any earlier one of the same ID."""
    if request.content_length is None:
        raise ApiError(411, "length_required", "Content-Length: the header is required")
    if request.content_length == 0:
        raise ApiError(422, "invalid_request", "body: must not be empty")
    # The service applies the size limits. Werkzeug refuses a body that reaches its own limit.
    request.max_content_length = request.content_length + 1

    recording = RecordingFile(
        user_id=get_current_user_id(),
        id=path.id,
        size_bytes=request.content_length,
        content_type=get_upload_content_type(),
    )
    service.store_recording(recording, request.stream)
    return UploadResponse(remote_key=recording.remote_key)


@blueprint.get(
    "/recordings/<id>", responses={200: {"content": AUDIO_CONTENT}, 206: {"content": AUDIO_CONTENT}}
)
@user_rate_limit
def download_recording(path: RecordingPath) -> Response:
    """Return a recording, or the byte range that the Range header names."""
    recording = service.get_recording(get_current_user_id(), path.id)
    response = send_file(get_recording_path(recording.user_id, path.id), recording.content_type)
    response.cache_control.private = True
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response


@blueprint.delete("/recordings/<id>", responses={204: None})
@user_rate_limit
def delete_recording(path: RecordingPath) -> Response:
    """Delete a recording's file. It is refused while the synced row is live with a remoteKey."""
    service.delete_recording(get_current_user_id(), path.id)
    return Response(status=204)

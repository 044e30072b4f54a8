from typing import IO

from sqlalchemy import delete, func, select

from dawr_server.auth.users import lock_user
from dawr_server.database import db
from dawr_server.errors import ApiError
from dawr_server.recordings.models import RecordingFile
from dawr_server.recordings.storage import get_recording_path, move_file, write_temporary_file
from dawr_server.settings import get_settings
from dawr_server.sync.backups import is_backup_synced


class RecordingNotFoundError(ApiError):
    def __init__(self) -> None:
        super().__init__(404, "not_found", "id: the account has no such recording")


def check_size_limits(recording: RecordingFile) -> None:
    settings = get_settings()
    if recording.size_bytes > settings.max_recording_bytes:
        message = f"body: a recording has at most {settings.max_recording_bytes} bytes"
        raise ApiError(413, "recording_too_large", message)

    used_bytes = db.session.scalar(
        select(func.sum(RecordingFile.size_bytes)).where(
            RecordingFile.user_id == recording.user_id, RecordingFile.id != recording.id
        )
    )
    if (used_bytes or 0) + recording.size_bytes > settings.max_recording_bytes_per_user:
        message = f"body: an account stores at most {settings.max_recording_bytes_per_user} bytes"
        raise ApiError(413, "storage_quota_exceeded", message)


def store_recording(recording: RecordingFile, stream: IO[bytes]) -> None:
    """Store `stream` as `recording`. A failure leaves any earlier file of that ID in place."""
    check_size_limits(recording)
    # Release the pooled connection for the duration of the transfer.
    db.session.close()

    with write_temporary_file(stream) as temporary_path:
        received_bytes = temporary_path.stat().st_size
        if received_bytes != recording.size_bytes:
            message = f"body: received {received_bytes} of {recording.size_bytes} bytes"
            raise ApiError(400, "upload_incomplete", message)

        # Another upload, or the account's deletion, can finish during the transfer.
        lock_user(recording.user_id)
        check_size_limits(recording)
        db.session.merge(recording)
        move_file(temporary_path, get_recording_path(recording.user_id, recording.id))
        db.session.commit()


def get_recording(user_id: str, recording_id: str) -> RecordingFile:
    recording = db.session.get(RecordingFile, (user_id, recording_id))
    # A restored database can list a file that was deleted after the backup.
    if recording is None or not get_recording_path(user_id, recording_id).exists():
        raise RecordingNotFoundError
    return recording


def delete_recording(user_id: str, recording_id: str) -> None:
    lock_user(user_id)
    if is_backup_synced(user_id, recording_id):
        raise ApiError(409, "recording_in_use", "id: the recording's synced row has a remoteKey")
    deleted_id = db.session.scalar(
        delete(RecordingFile)
        .where(RecordingFile.user_id == user_id, RecordingFile.id == recording_id)
        .returning(RecordingFile.id)
    )
    # A restored database can also lack the row of a file that exists.
    get_recording_path(user_id, recording_id).unlink(missing_ok=True)
    db.session.commit()
    if deleted_id is None:
        raise RecordingNotFoundError

"""A synced recording has a remoteKey only while the server has its file.

One device can delete a file while another uploads it, so `POST /sync` rejects the key of a missing
file, and `DELETE /recordings/<id>` keeps a file whose key is synced. Both hold the user's lock.
"""

from collections.abc import Mapping

from dawr_server.auth.users import lock_user
from dawr_server.database import db
from dawr_server.recordings.storage import get_recording_path
from dawr_server.sync.change_log import get_row_path
from dawr_server.sync.models import StoredChange
from dawr_server.sync.schemas import Change, RecordingChange


def is_backup_synced(user_id: str, recording_id: str) -> bool:
    stored = db.session.get(StoredChange, (user_id, get_row_path("recordings", recording_id)))
    return bool(stored and RecordingChange.model_validate_json(stored.change_json).row.has_backup)


def find_missing_backups(user_id: str, changes_by_index: Mapping[int, Change]) -> list[int]:
    """Return the index of each change that has the remoteKey of a missing file."""
    paths_by_index = {
        index: get_recording_path(user_id, change.row.id)
        for index, change in changes_by_index.items()
        if change.table == "recordings" and change.row.has_backup
    }
    if paths_by_index:
        lock_user(user_id)
    return [index for index, path in paths_by_index.items() if not path.exists()]

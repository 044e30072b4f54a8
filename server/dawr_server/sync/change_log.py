"""The SQL that writes and reads a user's stored changes."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import select

from dawr_server.database import create_insert, db
from dawr_server.sync.models import StoredChange
from dawr_server.sync.schemas import Change

ChangeJsonByVersion = dict[int, str]


@dataclass(frozen=True)
class PushResult:
    accepted_count: int
    # The stored changes that beat pushed ones.
    winners: ChangeJsonByVersion


def get_row_path(change: Change) -> str:
    return f"{change.table}/{getattr(change.row, change.row.key_field)}"


def push_changes(user_id: str, changes: Sequence[Change], first_version: int) -> PushResult:
    """Store each change that is newer than its stored row, with versions from `first_version`."""
    if not changes:
        return PushResult(accepted_count=0, winners={})
    accepted_count = upsert_changes(user_id, changes, first_version)
    if accepted_count == len(changes):
        return PushResult(accepted_count, winners={})

    stored_changes = db.session.execute(
        select(StoredChange.version, StoredChange.change_json).where(
            StoredChange.user_id == user_id,
            StoredChange.row_path.in_([get_row_path(change) for change in changes]),
        )
    )
    winners = {version: json for version, json in stored_changes if version < first_version}
    return PushResult(accepted_count, winners)


def upsert_changes(user_id: str, changes: Sequence[Change], first_version: int) -> int:
    insert = create_insert(StoredChange)
    upsert = insert.on_conflict_do_update(
        index_elements=[StoredChange.user_id, StoredChange.row_path],
        set_={name: insert.excluded[name] for name in ("updated_at", "version", "change_json")},
        where=insert.excluded.updated_at > StoredChange.updated_at,
    ).execution_options(preserve_rowcount=True)
    parameters = [
        {
            "user_id": user_id,
            "row_path": get_row_path(change),
            "updated_at": change.row.updated_at,
            "version": version,
            "change_json": change.model_dump_json(),
        }
        for version, change in enumerate(changes, first_version)
    ]
    return db.session.connection().execute(upsert, parameters).rowcount


def pull_changes(
    user_id: str, *, after_version: int, max_version: int, limit: int
) -> ChangeJsonByVersion:
    stored_changes = db.session.execute(
        select(StoredChange.version, StoredChange.change_json)
        .where(
            StoredChange.user_id == user_id,
            StoredChange.version > after_version,
            StoredChange.version <= max_version,
        )
        .order_by(StoredChange.version)
        .limit(limit)
    )
    return dict(stored_changes.all())

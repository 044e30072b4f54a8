"""Writes and reads a user's stored changes.

The statements are constants, because building one takes longer than running it.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import TypedDict

from sqlalchemy import Integer, bindparam, select, text

from dawr_server.database import db
from dawr_server.sync.models import StoredChange
from dawr_server.sync.schemas import Change

# SQLite and PostgreSQL share this syntax.
UPSERT_NEWER_CHANGE = text("""
    INSERT INTO stored_changes (user_id, row_path, updated_at, version, change_json)
    VALUES (:user_id, :row_path, :updated_at, :version, :change_json)
    ON CONFLICT (user_id, row_path) DO UPDATE
    SET updated_at = excluded.updated_at,
        version = excluded.version,
        change_json = excluded.change_json
    WHERE excluded.updated_at > stored_changes.updated_at
""")
SELECT_CHANGES = select(StoredChange.version, StoredChange.change_json).where(
    StoredChange.user_id == bindparam("user_id")
)
SELECT_BY_ROW_PATHS = SELECT_CHANGES.where(StoredChange.row_path.in_(bindparam("row_paths")))
SELECT_BY_VERSION_RANGE = (
    SELECT_CHANGES.where(StoredChange.version.between(bindparam("first"), bindparam("last")))
    .order_by(StoredChange.version)
    # Given a known limit above its row estimate, PostgreSQL sorts the whole range for each batch.
    # A subquery hides the limit, so the planner reads the index in order.
    .limit(select(bindparam("limit", type_=Integer)).scalar_subquery())
)

ChangeJsonByVersion = dict[int, str]


class EncodedChange(TypedDict):
    row_path: str
    updated_at: int
    change_json: str


@dataclass(frozen=True)
class PushResult:
    accepted_count: int
    # The stored changes that beat pushed ones.
    winners: ChangeJsonByVersion


def get_row_path(table: str, key: str | int) -> str:
    return f"{table}/{key}"


def encode_change(change: Change) -> EncodedChange:
    return {
        "row_path": get_row_path(change.table, getattr(change.row, change.row.key_field)),
        "updated_at": change.row.updated_at,
        "change_json": change.model_dump_json(),
    }


def push_changes(user_id: str, changes: Sequence[EncodedChange], first_version: int) -> PushResult:
    """Store each change that is newer than its stored row, with versions from `first_version`."""
    if not changes:
        return PushResult(accepted_count=0, winners={})
    parameters = [
        {**change, "user_id": user_id, "version": version}
        for version, change in enumerate(changes, first_version)
    ]
    accepted_count = db.session.connection().execute(UPSERT_NEWER_CHANGE, parameters).rowcount
    if accepted_count == len(changes):
        return PushResult(accepted_count, winners={})

    row_paths = [change["row_path"] for change in changes]
    rows = db.session.execute(SELECT_BY_ROW_PATHS, {"user_id": user_id, "row_paths": row_paths})
    winners = {row.version: row.change_json for row in rows if row.version < first_version}
    return PushResult(accepted_count, winners)


def pull_changes(
    user_id: str, *, first_version: int, last_version: int, limit: int
) -> ChangeJsonByVersion:
    if first_version > last_version:
        return {}
    parameters = {"user_id": user_id, "first": first_version, "last": last_version, "limit": limit}
    return dict(db.session.execute(SELECT_BY_VERSION_RANGE, parameters).all())

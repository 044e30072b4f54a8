from collections.abc import Sequence

from pydantic import TypeAdapter, ValidationError
from pydantic_core import from_json

from dawr_server.auth.sessions import Identity, list_other_session_ids
from dawr_server.database import db
from dawr_server.errors import describe_validation_error
from dawr_server.sync.backups import find_missing_backups
from dawr_server.sync.change_log import EncodedChange, encode_change, pull_changes, push_changes
from dawr_server.sync.events import emit_sync_required
from dawr_server.sync.positions import reserve_versions, reset_epoch
from dawr_server.sync.schemas import (
    MAX_CHANGE_COUNT,
    Change,
    RejectedChange,
    SyncRequest,
    SyncResponse,
)

change_adapter: TypeAdapter[Change] = TypeAdapter(Change)


def validate_changes(
    user_id: str, raw_changes: Sequence[object]
) -> tuple[list[EncodedChange], list[RejectedChange]]:
    changes_by_index, rejections = {}, []
    for index, raw_change in enumerate(raw_changes):
        try:
            changes_by_index[index] = change_adapter.validate_python(raw_change)
        except ValidationError as error:
            message = describe_validation_error(error)
            rejections.append(RejectedChange(index=index, code="invalid_row", message=message))

    for index in find_missing_backups(user_id, changes_by_index):
        del changes_by_index[index]
        message = "recordings.row.remoteKey: the account has no such recording"
        rejections.append(RejectedChange(index=index, code="recording_not_found", message=message))
    return [encode_change(change) for change in changes_by_index.values()], rejections


def exchange_changes(identity: Identity, request: SyncRequest) -> SyncResponse:
    """Store the request's changes, and return the next batch that the device has not seen."""
    user_id = identity.user_id
    changes, rejected_changes = validate_changes(user_id, request.changes)

    epoch, counter = reserve_versions(user_id, len(changes))
    if request.epoch == epoch and request.cursor > counter:
        # The device has seen versions that the database lacks, so the database was restored.
        epoch = reset_epoch(user_id)
    cursor = request.cursor if request.epoch == epoch else 0

    push = push_changes(user_id, changes, first_version=counter + 1)
    pull_limit = MAX_CHANGE_COUNT - len(push.winners)
    pulled = pull_changes(user_id, first_version=cursor + 1, last_version=counter, limit=pull_limit)
    other_session_ids = list_other_session_ids(identity) if push.accepted_count else []
    db.session.commit()
    emit_sync_required(other_session_ids)

    last_pulled_version = max(pulled, default=cursor)
    has_more = len(pulled) == pull_limit and last_pulled_version < counter
    return SyncResponse(
        epoch=epoch,
        # A complete pull also moves the cursor past the device's own changes.
        cursor=last_pulled_version if has_more else counter + len(changes),
        changes=[from_json(change_json) for change_json in (pulled | push.winners).values()],
        has_more=has_more,
        remaining_count=counter - last_pulled_version if has_more else 0,
        rejected_changes=rejected_changes,
    )

from typing import Annotated, Literal

from pydantic import Field, SerializeAsAny, SkipValidation
from typing_extensions import TypeAliasType

from dawr_server.schemas import ApiModel, NonNegativeSafeInt
from dawr_server.sync import rows

MAX_CHANGE_COUNT = 1_000


class SettingChange(ApiModel):
    table: Literal["settings"]
    row: rows.SettingRow


class MemorizedPageChange(ApiModel):
    table: Literal["memorizedPages"]
    row: rows.MemorizedPageRow


class ScheduleDayChange(ApiModel):
    table: Literal["scheduleDays"]
    row: rows.ScheduleDayRow


class RevisionEntryChange(ApiModel):
    table: Literal["revisionEntries"]
    row: rows.RevisionEntryRow


class RecordingChange(ApiModel):
    table: Literal["recordings"]
    row: rows.RecordingRow


class CoachMessageChange(ApiModel):
    table: Literal["coachMessages"]
    row: rows.CoachMessageRow


class PauseChange(ApiModel):
    table: Literal["pauses"]
    row: rows.PauseRow


Change = TypeAliasType(
    "Change",
    Annotated[
        SettingChange
        | MemorizedPageChange
        | ScheduleDayChange
        | RevisionEntryChange
        | RecordingChange
        | CoachMessageChange
        | PauseChange,
        Field(discriminator="table"),
    ],
)

# Documented as a Change, but held as parsed JSON. The service validates each incoming change by
# itself, so that an invalid one does not fail the request.
RawChange = SkipValidation[SerializeAsAny[Change]]


class SyncRequest(ApiModel):
    epoch: str | None = Field(max_length=64, description="From the last response; null at first.")
    cursor: NonNegativeSafeInt = Field(description="From the last response; 0 at first.")
    changes: list[RawChange] = Field(max_length=MAX_CHANGE_COUNT)


class RejectedChange(ApiModel):
    index: int = Field(description="The position in the request's changes.")
    code: Literal["invalid_row", "recording_not_found"]
    message: str


class SyncResponse(ApiModel):
    epoch: str = Field(description="If it differs from the stored epoch, push every row again.")
    cursor: int
    changes: list[RawChange]
    has_more: bool
    remaining_count: int = Field(description="An upper bound of the rows left to pull.")
    rejected_changes: list[RejectedChange]

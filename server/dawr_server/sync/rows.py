"""The row of each synced table."""

from typing import Annotated, ClassVar, Literal

from pydantic import Field, StrictInt, ValidationInfo, field_validator

from dawr_server.coach.schemas import MAX_QUESTION_LENGTH, MAX_REPLY_LENGTH
from dawr_server.schemas import (
    PAGE_COUNT,
    ApiModel,
    EpochMs,
    IsoDate,
    NonNegativeSafeInt,
    PageNumber,
    Rating,
    Uuid,
)
from dawr_server.sync.setting_values import VALUE_ADAPTER_BY_KEY, SettingValue

PageList = Annotated[list[PageNumber], Field(max_length=PAGE_COUNT)]
SurahNumber = Annotated[StrictInt, Field(ge=1, le=114)]


class SyncedRow(ApiModel):
    key_field: ClassVar[str] = "id"

    updated_at: EpochMs
    deleted_at: EpochMs | None


class SettingRow(SyncedRow):
    key_field = "key"

    key: str = Field(json_schema_extra={"enum": list(VALUE_ADAPTER_BY_KEY)})
    value: SettingValue

    @field_validator("key")
    @classmethod
    def validate_key(cls, key: str) -> str:
        if key not in VALUE_ADAPTER_BY_KEY:
            raise ValueError(f"must be one of {', '.join(VALUE_ADAPTER_BY_KEY)}")
        return key

    @field_validator("value", mode="before")
    @classmethod
    def validate_value(cls, value: object, info: ValidationInfo) -> SettingValue:
        key = info.data.get("key")
        return VALUE_ADAPTER_BY_KEY[key].validate_python(value) if key else None


class MemorizedPageRow(SyncedRow):
    key_field = "page"

    page: PageNumber
    added_at: IsoDate
    queue_start_date: IsoDate
    surah_numbers: list[SurahNumber] = Field(max_length=114)


class ScheduleDayRow(SyncedRow):
    key_field = "date"

    date: IsoDate
    assigned_pages: PageList
    carried_pages: PageList
    deferred_pages: PageList
    pages_to_skip: PageList
    cursor_page: StrictInt = Field(ge=0, le=PAGE_COUNT)
    last_entry_date: IsoDate | None
    last_entry_count: NonNegativeSafeInt


class Mistake(ApiModel):
    verse_key: str = Field(pattern=r"^[1-9][0-9]{0,2}:[1-9][0-9]{0,2}$")
    word_index: StrictInt = Field(ge=0, le=255)


class RevisionEntryRow(SyncedRow):
    id: Uuid
    page: PageNumber
    date: IsoDate
    started_at: EpochMs
    duration_sec: NonNegativeSafeInt
    rating: Rating
    recording_id: Uuid | None
    mistakes: list[Mistake] = Field(max_length=255)


class RecordingRow(SyncedRow):
    id: Uuid
    page: PageNumber
    duration_sec: NonNegativeSafeInt
    created_at: EpochMs
    remote_key: str | None = Field(max_length=255)

    @property
    def has_backup(self) -> bool:
        return self.remote_key is not None and self.deleted_at is None


class CoachMessageRow(SyncedRow):
    id: Uuid
    role: Literal["user", "assistant"]
    text: str = Field(max_length=MAX_REPLY_LENGTH)
    created_at: EpochMs

    @field_validator("text")
    @classmethod
    def validate_user_text_length(cls, text: str, info: ValidationInfo) -> str:
        if info.data.get("role") == "user" and len(text) > MAX_QUESTION_LENGTH:
            raise ValueError(f"a user message has at most {MAX_QUESTION_LENGTH} characters")
        return text


class PauseRow(SyncedRow):
    key_field = "start_date"

    start_date: IsoDate
    resume_date: IsoDate | None

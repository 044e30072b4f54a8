"""The value type of each key of the settings table."""

from typing import Annotated, Literal

from pydantic import Field, StrictBool, StrictInt, TypeAdapter

from dawr_server.schemas import ApiModel, IsoDate, PageNumber

AdjustmentMinutes = Annotated[StrictInt, Field(ge=-60, le=60)]


class PrayerAdjustments(ApiModel):
    fajr: AdjustmentMinutes
    dhuhr: AdjustmentMinutes
    asr: AdjustmentMinutes
    maghrib: AdjustmentMinutes
    isha: AdjustmentMinutes


class ContinueFrom(ApiModel):
    page: PageNumber
    date: IsoDate


SettingValue = bool | int | str | PrayerAdjustments | ContinueFrom | None

VALUE_ADAPTER_BY_KEY: dict[str, TypeAdapter[SettingValue]] = {
    "cycleDays": TypeAdapter(Annotated[StrictInt, Field(ge=1, le=60)]),
    "reminderTime": TypeAdapter(
        Annotated[str | None, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
    ),
    "calcMethod": TypeAdapter(Literal["MWL", "ISNA", "Egypt", "UmmAlQura", "Karachi"]),
    "asrMadhab": TypeAdapter(Literal["standard", "hanafi"]),
    "prayerAdjustments": TypeAdapter(PrayerAdjustments),
    "reciterId": TypeAdapter(Annotated[StrictInt | None, Field(ge=0, lt=2**31)]),
    "coachEnabled": TypeAdapter(StrictBool),
    "backupEnabled": TypeAdapter(StrictBool),
    "continueFrom": TypeAdapter(ContinueFrom | None),
}

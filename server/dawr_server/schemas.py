"""The base class of all request and response bodies, and the field types that they share."""

from datetime import date
from typing import Annotated, Literal

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StrictInt
from pydantic.alias_generators import to_camel

PAGE_COUNT = 604
# JavaScript's Number.MAX_SAFE_INTEGER.
MAX_SAFE_INTEGER = 2**53 - 1


def validate_calendar_date(text: str) -> str:
    date.fromisoformat(text)
    return text


NonNegativeSafeInt = Annotated[StrictInt, Field(ge=0, le=MAX_SAFE_INTEGER)]
EpochMs = NonNegativeSafeInt
IsoDate = Annotated[
    str,
    Field(pattern=r"^[0-9]{4}-[0-9]{2}-[0-9]{2}$", json_schema_extra={"format": "date"}),
    AfterValidator(validate_calendar_date),
]
Uuid = Annotated[str, Field(pattern=r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")]
PageNumber = Annotated[StrictInt, Field(ge=1, le=PAGE_COUNT)]
Rating = Literal["strong", "okay", "weak"]


class ApiModel(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON. An unknown field is an error."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True, extra="forbid"
    )


class ErrorBody(ApiModel):
    code: str
    message: str

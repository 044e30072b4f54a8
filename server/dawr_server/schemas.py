"""The base class of all request and response bodies, and the field types that they share."""

from typing import Annotated, Literal

from pydantic import BaseModel, ConfigDict, Field, StrictInt
from pydantic.alias_generators import to_camel

PAGE_COUNT = 604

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

import unicodedata
from typing import Annotated, Literal

from pydantic import BeforeValidator, EmailStr, Field

from dawr_server.schemas import ApiModel, EpochMs, Uuid

MAX_INPUT_LENGTH = 320

Language = Literal["en", "ar"]


def remove_format_characters(text: str) -> str:
    """Remove invisible characters, such as the direction marks in text copied from Arabic."""
    if len(text) > MAX_INPUT_LENGTH:
        raise ValueError(f"must have at most {MAX_INPUT_LENGTH} characters")
    return "".join(character for character in text if unicodedata.category(character) != "Cf")


def normalize_email(value: object) -> object:
    return remove_format_characters(value).strip().lower() if isinstance(value, str) else value


def normalize_code(value: object) -> object:
    """Convert the digits of any script to ASCII, and remove spaces and hyphens."""
    if not isinstance(value, str):
        return value
    return "".join(
        str(unicodedata.decimal(character, character))
        for character in remove_format_characters(value)
        if not character.isspace() and character != "-"
    )


Email = Annotated[EmailStr, BeforeValidator(normalize_email)]
Code = Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(normalize_code)]


class CodeRequest(ApiModel):
    email: Email
    language: Language = Field(default="en", description="The language of the mail.")


class VerifyRequest(ApiModel):
    email: Email
    code: Code


class Account(ApiModel):
    id: Uuid
    email: str
    created_at: EpochMs


class VerifyResponse(ApiModel):
    token: str
    revocation_token: str = Field(description="Valid only for DELETE /auth/session.")
    user: Account

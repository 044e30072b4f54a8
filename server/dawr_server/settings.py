"""Configuration, read from environment variables of the same names in upper case."""

import re
from pathlib import Path
from typing import Annotated, cast

import limits
from flask import current_app
from pydantic import AfterValidator, Field, NonNegativeInt, PositiveInt, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MEBIBYTE = 1024 * 1024


def require_absolute_path(path: Path) -> Path:
    if not path.is_absolute():
        raise ValueError("must be an absolute path")
    return path


def validate_database_url(url: str) -> str:
    if not re.match(r"postgres(ql)?(\+psycopg)?://", url):
        raise ValueError("must start with postgresql://")
    if url.count("@") > 1:
        raise ValueError("must have %40 for each @ in the user name and password")
    return url


def validate_rate_limit(rate_limit: str) -> str:
    # Flask-Limiter only logs a limit that it cannot parse, and then applies none.
    limits.parse_many(rate_limit)
    return rate_limit


AbsolutePath = Annotated[Path, AfterValidator(require_absolute_path)]
DatabaseUrl = Annotated[str, AfterValidator(validate_database_url)]
RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    @model_validator(mode="before")
    @classmethod
    def strip_values(cls, values: dict[str, object]) -> dict[str, object]:
        """Remove surrounding white space, such as a CRLF file's CR. A blank value is unset."""
        stripped_values = {
            name: value.strip() if isinstance(value, str) else value
            for name, value in values.items()
        }
        return {name: value for name, value in stripped_values.items() if value != ""}


class Settings(EnvironmentSettings):
    secret_key: SecretStr = Field(min_length=32)
    data_directory: AbsolutePath
    database_url: DatabaseUrl | None = None
    redis_url: str | None = None
    trusted_proxy_count: NonNegativeInt = 0
    max_sockets_per_worker: NonNegativeInt = 200

    max_recording_bytes: PositiveInt = 64 * MEBIBYTE
    max_recording_bytes_per_user: PositiveInt = 2048 * MEBIBYTE

    code_rate_limit_per_address: RateLimit = "5 per 15 minutes; 15 per day"
    code_rate_limit_per_ip: RateLimit = "60 per hour"
    verify_rate_limit_per_ip: RateLimit = "120 per hour"
    sync_rate_limit_per_user: RateLimit = "600 per minute"
    recording_rate_limit_per_user: RateLimit = "300 per minute"
    coach_rate_limit_per_user: RateLimit = "10 per minute; 200 per day"

    coach_model_url: str | None = None
    coach_model_name: str | None = None
    coach_model_api_key: SecretStr | None = None
    coach_context_tokens: int = Field(default=4096, ge=4096)


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])

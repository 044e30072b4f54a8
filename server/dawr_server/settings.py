"""Configuration, read from environment variables of the same names in upper case."""

from pathlib import Path
from typing import Annotated, cast

import limits
from flask import current_app
from pydantic import AfterValidator, Field, NonNegativeInt, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MEBIBYTE = 1024 * 1024
MIN_DISTINCT_KEY_CHARACTERS = 10


def require_absolute_path(path: Path) -> Path:
    if not path.is_absolute():
        raise ValueError("must be an absolute path")
    return path


def validate_rate_limit(rate_limit: str) -> str:
    # Flask-Limiter only logs a limit that it cannot parse, and then applies none.
    limits.parse_many(rate_limit)
    return rate_limit


AbsolutePath = Annotated[Path, AfterValidator(require_absolute_path)]
RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    secret_key: SecretStr = Field(min_length=32)
    data_directory: AbsolutePath
    database_url: str | None = Field(default=None, pattern=r"^postgres(ql)?(\+psycopg)?://")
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


class ProductionSettings(Settings):
    redis_url: str = Field(pattern=r"^rediss?://")

    @field_validator("secret_key")
    @classmethod
    def require_random_key(cls, secret_key: SecretStr) -> SecretStr:
        if len(set(secret_key.get_secret_value())) < MIN_DISTINCT_KEY_CHARACTERS:
            raise ValueError("must be random, such as the output of `openssl rand -hex 32`")
        return secret_key


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])

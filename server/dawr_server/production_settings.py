"""The settings that only the production entry point needs."""

from typing import Annotated, Literal, Self

from pydantic import (
    BeforeValidator,
    Field,
    NameEmail,
    SecretStr,
    ValidationError,
    field_validator,
    model_validator,
)

from dawr_server.settings import EnvironmentSettings, Settings

MIN_DISTINCT_KEY_CHARACTERS = 10
SMTP_STARTTLS_PORT = 587
SMTP_TLS_PORT = 465


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = Field(default=SMTP_STARTTLS_PORT, ge=1, le=65535)
    smtp_security: Annotated[Literal["starttls", "tls"], BeforeValidator(str.lower)] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: NameEmail

    @model_validator(mode="after")
    def match_port_and_security(self) -> Self:
        if self.smtp_security == "tls" and "smtp_port" not in self.model_fields_set:
            self.smtp_port = SMTP_TLS_PORT
        if self.smtp_port == SMTP_TLS_PORT and "smtp_security" not in self.model_fields_set:
            self.smtp_security = "tls"
        return self

    @model_validator(mode="after")
    def validate_credentials(self) -> Self:
        username, password = self.smtp_username, self.smtp_password.get_secret_value()
        if bool(username) != bool(password):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        # smtplib cannot send any other character.
        if not (username + password).isascii():
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be ASCII")
        return self


class ProductionSettings(SmtpSettings, Settings):
    redis_url: str = Field(pattern=r"^rediss?://")

    @field_validator("secret_key")
    @classmethod
    def require_random_key(cls, secret_key: SecretStr) -> SecretStr:
        if len(set(secret_key.get_secret_value())) < MIN_DISTINCT_KEY_CHARACTERS:
            raise ValueError("must be random, such as the output of `openssl rand -hex 32`")
        return secret_key


def load_production_settings() -> ProductionSettings:
    """Return the settings, or exit with one line for each missing or invalid variable."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        lines = ["Invalid settings:"]
        for details in error.errors():
            variable_names = [str(name).upper() for name in details["loc"]]
            lines.append(": ".join([*variable_names, details["msg"].removeprefix("Value error, ")]))
        raise SystemExit("\n  ".join(lines)) from None

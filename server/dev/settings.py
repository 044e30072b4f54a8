from pathlib import Path

from pydantic import SecretStr

from dawr_server.settings import AbsolutePath, RateLimit, Settings

# Browser tests and test logins sign in many times from one IP address.
RELAXED_RATE_LIMIT = "10000 per minute"


class DevSettings(Settings):
    """Defaults that need no environment variable. A variable still overrides each one."""

    # Too repetitive for the production entry point to accept.
    secret_key: SecretStr = SecretStr("dev-" * 8)
    data_directory: AbsolutePath = Path(__file__).resolve().parents[1] / ".data"
    code_rate_limit_per_address: RateLimit = RELAXED_RATE_LIMIT
    code_rate_limit_per_ip: RateLimit = RELAXED_RATE_LIMIT
    verify_rate_limit_per_ip: RateLimit = RELAXED_RATE_LIMIT
    sync_rate_limit_per_user: RateLimit = RELAXED_RATE_LIMIT

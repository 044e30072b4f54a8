import hmac

from dawr_server.settings import get_settings


def compute_keyed_hash(*parts: str) -> str:
    """Return the HMAC-SHA256 of `parts` under SECRET_KEY, in hexadecimal."""
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.digest(key, "\0".join(parts).encode(), "sha256").hex()


def hash_email(email: str) -> str:
    return compute_keyed_hash("email", email)


def hash_code(email: str, code: str) -> str:
    return compute_keyed_hash("code", email, code)

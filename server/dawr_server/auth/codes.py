import hmac
import secrets

from sqlalchemy import delete, update

from dawr_server.auth.hashing import hash_code, hash_email
from dawr_server.auth.models import SignInCode
from dawr_server.database import create_insert, db
from dawr_server.errors import ApiError
from dawr_server.services import get_epoch_ms

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


def create_code(email: str) -> str:
    """Store a new code for `email`, which replaces any earlier one."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": hash_code(email, code),
        "expires_at": get_epoch_ms() + CODE_LIFETIME_MINUTES * 60_000,
        "attempt_count": 0,
    }
    db.session.execute(
        create_insert(SignInCode)
        .values(email_hash=hash_email(email), **values)
        .on_conflict_do_update(index_elements=[SignInCode.email_hash], set_=values)
    )
    db.session.commit()
    return code


def is_code_current(email: str, code: str) -> bool:
    stored_code = db.session.get(SignInCode, hash_email(email))
    return (
        stored_code is not None
        and stored_code.code_hash == hash_code(email, code)
        and stored_code.expires_at > get_epoch_ms()
    )


def consume_code(email: str, code: str) -> None:
    """Delete `code` in the caller's transaction, or count a failed attempt and raise ApiError."""
    # The UPDATE locks the row, so concurrent attempts are counted and checked one at a time.
    stored_code = db.session.scalar(
        update(SignInCode)
        .where(SignInCode.email_hash == hash_email(email), SignInCode.expires_at > get_epoch_ms())
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode)
    )
    if stored_code is None:
        raise ApiError(400, "code_expired", "code: expired, already used or never requested")
    if stored_code.attempt_count > MAX_ATTEMPT_COUNT:
        raise ApiError(429, "too_many_attempts", f"code: allows {MAX_ATTEMPT_COUNT} attempts")
    if not hmac.compare_digest(stored_code.code_hash, hash_code(email, code)):
        db.session.commit()
        raise ApiError(400, "code_incorrect", "code: does not match the last one sent")
    db.session.delete(stored_code)


def delete_expired_codes() -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= get_epoch_ms()))
    db.session.commit()

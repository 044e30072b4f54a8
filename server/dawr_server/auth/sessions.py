import uuid
from collections.abc import Sequence
from dataclasses import dataclass

import jwt
from sqlalchemy import bindparam, delete, select

from dawr_server.auth.models import UserSession
from dawr_server.auth.users import AccountDeletedError, is_user_deleted
from dawr_server.database import db
from dawr_server.errors import ApiError
from dawr_server.services import get_epoch_ms
from dawr_server.settings import get_settings

JWT_ALGORITHM = "HS256"
SELECT_USER_ID = select(UserSession.user_id).where(UserSession.id == bindparam("session_id"))


@dataclass(frozen=True)
class Identity:
    user_id: str
    session_id: str


@dataclass(frozen=True)
class SessionTokens:
    token: str
    # Has no `sub` claim, so only `revoke_session` accepts it.
    revocation_token: str


class InvalidTokenError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            401, "invalid_token", "Authorization: the bearer token is missing, invalid or revoked"
        )


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), JWT_ALGORITHM)


def encode_token(**claims: str) -> str:
    return jwt.encode(claims, load_signing_key(), JWT_ALGORITHM)


def decode_token(token: object, required_claims: list[str]) -> dict[str, str]:
    if not isinstance(token, str) or not token.isascii():
        raise InvalidTokenError
    try:
        return jwt.decode(token, load_signing_key(), [JWT_ALGORITHM], {"require": required_claims})
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error


def create_session(user_id: str) -> SessionTokens:
    """Add a session to the caller's transaction."""
    session_id = str(uuid.uuid4())
    db.session.add(UserSession(id=session_id, user_id=user_id, created_at=get_epoch_ms()))
    return SessionTokens(
        token=encode_token(sub=user_id, sid=session_id),
        revocation_token=encode_token(sid=session_id),
    )


def authenticate_token(token: object) -> Identity:
    claims = decode_token(token, required_claims=["sub", "sid"])
    user_id = db.session.scalar(SELECT_USER_ID, {"session_id": claims["sid"]})
    if user_id is None:
        raise AccountDeletedError if is_user_deleted(claims["sub"]) else InvalidTokenError
    return Identity(user_id=user_id, session_id=claims["sid"])


def list_other_session_ids(identity: Identity) -> Sequence[str]:
    return db.session.scalars(
        select(UserSession.id).where(
            UserSession.user_id == identity.user_id, UserSession.id != identity.session_id
        )
    ).all()


def revoke_session(token: object) -> None:
    session_id = decode_token(token, required_claims=["sid"])["sid"]
    db.session.execute(delete(UserSession).where(UserSession.id == session_id))
    db.session.commit()

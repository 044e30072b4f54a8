import itertools
import uuid

from sqlalchemy import select, update

from dawr_server.auth.hashing import compute_keyed_hash
from dawr_server.auth.models import DeletedUser, User
from dawr_server.database import create_insert, db
from dawr_server.errors import ApiError
from dawr_server.services import get_epoch_ms


class AccountDeletedError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "account_deleted", "Authorization: the token's account was deleted")


def is_user_deleted(user_id: str) -> bool:
    return db.session.get(DeletedUser, user_id) is not None


def derive_user_id(email: str) -> str:
    """Return the first ID in the sequence for `email` that no deleted account has used.

    A device stores its rows under the user ID. The ID is deterministic so that a user whom a
    restored backup lacks gets the same one again, and with it the rows on their devices.
    """
    user_ids = (
        str(uuid.UUID(compute_keyed_hash("user", email, str(index))[:32], version=4))
        for index in itertools.count()
    )
    return next(user_id for user_id in user_ids if not is_user_deleted(user_id))


def get_or_create_user(email: str) -> User:
    db.session.execute(
        create_insert(User)
        .values(
            id=derive_user_id(email),
            email=email,
            created_at=get_epoch_ms(),
            sync_epoch=str(uuid.uuid4()),
            sync_counter=0,
        )
        .on_conflict_do_nothing()
    )
    return db.session.scalars(select(User).where(User.email == email)).one()


def lock_user(user_id: str) -> None:
    """Block the user's other writes, and account deletion, until the transaction ends."""
    # SQLite has no SELECT FOR UPDATE, and an UPDATE locks on both databases.
    locked_id = db.session.scalar(
        update(User).where(User.id == user_id).values(created_at=User.created_at).returning(User.id)
    )
    if locked_id is None:
        raise AccountDeletedError

"""A user's sync epoch and version counter."""

import uuid
from typing import NamedTuple

from sqlalchemy import bindparam, select, update

from dawr_server.auth.models import User
from dawr_server.auth.users import AccountDeletedError
from dawr_server.database import db

SELECT_POSITION = select(User.sync_epoch, User.sync_counter).where(User.id == bindparam("user_id"))
ADVANCE_COUNTER = (
    update(User)
    .where(User.id == bindparam("user_id"))
    .values(sync_counter=User.sync_counter + bindparam("version_count"))
    .returning(User.sync_epoch, User.sync_counter)
)


class SyncPosition(NamedTuple):
    epoch: str
    counter: int


def reserve_versions(user_id: str, version_count: int) -> SyncPosition:
    """Advance the user's counter by `version_count`, and return the position before it.

    The UPDATE locks the user until the commit, so versions become visible in order and a pull
    cannot skip one. A count of 0 takes no lock.
    """
    statement = ADVANCE_COUNTER if version_count else SELECT_POSITION
    parameters = {"user_id": user_id, "version_count": version_count}
    user = db.session.connection().execute(statement, parameters).one_or_none()
    if user is None:
        raise AccountDeletedError
    return SyncPosition(user.sync_epoch, user.sync_counter - version_count)


def reset_epoch(user_id: str) -> str:
    epoch = str(uuid.uuid4())
    db.session.execute(update(User).where(User.id == user_id).values(sync_epoch=epoch))
    return epoch


def reset_all_epochs() -> None:
    db.session.execute(update(User).values(sync_epoch=str(uuid.uuid4())))
    db.session.commit()
